import { Group } from '@mantine/core';
import { DatePickerInput } from '@mantine/dates';
import { listMunicipalities, STATES } from '@mapire/domain/areas';
import { REPORT_CATEGORIES, REPORT_STATUSES } from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IoCalendarOutline } from 'react-icons/io5';
import { FilterSelect } from '../../../components/FilterSelect.jsx';
import { STATUS_FILTERS } from '../queueUrlSchema.js';

const buildOption = ({ id, label, name }) => ({ value: id, label: label ?? name });

export function QueueFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const statusOptions = STATUS_FILTERS.map((value) => ({
    value,
    label: REPORT_STATUSES[value]?.label ?? t(`reports.filters.${value}`),
  }));

  return (
    <Group gap="xs">
      <FilterSelect
        label={t('reports.filters.status')}
        data={statusOptions}
        value={filters.status}
        onChange={(status) => onChange({ status })}
        clearable={false}
        searchable={false}
        allowDeselect={false}
      />
      <FilterSelect
        label={t('reports.filters.category')}
        data={REPORT_CATEGORIES.map(buildOption)}
        value={filters.category}
        onChange={(category) => onChange({ category })}
      />
      <FilterSelect
        label={t('reports.filters.state')}
        data={STATES.map(buildOption)}
        value={filters.stateId}
        onChange={(stateId) => onChange({ stateId, municipalityId: null })}
      />
      <FilterSelect
        key={filters.stateId}
        label={t('reports.filters.municipality')}
        data={listMunicipalities(filters.stateId).map(buildOption)}
        value={filters.municipalityId}
        onChange={(municipalityId) => onChange({ municipalityId })}
        disabled={!filters.stateId}
      />
      <DatePickerInput
        type="range"
        aria-label={t('reports.filters.date')}
        placeholder={t('reports.filters.date')}
        leftSection={<IoCalendarOutline size={18} />}
        value={[filters.fromDate, filters.toDate]}
        onChange={([fromDate, toDate]) => onChange({ fromDate, toDate })}
        valueFormat="D MMM"
        allowSingleDateInRange
        clearable
        clearButtonProps={{
          'aria-label': t('common.clearFilter', { label: t('reports.filters.date') }),
        }}
        radius="xl"
        miw={110}
      />
    </Group>
  );
}
