import { defineReportListQuery } from '../api/reports';
import { useSaveState, useStoreValue } from '../context/StoreContext';
import { useUserId } from '../context/UserContext';
import { reportFormsStore } from '../stores/reportFormsStore';
import { usePagedQuery } from './usePagedQuery';

/**
 * Returns the parish that the user chose, or else that of their last own report: a profile holds
 * only the state. `parishId` is undefined while it loads, and null when there is none.
 */
export function useHomeParish() {
  const saveForms = useSaveState(reportFormsStore);
  const chosenParishId = useStoreValue(reportFormsStore, (state) => state.chosenParishId);
  const lastParishId = useStoreValue(reportFormsStore, (state) => state.lastLocation?.parishId);
  const savedParishId = chosenParishId ?? lastParishId;

  // A new phone has nothing saved, but the account can have reports.
  const { data: reports } = usePagedQuery(defineReportListQuery(useUserId(), 'all'), {
    isEnabled: !savedParishId,
  });
  const ownReport = reports?.find(({ mode, parishId }) => mode === 'own' && parishId);

  return {
    parishId: savedParishId ?? ownReport?.parishId ?? (reports ? null : undefined),
    isChosen: chosenParishId !== null,
    chooseParish: (parishId) => saveForms({ chosenParishId: parishId }),
  };
}
