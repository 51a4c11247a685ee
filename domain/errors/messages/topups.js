export const TOPUP_ERROR_MESSAGES = {
  operator_required: 'Elige la operadora.',
  topup_amount_required: 'Elige cuánto quieres recargar.',
  topup_amount_zero: 'El monto debe ser mayor que cero.',
  topup_amount_unavailable: 'La operadora ya no ofrece ese monto. Elige otro.',
};
