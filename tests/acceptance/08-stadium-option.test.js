import { setUpApp } from '../support/app';
import { payWithNewCard } from '../support/cardForm';
import { seedProduct, seedStadiumMerchant } from '../support/catalogue';
import { addToCart } from '../support/market';
import { seedShop } from '../support/orders';

const { server, launchSignedInPhone } = setUpApp();

let phone;
let ineligibleProduct;
beforeEach(async () => {
  const { id: merchantId } = await seedStadiumMerchant(server);
  const shop = await seedShop(server, {
    merchantId,
    name: 'Perro caliente',
    stadiumEligible: true,
  });
  ineligibleProduct = await seedProduct(server, { merchantId, name: 'Bate de madera' });
  phone = await launchSignedInPhone(shop.citizen);
  await addToCart(phone, shop.product);
});

test('a cart that mixes eligible and ineligible items is not offered the stadium', async () => {
  await addToCart(phone, ineligibleProduct);
  await phone.press('Continuar');

  expect(await phone.findText(/compra aparte los productos marcados «Estadio»/)).toBeOnTheScreen();
  expect(phone.screen.queryByRole('radio', { name: 'Estadio' })).toBeNull();
});

test('an eligible cart is offered the stadium and is delivered to the seat', async () => {
  await phone.press('Continuar');
  await phone.press('Estadio');
  await phone.press('Indica tu asiento');
  await phone.type('Sector', 'a3');
  await phone.type('Fila', '4');
  await phone.type('Asiento', '13');
  await phone.press('Usar este asiento');
  await phone.findText('Sector A3, fila 4, asiento 13');
  await phone.press('Confirmar y pagar');
  await payWithNewCard(phone);

  await phone.findText('Pago aprobado');
  expect(await server.listDocuments('orders')).toMatchObject([
    { fulfilment: 'stadium', stadiumSeat: { sector: 'A3', row: '4', seat: '13' } },
  ]);
});
