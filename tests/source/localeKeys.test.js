import * as backOfficeLocale from '../../backoffice/src/locales/es/index.js';
import * as mobileLocale from '../../mobile/src/locales/es/index.js';
import {
  listFirstArguments,
  listKeyPatterns,
  listSourceNodes,
  matchKeyPattern,
} from '../support/sourceCode.js';

const serverNodes = ['domain', 'functions/src'].flatMap(listSourceNodes);

function listTextKeys(locale) {
  return Object.entries(locale).flatMap(([name, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? name
      : listTextKeys(value).map((key) => `${name}.${key}`),
  );
}

/** i18next appends a context and a plural form to the requested key: "hint" finds "hint_phone". */
function listRequestableKeys(textKey) {
  return [textKey, textKey.replace(/_(zero|one|other)$/, ''), textKey.replace(/_[^.]*$/, '')];
}

describe.each([
  ['mobile', mobileLocale],
  ['backoffice', backOfficeLocale],
])('%s', (client, locale) => {
  const clientNodes = listSourceNodes(`${client}/src`);
  const patterns = listKeyPatterns(clientNodes);
  const textKeys = listTextKeys(locale);
  const absolutePatterns = patterns.filter((pattern) => pattern.match(/^(\w+)\./)?.[1] in locale);
  const keyPrefixes = absolutePatterns.filter((pattern) =>
    textKeys.some((key) => key.startsWith(`${pattern}.`)),
  );

  /** Returns the ways to write `textKey`: in full, and relative to each of `keyPrefixes`. */
  function listSpellings(textKey) {
    const relativeKeys = keyPrefixes
      .filter((prefix) => textKey.startsWith(`${prefix}.`))
      .map((prefix) => textKey.slice(prefix.length + 1));
    return [textKey, ...relativeKeys].flatMap(listRequestableKeys);
  }

  test('has a text for every locale key in its source', () => {
    const definedKeys = [...keyPrefixes, ...textKeys.flatMap(listSpellings)];
    const requestedKeys = new Set([...absolutePatterns, ...listFirstArguments(clientNodes, 't')]);

    const missingKeys = [...requestedKeys].filter(
      (pattern) => !definedKeys.some((key) => matchKeyPattern(pattern, key)),
    );
    expect(missingKeys).toEqual([]);
  });

  test('uses every text of its locale', () => {
    // A template uses a key only if the source also names the value that it would interpolate.
    const sourceWords = new Set(
      [...clientNodes, ...serverNodes].map((node) => node.name ?? node.value),
    );
    const isRequested = (key) =>
      patterns.some((pattern) =>
        matchKeyPattern(pattern, key)?.every((word) => sourceWords.has(word)),
      );

    const unusedKeys = textKeys
      .filter((textKey) => !textKey.startsWith('errors.'))
      .filter((textKey) => !listSpellings(textKey).some(isRequested));
    expect(unusedKeys).toEqual([]);
  });
});
