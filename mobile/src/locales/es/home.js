export const home = {
  greeting: { morning: 'Buenos días', afternoon: 'Buenas tardes', evening: 'Buenas noches' },
  offlineMessage: 'Igual puedes reportar: lo enviaremos cuando vuelva la señal.',
  services: {
    Reports: 'Reportes',
    Market: 'Mercado',
    Courses: 'Aprende',
    MediaFeed: 'Videos',
    Chat: 'Chat',
  },
  quickReport: {
    title: '¿Qué está fallando?',
    other: 'Otra falla',
    label: 'Reportar falla de {{service}}',
    services: { water: 'Agua', electricity: 'Luz', gas: 'Gas', telecommunications: 'Internet' },
  },
  latestReport: {
    title: 'Tu último reporte',
    viewAll: 'Ver todos',
    emptyTitle: 'Aún no has reportado nada',
    emptyMessage: 'Toca un servicio y cuéntanos qué pasa. Aquí verás cómo avanza.',
  },
};
