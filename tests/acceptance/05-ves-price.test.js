import { setUpApp } from '../support/app';
import { seedProduct } from '../support/catalogue';
import { seedRate } from '../support/money';
import { createCitizen } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

test('a 10 USD product with a 10% discount shows Bs. 360,00 at a rate of 40.00', async () => {
  await seedRate(server, '40.00');
  const product = await seedProduct(server, { priceUsdCents: 1000, discountPct: 10 });
  const phone = await launchSignedInPhone(await createCitizen(server));

  await phone.press('Mercado');

  expect(await phone.findText('Bs. 360,00')).toBeOnTheScreen();

  await phone.press(product.name);
  await phone.findText(product.description);

  expect(await phone.findText('Bs. 360,00')).toBeOnTheScreen();
  expect(await phone.findText('Ref. $9,00')).toBeOnTheScreen();
});
