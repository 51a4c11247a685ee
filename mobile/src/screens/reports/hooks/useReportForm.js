import { reportSchema } from '@mapire/domain/reports';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState } from 'react';
import { usePersistedStore, useSaveState } from '../../../context/StoreContext';
import { useProfile } from '../../../hooks/useProfile';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import {
  findReportForm,
  reportFormsStore,
  upsertReportForm,
} from '../../../stores/reportFormsStore';
import { buildNewValues, buildResumedValues } from '../reportFormValues';

// Choosing a category or receiving a GPS position does not yet make a form worth keeping.
const TYPED_FIELD_NAMES = ['description', 'address', 'affectedName', 'affectedId', 'affectedCount'];

function buildInitialState(params, profile, storeState) {
  const savedForm = findReportForm(storeState, params.reportId);
  if (savedForm) {
    const values = buildResumedValues(savedForm.values, profile);
    return { reportId: savedForm.reportId, values, isResumed: true };
  }
  return {
    reportId: randomUUID(),
    values: buildNewValues(params, profile, storeState),
    shouldLocateOnOpen: !storeState.lastLocation?.address,
  };
}

/** Opens a saved or new report form, and saves every change. `saveStatus` is null, "saved" or "failed". */
export function useReportForm(params) {
  const profile = useProfile();
  const store = usePersistedStore(reportFormsStore);
  const saveForms = useSaveState(reportFormsStore);
  const [{ reportId, values, isResumed, shouldLocateOnOpen }] = useState(() =>
    buildInitialState(params, profile, store.getState()),
  );
  const [saveStatus, setSaveStatus] = useState(isResumed ? 'saved' : null);
  const form = useSchemaForm(reportSchema, values);
  const { subscribe, getValues } = form;

  const saveForm = useCallback(async () => {
    const isSaved = await saveForms((state) => ({
      ...upsertReportForm(state, reportId, getValues()),
      openReportId: reportId,
    }));
    setSaveStatus(isSaved ? 'saved' : 'failed');
  }, [getValues, reportId, saveForms]);

  useEffect(() => {
    function saveChange({ name }) {
      if (TYPED_FIELD_NAMES.includes(name) || findReportForm(store.getState(), reportId))
        saveForm();
    }

    if (isResumed) saveForms({ openReportId: reportId });
    const unsubscribe = subscribe({ formState: { values: true }, callback: saveChange });
    return () => {
      unsubscribe();
      saveForms({ openReportId: null });
    };
  }, [isResumed, reportId, saveForm, saveForms, store, subscribe]);

  return { form, reportId, saveForm, saveStatus, isResumed, shouldLocateOnOpen };
}
