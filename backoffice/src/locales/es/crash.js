export const crash = {
  title: 'No pudimos abrir esta página',
  message: 'Revisa tu conexión e intenta de nuevo.',
  back: 'Volver',
};
