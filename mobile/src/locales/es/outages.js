export const outages = {
  count: 'Ya hay {{reportCount}} reportes',
  otherCount: 'Hay {{reportCount}} reportes más',
  countArea: 'de esta falla en {{parish}}.',
  noticeHeading: 'Aviso del equipo',
  parish: {
    title: 'Avisos en {{parish}}',
    changeLabel: 'Cambiar la parroquia de los avisos',
    noNotices: 'Sin avisos de fallas',
    choose: 'Entérate de las fallas de tu zona',
    chooseHint: 'Elige tu parroquia para ver los avisos del equipo',
  },
};
