import MiniSearch from 'minisearch';
import { stemWord } from './spanishWords.js';

// A shorter word is one edit away from too many real words.
const MIN_CORRECTED_LENGTH = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 10;

function listSplitIndexes(word) {
  return Array.from({ length: word.length - 1 }, (_, index) => index + 1);
}

/**
 * Returns `correctWord(word)`, which maps a folded word to the words of `vocabulary` that the user
 * meant. An inflection of a known word, or a word with no close match, is returned unchanged.
 */
export function createTypoCorrector(vocabulary) {
  const knownWords = new Set(vocabulary);
  const knownStems = new Set([...knownWords].map(stemWord));
  const index = new MiniSearch({ fields: ['id'], processTerm: (term) => term });
  index.addAll([...knownWords].map((id) => ({ id })));

  function findTransposition(word) {
    return listSplitIndexes(word)
      .map((at) => word.slice(0, at - 1) + word[at] + word[at - 1] + word.slice(at + 1))
      .find((candidate) => knownWords.has(candidate));
  }

  function findSimilarWord(word) {
    const fuzzy = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
    // A typo seldom changes the first letter: "deporte" is not "reporte".
    const isCandidate = ({ id }) =>
      id[0] === word[0] && Math.max(id.length, word.length) >= MIN_CORRECTED_LENGTH;
    return index.search(word, { fuzzy, filter: isCandidate })[0]?.id;
  }

  function splitJoinedWords(word) {
    return listSplitIndexes(word)
      .map((at) => [word.slice(0, at), word.slice(at)])
      .find((parts) => parts.every((part) => part.length > 1 && knownWords.has(part)));
  }

  return function correctWord(word) {
    if (knownStems.has(stemWord(word))) return [word];
    const correction = findTransposition(word) ?? findSimilarWord(word);
    return correction ? [correction] : (splitJoinedWords(word) ?? [word]);
  };
}
