import { formatUsd } from '@mapire/domain/money';
import { useTranslation } from 'react-i18next';
import { Field } from '../Field';
import { OptionCards } from '../OptionCards';
import { SkeletonCards } from '../Skeleton';
import { CardForm } from './CardForm';
import { SavedCardList } from './SavedCardList';

function describeBalance(t, balanceUsdCents, isSufficient) {
  if (balanceUsdCents === 0) return t('payments.method.noBalance');
  const key = isSufficient ? 'payments.method.balance' : 'payments.method.lowBalance';
  return t(key, { balance: formatUsd(balanceUsdCents) });
}

function MethodOptions({ choice }) {
  const { t } = useTranslation();
  const { wallet, canPayByWallet, canPayByCard } = choice;
  const options = [
    {
      value: 'wallet',
      icon: 'wallet',
      title: t('payments.method.wallet'),
      subtitle: wallet && describeBalance(t, wallet.balanceUsdCents, canPayByWallet),
      isDisabled: !canPayByWallet,
    },
    {
      value: 'card',
      icon: 'card',
      title: t('payments.method.card'),
      subtitle: t(canPayByCard ? 'payments.method.cardTypes' : 'payments.method.unavailable'),
      isDisabled: !canPayByCard,
    },
  ];

  return (
    <Field label={t('payments.method.label')}>
      <OptionCards
        label={t('payments.method.label')}
        options={options}
        value={choice.canPay ? choice.method : null}
        onChange={choice.selectMethod}
      />
    </Field>
  );
}

/** The controls of `choice`, a result of `usePaymentChoice`. */
export function PaymentMethodFields({ choice, isCardOnly }) {
  const { savedCards, savedCard } = choice;
  const isCardShown = choice.method === 'card' && choice.canPayByCard;

  if (choice.isLoading) return <SkeletonCards count={1} />;
  return (
    <>
      {!isCardOnly && <MethodOptions choice={choice} />}
      {isCardShown && savedCards.length > 0 && (
        <SavedCardList
          savedCards={savedCards}
          savedCard={savedCard}
          onSelect={choice.selectCardId}
        />
      )}
      {isCardShown && choice.isNewCard && <CardForm form={choice.cardForm} />}
    </>
  );
}
