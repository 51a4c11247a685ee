import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { IoSearchOutline } from 'react-icons/io5';

const DEBOUNCE_MS = 400;

/** Calls `onChange` with the text once typing pauses. */
export function SearchInput({ label, initialText, error, onChange }) {
  const searchText = useDebouncedCallback(onChange, DEBOUNCE_MS);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<IoSearchOutline size={18} />}
      defaultValue={initialText}
      onChange={(event) => searchText(event.target.value)}
      error={error}
      w={240}
    />
  );
}
