const toCents = (amounts) => amounts.map((amount) => amount * 100);

export const TOPUP_AMOUNTS_BY_OPERATOR = {
  digitel: toCents([500, 1000, 2000, 3000, 5000, 10_000]),
  movistar: toCents([500, 1000, 1500, 3000, 6000, 9000]),
  movilnet: toCents([400, 800, 1600, 2400, 4000, 8000]),
};

export const BILLERS = [
  {
    billerId: 'corpoelec',
    name: 'Corpoelec',
    category: 'electricity',
    contractLabel: 'Número de contrato',
    contractHint: 'Son 12 dígitos. Está arriba a la derecha en tu factura.',
  },
  {
    billerId: 'hidrocapital',
    name: 'Hidrocapital',
    category: 'water',
    contractLabel: 'Número de contrato',
    contractHint: 'En tu recibo aparece como NIC.',
  },
  {
    billerId: 'cantv',
    name: 'CANTV',
    category: 'phone',
    contractLabel: 'Número de teléfono fijo',
    contractHint: 'Con el código de área, por ejemplo 0212-555 01 23.',
  },
  { billerId: 'inter', name: 'Inter', category: 'internet', contractLabel: 'Número de abonado' },
  { billerId: 'simpletv', name: 'SimpleTV', category: 'television', contractLabel: 'Suscripción' },
  { billerId: 'aseo', name: 'Aseo de Caracas', category: 'waste', contractLabel: 'Cuenta' },
].map((biller) => ({ ...biller, isContractNumeric: true, active: true }));
