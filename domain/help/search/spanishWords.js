import { tokenizeText } from '../../text/index.js';
import { ABBREVIATIONS } from './wordData.js';

const expansions = new Map(Object.entries(ABBREVIATIONS));

// People write by ear, so each rule merges spellings that sound alike. The order matters: "ch" is
// set aside as "C" while "c" and "h" are rewritten.
const SPELLING_RULES = [
  [/ch/g, 'C'],
  [/h/g, ''],
  [/c(?=[ei])|[zx]/g, 's'],
  [/qu(?=[ei])|[cq]/g, 'k'],
  [/(gu|j)(?=[ei])/g, 'g'],
  [/g?w/g, 'gu'],
  [/v/g, 'b'],
  [/m(?=[bp])/g, 'n'],
  [/ll/g, 'y'],
  [/y$/, 'i'],
  [/([a-qs-z])\1+/g, '$1'],
  [/C/g, 'ch'],
];

const ATTACHED_PRONOUNS = /(?<=[aei]r|ndo)(me|te|se|nos)?(l[aeo]s?)?$/;

// In both patterns the stem has a minimum length, and loses the longest suffix that allows it.
const STEM_AND_ANY_SUFFIX =
  /^(.{3,}?)i?(asion(es)?|[ai]mientos?|a?mente|(ad|id|isim|adisim)[ao]s?|ando|endo|aron|eron|aban?|[aei]r(ian?|an?|e)?|[aei]mos|[ai]ste|[ae]n|[aeio]s?)$/;
const STEM_AND_NOUN_SUFFIX = /^(.{4,}?)((it|ik|isim)?[aeo])?s?$/;

function foldSpelling(word) {
  return SPELLING_RULES.reduce((text, [pattern, letters]) => text.replace(pattern, letters), word);
}

/** Splits `text` into words in one spelling: "xq no llega" and "porque no yega" give the same. */
export function splitWords(text) {
  return tokenizeText(text)
    .flatMap((word) => expansions.get(word)?.split(' ') ?? word)
    .map(foldSpelling)
    .filter(Boolean);
}

/**
 * Removes any inflection from a word of `splitWords`. The Snowball stemmer does not fit, because
 * its suffixes need accents and standard spelling.
 */
export function stemWord(word) {
  return word.replace(ATTACHED_PRONOUNS, '').replace(STEM_AND_ANY_SUFFIX, '$1');
}

/** Removes only gender, number and degree, so that "pedido" stays apart from "pedir". */
export function stemNoun(word) {
  return word.replace(STEM_AND_NOUN_SUFFIX, '$1');
}

export function isInfinitive(word) {
  return /[aei]r$/.test(word);
}
