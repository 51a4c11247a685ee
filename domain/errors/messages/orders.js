export const ORDER_ERROR_MESSAGES = {
  points_over_limit: 'Con puntos puedes pagar hasta la mitad de la compra.',
  down_payment_too_low: 'La inicial debe ser de al menos el 30% del total.',
  down_payment_too_high:
    'Con esa inicial no queda saldo para las cuotas. Bájala o paga de contado.',
  financing_not_eligible: 'Para pagar en cuotas, compra aparte los productos marcados «En cuotas».',
  financing_overdue: 'Tienes una cuota vencida. Págala para volver a comprar en cuotas.',
  financing_total_too_low: 'El total es muy bajo para pagarlo en cuotas.',
};
