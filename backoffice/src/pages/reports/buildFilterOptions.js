/** Converts categories, services or areas to the `data` of a FilterSelect. */
export function buildFilterOptions(items) {
  return items.map(({ id, label, name }) => ({ value: id, label: label ?? name }));
}
