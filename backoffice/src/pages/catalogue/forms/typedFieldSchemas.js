import { makeOptional, typedIntegerSchema } from '@mapire/domain/schemas';
import { z } from 'zod';

/** Accepts "10" and "10%". */
export const typedPercentageSchema = z
  .string()
  .overwrite((text) => text.replace('%', ''))
  .pipe(typedIntegerSchema);

/** Makes a blank field parse to 0. */
export function defaultToZero(typedSchema) {
  return makeOptional(typedSchema).transform((value) => value ?? 0);
}

/** Returns `schema` with each field of `typedSchemas` parsed from text before its own checks. */
export function parseFieldsFromText(schema, typedSchemas) {
  const fields = Object.entries(typedSchemas).map(([name, typedSchema]) => [
    name,
    typedSchema.pipe(schema.shape[name]),
  ]);
  return schema.safeExtend(Object.fromEntries(fields));
}
