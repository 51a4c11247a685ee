import { setUpApp } from '../support/app';
import { payWithNewCard } from '../support/cardForm';
import { buyNow, confirmPickup } from '../support/checkout';
import { seedShop } from '../support/orders';

const { server, launchSignedInPhone } = setUpApp();

test('a delivered 20 USD order with 5% cashback adds a +1.00 entry to the wallet', async () => {
  const shop = await seedShop(server, { priceUsdCents: 2000, cashbackPct: 5 });
  const phone = await launchSignedInPhone(shop.citizen);
  await buyNow(phone, shop.product);
  await confirmPickup(phone);
  await payWithNewCard(phone);
  await phone.findText('Pago aprobado');
  const [order] = await server.listDocuments('orders');

  await shop.changeStatus(order, 'delivered');

  await phone.findText('Pedido entregado');
  await phone.press('Volver');
  await phone.press('Inicio');
  await phone.press(/Tu billetera/);
  expect(await phone.findText('+$1,00')).toBeOnTheScreen();
});
