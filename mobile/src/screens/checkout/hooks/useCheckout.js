import { MAX_INSTALMENT_COUNT } from '@mapire/domain/orders';
import { useState } from 'react';
import { useStoreValue } from '../../../context/StoreContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { checkoutStore } from '../../../stores/checkoutStore';
import { buildQuote } from '../buildQuote';
import { resolveDestination } from '../resolveDestination';
import { useCheckoutCart } from './useCheckoutCart';
import { useDiscountCode } from './useDiscountCode';
import { usePlaceOrderRequest } from './usePlaceOrderRequest';

const INITIAL_CHOICES = {
  fulfilment: null,
  storeIds: {},
  points: { isOn: false, text: null },
  walletShare: { isOn: false, text: null },
  downPayment: { isOn: false, text: null },
  instalmentCount: MAX_INSTALMENT_COUNT,
};

function buildOrderInput({ products }, destination, { totals, financing }, discountCode) {
  const { fulfilment, deliveryAddress, stadiumSeat, storeChoices } = destination;
  return {
    items: products.map(({ id, qty }) => ({ productId: id, qty })),
    fulfilment,
    deliveryAddress: fulfilment === 'delivery' ? deliveryAddress : null,
    stadiumSeat: fulfilment === 'stadium' ? stadiumSeat : null,
    stores: storeChoices.map(({ merchant, store }) => ({
      merchantId: merchant.id,
      storeId: store.id,
    })),
    discountCode: discountCode?.code ?? null,
    pointsRedeemed: totals.pointsRedeemed,
    walletUsedUsdCents: totals.walletUsedUsdCents,
    financing,
    confirmedTotalUsdCents: totals.totalUsdCents,
  };
}

/**
 * Returns `cartQuery` and, once it has something to buy, the state and actions of the form as
 * `checkout`. `directPurchase` is `{ productId, qty }`, or undefined for the cart.
 */
export function useCheckout(directPurchase) {
  const cartQuery = useCheckoutCart(directPurchase);
  const savedDestinations = useStoreValue(checkoutStore, (state) => state);
  const [choices, setChoices] = useState(INITIAL_CHOICES);
  const [confirmedCart, setConfirmedCart] = useState(null);
  const discount = useDiscountCode();
  const destinationSheet = useDisclosure();
  const paymentSheet = useDisclosure();
  const request = usePlaceOrderRequest({
    onPlaced: paymentSheet.close,
    onRefusal({ reason }) {
      paymentSheet.close();
      if (reason.startsWith('discount_code_')) discount.remove();
    },
  });

  const isLocked = request.isSending || request.isUnconfirmed || request.isAccepted;
  // Live data must not change a confirmed order: the sheet hides the form, and the order itself
  // lowers the stock and the wallet. The server refuses it if its terms no longer hold.
  const isConfirmed = confirmedCart !== null && (paymentSheet.isOpen || isLocked);
  const cart = isConfirmed ? confirmedCart : cartQuery.data;
  if (!cart) return { cartQuery, checkout: null };

  const destination = resolveDestination(cart, choices, savedDestinations);
  const quote = buildQuote(cart, choices, discount.appliedCode);

  function placeOrder(paymentChoice) {
    request.send({
      ...buildOrderInput(cart, destination, quote, discount.appliedCode),
      paymentChoice,
      isFromCart: !directPurchase?.productId,
    });
  }

  function startPayment() {
    setConfirmedCart(cart);
    request.clearError();
    if (quote.totals.cardUsdCents > 0) paymentSheet.open();
    else placeOrder(null);
  }

  function confirmOrder() {
    if (!destination.isComplete) destinationSheet.open();
    else if (discount.hasUnappliedText) discount.apply(quote.totals.subtotalUsdCents);
    else startPayment();
  }

  return {
    cartQuery,
    checkout: {
      cart,
      choices,
      destination,
      quote,
      discount,
      request,
      isLocked,
      destinationSheet,
      paymentSheet,
      updateChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
      confirmOrder,
      placeOrder,
    },
  };
}
