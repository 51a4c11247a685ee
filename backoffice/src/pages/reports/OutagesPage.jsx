import { Group, SimpleGrid } from '@mantine/core';
import { STATES } from '@mapire/domain/areas';
import { getCategory } from '@mapire/domain/reports';
import { idSchema } from '@mapire/domain/schemas';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { defineOutageTotals } from '../../api/outages.js';
import { FilterSelect } from '../../components/FilterSelect.jsx';
import { Page } from '../../components/Page.jsx';
import { StatCard } from '../../components/StatCard.jsx';
import { useAggregates } from '../../hooks/useAggregates.js';
import { useUrlState } from '../../hooks/useUrlState.js';
import { formatAggregate } from '../../utils/formatCount.js';
import { buildFilterOptions } from './buildFilterOptions.js';
import { OutagePanel } from './components/outages/OutagePanel.jsx';
import { OutageTable } from './components/outages/OutageTable.jsx';

const SERVICES = getCategory({ category: 'services' }).subcategories;

const urlSchema = z.object({
  subcategory: idSchema.catch(null),
  stateId: idSchema.catch(null),
  outageId: idSchema.catch(null),
});

export function OutagesPage() {
  const { t } = useTranslation();
  const [{ outageId, ...filters }, updateUrl] = useUrlState(urlSchema);
  const totals = useAggregates(defineOutageTotals(filters));
  const formatTotal = (field) => totals && formatAggregate(totals[field], totals.outageCount);

  return (
    <Page
      title={t('outages.title')}
      panel={
        outageId && (
          <OutagePanel
            key={outageId}
            outageId={outageId}
            onClose={() => updateUrl({ outageId: null })}
          />
        )
      }
    >
      <SimpleGrid cols={{ base: 1, xs: 3 }} spacing="sm">
        <StatCard label={t('outages.outageCount')} value={formatTotal('outageCount')} />
        <StatCard label={t('outages.peopleCount')} value={formatTotal('peopleCount')} />
        <StatCard label={t('outages.reportCount')} value={formatTotal('reportCount')} />
      </SimpleGrid>
      <Group gap={8}>
        <FilterSelect
          label={t('outages.service')}
          data={buildFilterOptions(SERVICES)}
          value={filters.subcategory}
          onChange={(subcategory) => updateUrl({ subcategory })}
        />
        <FilterSelect
          label={t('reports.filters.state')}
          data={buildFilterOptions(STATES)}
          value={filters.stateId}
          onChange={(stateId) => updateUrl({ stateId })}
        />
      </Group>
      <OutageTable
        filters={filters}
        openOutageId={outageId}
        onOpenOutage={(id) => updateUrl({ outageId: id })}
      />
    </Page>
  );
}
