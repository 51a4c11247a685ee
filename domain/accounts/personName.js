import { singleLineTextSchema } from '../schemas/index.js';

export const NAME_PARTICLES = ['de', 'del', 'la', 'las', 'los', 'y'];

/** Capitalises a name typed in a single letter case, and leaves mixed case as typed. */
function capitalizeName(name) {
  if (name !== name.toLowerCase() && name !== name.toUpperCase()) return name;
  return name
    .toLowerCase()
    .replace(/[^\s'’-]+/g, (word, offset) =>
      offset > 0 && NAME_PARTICLES.includes(word) ? word : word[0].toUpperCase() + word.slice(1),
    );
}

/** Returns the schema of a person's name. `requiredReason` is the message for a missing name. */
export function createPersonNameSchema(requiredReason) {
  return singleLineTextSchema
    .min(2, requiredReason)
    .max(100, 'text_too_long')
    .regex(/^\p{L}[\p{L}\p{M} .'’´-]*$/u, 'name_characters_invalid')
    .overwrite(capitalizeName);
}

export function getFirstName(fullName) {
  return fullName.split(' ')[0];
}

/** Returns the first letters of the first and last words of `fullName`. */
export function getInitials(fullName) {
  const [firstWord, ...otherWords] = fullName.split(' ');
  return `${firstWord[0]}${otherWords.at(-1)?.[0] ?? ''}`.toUpperCase();
}
