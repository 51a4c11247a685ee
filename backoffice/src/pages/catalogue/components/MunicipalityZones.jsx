import { Checkbox, Divider, Group, Paper, SimpleGrid, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

/** The checkboxes of one municipality's `zones`. `parishIds` is the whole coverage list. */
export function MunicipalityZones({ zones, parishIds, disabled, onChange }) {
  const { t } = useTranslation();
  const zoneIds = zones.map(({ id }) => id);
  const coveredCount = zoneIds.filter((id) => parishIds.includes(id)).length;
  const label = t('catalogue.coverage.municipality', { name: zones[0].municipalityName });
  const sortedZones = zones.toSorted((first, second) =>
    first.name.localeCompare(second.name, 'es'),
  );

  function setCovered(changedIds, isCovered) {
    const otherIds = parishIds.filter((id) => !changedIds.includes(id));
    onChange(isCovered ? [...otherIds, ...changedIds] : otherIds);
  }

  return (
    <Paper withBorder role="group" aria-label={label}>
      <Group justify="space-between" p="md">
        <Checkbox
          label={label}
          fw={700}
          radius="sm"
          disabled={disabled}
          checked={coveredCount === zones.length}
          indeterminate={coveredCount > 0 && coveredCount < zones.length}
          onChange={(event) => setCovered(zoneIds, event.target.checked)}
        />
        <Text size="xs" c="dimmed">
          {t('catalogue.coverage.coveredCount', { coveredCount, zoneCount: zones.length })}
        </Text>
      </Group>
      <Divider />
      <SimpleGrid cols={{ sm: 2, lg: 4 }} p="md">
        {sortedZones.map(({ id, name, neighbourhoods }) => (
          <Checkbox
            key={id}
            label={name}
            description={neighbourhoods.join(', ')}
            radius="sm"
            disabled={disabled}
            checked={parishIds.includes(id)}
            onChange={(event) => setCovered([id], event.target.checked)}
          />
        ))}
      </SimpleGrid>
    </Paper>
  );
}
