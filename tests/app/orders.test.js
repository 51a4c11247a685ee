import { COVERAGE_PATH } from '@mapire/domain/catalogue';
import { DAY_MS } from '@mapire/domain/time';
import { fireEvent, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { setUpApp } from '../support/app';
import { fillCardForm, payWithNewCard } from '../support/cardForm';
import { seedDiscountCode, seedProduct } from '../support/catalogue';
import { buyNow, confirmPickup, openOrder } from '../support/checkout';
import { addToCart } from '../support/market';
import { fundWallet, seedRate } from '../support/money';
import { FINANCING, LAPTOP_FIELDS, seedShop } from '../support/orders';
import { dropReplies } from '../support/phone/network';

const { server, launchSignedInPhone } = setUpApp();

const PRICE_VES_CENTS = 1_200_000;

let shop;
let phone;
beforeEach(async () => {
  shop = await seedShop(server, LAPTOP_FIELDS);
  phone = await launchSignedInPhone(shop.citizen);
  // The emulator can drop a write that commits while a listener starts, so Home loads first.
  await phone.findText('$0,00');
});

const getConfirmButton = () => phone.screen.getByRole('button', { name: 'Confirmar y pagar' });

describe('checkout', () => {
  async function enterAddress() {
    await phone.press('Confirmar y pagar');
    await phone.type('Busca tu urbanización o barrio', 'palos gr');
    await phone.press('Los Palos Grandes');
    await phone.type('Dirección', 'Edif. Los Samanes, piso 4');
    await phone.press('Usar esta dirección');
    await phone.findText('Edif. Los Samanes, piso 4');
  }

  test('remembers an address found by its neighbourhood after a restart', async () => {
    await buyNow(phone, shop.product);
    await enterAddress();
    await phone.restartApp();
    await buyNow(phone, shop.product);
    await phone.press('Confirmar y pagar');
    await payWithNewCard(phone);

    await phone.findText('Pago aprobado');
    expect(await server.listDocuments('orders')).toMatchObject([
      { zone: 'VE-M_chacao_chacao', address: 'Edif. Los Samanes, piso 4' },
    ]);
  });

  test('says when the zone of the address leaves the coverage list', async () => {
    await buyNow(phone, shop.product);
    await enterAddress();
    await server.db.doc(COVERAGE_PATH).set({ parishIds: ['VE-M_sucre_petare'] });
    expect(await phone.findText(/no hacemos delivery a esa zona/)).toBeOnTheScreen();
  });

  test('makes one order and one charge when Confirm is tapped twice', async () => {
    await buyNow(phone, shop.product);
    await confirmPickup(phone);
    await fillCardForm(phone);
    const button = phone.screen.getByRole('button', { name: 'Confirmar pago' });
    fireEvent.press(button);
    fireEvent.press(button);

    await phone.findText('Pago aprobado');
    expect(await shop.getBalances()).toMatchObject({ stock: 9, chargedVesCents: PRICE_VES_CENTS });
  });

  test('finds the order after a lost reply and a restart, without a second charge', async () => {
    await buyNow(phone, shop.product);
    phone.network.intercept(dropReplies('placeOrder'));
    await confirmPickup(phone);
    await payWithNewCard(phone);
    await phone.findText(/no te cobraremos dos veces/);
    await phone.restartApp();
    phone.network.intercept(null);
    await addToCart(phone, shop.product);
    await phone.press('Continuar');

    await phone.findText(/^Tu compra anterior sí nos llegó/);
    expect(await shop.getBalances()).toMatchObject({ stock: 9, chargedVesCents: PRICE_VES_CENTS });
  });

  test('shows the new total and charges nothing when the price changes behind the card form', async () => {
    await buyNow(phone, shop.product);
    await confirmPickup(phone);
    await fillCardForm(phone);
    await server.db.doc(`products/${shop.product.id}`).update({ priceUsdCents: 31000 });
    await waitFor(async () => {
      const savedQueries = await phone.storage.getItem(`user:${shop.citizen.uid}:queryCache`);
      expect(savedQueries).toContain('"priceUsdCents":31000');
    });
    await phone.press('Confirmar pago');

    await phone.findText(/El monto cambió/);
    expect(await phone.findText('Ref. $310,00')).toBeOnTheScreen();
    expect(await shop.getBalances()).toMatchObject({ stock: 10, chargedVesCents: 0 });
  });

  test('empties the cart after an order that the wallet pays without a card', async () => {
    await fundWallet(server, shop.citizen, { balanceUsdCents: 30500 });
    await addToCart(phone, shop.product);
    await phone.press('Continuar');
    await phone.press('Usar mi billetera');
    await confirmPickup(phone);
    await phone.findText('Pago aprobado');
    await phone.press('Volver');
    await phone.press('Carrito');

    expect(await phone.findText('Tu carrito está vacío')).toBeOnTheScreen();
    expect(await shop.getBalances()).toMatchObject({ balanceUsdCents: 500, chargedVesCents: 0 });
  });

  test('applies a typed code on Confirm instead of charging the full price', async () => {
    await seedDiscountCode(server);
    await buyNow(phone, shop.product);
    await phone.type('Código de descuento', 'AHORRA10');
    await confirmPickup(phone);
    expect(await phone.findText('Ahorras $30,00')).toBeOnTheScreen();
  });

  test('says how to get financing when only some items are eligible', async () => {
    await addToCart(phone, shop.product);
    await addToCart(phone, await seedProduct(server));
    await phone.press('Continuar');

    expect(
      await phone.findText(/compra aparte los productos marcados «En cuotas»/),
    ).toBeOnTheScreen();
    expect(phone.screen.queryByText('Pagar en cuotas')).toBeNull();
  });

  test('stays editable offline but cannot be confirmed', async () => {
    await buyNow(phone, shop.product);
    await phone.goOffline();
    await phone.press('Pagar en cuotas');

    expect(await phone.findText('En 6 cuotas')).toBeOnTheScreen();
    expect(getConfirmButton()).toBeDisabled();
  });
});

describe('an order', () => {
  async function buyWithCard(behaviour) {
    await buyNow(phone, shop.product);
    await confirmPickup(phone);
    await payWithNewCard(phone, behaviour);
  }

  test('is confirmed as paid before its first snapshot arrives', async () => {
    await buyNow(phone, shop.product);
    await confirmPickup(phone);
    await fillCardForm(phone);
    await phone.network.stallListeners();
    await phone.press('Confirmar pago');

    expect(await phone.findText(/Tu pedido está confirmado/)).toBeOnTheScreen();
  });

  test('stops showing its declined card once another is approved, without a snapshot', async () => {
    await buyWithCard('declined');
    await phone.press('Pagar con otra tarjeta');
    await fillCardForm(phone);
    await phone.network.stallListeners();
    await phone.press('Confirmar pago');

    await phone.findText(/Tu pedido está confirmado/);
    expect(phone.screen.queryByText('Tarjeta rechazada')).toBeNull();
  });

  test('that was just placed is listed offline', async () => {
    await buyWithCard('approved');
    await phone.findText('Pago aprobado');
    const [order] = await server.listDocuments('orders');
    await phone.goOffline();
    await phone.press('Volver');
    await phone.press('Mis pedidos');

    await phone.findText('En curso');
    expect(await phone.findText(new RegExp(order.number))).toBeOnTheScreen();
  });

  test('with a declined card counts down and accepts another card', async () => {
    await buyWithCard('declined');
    await phone.findText(/^(30:00|29:\d\d)$/);
    await phone.press('Pagar con otra tarjeta');
    await payWithNewCard(phone);

    await phone.findText('Pago aprobado');
    expect(await shop.getBalances()).toMatchObject({ stock: 9, chargedVesCents: PRICE_VES_CENTS });
  });

  test('whose gateway timed out becomes paid while it is open', async () => {
    await buyWithCard('timeout');
    expect(await phone.findText('Pago aprobado')).toBeOnTheScreen();
  });

  test('with an overdue instalment is opened from Home and paid from the wallet', async () => {
    const placedAt = Date.now() - 40 * DAY_MS;
    await seedRate(server, '40.00', placedAt);
    await fundWallet(server, shop.citizen, { balanceUsdCents: 3500 });
    await shop.placeOrder({ financing: FINANCING, now: placedAt });
    await phone.press(/^Vencida desde el/);
    await phone.press('Pagar');
    await phone.findText('Tienes $35,00');
    await phone.press('Confirmar pago');

    expect(await phone.findText('Llevas 1 de 6 cuotas')).toBeOnTheScreen();
    expect(await shop.getBalances()).toMatchObject({ balanceUsdCents: 0 });
  });

  test('loses its Cancel button when the merchant starts to prepare it', async () => {
    await buyWithCard('approved');
    await phone.findText('Cancelar pedido');
    const [order] = await server.listDocuments('orders');
    await shop.changeStatus(order, 'preparing');

    await phone.findText('Preparando tu pedido');
    expect(phone.screen.queryByText('Cancelar pedido')).toBeNull();
  });

  test('that was cancelled puts its units back in the cart on Comprar de nuevo', async () => {
    const order = await shop.placeOrder({ items: [{ productId: shop.product.id, qty: 2 }] });
    await shop.cancelOrder(order);
    await openOrder(phone, order);
    await phone.press('Comprar de nuevo');

    expect(await phone.findText('Subtotal (2 artículos)')).toBeOnTheScreen();
  });

  test('shares a receipt with its items, its payment and what is still owed', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
    const order = await shop.placeOrder({ financing: FINANCING });
    await openOrder(phone, order);
    await phone.press('Compartir comprobante');

    expect(shareSpy.mock.calls[0][0].message.split('\n')).toEqual(
      expect.arrayContaining([
        `Pedido ${order.number} · Pagado`,
        '1 × Laptop, Electro Ávila: $300,00',
        'Inicial con Visa •••• 4242: Bs. 3.600,00 (Ref. $90,00 a la tasa de Bs. 40,00)',
        'Por pagar en cuotas: $210,00',
      ]),
    );
  });
});
