export const PAYMENT_ERROR_MESSAGES = {
  amount_required: 'Escribe el monto.',
  amount_invalid: 'Escribe el monto solo con números, por ejemplo 1.250,50.',
  amount_negative: 'El monto no puede ser negativo.',
  amount_ambiguous: 'Usa punto para los miles y hasta dos decimales, por ejemplo 1.250,50.',
  amount_too_large: 'Ese monto es demasiado grande.',
  rate_unavailable: 'Todavía no tenemos la tasa del BCV, y sin ella no se puede pagar.',
  price_changed:
    'El monto cambió y no te cobramos nada. Revisa el nuevo total y confirma otra vez.',
};
