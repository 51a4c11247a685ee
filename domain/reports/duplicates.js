import { getProblem } from './categories.js';

/**
 * Returns the fields that a duplicate of the form's `values` shares with it. Returns null for an
 * incomplete form, and for a report on behalf of others, which can be about different people.
 */
export function getDuplicateFields(values) {
  const { mode, category, subcategory, problemType, parishId, metroStation } = values;
  const [areaField, area] =
    category === 'metro' ? ['metroStation', metroStation] : ['parishId', parishId];
  if (mode !== 'own' || !area || !getProblem(values)) return null;
  return { mode, category, subcategory, problemType, [areaField]: area };
}

/** Returns whether `report` is about the same problem and area as the form's `values`. */
export function isDuplicateReport(report, values) {
  const fields = getDuplicateFields(values);
  return fields !== null && Object.entries(fields).every(([name, value]) => report[name] === value);
}
