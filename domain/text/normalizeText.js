// Control characters except tab and line feed, and the zero-width and direction marks that
// WhatsApp and contact lists add to copied text. U+200D stays because it joins emoji.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex -- the pattern exists to match control characters
  /[\u0000-\u0008\u000b-\u001f\u007f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Returns `text` in NFC form, trimmed and without invisible characters. */
export function sanitizeText(text) {
  return text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Like `sanitizeText`, and collapses each run of whitespace into one space. */
export function sanitizeLine(text) {
  return sanitizeText(text).replace(/\s+/g, ' ');
}

/** Splits `text` into lower-case words without accents or punctuation. */
export function tokenizeText(text) {
  return (
    text
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’´`]/g, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** Firestore sorts by code point, which would put "Ávila" and "iMovil" after "Zulia". */
export function buildSortName(name) {
  return tokenizeText(name).join(' ');
}
