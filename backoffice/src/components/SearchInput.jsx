import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useEffect, useRef } from 'react';
import { IoSearchOutline } from 'react-icons/io5';

const DEBOUNCE_MS = 400;

/** Calls `onChange` with the text once typing pauses. `value` is the search in force. */
export function SearchInput({ label, value, error, onChange }) {
  const inputRef = useRef(null);
  const searchText = useDebouncedCallback(onChange, DEBOUNCE_MS);

  // A link can change the search too. While the user types, `value` lags behind the input.
  useEffect(() => {
    if (document.activeElement !== inputRef.current) inputRef.current.value = value ?? '';
  }, [value]);

  return (
    <TextInput
      ref={inputRef}
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<IoSearchOutline size={18} />}
      onChange={(event) => searchText(event.target.value)}
      error={error}
      w={240}
    />
  );
}
