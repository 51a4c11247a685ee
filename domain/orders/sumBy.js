export function sumBy(entries, getValue) {
  return entries.reduce((sum, entry) => sum + getValue(entry), 0);
}
