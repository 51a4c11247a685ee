import { formatUsd } from '@mapire/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { defineNextInstalmentQuery } from '../../api/orders';
import { useUserId } from '../../context/UserContext';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useServerNow } from '../../hooks/useServerNow';
import { RowGroup } from '../Card';
import { ListRow } from '../ListRow';
import { describeInstalment } from './describeInstalment';

/** The user's earliest unpaid instalment. It renders nothing without one. */
export function NextInstalmentCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow();
  const instalment = useLiveQuery(defineNextInstalmentQuery(useUserId())).data?.[0];
  if (!instalment) return null;

  const { orderId, index, instalmentCount, amountUsdCents } = instalment;
  return (
    <RowGroup>
      <ListRow
        {...describeInstalment(t, instalment, now)}
        title={t('orders.instalments.nextTitle', {
          index,
          instalmentCount,
          amount: formatUsd(amountUsdCents),
        })}
        onPress={() => navigation.navigate('OrderDetail', { orderId })}
      />
    </RowGroup>
  );
}
