import { NAME_PARTICLES } from '@mapire/domain/accounts';
import { tokenizeText } from '@mapire/domain/text';

const REDACTED_TEXT = '[omitido]';

const EMAIL_ADDRESS = /[\p{L}\d._%+-]+@[\p{L}\d-]+(?:\.[\p{L}\d-]+)*/gu;
// Five or more digits with any usual separators: a cédula or a phone.
const LONG_NUMBER = /L58-\d+|(?:\b[VE][ -]?|\(?\+|\()?\d(?:[ ().,/-]{0,3}\d){4,}/gi;
// A report number or a date, which LONG_NUMBER matches too.
const PUBLIC_NUMBER = /^\(?(L58-\d+|[0-3]?\d[/-][01]?\d[/-](20)?\d\d)$/i;
const WORD = /\p{L}+(?:['’´]\p{L}+)*/gu;

// An initial or a particle of a name is also an ordinary word, such as "a" or "de".
function isDistinctiveToken(token) {
  return token.length > 1 && !NAME_PARTICLES.includes(token);
}

/** Replaces the cédulas, phones, e-mail addresses and words of `names` that `text` holds. */
export function redactPersonalData(text, names) {
  const nameTokens = names.flatMap(tokenizeText).filter(isDistinctiveToken);
  const isNameWord = (word) => tokenizeText(word).some((token) => nameTokens.includes(token));

  return text
    .replace(EMAIL_ADDRESS, REDACTED_TEXT)
    .replace(LONG_NUMBER, (number) => (PUBLIC_NUMBER.test(number) ? number : REDACTED_TEXT))
    .replace(WORD, (word) => (isNameWord(word) ? REDACTED_TEXT : word));
}
