import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../context/DependenciesContext';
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
  const { haptics } = useDependencies().device;
  const wasSentHere = useRef(false);

  function openOrder(params) {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [tabsRoute, { name: 'OrderDetail', params }],
    });
  }

  function handleResult({ orderId, payment }, { items, isFromCart }) {
    onPlaced();
    if (isFromCart) removeItems(items.map(({ productId }) => productId));
    if (!payment) haptics.playSuccessFeedback();
    if (!navigation.isFocused()) {
      showToast({ message: t('checkout.placedInBackground') });
      return;
    }
    if (!wasSentHere.current) showToast({ message: t('checkout.earlierOrderFound') });
    openOrder({ orderId, isPaid: !payment || payment.status === 'approved' });
  }

  const request = usePaymentRequest({
    functionName: 'placeOrder',
    onResult: handleResult,
    onRefusal,
  });
  return {
    ...request,
    send(input) {
      wasSentHere.current = true;
      request.send(input);
    },
  };
}
