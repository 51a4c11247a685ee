import { Checkbox, Divider, Paper, SimpleGrid } from '@mantine/core';
import { useTranslation } from 'react-i18next';

/** The checkboxes of one municipality's `zones`. `parishIds` is the whole coverage list. */
export function MunicipalityZones({ zones, parishIds, onChange }) {
  const { t } = useTranslation();
  const zoneIds = zones.map(({ id }) => id);
  const coveredCount = zoneIds.filter((id) => parishIds.includes(id)).length;
  const label = t('catalogue.coverage.municipality', { name: zones[0].municipalityName });

  function setCovered(changedIds, isCovered) {
    const otherIds = parishIds.filter((id) => !changedIds.includes(id));
    onChange(isCovered ? [...otherIds, ...changedIds] : otherIds);
  }

  return (
    <Paper withBorder role="group" aria-label={label}>
      <Checkbox
        label={label}
        fw={700}
        p="md"
        radius="sm"
        checked={coveredCount === zones.length}
        indeterminate={coveredCount > 0 && coveredCount < zones.length}
        onChange={(event) => setCovered(zoneIds, event.target.checked)}
      />
      <Divider />
      <SimpleGrid cols={{ sm: 2, lg: 4 }} p="md">
        {zones.map(({ id, name, neighbourhoods }) => (
          <Checkbox
            key={id}
            label={name}
            description={neighbourhoods.join(', ')}
            radius="sm"
            checked={parishIds.includes(id)}
            onChange={(event) => setCovered([id], event.target.checked)}
          />
        ))}
      </SimpleGrid>
    </Paper>
  );
}
