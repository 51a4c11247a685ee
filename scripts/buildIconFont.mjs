// `npm run icons`: writes the subset of Ionicons that the app uses. With --check, it only verifies.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';
import { findUsedIcons, GLYPH_MAP_PATH, IONICONS_DIRECTORY } from './usedIcons.mjs';

const glyphMap = findUsedIcons();
const glyphMapJson = `${JSON.stringify(glyphMap, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  const fullFont = readFileSync(path.join(IONICONS_DIRECTORY, 'Fonts/Ionicons.ttf'));
  writeFileSync(
    'mobile/assets/icons.ttf',
    await subsetFont(fullFont, String.fromCodePoint(...Object.values(glyphMap))),
  );
  writeFileSync(GLYPH_MAP_PATH, glyphMapJson);
} else if (readFileSync(GLYPH_MAP_PATH, 'utf8') !== glyphMapJson) {
  console.error(`${GLYPH_MAP_PATH} does not match the icons in use. Run npm run icons.`);
  process.exitCode = 1;
}
