export const MEDIA_TYPES = {
  documentary: { label: 'Documental', pluralLabel: 'Documentales', tone: 'pink' },
  interview: { label: 'Entrevista', pluralLabel: 'Entrevistas', tone: 'primary' },
  event: { label: 'Evento', pluralLabel: 'Eventos', tone: 'info' },
};
