export const media = {
  player: {
    play: 'Reproducir video',
    buffering: 'Cargando video',
    failedTitle: 'No pudimos reproducir el video',
    failedMessage: 'Revisa tu señal e intenta de nuevo.',
    offlineTitle: 'Necesitas conexión para verlo',
    offlineMessage: 'Cuando vuelva la señal, sigues donde quedaste.',
  },
};
