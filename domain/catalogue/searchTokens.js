import { tokenizeText } from '../text/index.js';
import { PRODUCT_CATEGORY_LABELS } from './products.js';

const MAX_TOKEN_LENGTH = 10;
const MAX_TERM_COUNT = 6;
const STOP_WORDS = ['a', 'con', 'de', 'del', 'el', 'en', 'la', 'las', 'los', 'para', 'un', 'y'];

function listPrefixes(word) {
  const length = Math.min(word.length, MAX_TOKEN_LENGTH);
  return Array.from({ length }, (_, index) => word.slice(0, index + 1));
}

// What remains is a prefix of both the singular and the plural.
function removePluralSuffix(word) {
  return word.replace(/^(.{3,}?)e?s$/, '$1');
}

/**
 * Returns `{ [prefix]: true }` for each word of the product's name, keywords and category. It is a
 * map because Firestore combines any number of equality filters, but only one `array-contains`.
 */
export function buildSearchTokens({ name, keywords, category }) {
  const words = tokenizeText([name, keywords, PRODUCT_CATEGORY_LABELS[category]].join(' '));
  return Object.fromEntries(words.flatMap(listPrefixes).map((prefix) => [prefix, true]));
}

/** Returns the tokens that a product must have to match the typed `text`. */
export function parseSearchTerms(text) {
  const words = tokenizeText(text);
  const significantWords = words.filter((word) => !STOP_WORDS.includes(word));
  const terms = (significantWords.length > 0 ? significantWords : words).map((word) =>
    removePluralSuffix(word).slice(0, MAX_TOKEN_LENGTH),
  );
  return [...new Set(terms)].slice(0, MAX_TERM_COUNT);
}
