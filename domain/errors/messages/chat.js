export const CHAT_ERROR_MESSAGES = {
  message_required: 'Escribe un mensaje.',
  message_too_long: 'Un mensaje puede tener hasta 4.000 caracteres. Divídelo en dos.',
  message_not_found: 'Ese mensaje ya no existe.',
  conversation_not_found: 'Ese chat no existe o es de otra cuenta.',
  recipient_unavailable: 'Esta persona no puede recibir tus mensajes por ahora.',
  user_not_discoverable:
    'No encontramos a nadie con ese dato. Puede que aún no use Mapire o que prefiera no aparecer.',
  contact_is_own: 'Ese dato es el tuyo. Escribe el de la otra persona.',
  abuse_reason_required: 'Elige un motivo.',
  video_too_long: 'El video dura más de {{maxSeconds}} segundos. Recórtalo o elige uno más corto.',
  video_unreadable: 'No pudimos leer ese video. Elige otro o grábalo con la cámara.',
  microphone_permission_denied:
    'Mapire no tiene permiso para usar el micrófono. Actívalo en Ajustes o escribe tu mensaje.',
  recording_failed: 'No pudimos grabar. Revisa que otra app no esté usando el micrófono.',
  voice_playback_failed: 'No pudimos reproducir la nota de voz. Revisa tu señal.',
};
