export const auth = {
  tagline: 'El espacio de trabajo del equipo.',
  title: 'Entra con tu cuenta del equipo',
  contactLabel: 'Teléfono o correo',
  contactHint: 'Te enviaremos un código de 6 dígitos.',
  sendCode: 'Enviar código',
  codeTitle: 'Escribe el código',
  codeSentTo: 'Lo enviamos a {{contact}}. Vence en 10 minutos.',
  codeLabel: 'Código de 6 dígitos',
  submit: 'Entrar',
  resend: 'Enviar otro código',
  resent: 'Te enviamos un código nuevo.',
  changeContact: 'Usar otra cuenta',
  noRoleTitle: 'Tu cuenta no tiene un rol',
  noRoleMessage:
    'Entraste como {{contact}}. Pídele a quien administra Mapire que te asigne un rol; esta página se abrirá sola cuando lo tengas.',
};
