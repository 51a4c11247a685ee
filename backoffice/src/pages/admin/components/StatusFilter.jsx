import { useTranslation } from 'react-i18next';
import { FilterSelect } from '../../../components/FilterSelect.jsx';

/** A single choice among `statuses`, whose labels are under the locale key `labelKeyPrefix`. */
export function StatusFilter({ statuses, labelKeyPrefix, ...selectProps }) {
  const { t } = useTranslation();
  return (
    <FilterSelect
      {...selectProps}
      label={t('admin.status')}
      data={statuses.map((value) => ({ value, label: t(`${labelKeyPrefix}.${value}`) }))}
      clearable={false}
      searchable={false}
      allowDeselect={false}
    />
  );
}
