import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useShowToast } from '../../../context/ToastContext';
import { useCartActions } from '../../../hooks/useCart';
import { usePaymentRequest } from '../../../hooks/usePaymentRequest';

/**
 * The placeOrder request. Any result means that the order exists, with a declined card too, so it
 * opens the order. Its input holds `isFromCart`, because a resend can complete in another checkout.
 */
export function usePlaceOrderRequest({ onPlaced, onRefusal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { removeItems } = useCartActions();

  function openOrder(orderId) {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [tabsRoute, { name: 'OrderDetail', params: { orderId } }],
    });
  }

  function handleResult({ orderId }, { items, isFromCart }) {
    onPlaced();
    if (navigation.isFocused()) openOrder(orderId);
    else showToast({ message: t('checkout.placedInBackground') });
    if (isFromCart) removeItems(items.map(({ productId }) => productId));
  }

  return usePaymentRequest({ functionName: 'placeOrder', onResult: handleResult, onRefusal });
}
