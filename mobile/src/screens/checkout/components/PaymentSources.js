import { formatInteger } from '@mapire/domain/formats';
import { formatUsd } from '@mapire/domain/money';
import { formatCardName } from '@mapire/domain/payments';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useCanPayByCard } from '../../../hooks/useCanPayByCard';
import { useSavedCards } from '../../../hooks/useSavedCards';
import { AmountOption } from './AmountOption';

function CardRow() {
  const { t } = useTranslation();
  const card = useSavedCards().data?.[0]?.card;
  return (
    <ListRow
      leading={<Icon name="card-outline" />}
      title={card ? formatCardName(card) : t('checkout.card.title')}
      subtitle={t(card ? 'checkout.card.savedHint' : 'checkout.card.newHint')}
    />
  );
}

/** The card, the wallet and the points. Each is absent when it cannot pay any of this order. */
export function PaymentSources({ checkout: { cart, quote, updateChoices } }) {
  const { t } = useTranslation();
  const { walletShare, points, totals } = quote;
  const isCardUsed = useCanPayByCard() && totals.cardUsdCents > 0;
  const translateAmountError = ({ errorReason }) => errorReason && t(`errors.${errorReason}`);
  if (!isCardUsed && !walletShare.isOffered && !points.isOffered) return null;

  return (
    <RowGroup>
      {points.isOffered && (
        <AmountOption
          leading={<Icon name="star-outline" />}
          title={t('checkout.points.title')}
          subtitle={t('checkout.points.hint', { points: formatInteger(cart.wallet.points) })}
          label={t('checkout.points.amount')}
          inputMode="numeric"
          amount={points}
          error={translateAmountError(points)}
          onChange={(choice) => updateChoices({ points: choice })}
        />
      )}
      {walletShare.isOffered && (
        <AmountOption
          leading={<Icon name="wallet-outline" />}
          title={t('checkout.wallet.title')}
          subtitle={t('checkout.wallet.hint', { balance: formatUsd(cart.wallet.balanceUsdCents) })}
          label={t('checkout.wallet.amount')}
          inputMode="decimal"
          amount={walletShare}
          error={translateAmountError(walletShare)}
          onChange={(choice) => updateChoices({ walletShare: choice })}
        />
      )}
      {isCardUsed && <CardRow />}
    </RowGroup>
  );
}
