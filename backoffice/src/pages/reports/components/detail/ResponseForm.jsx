import { Checkbox, Text } from '@mantine/core';
import { formatInteger } from '@mapire/domain/formats';
import { isReportOpen, reportResponseSchema } from '@mapire/domain/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { defineOutageQuery } from '../../../../api/outages.js';
import { ConfirmDialog } from '../../../../components/ConfirmDialog.jsx';
import { ErrorAlert } from '../../../../components/ErrorAlert.jsx';
import { PanelFooter } from '../../../../components/Page.jsx';
import { useLiveQuery } from '../../../../hooks/useLiveQuery.js';
import { useSavedDraft } from '../../../../hooks/useSavedDraft.js';
import { useSchemaForm } from '../../../../hooks/useSchemaForm.js';
import { readDraft, removeDraft } from '../../../../utils/drafts.js';
import { useReportResponse } from '../../hooks/useReportResponse.js';
import { NoteField } from '../notes/NoteField.jsx';
import { ResponseButtons } from './ResponseButtons.jsx';

function OutageCheckbox({ outageId, isChecked, onChange }) {
  const { t } = useTranslation();
  const reportCount = useLiveQuery(defineOutageQuery(outageId)).data?.reportCount ?? 0;
  if (reportCount < 2 && !isChecked) return null;
  return (
    <Checkbox
      radius="sm"
      label={t('reports.response.applyToOutage', { reportCount: formatInteger(reportCount) })}
      checked={isChecked}
      onChange={(event) => onChange(event.target.checked)}
    />
  );
}

/** `onBulkChange` receives a status change that the operator applies to the report's outage. */
export function ResponseForm({ report, onBulkChange }) {
  const { t } = useTranslation();
  const [appliesToOutage, setAppliesToOutage] = useState(false);
  const [unconfirmedRejection, setUnconfirmedRejection] = useState(null);
  const { control, handleSubmit, reset, setValue } = useSchemaForm(reportResponseSchema, {
    status: null,
    note: readDraft(report.id),
  });
  const { expectedStatus, sendResponse, isPending, error } = useReportResponse(report, {
    onSent() {
      // The reply can arrive after the panel has closed, when `reset` no longer clears the draft.
      removeDraft(report.id);
      reset({ status: null, note: '' });
    },
  });
  const note = useSavedDraft({ control, name: 'note', draftKey: report.id });

  function submitResponse(status) {
    setValue('status', status);
    return handleSubmit((response) => {
      if (appliesToOutage) onBulkChange({ outageId: report.outageId, defaultValues: response });
      else if (status === 'rejected') setUnconfirmedRejection(response);
      else sendResponse(response);
    })();
  }

  function confirmRejection() {
    setUnconfirmedRejection(null);
    sendResponse(unconfirmedRejection);
  }

  if (!isReportOpen(expectedStatus)) {
    return (
      <ErrorAlert error={error}>
        {note && (
          <Text size="sm" mt="xs">
            {t('reports.response.conflictNote', { note })}
          </Text>
        )}
      </ErrorAlert>
    );
  }

  return (
    <PanelFooter>
      <ErrorAlert error={error} />
      <NoteField control={control} label={t('reports.response.note')} />
      {report.outageId && (
        <OutageCheckbox
          outageId={report.outageId}
          isChecked={appliesToOutage}
          onChange={setAppliesToOutage}
        />
      )}
      <ResponseButtons
        currentStatus={expectedStatus}
        canSendNoteAlone={!appliesToOutage}
        isPending={isPending}
        onSelect={submitResponse}
      />
      {unconfirmedRejection && (
        <ConfirmDialog
          isDestructive
          title={t('reports.rejection.title', { number: report.number })}
          message={t('reports.rejection.message')}
          confirmLabel={t('reports.rejection.confirm')}
          onConfirm={confirmRejection}
          onClose={() => setUnconfirmedRejection(null)}
        />
      )}
    </PanelFooter>
  );
}
