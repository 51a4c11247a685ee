export const auth = {
  tagline: 'El espacio de trabajo del equipo.',
  title: 'Entra con tu cuenta del equipo',
  contactLabel: 'Teléfono o correo',
  contactPlaceholder: 'nombre@correo.com',
  contactHint: 'Te enviaremos un código de 6 dígitos.',
  sendCode: 'Enviar código',
  codeTitle: 'Escribe el código',
  codeSentTo: 'Lo enviamos a {{contact}}. Vence en 10 minutos.',
  codeLabel: 'Código de 6 dígitos',
  submit: 'Entrar',
  resend: 'Enviar otro código',
  resent: 'Te enviamos un código nuevo.',
  changeContact: 'Usar otra cuenta',
  signInAgain: 'Entrar de nuevo',
  noAccess: {
    noRole: {
      title: 'Tu cuenta no tiene un rol',
      message:
        'Entraste como {{contact}}. Pídele a quien administra Mapire que te asigne un rol; esta página se abrirá sola cuando lo tengas.',
    },
    revoked: {
      title: 'Tu sesión se cerró',
      message: 'Desde la app se cerraron las sesiones de esta cuenta en todos los equipos.',
    },
    suspended: {
      title: 'Tu cuenta está suspendida',
      message: 'Habla con quien administra Mapire si crees que es un error.',
    },
    deleted: {
      title: 'Esta cuenta se eliminó',
      message: 'Para volver al equipo, pídele a quien administra Mapire que te agregue de nuevo.',
    },
  },
};
