import { PAYMENT_WINDOW_MS } from '@mapire/domain/orders';
import { clickButton, goOffline } from '../../browser/pageActions.js';
import { placeOrder } from '../../seed/placeOrder.js';
import { UNREACHABLE } from '../networkSteps.js';

const LIST = { login: 'citizen', path: '/orders' };

/** The detail of the listed order whose label contains `label`. `prepare` runs once it is open. */
function defineDetail(name, label, { prepare, ...scenario }) {
  return {
    ...LIST,
    name: `order-${name}`,
    ...scenario,
    async prepare({ page }) {
      await clickButton(page, label);
      await prepare?.(page);
    },
  };
}

/** The seed's declined order. A long run outlasts its 30 minutes, so they restart here. */
function defineDeclinedDetail(name, scenario) {
  const detail = defineDetail(name, 'Lentes', { login: 'neighbour', ...scenario });
  return {
    ...detail,
    async prepare(context) {
      const orders = context.server.db.collection('orders');
      const { docs } = await orders.where('status', '==', 'pending_payment').get();
      await Promise.all(docs.map(({ ref }) => ref.update({ createdAt: new Date() })));
      await detail.prepare(context);
    },
  };
}

export const scenarios = [
  { ...LIST, name: 'order-list', isMain: true, expectedText: 'Audífonos inalámbricos' },
  { ...LIST, name: 'order-list-overdue', login: 'neighbour', expectedText: 'Vencida desde' },
  { ...LIST, name: 'order-list-empty', login: 'newcomer', expectedText: 'Aún no tienes pedidos' },
  {
    ...LIST,
    ...UNREACHABLE,
    name: 'order-list-loading',
    isLoading: true,
    expectedText: 'En curso',
  },
  {
    ...LIST,
    ...UNREACHABLE,
    name: 'order-list-error',
    expectedText: 'Esto no cargó',
    prepare: ({ page }) => goOffline(page),
  },
  defineDetail('paid', 'Audífonos', { isMain: true, expectedText: 'Pago aprobado' }),
  defineDetail('cancel', 'Audífonos', {
    expectedText: 'Sí, cancelar',
    prepare: (page) => clickButton(page, 'Cancelar pedido'),
  }),
  defineDetail('preparing', 'Morral', { expectedText: 'Preparando tu pedido' }),
  defineDetail('dispatched-offline', 'Café', {
    hasFailedRequests: true,
    expectedText: 'Sin conexión',
    prepare: goOffline,
  }),
  defineDetail('delivered', 'Linterna', { expectedText: 'Pedido entregado' }),
  defineDetail('cancelled', 'Queso', { expectedText: 'Pedido cancelado' }),
  defineDetail('refunded', 'Sartén', { expectedText: 'Pedido reembolsado' }),
  defineDetail('financed', 'Laptop', { isMain: true, expectedText: 'Cuota 3' }),
  defineDetail('schedule', 'Laptop', {
    expectedText: 'Cuota 6',
    prepare: (page) => clickButton(page, 'Ver las 6'),
  }),
  defineDetail('pay-instalment', 'Laptop', {
    expectedText: 'Paga la cuota 2 de 6',
    prepare: (page) => clickButton(page, 'Pagar'),
  }),
  defineDetail('overdue', 'Teléfono', {
    login: 'neighbour',
    expectedText: 'Tienes una cuota vencida',
  }),
  defineDetail('at-store', 'Cambio de aceite', { login: 'neighbour', expectedText: 'Te espera' }),
  defineDetail('seat', 'Perro caliente', { login: 'neighbour', expectedText: 'Sector A3' }),
  defineDeclinedDetail('declined', { isMain: true, expectedText: 'Tiempo para pagar' }),
  defineDeclinedDetail('retry', {
    expectedText: 'Número de la tarjeta',
    prepare: (page) => clickButton(page, 'Pagar con otra tarjeta'),
  }),
  defineDeclinedDetail('deadline-passed', {
    expectedText: 'Se acabó el tiempo',
    prepare: (page) => page.clock.setSystemTime(Date.now() + PAYMENT_WINDOW_MS),
  }),
  {
    ...LIST,
    name: 'order-confirming',
    login: 'neighbour',
    expectedText: 'Consultar ahora',
    async prepare({ page, server, users }) {
      const items = [{ productId: 'thermometer', qty: 1 }];
      await placeOrder(server, users.neighbour, { items, cardBehaviour: 'slow' });
      await clickButton(page, 'Termómetro');
    },
  },
  { ...LIST, name: 'order-not-found', path: '/orders/unknown', expectedText: 'No encontramos' },
  {
    ...LIST,
    ...UNREACHABLE,
    name: 'order-loading',
    path: '/orders/unknown',
    isLoading: true,
    expectedText: 'Pedido',
  },
  {
    ...LIST,
    ...UNREACHABLE,
    name: 'order-error',
    path: '/orders/unknown',
    expectedText: 'Esto no cargó',
    prepare: ({ page }) => goOffline(page),
  },
];
