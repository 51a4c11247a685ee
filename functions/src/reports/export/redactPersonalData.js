import { tokenizeText } from '@mapire/domain/text';

const REDACTED_TEXT = '[omitido]';

const EMAIL_ADDRESS = /[\p{L}\d._%+-]+@[\p{L}\d-]+(?:\.[\p{L}\d-]+)*/gu;
// Five or more digits with any usual separators: a cédula or a phone. The first alternative
// captures a report number, which stays.
const LONG_NUMBER = /(L58-\d+)|(?:\b[VE][ -]?|\(?\+|\()?\d(?:[ ().,/-]{0,3}\d){4,}/gi;
const WORD = /\p{L}+(?:['’´]\p{L}+)*/gu;

// The "de" and "los" of a name.
const NAME_PARTICLE = /^\p{Ll}{1,3}$/u;

/** Replaces the cédulas, phones, e-mail addresses and words of `names` that `text` holds. */
export function redactPersonalData(text, names) {
  const nameTokens = names
    .flatMap((name) => name.split(' '))
    .filter((word) => !NAME_PARTICLE.test(word))
    .flatMap(tokenizeText);

  return text
    .replace(EMAIL_ADDRESS, REDACTED_TEXT)
    .replace(LONG_NUMBER, (_match, reportNumber) => reportNumber ?? REDACTED_TEXT)
    .replace(WORD, (word) => (nameTokens.includes(tokenizeText(word)[0]) ? REDACTED_TEXT : word));
}
