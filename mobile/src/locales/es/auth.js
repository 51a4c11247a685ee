export const auth = {
  tagline: 'Reporta fallas, compra, paga y aprende. Todo en un solo lugar.',
  offlineMessage: 'Necesitas señal para este paso.',
  privacyNote: 'Tus reportes no son públicos.',
  signIn: {
    title: 'Entra o crea tu cuenta',
    contactLabel: 'Teléfono o correo',
    emailLabel: 'Correo',
    contactPlaceholder: '0414-555 01 23',
    emailPlaceholder: 'nombre@correo.com',
    hint: 'Te enviaremos un código de 6 dígitos.',
    hint_phone: 'Te enviaremos un código de 6 dígitos por SMS.',
    hint_email: 'Te enviaremos un código de 6 dígitos a tu correo.',
    submit: 'Enviar código',
  },
  code: {
    title: 'Escribe el código',
    sentTo_phone: 'Lo enviamos por SMS al',
    sentTo_email: 'Lo enviamos al correo',
    change_phone: 'Cambiar número',
    change_email: 'Cambiar correo',
    fieldLabel: 'Código de 6 dígitos',
    expiryNote: 'Vence en 10 minutos. No lo compartas: nadie de Mapire te lo pedirá.',
    resendCountdown: 'Puedes pedir otro en {{seconds}} s',
    resend: 'Enviar otro código',
    resent: 'Te enviamos un código nuevo.',
    submit: 'Continuar',
  },
  createProfile: {
    title: 'Cuéntanos quién eres',
    subtitle: 'Solo te lo pediremos una vez.',
    released:
      'La cédula que tenías registrada es de otra persona. Escribe tus datos de nuevo; tus reportes, compras y saldo siguen en tu cuenta.',
    indigenousTitle: 'Soy de un pueblo indígena',
    indigenousHint: 'Opcional. Podrás reportar por otra persona o por tu comunidad.',
    submit: 'Crear mi cuenta',
    switchAccount: 'Entrar con otra cuenta',
  },
  endedSession: {
    revoked: { title: 'Tu sesión se cerró.', message: 'Entra de nuevo con un código.' },
    deleted: { title: 'Eliminamos tu cuenta.', message: 'Gracias por usar Mapire.' },
  },
  suspended: {
    title: 'Tu cuenta está suspendida',
    message:
      'El equipo de Mapire la suspendió. Por ahora no puedes reportar, pagar ni chatear. Tu saldo y lo que tenías por enviar se conservan, y la app se abrirá sola si la reactivan.',
    offlineMessage: 'Necesitas señal para saber si ya la reactivaron.',
  },
};
