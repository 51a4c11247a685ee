import { formatUsd, formatUsdReference, formatVes } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { IconText } from '../../../../components/IconText';
import { SummaryRow } from '../../../../components/SummaryRow';
import { useCartActions } from '../../../../hooks/useCart';
import { useMarketNavigation } from '../../hooks/useMarketNavigation';

export function CartFooter({ summary, isRateMissing }) {
  const { t } = useTranslation();
  const { openCheckout } = useMarketNavigation();
  const { acceptPrices } = useCartActions();
  const { unitCount, totalUsdCents, totalVesCents, isAvailable } = summary;
  const hasVesTotal = totalVesCents !== null;

  function continueToCheckout() {
    acceptPrices();
    openCheckout();
  }

  return (
    <>
      <SummaryRow
        isTotal
        label={t('cart.subtotal', { count: unitCount })}
        caption={hasVesTotal && formatUsdReference(totalUsdCents)}
        value={hasVesTotal ? formatVes(totalVesCents) : formatUsd(totalUsdCents)}
      />
      {!isAvailable && (
        <IconText icon="alert-circle-outline" color="error">
          {t('cart.blocked')}
        </IconText>
      )}
      <Button
        label={t('cart.continue')}
        isDisabled={!isAvailable || isRateMissing}
        onPress={continueToCheckout}
      />
    </>
  );
}
