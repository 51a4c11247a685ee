export const rates = {
  perDollar: '{{rate}} por dólar',
  currentDate: 'Tasa oficial BCV · {{date}}',
  staleDate: 'Tasa del {{date}}',
  loadFailed: 'No pudimos cargar la tasa',
  reload: 'Actualizar',
  noRate: {
    title: 'Todavía no hay tasa del BCV',
    summary: 'Los pagos están en pausa',
    message: 'Mientras llega verás los precios en dólares y no se podrá pagar.',
  },
  converter: {
    title: 'Calculadora',
    offline: 'Calculamos con la última tasa que guardamos.',
    usd: { label: 'Dólares', symbol: '$' },
    ves: { label: 'Bolívares', symbol: 'Bs.' },
    commonAmounts: 'Montos frecuentes',
  },
  history: { title: 'Últimas tasas', current: 'Vigente', upcoming: 'Todavía no rige' },
};
