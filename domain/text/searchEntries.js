import { tokenizeText } from './normalizeText.js';

const RANK = { exactName: 0, namePrefix: 1, nameAndContext: 2, contextOnly: 3 };

// The usual abbreviations in place names that are not a prefix of their word.
const WORDS_BY_ABBREVIATION = {
  cdad: 'ciudad',
  gral: 'general',
  pque: 'parque',
  pto: 'puerto',
  pza: 'plaza',
  sta: 'santa',
  sto: 'santo',
};

function hasWordWithPrefix(words, prefix) {
  return words.some((word) => word.startsWith(prefix) || word === WORDS_BY_ABBREVIATION[prefix]);
}

function rankEntry({ nameWords, contextWords }, queryWords) {
  const unmatchedWords = queryWords.filter((word) => !hasWordWithPrefix(nameWords, word));
  if (unmatchedWords.length === 0) {
    return nameWords.join(' ') === queryWords.join(' ') ? RANK.exactName : RANK.namePrefix;
  }
  if (!unmatchedWords.every((word) => hasWordWithPrefix(contextWords, word))) return null;
  return unmatchedWords.length < queryWords.length ? RANK.nameAndContext : RANK.contextOnly;
}

/**
 * Returns a word-prefix search that ignores accents and case, best match first.
 * `listEntries` returns `{ name, context?, value }` objects and runs on the first search.
 */
export function createPrefixSearch(listEntries) {
  let index;
  return function searchEntries(query) {
    index ??= listEntries().map(({ name, context = '', value }) => ({
      nameWords: tokenizeText(name),
      contextWords: tokenizeText(context),
      value,
    }));
    const queryWords = tokenizeText(query);
    return index
      .map((entry) => ({ value: entry.value, rank: rankEntry(entry, queryWords) }))
      .filter(({ rank }) => rank !== null)
      .sort((first, second) => first.rank - second.rank)
      .map(({ value }) => value);
  };
}
