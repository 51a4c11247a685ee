import { RefusalError } from '@mapire/domain/errors';

/** Returns `data` parsed by `schema`, or refuses with the path of the first invalid field. */
export function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  const field = path.join('.');
  throw new RefusalError('invalid_input', `field "${field}" is invalid: ${message}`, { field });
}
