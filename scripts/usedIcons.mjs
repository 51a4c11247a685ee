import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const IONICONS_DIRECTORY =
  'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
export const GLYPH_MAP_PATH = 'mobile/assets/icons.json';

function listStringLiterals(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.js') && !name.endsWith('.test.js'))
    .flatMap(
      (name) =>
        readFileSync(path.join(directory, name), 'utf8').match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [],
    );
}

/** Returns the code point of each Ionicon that a string literal names. */
export function findUsedIcons() {
  const literals = new Set(['mobile/src', 'domain'].flatMap(listStringLiterals));
  const glyphMap = JSON.parse(
    readFileSync(path.join(IONICONS_DIRECTORY, 'glyphmaps/Ionicons.json')),
  );
  return Object.fromEntries(Object.entries(glyphMap).filter(([name]) => literals.has(name)));
}
