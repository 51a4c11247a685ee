import { FilterPill } from './FilterPill.jsx';
import { SearchableSelect } from './SearchableSelect.jsx';

/** A pill-shaped SearchableSelect. */
export function FilterSelect({ label, ...selectProps }) {
  return (
    <FilterPill
      component={SearchableSelect}
      label={label}
      isActive={Boolean(selectProps.value)}
      checkIconPosition="right"
      maxDropdownHeight={300}
      comboboxProps={{ width: 240, position: 'bottom-start', shadow: 'md' }}
      {...selectProps}
    />
  );
}
