import { setUpApp } from '../support/app';
import { payWithNewCard } from '../support/cardForm';
import { buyNow, confirmPickup } from '../support/checkout';
import { fundWallet } from '../support/money';
import { seedShop } from '../support/orders';

const { server, launchSignedInPhone } = setUpApp();

test('cancelling a paid order lists a refund and returns the redeemed points', async () => {
  const shop = await seedShop(server);
  await fundWallet(server, shop.citizen, { points: 300 });
  const phone = await launchSignedInPhone(shop.citizen);
  await buyNow(phone, shop.product);
  await phone.press('Usar mis puntos');
  await phone.type('Puntos a usar', '200');
  await confirmPickup(phone);
  await payWithNewCard(phone);
  await phone.findText('Pago aprobado');
  expect(await shop.getBalances()).toMatchObject({ points: 100, chargedVesCents: 32000 });

  await phone.press('Cancelar pedido');
  await phone.press('Sí, cancelar');

  await phone.findText('Cancelamos tu pedido.');
  expect(await phone.findText('Pedido cancelado')).toBeOnTheScreen();
  expect(await shop.getBalances()).toMatchObject({ points: 300, chargedVesCents: 0 });

  await phone.press('Volver');
  await phone.press('Inicio');
  await phone.press(/Tu billetera/);
  await phone.press('Reembolsos');

  expect(await phone.findText('+Bs. 320,00')).toBeOnTheScreen();
  expect(await phone.findText('+200 puntos')).toBeOnTheScreen();
  expect(await phone.findText('300 puntos')).toBeOnTheScreen();
});
