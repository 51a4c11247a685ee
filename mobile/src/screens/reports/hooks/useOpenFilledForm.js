import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useSaveState } from '../../../context/StoreContext';
import { reportFormsStore, upsertReportForm } from '../../../stores/reportFormsStore';

/** Returns a function that opens a new report form that holds `values`. */
export function useOpenFilledForm() {
  const navigation = useNavigation();
  const saveForms = useSaveState(reportFormsStore);

  return async function openFilledForm(values) {
    const reportId = randomUUID();
    await saveForms((state) => ({
      ...upsertReportForm(state, reportId, values),
      openReportId: reportId,
    }));
    navigation.navigate('NewReport', { reportId });
  };
}
