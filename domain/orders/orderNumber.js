import { tokenizeText } from '../text/index.js';

// No 0, 1, I, L or O, which are misread, and no other vowel, so a number never spells a word.
const ALPHABET = '23456789BCDFGHJKMNPQRSTVWXYZ';
const CHARACTER_COUNT = 6;
const TYPED_NUMBER_PATTERN = new RegExp(`^(?:PEDIDO)?([${ALPHABET}]{${CHARACTER_COUNT}})$`);

function formatOrderNumber(characters) {
  return `${characters.slice(0, 4)}-${characters.slice(4)}`;
}

/** Returns a number such as "7K4M-92". `getRandomInt(max)` returns an integer below `max`. */
export function generateOrderNumber(getRandomInt) {
  const pickCharacter = () => ALPHABET[getRandomInt(ALPHABET.length)];
  return formatOrderNumber(Array.from({ length: CHARACTER_COUNT }, pickCharacter).join(''));
}

/** Parses "7k4m 92", "#7K4M92" or "Pedido 7K4M-92" into the stored form, or returns null. */
export function parseOrderNumber(text) {
  const match = TYPED_NUMBER_PATTERN.exec(tokenizeText(text).join('').toUpperCase());
  return match ? formatOrderNumber(match[1]) : null;
}
