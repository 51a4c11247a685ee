import { useTranslation } from 'react-i18next';
import { withdrawReport } from '../../../../api/reports';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useDependencies } from '../../../../context/DependenciesContext';
import { useDisclosure } from '../../../../hooks/useDisclosure';

export function WithdrawButton({ reportId }) {
  const { t } = useTranslation();
  const { backend } = useDependencies();
  const sheet = useDisclosure();

  return (
    <>
      <Button
        variant="plainDestructive"
        label={t('reports.withdraw.action')}
        onPress={sheet.open}
      />
      <ConfirmSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('reports.withdraw.title')}
        message={t('reports.withdraw.message')}
        confirmLabel={t('reports.withdraw.confirm')}
        onConfirm={() => withdrawReport(backend, reportId)}
      />
    </>
  );
}
