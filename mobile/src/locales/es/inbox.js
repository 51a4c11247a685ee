export const inbox = {
  enablePush: 'Activar avisos',
};
