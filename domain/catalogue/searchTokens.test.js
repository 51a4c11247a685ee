import { matchesMarketQuery } from './marketFilters.js';
import { buildSearchTokens, parseSearchTerms } from './searchTokens.js';

const FIELDS = {
  name: 'Televisor Ávila de 43" ultradelgadísimo',
  keywords: 'pantalla',
  category: 'technology',
};
const PRODUCT = { ...FIELDS, searchTokens: buildSearchTokens(FIELDS) };

const matchesText = (text, filter = 'all') =>
  matchesMarketQuery(PRODUCT, filter, parseSearchTerms(text));

test.each([
  ['a word prefix', 'tele'],
  ['text without accents', 'avila'],
  ['upper case with accents', 'ÁVILA'],
  ['words in another order', '43 tele'],
  ['a plural', 'televisores'],
  ['a stop word that the name lacks', 'un televisor'],
  ['a word longer than a token', 'ultradelgadisimo'],
  ['a keyword', 'pantalla'],
  ['the category', 'tecnologia'],
])('finds a product by %s', (_caseName, text) => {
  expect(matchesText(text)).toBe(true);
});

test.each([
  ['the middle of a word', 'visor'],
  ['two words of which one is absent', 'televisor nevera'],
  ['the name of an Object property', 'valueOf'],
])('does not find a product by %s', (_caseName, text) => {
  expect(matchesText(text)).toBe(false);
});

test('does not find a product outside the filter', () => {
  expect(matchesText('tele', 'food')).toBe(false);
});

test('leaves field path syntax out of the terms', () => {
  expect(parseSearchTerms('tv.`hd`/[4k]*~')).toEqual(['tv', 'hd', '4k']);
});

test('searches for a stop word when it is the only word', () => {
  expect(parseSearchTerms('la')).toEqual(['la']);
});
