import { Button, Group } from '@mantine/core';
import { DatePickerInput } from '@mantine/dates';
import { getParish, listMunicipalities, STATES } from '@mapire/domain/areas';
import {
  getProblem,
  QUEUE_STATUS_FILTERS,
  REPORT_CATEGORIES,
  REPORT_STATUSES,
} from '@mapire/domain/reports';
import { useTranslation } from 'react-i18next';
import { IoClose } from 'react-icons/io5';
import { defineOutageQuery } from '../../../../api/outages.js';
import { defineReportQueueQuery } from '../../../../api/reports.js';
import { FilterPill } from '../../../../components/FilterPill.jsx';
import { FilterSelect } from '../../../../components/FilterSelect.jsx';
import { useCount } from '../../../../hooks/useCount.js';
import { useLiveQuery } from '../../../../hooks/useLiveQuery.js';
import { formatCount } from '../../../../utils/formatCount.js';
import { buildFilterOptions } from '../../buildFilterOptions.js';

function OwnerReplyFilter({ filters, onChange }) {
  const { t } = useTranslation();
  const replyCount = useCount(defineReportQueueQuery({ ...filters, hasOwnerReply: true }));
  const isActive = filters.hasOwnerReply;
  return (
    <Button
      radius="xl"
      px={14}
      variant={isActive ? 'filled' : 'default'}
      bd={isActive ? undefined : '1px solid var(--mapire-border)'}
      aria-pressed={isActive}
      onClick={() => onChange({ hasOwnerReply: !isActive })}
    >
      {t('reports.filters.ownerReply')}
      {replyCount > 0 && ` · ${formatCount(replyCount)}`}
    </Button>
  );
}

function OutageFilter({ outageId, onClear }) {
  const { t } = useTranslation();
  const outage = useLiveQuery(defineOutageQuery(outageId)).data;
  const label = outage?.reportCount
    ? `${getProblem(outage).label} · ${getParish(outage.parishId).name}`
    : t('reports.filters.outage');
  return (
    <Button
      radius="xl"
      aria-label={t('common.clearFilter', { label })}
      rightSection={<IoClose size={18} />}
      onClick={onClear}
    >
      {label}
    </Button>
  );
}

export function QueueFilters({ filters, onChange }) {
  const { t } = useTranslation();
  const statusOptions = QUEUE_STATUS_FILTERS.map((value) => ({
    value,
    label: REPORT_STATUSES[value]?.label ?? t(`reports.filters.${value}`),
  }));

  return (
    <Group gap={8}>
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
        data={buildFilterOptions(REPORT_CATEGORIES)}
        value={filters.category}
        onChange={(category) => onChange({ category })}
      />
      <FilterSelect
        label={t('reports.filters.state')}
        data={buildFilterOptions(STATES)}
        value={filters.stateId}
        onChange={(stateId) => onChange({ stateId, municipalityId: null })}
      />
      <FilterSelect
        key={filters.stateId}
        label={t('reports.filters.municipality')}
        data={buildFilterOptions(listMunicipalities(filters.stateId))}
        value={filters.municipalityId}
        onChange={(municipalityId) => onChange({ municipalityId })}
        nothingFoundMessage={!filters.stateId && t('reports.filters.stateFirst')}
      />
      <FilterPill
        component={DatePickerInput}
        type="range"
        label={t('reports.filters.date')}
        isActive={Boolean(filters.fromDate)}
        value={[filters.fromDate, filters.toDate]}
        onChange={([fromDate, toDate]) => onChange({ fromDate, toDate })}
        valueFormat="D MMM"
        allowSingleDateInRange
      />
      <OwnerReplyFilter filters={filters} onChange={onChange} />
      {filters.outageId && (
        <OutageFilter outageId={filters.outageId} onClear={() => onChange({ outageId: null })} />
      )}
    </Group>
  );
}
