import { Select } from '@mantine/core';
import { createPrefixSearch } from '@mapire/domain/text';
import { FilterPill } from './FilterPill.jsx';

/** The `filter` of a Mantine Select, which ignores accents. */
export function filterOptions({ options, search }) {
  return createPrefixSearch(() => options.map((option) => ({ name: option.label, value: option })))(
    search,
  );
}

/** A pill-shaped filter whose search ignores accents. */
export function FilterSelect({ label, ...selectProps }) {
  return (
    <FilterPill
      component={Select}
      label={label}
      isActive={Boolean(selectProps.value)}
      searchable
      selectFirstOptionOnChange
      filter={filterOptions}
      comboboxProps={{ width: 240, position: 'bottom-start', shadow: 'md' }}
      {...selectProps}
    />
  );
}
