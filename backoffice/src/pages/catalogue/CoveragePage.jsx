import { Alert, Badge, Button, Group, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { CARACAS_MUNICIPALITY_IDS } from '@mapire/domain/areas';
import { CARACAS_ZONES, listCoverageZones } from '@mapire/domain/catalogue';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoWarningOutline } from 'react-icons/io5';
import { COVERAGE_QUERY } from '../../api/catalogue.js';
import { ErrorAlert } from '../../components/ErrorAlert.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryContent } from '../../components/QueryContent.jsx';
import { useCallable } from '../../hooks/useCallable.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { MunicipalityZones } from './components/MunicipalityZones.jsx';

function CoverageEditor({ parishIds, isDirty, onChange }) {
  const { t } = useTranslation('translation', { keyPrefix: 'catalogue.coverage' });
  return (
    <>
      <Group gap="sm" mih={24}>
        <Text size="sm">
          {t('summary', { coveredCount: parishIds.length, zoneCount: CARACAS_ZONES.length })}
        </Text>
        {isDirty && <Badge color="warning">{t('unsaved')}</Badge>}
      </Group>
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
          onChange={onChange}
        />
      ))}
    </>
  );
}

export default function CoveragePage() {
  const { t } = useTranslation();
  const coverageQuery = useLiveQuery(COVERAGE_QUERY);
  const [editedParishIds, setEditedParishIds] = useState(null);
  const isDirty = editedParishIds !== null;
  const save = useCallable('saveCoverage', {
    onSuccess() {
      notifications.show({ message: t('catalogue.coverage.saved') });
      setEditedParishIds(null);
    },
  });

  return (
    <Page
      title={t('catalogue.coverage.title')}
      actions={
        <>
          {isDirty && (
            <Button variant="default" onClick={() => setEditedParishIds(null)}>
              {t('common.cancel')}
            </Button>
          )}
          <Button
            disabled={!isDirty}
            loading={save.isPending}
            onClick={() => save.mutate({ parishIds: editedParishIds })}
          >
            {t('forms.save')}
          </Button>
        </>
      }
    >
      <ErrorAlert error={save.error} />
      <QueryContent query={coverageQuery}>
        {(coverage) => (
          <CoverageEditor
            parishIds={editedParishIds ?? listCoverageZones(coverage).map(({ id }) => id)}
            isDirty={isDirty}
            onChange={setEditedParishIds}
          />
        )}
      </QueryContent>
    </Page>
  );
}
