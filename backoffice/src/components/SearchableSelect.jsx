import { Select } from '@mantine/core';
import { createPrefixSearch } from '@mapire/domain/text';
import { useState } from 'react';

function filterOptions({ options, search }) {
  const searchOptions = createPrefixSearch(() =>
    options.map((option) => ({ name: option.label, value: option })),
  );
  return searchOptions(search);
}

/** A Select whose search ignores accents. Enter picks the first match. */
export function SearchableSelect(selectProps) {
  const [isTyping, setIsTyping] = useState(false);
  return (
    <Select
      searchable
      filter={filterOptions}
      selectFirstOptionOnChange={isTyping}
      onInput={() => setIsTyping(true)}
      onDropdownClose={() => setIsTyping(false)}
      {...selectProps}
    />
  );
}
