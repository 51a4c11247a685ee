import { HOUR_MS } from '@mapire/domain/time';
import { clickButton, goOffline } from '../../dev/browser/pageActions.js';
import { setUpBackOffice } from '../support/backOffice.js';
import { seedStadiumMerchant } from '../support/catalogue.js';
import { seedShop } from '../support/orders.js';

const { server, openBackOffice } = setUpBackOffice();

let shop;
let order;
beforeEach(async () => {
  const { id: merchantId } = await seedStadiumMerchant(server);
  shop = await seedShop(server, { merchantId, stadiumEligible: true, cashbackPct: 5 });
  order = await shop.placeOrder();
});

const getCards = (page, columnName) =>
  page.getByRole('region', { name: columnName }).getByRole('article');

test('lists a seat order before an older delivery', async () => {
  const stadiumSeat = { sector: 'A3', row: '4', seat: '13' };
  const seatOrder = await shop.placeOrder({ fulfilment: 'stadium', stadiumSeat });
  const page = await openBackOffice(shop.staff, '/orders');

  await expect(getCards(page, 'Por preparar')).toAppear();
  expect(await getCards(page, 'Por preparar').allTextContents()).toEqual([
    expect.stringContaining(seatOrder.number),
    expect.stringContaining(order.number),
  ]);
});

test('moves an order from paid to delivered', async () => {
  const page = await openBackOffice(shop.staff, '/orders');
  await clickButton(page, 'Preparar');
  await clickButton(page, 'Despachar');
  await clickButton(page, 'Marcar entregado');

  await expect(getCards(page, 'Entregados')).toAppear();
  expect(await shop.getBalances()).toMatchObject({ balanceUsdCents: 50 });
});

test('settles a stalled payment by asking its provider', async () => {
  const { pendingPaymentId } = await shop.placeOrder({ cardBehaviour: 'timeout' });
  const updatedAt = new Date(Date.now() - HOUR_MS);
  await server.db.doc(`payments/${pendingPaymentId}`).update({ updatedAt });
  const page = await openBackOffice(shop.staff, '/stalled-payments');

  await clickButton(page, 'Consultar');

  await expect(page.getByText('Todos los pagos están al día')).toAppear();
});

test('refunds an order found by its number', async () => {
  await shop.changeStatus(order, 'preparing');
  const page = await openBackOffice(shop.staff, '/orders');
  await page.getByLabel('Buscar por número').fill(order.number.toLowerCase());
  await page.getByRole('row', { name: order.number }).click();
  await clickButton(page, 'Reembolsar');
  await page.getByLabel('Motivo').fill('Se agotó en el almacén.');
  await clickButton(page, 'Sí, reembolsar');

  await expect(page.getByText(`Reembolsamos el pedido ${order.number}.`)).toAppear();
  expect(await shop.getBalances()).toMatchObject({ stock: 10, chargedVesCents: 0 });
});

test('a retry hides the failure of a status change', async () => {
  const page = await openBackOffice(shop.staff, '/orders');
  const failure = page.getByText('No pudimos conectarnos');
  await page.route('**/updateOrderStatus', (route) => route.abort(), { times: 1 });
  await clickButton(page, 'Preparar');
  await expect(failure).toAppear();

  await clickButton(page, 'Preparar');

  await expect(getCards(page, 'En preparación')).toAppear();
  await expect(failure).toDisappear();
});

test('a page first opened offline shows a dash for its counts', async () => {
  const page = await openBackOffice(shop.staff, '/orders');
  await expect(getCards(page, 'Por preparar')).toAppear();
  await goOffline(page);

  await page.getByRole('link', { name: 'Productos' }).click();

  await expect(page.getByRole('group', { name: 'Publicados' }).getByText('—')).toAppear();
});

test('a click outside the refund dialog keeps its reason', async () => {
  await shop.changeStatus(order, 'preparing');
  const page = await openBackOffice(shop.staff, `/orders?orderId=${order.id}`);
  await clickButton(page, 'Reembolsar');
  await page.getByLabel('Motivo').fill('Se agotó.');

  await page.mouse.click(1, 1);

  expect(await page.getByLabel('Motivo').inputValue()).toBe('Se agotó.');
});
