import { Select } from '@mantine/core';
import { createPrefixSearch } from '@mapire/domain/text';
import { useTranslation } from 'react-i18next';

function filterOptions({ options, search }) {
  return createPrefixSearch(() => options.map((option) => ({ name: option.label, value: option })))(
    search,
  );
}

/** A pill-shaped filter whose search ignores accents. */
export function FilterSelect({ label, ...selectProps }) {
  const { t } = useTranslation();
  return (
    <Select
      aria-label={label}
      placeholder={label}
      radius="xl"
      w={140}
      clearable
      searchable
      filter={filterOptions}
      clearButtonProps={{ 'aria-label': t('common.clearFilter', { label }), 'aria-hidden': false }}
      comboboxProps={{ width: 240, position: 'bottom-start', shadow: 'md' }}
      {...selectProps}
    />
  );
}
