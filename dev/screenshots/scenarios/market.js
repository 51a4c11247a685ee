import { CART_MAX_LINE_COUNT } from '@mapire/domain/catalogue';
import { clickButton, goOffline } from '../../browser/pageActions.js';
import { defineEmptyCollectionSteps } from '../contentSteps.js';
import { UNREACHABLE } from '../networkSteps.js';
import { removeRates, selectOption } from '../paymentSteps.js';

const MARKET = { login: 'citizen', path: '/market' };
const EMPTY_CATALOGUE = { ...MARKET, ...defineEmptyCollectionSteps('products') };
const openProduct = (productId) => ({ login: 'citizen', path: `/products/${productId}` });
const searchMarket = (page, text) => page.getByLabel('Buscar en el Mercado').fill(text);

async function disconnectAfterLoad({ page }) {
  await page.getByText('Bs. 285.231,12').last().waitFor();
  await goOffline(page);
}

/** Reloads the page with a cart that an earlier visit saved, from `[productId, qty, price]` lines. */
async function saveCart({ page, server, users }, lines) {
  const items = await Promise.all(
    lines.map(async ([productId, qty, acceptedPriceUsdCents]) => ({
      product: await server.getDocument(`products/${productId}`),
      qty,
      acceptedPriceUsdCents,
    })),
  );
  await page.evaluate(
    ([key, value]) => localStorage.setItem(key, value),
    [`user:${users.citizen.uid}:store:cart`, JSON.stringify({ version: 1, state: { items } })],
  );
  await page.reload();
}

function openSavedCart(lines, prepareCart) {
  async function prepareSavedCart(runContext) {
    await saveCart(runContext, lines);
    await prepareCart?.(runContext);
  }
  return { login: 'citizen', path: '/cart', prepare: prepareSavedCart };
}

async function listFullCartLines(server, excludedProductId) {
  const { docs } = await server.db.collection('products').get();
  return docs
    .filter(({ id }) => id !== excludedProductId)
    .slice(0, CART_MAX_LINE_COUNT)
    .map((snapshot) => [snapshot.id, 1, snapshot.get('priceUsdCents')]);
}

const CART_LINES = [
  ['laptop', 1, 30000],
  ['coffee', 2, 650],
];

const CHANGED_CART_LINES = [
  ['power-bank', 5, 2500],
  ['game-controller', 1, 3500],
  ['headphones', 1, 4000],
];

export const scenarios = [
  { ...MARKET, name: 'market-grid', isMain: true, expectedText: 'Bs. 285.231,12' },
  {
    ...MARKET,
    name: 'market-services',
    expectedText: 'Limpieza dental',
    prepare: ({ page }) => selectOption(page, 'Servicios'),
  },
  {
    ...MARKET,
    name: 'market-search',
    expectedText: 'Agotado',
    async prepare({ page }) {
      await page.getByText('Delivery gratis').waitFor();
      await searchMarket(page, 'inalambrico');
      await page.getByText('Delivery gratis').waitFor({ state: 'hidden' });
    },
  },
  {
    ...MARKET,
    name: 'market-search-empty',
    expectedText: 'No encontramos',
    prepare: ({ page }) => searchMarket(page, 'lavadora'),
  },
  { ...EMPTY_CATALOGUE, name: 'market-empty', expectedText: 'El Mercado abre pronto' },
  {
    ...EMPTY_CATALOGUE,
    name: 'market-category-empty',
    expectedText: 'Nada por aquí todavía',
    async prepare(runContext) {
      await EMPTY_CATALOGUE.prepare(runContext);
      await selectOption(runContext.page, 'Hogar');
    },
  },
  { ...MARKET, ...removeRates(), name: 'market-no-rate', expectedText: 'no hay tasa oficial' },
  { ...MARKET, ...removeRates(2), name: 'market-stale-rate', expectedText: 'a la tasa del' },
  { ...MARKET, ...UNREACHABLE, name: 'market-loading', isLoading: true, expectedText: 'Hogar' },
  {
    ...MARKET,
    ...UNREACHABLE,
    name: 'market-error',
    expectedText: 'Reintentar',
    prepare: ({ page }) => goOffline(page),
  },
  {
    ...MARKET,
    name: 'market-offline',
    hasFailedRequests: true,
    expectedText: 'Sin conexión',
    prepare: disconnectAfterLoad,
  },
  {
    ...openProduct('laptop'),
    name: 'market-product',
    isMain: true,
    expectedText: 'Bs. 285.231,12',
  },
  {
    ...openProduct('baseball-cap'),
    name: 'market-product-stadium',
    expectedText: 'Juego en curso',
    prepare: ({ page }) => page.getByText('Retiro en tienda').scrollIntoViewIfNeeded(),
  },
  {
    ...openProduct('dental-cleaning'),
    name: 'market-product-stores',
    expectedText: 'La Candelaria',
    prepare: ({ page }) => clickButton(page, 'Lo canjeas en el local'),
  },
  {
    ...openProduct('laptop'),
    name: 'market-product-photo',
    expectedText: 'Foto 1 de 3',
    prepare: ({ page }) => clickButton(page, 'Foto 1 de 3'),
  },
  { ...openProduct('game-controller'), name: 'market-product-sold-out', expectedText: 'Se agotó' },
  { ...openProduct('unknown'), name: 'market-product-not-found', expectedText: 'No encontramos' },
  {
    ...openProduct('laptop'),
    ...UNREACHABLE,
    name: 'market-product-loading',
    isLoading: true,
    expectedText: 'Producto',
  },
  {
    ...openProduct('laptop'),
    name: 'market-product-offline',
    hasFailedRequests: true,
    expectedText: 'Sin conexión',
    prepare: disconnectAfterLoad,
  },
  {
    ...openProduct('laptop'),
    ...UNREACHABLE,
    name: 'market-product-error',
    expectedText: 'Reintentar',
    prepare: ({ page }) => goOffline(page),
  },
  {
    ...openProduct('laptop'),
    ...removeRates(),
    name: 'market-product-no-rate',
    expectedText: 'no hay tasa oficial',
  },
  { ...openSavedCart(CART_LINES), name: 'market-cart', isMain: true, expectedText: 'Ref. $313,00' },
  {
    ...openSavedCart(CHANGED_CART_LINES),
    name: 'market-cart-changed',
    expectedText: 'Ref. $174,00',
  },
  {
    ...openSavedCart(CART_LINES, ({ page }) => clickButton(page, 'Quitar Laptop')),
    name: 'market-cart-remove',
    expectedText: '¿Quitar este producto?',
  },
  {
    ...openSavedCart(CART_LINES, disconnectAfterLoad),
    name: 'market-cart-offline',
    hasFailedRequests: true,
    expectedText: 'Sin conexión',
  },
  {
    ...openProduct('laptop'),
    name: 'market-cart-full',
    expectedText: 'En el carrito caben',
    async prepare(runContext) {
      await saveCart(runContext, await listFullCartLines(runContext.server, 'laptop'));
      await clickButton(runContext.page, 'Agregar al carrito');
    },
  },
  { name: 'market-cart-empty', login: 'citizen', path: '/cart', expectedText: 'está vacío' },
];
