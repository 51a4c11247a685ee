import { Select } from '@mantine/core';
import { createPrefixSearch } from '@mapire/domain/text';
import { useState } from 'react';
import { FilterPill } from './FilterPill.jsx';

/** The `filter` of a Mantine Select, which ignores accents. */
export function filterOptions({ options, search }) {
  return createPrefixSearch(() => options.map((option) => ({ name: option.label, value: option })))(
    search,
  );
}

/** A pill-shaped filter whose search ignores accents. Enter picks the first match. */
export function FilterSelect({ label, ...selectProps }) {
  const [isTyping, setIsTyping] = useState(false);
  return (
    <FilterPill
      component={Select}
      label={label}
      isActive={Boolean(selectProps.value)}
      searchable
      selectFirstOptionOnChange={isTyping}
      onInput={() => setIsTyping(true)}
      onDropdownClose={() => setIsTyping(false)}
      checkIconPosition="right"
      maxDropdownHeight={300}
      filter={filterOptions}
      comboboxProps={{ width: 240, position: 'bottom-start', shadow: 'md' }}
      {...selectProps}
    />
  );
}
