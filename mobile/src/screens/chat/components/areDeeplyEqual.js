import { replaceEqualDeep } from '@tanstack/react-query';

/** A comparator for `memo`. Each snapshot creates new objects for rows that have not changed. */
export function areDeeplyEqual(previousProps, nextProps) {
  return replaceEqualDeep(previousProps, nextProps) === previousProps;
}
