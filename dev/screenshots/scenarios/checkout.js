import { clickButton, goOffline, stallService } from '../../browser/pageActions.js';
import { defineEmptyCollectionSteps } from '../contentSteps.js';
import { removeProvider, removeRates, selectOption } from '../paymentSteps.js';

async function buyNow(page) {
  await clickButton(page, 'Comprar ahora');
  await page.getByText('¿Cómo lo recibes?').waitFor();
}

async function enterAddress(page) {
  await clickButton(page, 'Agrega tu dirección');
  await page.getByLabel('Busca tu urbanización').fill('palos');
  await clickButton(page, 'Los Palos Grandes');
  await page.getByLabel('Dirección', { exact: true }).fill('Edif. Los Samanes, piso 4, apto. 4-B');
  await clickButton(page, 'Usar esta dirección');
}

async function applyCode(page, code) {
  await page.getByLabel('Código de descuento').fill(code);
  await clickButton(page, 'Aplicar');
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

/** A checkout of one unit of `productId`. `prepare` runs once the form has loaded. */
function defineCheckout(name, productId, { prepare, ...scenario }) {
  return {
    name: `checkout-${name}`,
    login: 'citizen',
    path: `/products/${productId}`,
    ...scenario,
    async prepare(context) {
      await buyNow(context.page);
      await prepare?.(context);
    },
  };
}

/** A checkout that opens after `cutConnection(page)`, and so never loads. */
function defineUnloadedCheckout(name, cutConnection, scenario) {
  return {
    ...defineCheckout(name, 'laptop', scenario),
    hasFailedRequests: true,
    async prepare({ page }) {
      await page.getByRole('button', { name: 'Comprar ahora', disabled: false }).waitFor();
      await cutConnection(page);
      await clickButton(page, 'Comprar ahora');
    },
  };
}

/** The `prepare` and `cleanUp` of a checkout whose game ends after the seat was chosen. */
function defineGameOverSteps() {
  let merchant;
  return {
    async prepare({ page, server }) {
      merchant = await server.db.doc('merchants/la-tribuna').get();
      await selectOption(page, 'Estadio');
      await merchant.ref.update({ games: [] });
    },
    cleanUp: () => merchant.ref.set(merchant.data()),
  };
}

export const scenarios = [
  defineCheckout('financing', 'laptop', {
    isMain: true,
    expectedText: 'Cuotas mensuales',
    async prepare({ page }) {
      await enterAddress(page);
      await page.getByLabel('Pagar en cuotas').click();
    },
  }),
  defineCheckout('down-payment-error', 'laptop', {
    expectedText: 'La inicial debe ser de al menos $90,00.',
    async prepare({ page }) {
      await page.getByLabel('Pagar en cuotas').click();
      await page.getByLabel('Inicial', { exact: true }).fill('50');
    },
  }),
  defineCheckout('mixed-payment', 'television', {
    isMain: true,
    expectedText: 'Ahorras',
    async prepare({ page }) {
      await page.getByLabel('Usar mis puntos').click();
      await page.getByLabel('Usar mi billetera').click();
      await applyCode(page, 'bienvenida');
      await scrollToHeading(page, '¿Cómo pagas?');
    },
  }),
  defineCheckout('summary', 'television', {
    isMain: true,
    expectedText: 'Código BIENVENIDA',
    async prepare({ page }) {
      for (const label of ['Pagar en cuotas', 'Usar mis puntos', 'Usar mi billetera']) {
        await page.getByLabel(label).click();
      }
      await applyCode(page, 'bienvenida');
      await page.getByText('Código BIENVENIDA').waitFor();
      await scrollToHeading(page, 'Resumen');
    },
  }),
  defineCheckout('code-refused', 'coffee', {
    login: 'newcomer',
    hasFailedRequests: true,
    expectedText: 'Ese código ya venció.',
    prepare: ({ page }) => applyCode(page, 'ANIVERSARIO'),
  }),
  defineCheckout('address', 'coffee', {
    isMain: true,
    expectedText: 'Los Palos Grandes',
    async prepare({ page }) {
      await clickButton(page, 'Confirmar y pagar');
      await page.getByLabel('Busca tu urbanización').fill('palo');
    },
  }),
  defineCheckout('address-errors', 'coffee', {
    expectedText: 'Elige tu zona.',
    async prepare({ page }) {
      await clickButton(page, 'Confirmar y pagar');
      await clickButton(page, 'Usar esta dirección');
    },
  }),
  defineCheckout('stores', 'flashlight', {
    expectedText: 'Sabana Grande',
    async prepare({ page }) {
      await selectOption(page, 'Retiro');
      await clickButton(page, 'Cambiar');
    },
  }),
  defineCheckout('seat', 'hot-dog', {
    expectedText: 'Usar este asiento',
    async prepare({ page }) {
      await selectOption(page, 'Estadio');
      await clickButton(page, 'Indica tu asiento');
    },
  }),
  defineCheckout('game-over', 'hot-dog', {
    ...defineGameOverSteps(),
    expectedText: 'solo mientras hay juego',
  }),
  defineCheckout('empty', 'coffee', {
    ...defineEmptyCollectionSteps('products'),
    expectedText: 'No hay nada que pagar',
  }),
  defineCheckout('service', 'haircut', { expectedText: 'no llevan delivery' }),
  defineCheckout('overdue', 'laptop', {
    login: 'neighbour',
    expectedText: 'Tienes una cuota vencida',
  }),
  defineCheckout('card', 'flashlight', {
    expectedText: 'Confirmar pago',
    async prepare({ page }) {
      await selectOption(page, 'Retiro');
      await clickButton(page, 'Confirmar y pagar');
    },
  }),
  defineCheckout('unconfirmed', 'haircut', {
    hasFailedRequests: true,
    expectedText: 'Estamos confirmando tu pago',
    async prepare({ page }) {
      await page.route('**/placeOrder', (route) => route.abort());
      await page.getByLabel('Usar mi billetera').click();
      await clickButton(page, 'Confirmar y pagar');
    },
  }),
  defineCheckout('price-changed', 'haircut', {
    hasFailedRequests: true,
    expectedText: 'El monto cambió',
    async prepare({ page, server }) {
      await page.route('**/placeOrder', async (route) => {
        await server.db.doc('products/haircut').update({ discountPct: 0 });
        await route.continue();
      });
      await clickButton(page, 'Confirmar y pagar');
      await clickButton(page, 'Confirmar pago');
    },
    cleanUp: ({ server }) => server.db.doc('products/haircut').update({ discountPct: 25 }),
  }),
  defineCheckout('unavailable', 'coffee', {
    expectedText: 'Revisar mi compra',
    prepare: ({ server }) => server.db.doc('products/coffee').update({ active: false }),
    cleanUp: ({ server }) => server.db.doc('products/coffee').update({ active: true }),
  }),
  defineCheckout('offline', 'flashlight', {
    hasFailedRequests: true,
    expectedText: 'Podrás pagar cuando vuelva la señal.',
    prepare: ({ page }) => goOffline(page),
  }),
  defineCheckout('no-rate', 'flashlight', {
    ...removeRates(),
    expectedText: 'sin ella no se puede pagar',
  }),
  {
    ...defineCheckout('no-gateway', 'coffee', {
      expectedText: 'solo puedes pagar con tu billetera',
    }),
    async prepare({ page }) {
      await removeProvider(page, 'paymentGateway');
      await buyNow(page);
    },
  },
  defineUnloadedCheckout('loading', (page) => stallService(page, 'firestore'), {
    isLoading: true,
    expectedText: 'Confirmar compra',
  }),
  defineUnloadedCheckout('error', goOffline, { expectedText: 'Esto no cargó' }),
];
