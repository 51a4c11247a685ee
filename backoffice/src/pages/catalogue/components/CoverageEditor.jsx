import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { CARACAS_MUNICIPALITY_IDS } from '@mapire/domain/areas';
import { applyCoverageChanges, CARACAS_ZONES, diffCoverage } from '@mapire/domain/catalogue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoWarningOutline } from 'react-icons/io5';
import { ErrorAlert } from '../../../components/ErrorAlert.jsx';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard.jsx';
import { useCallable } from '../../../hooks/useCallable.js';
import classes from './CoverageEditor.module.css';
import { MunicipalityZones } from './MunicipalityZones.jsx';

const NO_CHANGES = { addedParishIds: [], removedParishIds: [] };

function SaveBar({ changeCount, mutation, onSave, onCancel }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm" className={classes.saveBar}>
      <ErrorAlert error={mutation.error} />
      <Group gap="sm">
        <Text size="sm" fw={600} flex={1}>
          {t('catalogue.coverage.unsaved', { count: changeCount })}
        </Text>
        <Button variant="default" size="md" disabled={mutation.isPending} onClick={onCancel}>
          {t('common.cancel')}
        </Button>
        <Button size="md" loading={mutation.isPending} onClick={onSave}>
          {t('forms.save')}
        </Button>
      </Group>
    </Stack>
  );
}

/** Shows the user's changes on top of the live `coverage` document, which can be null. */
export function CoverageEditor({ coverage }) {
  const { t } = useTranslation('translation', { keyPrefix: 'catalogue.coverage' });
  const [changes, setChanges] = useState(NO_CHANGES);
  const parishIds = applyCoverageChanges(coverage, changes);
  const changeCount = changes.addedParishIds.length + changes.removedParishIds.length;
  const save = useCallable('saveCoverage', {
    onSuccess() {
      notifications.show({ message: t('saved') });
      setChanges(NO_CHANGES);
    },
  });

  function discardChanges() {
    save.reset();
    setChanges(NO_CHANGES);
  }

  return (
    <>
      <Text size="sm">
        {t('summary', { coveredCount: parishIds.length, zoneCount: CARACAS_ZONES.length })}
      </Text>
      {parishIds.length === 0 && (
        <Alert color="warning" icon={<IoWarningOutline size={20} />}>
          {t('noZones')}
        </Alert>
      )}
      {CARACAS_MUNICIPALITY_IDS.map((id) => (
        <MunicipalityZones
          key={id}
          zones={CARACAS_ZONES.filter(({ municipalityId }) => municipalityId === id)}
          parishIds={parishIds}
          disabled={save.isPending}
          onChange={(editedParishIds) => setChanges(diffCoverage(coverage, editedParishIds))}
        />
      ))}
      {changeCount > 0 && (
        <SaveBar
          changeCount={changeCount}
          mutation={save}
          onSave={() => save.mutate(changes)}
          onCancel={discardChanges}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={changeCount > 0} />
    </>
  );
}
