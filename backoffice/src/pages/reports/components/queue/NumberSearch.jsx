import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { parseReportNumber } from '@mapire/domain/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSearchOutline } from 'react-icons/io5';

const DEBOUNCE_MS = 400;

export function NumberSearch({ initialNumber, onChange }) {
  const { t } = useTranslation();
  const [isInvalid, setIsInvalid] = useState(false);

  const searchNumber = useDebouncedCallback((text) => {
    const number = parseReportNumber(text);
    setIsInvalid(number === null && text.trim() !== '');
    onChange(number);
  }, DEBOUNCE_MS);

  return (
    <TextInput
      type="search"
      aria-label={t('reports.search')}
      placeholder={t('reports.search')}
      leftSection={<IoSearchOutline size={18} />}
      defaultValue={initialNumber ?? ''}
      onChange={(event) => searchNumber(event.target.value)}
      error={isInvalid && t('reports.searchInvalid')}
      w={240}
    />
  );
}
