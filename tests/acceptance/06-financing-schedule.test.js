import { setUpApp } from '../support/app';
import { payWithNewCard } from '../support/cardForm';
import { confirmPickup } from '../support/checkout';
import { addToCart } from '../support/market';
import { LAPTOP_FIELDS, seedShop } from '../support/orders';

const { server, launchSignedInPhone } = setUpApp();

test('a 90 USD down payment on a 300 USD cart schedules six payments of 35 USD', async () => {
  const shop = await seedShop(server, LAPTOP_FIELDS);
  const phone = await launchSignedInPhone(shop.citizen);
  await addToCart(phone, shop.product);
  await phone.press('Continuar');

  await phone.press('Pagar en cuotas');
  await phone.type('Inicial', '90');
  await phone.press('6');

  await phone.findLabel(/^Cuota 6: \$35,00, el \d+ de /);
  expect(phone.screen.getAllByText('$35,00')).toHaveLength(6);

  await confirmPickup(phone);
  await payWithNewCard(phone);
  await phone.press('Ver las 6');

  await phone.findText('Cuota 6 · $35,00');
  expect(phone.screen.getAllByText(/^Cuota \d · \$35,00$/)).toHaveLength(6);
});
