export const profile = {
  title: 'Perfil',
  personalData: 'Tus datos',
  nationalId: 'Cédula',
  state: 'Estado',
  indigenousProfile: 'Perfil indígena',
  theme: { title: 'Apariencia', system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  signOut: {
    action: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message: 'Para volver a entrar necesitarás señal y un código nuevo.',
    unsentMessage_one:
      'Tienes 1 envío pendiente. No saldrá hasta que vuelvas a entrar con esta cuenta en este teléfono.',
    unsentMessage_other:
      'Tienes {{count}} envíos pendientes. No saldrán hasta que vuelvas a entrar con esta cuenta en este teléfono.',
    confirm: 'Sí, cerrar sesión',
  },
};
