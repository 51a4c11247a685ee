import { INDIGENOUS_PEOPLE_NAMES } from '../../accounts/index.js';
import { isInfinitive, splitWords, stemNoun, stemWord } from './spanishWords.js';
import {
  CONTEXT_SYNONYMS,
  OUT_OF_SCOPE_SYNONYMS,
  PROBLEM_SYNONYMS,
  REPORTING_SYNONYMS,
} from './synonymData.js';
import { COMMON_WORDS, STOP_WORDS } from './wordData.js';

const PHRASE_LENGTHS = [4, 3, 2];

// Where two entries share a spelling or a stem, the later one wins.
const synonyms = [
  { indigenous: INDIGENOUS_PEOPLE_NAMES.filter((name) => name.length > 4).join() },
  OUT_OF_SCOPE_SYNONYMS,
  CONTEXT_SYNONYMS,
  PROBLEM_SYNONYMS,
  REPORTING_SYNONYMS,
]
  .flatMap(Object.entries)
  .flatMap(([concept, phrases]) =>
    phrases.split(',').map((phrase) => [splitWords(phrase).join(' '), concept]),
  );
const singleWords = synonyms.filter(([phrase]) => !phrase.includes(' '));

const conceptsByPhrase = new Map(synonyms);
const conceptsByNounStem = new Map(singleWords.map(([word, concept]) => [stemNoun(word), concept]));
const conceptsByVerbStem = new Map(
  singleWords
    .filter(([word]) => isInfinitive(word))
    .map(([word, concept]) => [stemWord(word), concept]),
);
const stopWords = new Set(splitWords(STOP_WORDS));
const commonWords = new Set(splitWords(COMMON_WORDS));

export const LISTED_WORDS = [
  ...synonyms.flatMap(([phrase]) => phrase.split(' ')),
  ...stopWords,
  ...commonWords,
];

function findWordConcept(word) {
  if (conceptsByPhrase.has(word) || commonWords.has(word)) return conceptsByPhrase.get(word);
  if (/^\d/.test(word)) return 'quantity';
  return conceptsByNounStem.get(stemNoun(word)) ?? conceptsByVerbStem.get(stemWord(word));
}

/** Joins the words of each synonym phrase, longest phrase first. */
function groupPhrases(words) {
  if (words.length === 0) return [];
  const joinFirst = (count) => words.slice(0, count).join(' ');
  const wordCount = PHRASE_LENGTHS.find((count) => conceptsByPhrase.has(joinFirst(count))) ?? 1;
  return [joinFirst(wordCount), ...groupPhrases(words.slice(wordCount))];
}

/** Returns `{ phrase, stem, concept }` for each word or phrase of `words`. `concept` can be undefined. */
export function extractTerms(words) {
  return groupPhrases(words)
    .filter((phrase) => !stopWords.has(phrase))
    .map((phrase) => ({ phrase, stem: stemWord(phrase), concept: findWordConcept(phrase) }));
}
