export const COMMON_ERROR_MESSAGES = {
  connection_failed: 'No pudimos conectarnos. Revisa tu señal e intenta de nuevo.',
  request_refused: 'No pudimos completar la operación. Intenta de nuevo más tarde.',
  invalid_input: 'Hay un dato que no pudimos aceptar. Revísalo e intenta de nuevo.',
  permission_denied: 'Tu cuenta no tiene permiso para hacer esto.',
  role_required: 'Tu cuenta no tiene el rol necesario para hacer esto.',
  profile_required: 'Completa tu perfil para continuar.',
  rate_limited: 'Hiciste muchos intentos seguidos. Espera {{retryDelay}} y prueba otra vez.',
  provider_not_configured: 'Este servicio todavía no está disponible.',
  revision_conflict:
    'No guardamos tus cambios: esto se modificó mientras lo editabas. Ciérralo y ábrelo de nuevo para ver lo último.',
  field_required: 'Completa este dato.',
  field_invalid: 'Revisa este dato.',
  integer_invalid: 'Escribe un número entero, sin signos ni decimales.',
  text_too_short: 'Cuéntanos un poco más: al menos 10 caracteres.',
  text_too_long: 'El texto es demasiado largo. Acórtalo un poco.',
  storage_full: 'No pudimos guardar en tu teléfono. Libera espacio e intenta de nuevo.',
  media_url_invalid: 'No pudimos verificar el archivo. Vuelve a adjuntarlo.',
  file_missing: 'El archivo ya no está en tu teléfono.',
  file_too_large: 'El archivo pesa más de {{maxMegabytes}} MB. Elige uno más liviano.',
  photo_unreadable: 'No pudimos preparar la foto. Revisa que tengas espacio o elige otra.',
  camera_permission_denied:
    'Mapire no tiene permiso para usar la cámara. Actívalo en Ajustes o usa tu galería.',
};
