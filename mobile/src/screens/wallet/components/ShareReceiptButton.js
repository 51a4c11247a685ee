import { formatVes } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useDependencies } from '../../../context/DependenciesContext';
import { listReceiptRows } from '../listReceiptRows';

export function ShareReceiptButton({ payment }) {
  const { t } = useTranslation();
  const { device, reportError } = useDependencies();

  function shareReceipt() {
    const lines = [
      t('wallet.receipt.shareTitle'),
      `${payment.title}: ${formatVes(payment.amountVesCents)}`,
      ...listReceiptRows(t, payment).map(({ label, value }) => `${label}: ${value}`),
    ];
    device.sharing.shareText(lines.join('\n')).catch(reportError);
  }

  return <Button icon="share-social" label={t('wallet.receipt.share')} onPress={shareReceipt} />;
}
