import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useState } from 'react';
import { IoSearchOutline } from 'react-icons/io5';

const DEBOUNCE_MS = 400;

/** Calls `onChange` with the result of `parseNumber(text)`, which is null for invalid text. */
export function NumberSearch({ label, invalidMessage, parseNumber, initialNumber, onChange }) {
  const [isInvalid, setIsInvalid] = useState(false);

  const searchNumber = useDebouncedCallback((text) => {
    const number = parseNumber(text);
    setIsInvalid(number === null && text.trim() !== '');
    onChange(number);
  }, DEBOUNCE_MS);

  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<IoSearchOutline size={18} />}
      defaultValue={initialNumber ?? ''}
      onChange={(event) => searchNumber(event.target.value)}
      error={isInvalid && invalidMessage}
      w={240}
    />
  );
}
