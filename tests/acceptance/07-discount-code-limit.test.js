import { setUpApp } from '../support/app';
import { payWithNewCard } from '../support/cardForm';
import { seedDiscountCode } from '../support/catalogue';
import { applyDiscountCode, buyNow, confirmPickup } from '../support/checkout';
import { seedShop } from '../support/orders';

const { server, launchSignedInPhone } = setUpApp();

test('a code with perUserLimit 1 is rejected with a message the second time', async () => {
  const shop = await seedShop(server);
  await seedDiscountCode(server, { code: 'AHORRA10', perUserLimit: 1 });
  const phone = await launchSignedInPhone(shop.citizen);
  await buyNow(phone, shop.product);
  await applyDiscountCode(phone, 'ahorra10 ');
  await phone.findText('Ahorras $1,00');
  await confirmPickup(phone);
  await payWithNewCard(phone);
  await phone.findText('Pago aprobado');
  await phone.press('Volver');

  await buyNow(phone, shop.product);
  await applyDiscountCode(phone, 'AHORRA10');

  expect(await phone.findText(/^Ya usaste este código/)).toBeOnTheScreen();
});
