import { REPORT_STATUSES } from '@mapire/domain/reports';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ReportNote } from '../../../../components/reports/ReportNote';
import { Sheet } from '../../../../components/Sheet';

/** Offers a result of `useDuplicateReport`: in the form, and again when the user sends it. */
export function DuplicateOffer({ duplicate, submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: reportId, number, status, lastNote } = duplicate;
  const { duplicateSheet } = submission;
  const summary = number
    ? t('reportForm.duplicate.open', { number, status: REPORT_STATUSES[status].label })
    : t('reportForm.duplicate.queued');

  function openDuplicate() {
    duplicateSheet.close();
    navigation.replace(number ? 'ReportDetail' : 'ReportConfirmation', { reportId });
  }

  function sendAnyway() {
    duplicateSheet.close();
    submission.run({ isDuplicateAccepted: true });
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="copy-outline"
        title={`${t('reportForm.duplicate.title')}.`}
        message={summary}
        actions={[{ label: t('reports.confirmation.viewReport'), onPress: openDuplicate }]}
      />
      <Sheet
        title={t('reportForm.duplicate.title')}
        isOpen={duplicateSheet.isOpen}
        onClose={duplicateSheet.close}
      >
        <AppText color="textSecondary">{`${summary} ${t('reportForm.duplicate.advice')}`}</AppText>
        {lastNote && <ReportNote heading={t('reports.detail.actors.operator')} text={lastNote} />}
        <Button label={t('reports.confirmation.viewReport')} onPress={openDuplicate} />
        <Button variant="plain" label={t('reportForm.duplicate.sendAnyway')} onPress={sendAnyway} />
      </Sheet>
    </>
  );
}
