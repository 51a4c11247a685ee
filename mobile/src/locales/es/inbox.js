export const inbox = {
  title: 'Avisos',
  buttonWithUnread: 'Avisos, {{unreadCount}} sin leer',
  unread: 'Sin leer',
  markAllRead: 'Marcar leídos',
  markAllReadLabel: 'Marcar leídos todos los avisos',
  filterLabel: 'Filtrar avisos',
  filters: {
    all: 'Todos',
    reports: 'Reportes',
    orders: 'Pedidos',
    payments: 'Pagos',
    instalments: 'Cuotas',
  },
  empty: {
    all: {
      title: 'Aún no tienes avisos',
      message: 'Aquí te contamos cada avance de tus reportes, pedidos, pagos y cuotas.',
      action: 'Hacer un reporte',
    },
    reports: {
      title: 'Sin avisos de reportes',
      message: 'Te avisamos cuando uno cambie de estatus o reciba una nota.',
      action: 'Ver mis reportes',
    },
    orders: {
      title: 'Sin avisos de pedidos',
      message: 'Te avisamos cuando tu compra se prepare, salga y llegue.',
      action: 'Ver mis pedidos',
    },
    payments: {
      title: 'Sin avisos de pagos',
      message: 'Aquí llega el resultado de tus recargas y facturas.',
      action: 'Ver mi billetera',
    },
    instalments: {
      title: 'Sin avisos de cuotas',
      message: 'Te avisamos antes de que venza cada una.',
      action: 'Ver mis pedidos',
    },
  },
  pushPrompt: 'Recíbelos aunque tengas la app cerrada.',
  enablePush: 'Activar avisos',
  unknownLink: 'No pudimos abrir esa pantalla. Actualiza Mapire e intenta de nuevo.',
};
