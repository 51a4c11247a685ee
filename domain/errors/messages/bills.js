export const BILL_ERROR_MESSAGES = {
  contract_required: 'Escribe el número que aparece en tu factura.',
  contract_characters_invalid: 'Usa solo números y letras.',
  contract_length_invalid: 'El número debe tener entre 4 y 30 caracteres.',
  contract_not_found: 'La empresa no tiene ese número registrado. Compáralo con tu factura.',
  biller_unavailable: 'Esta empresa ya no recibe pagos por Mapire.',
  biller_unreachable: 'No logramos comunicarnos con la empresa. Intenta de nuevo en unos minutos.',
  bill_already_paid: 'Esta factura ya está pagada, así que no te cobramos nada.',
  bill_amount_changed:
    'La deuda cambió desde que la consultaste y no te cobramos nada. Revisa el nuevo monto.',
  biller_code_invalid: 'Usa solo letras sin acento, números y guiones.',
  biller_code_taken: 'Ya hay una empresa con ese código.',
};
