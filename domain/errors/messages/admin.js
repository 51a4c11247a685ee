export const ADMIN_ERROR_MESSAGES = {
  staff_role_required: 'Elige al menos un rol.',
  staff_member_exists: 'Esa persona ya está en el equipo. Cambia sus roles desde la lista.',
  staff_account_suspended: 'Esa cuenta está suspendida. Reactívala antes de darle un rol.',
  staff_not_suspendable: 'Esa cuenta es del equipo. Quítale los roles antes de suspenderla.',
  last_admin: 'Es la única cuenta de Administración. Dale ese rol a otra persona primero.',
  account_identifier_invalid: 'Escribe una cédula, un celular o un correo completos.',
  account_not_found: 'Esa cuenta ya no existe.',
  appeal_not_open: 'Otra persona del equipo ya respondió esta solicitud.',
  justification_required: 'Explica el motivo en pocas palabras.',
  national_id_holder_changed: 'Esa cédula ya no está en esta cuenta. Búscala de nuevo.',
  review_item_not_found: 'Ya no existe: la persona eliminó su cuenta.',
};
