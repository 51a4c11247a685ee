import { useState } from 'react';
import { SearchInput } from './SearchInput.jsx';

/** Calls `onChange` with the result of `parseNumber(text)`, which is null for invalid text. */
export function NumberSearch({ label, invalidMessage, parseNumber, value, onChange }) {
  const [isInvalid, setIsInvalid] = useState(false);

  function searchNumber(text) {
    const number = parseNumber(text);
    setIsInvalid(number === null && text.trim() !== '');
    onChange(number);
  }

  return (
    <SearchInput
      label={label}
      value={value}
      error={isInvalid && invalidMessage}
      onChange={searchNumber}
    />
  );
}
