export const payments = {
  title: 'Pagos sin confirmar',
  introduction:
    'El proveedor lleva más de 5 minutos sin responder por estos pagos. Mapire le sigue preguntando y los cierra cuando conteste. Si uno no avanza, reclámalo con su referencia.',
  emptyTitle: 'Todos los pagos están al día',
  emptyMessage: 'Aquí aparece un pago cuando su proveedor tarda más de 5 minutos en responder.',
  columns: {
    payment: 'Pago',
    payer: 'Cliente',
    amount: 'Monto',
    step: 'Falta confirmar',
    reference: 'Referencia',
    action: 'Acción',
  },
  methods: { card: 'Tarjeta', wallet: 'Billetera' },
  steps: {
    charge: 'El cobro',
    fulfil_topup: 'La recarga',
    fulfil_bill: 'La factura',
    refund: 'El reembolso',
  },
  waitTime: 'Desde hace {{elapsedTime}}',
  withoutProfile: 'Cuenta sin perfil',
  retry: 'Consultar',
  retryFailed: 'No pudimos consultar el pago',
  settled: 'El proveedor respondió y el pago quedó cerrado.',
  stillPending: 'El proveedor todavía no lo confirma. Seguiremos preguntando.',
};
