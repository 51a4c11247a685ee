import { z } from 'zod';

const isContainer = (value) => typeof value === 'object' && value !== null;

/** Returns `{ path, value }` for each non-null field and array element, such as "items.0.qty". */
export function listFields(container, pathPrefix = '') {
  return Object.entries(container)
    .filter(([, value]) => value !== null)
    .flatMap(([key, value]) => [
      { path: pathPrefix + key, value },
      ...(isContainer(value) ? listFields(value, `${pathPrefix}${key}.`) : []),
    ]);
}

/** Returns a copy of `input` with `value` at `path`. Undefined deletes the field. */
export function replaceField(input, path, value) {
  const copy = JSON.parse(JSON.stringify(input));
  const keys = path.split('.');
  const lastKey = keys.pop();
  const parent = keys.reduce((container, key) => container[key], copy);
  if (value === undefined) delete parent[lastKey];
  else parent[lastKey] = value;
  return copy;
}

function listJsonSchemaPaths({ properties, items, allOf, anyOf, oneOf }, pathPrefix) {
  const children = Object.entries(items ? [items] : (properties ?? {}));
  return [
    ...(allOf ?? anyOf ?? oneOf ?? []).flatMap((part) => listJsonSchemaPaths(part, pathPrefix)),
    ...children.flatMap(([key, child]) => [
      pathPrefix + key,
      ...listJsonSchemaPaths(child, `${pathPrefix}${key}.`),
    ]),
  ];
}

/** Returns the path of each field that the zod `schema` accepts, in the form of `listFields`. */
export function listSchemaPaths(schema) {
  return listJsonSchemaPaths(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '');
}
