import { waitFor } from '@testing-library/react-native';
import { setUpApp } from '../support/app';
import { seedProduct } from '../support/catalogue';
import { addToCart, openProduct } from '../support/market';
import { seedRate } from '../support/money';
import { repeatInParallel } from '../support/server';
import { createCitizen } from '../support/users';

const SEARCH_LABEL = 'Buscar en el Mercado';

const { server, launchSignedInPhone } = setUpApp();

const launchShopper = async () => launchSignedInPhone(await createCitizen(server));

// The previous list stays on screen until the search's debounce ends, so only the whole list
// proves that a result has arrived.
function listProductNames(phone, namePattern) {
  return phone.screen.queryAllByText(namePattern).map(({ props }) => props.children);
}

test('without a rate, prices are in USD and the cart cannot continue', async () => {
  const product = await seedProduct(server);
  const phone = await launchShopper();
  await phone.press('Mercado');
  expect(await phone.findText('$10,00')).toBeOnTheScreen();

  await addToCart(phone, product);

  expect(await phone.findText(/^Todavía no hay tasa oficial/)).toBeOnTheScreen();
  expect(await phone.findLabel('Continuar')).toBeDisabled();
});

describe('the Market', () => {
  test('finds a product beyond the first page by word prefixes, ignoring accents', async () => {
    const { merchantId } = await seedProduct(server, { name: 'Café molido de Boconó' });
    await Promise.all(
      repeatInParallel(20, (index) => seedProduct(server, { merchantId, name: `Café ${index}` })),
    );
    const phone = await launchShopper();
    await phone.press('Mercado');

    await phone.type(SEARCH_LABEL, 'BOCONO caf');

    await waitFor(() =>
      expect(listProductNames(phone, /^Café/)).toEqual(['Café molido de Boconó']),
    );
  });

  test('lists only the active products that match each filter', async () => {
    const fieldsByFilterLabel = {
      Alimentos: { name: 'Artículo A', category: 'food' },
      'En cuotas': { name: 'Artículo B', financingEligible: true },
      Estadio: { name: 'Artículo C', stadiumEligible: true },
    };
    await Promise.all(
      Object.values(fieldsByFilterLabel).map((fields) => seedProduct(server, fields)),
    );
    await seedProduct(server, { name: 'Artículo oculto', category: 'food', active: false });
    const phone = await launchShopper();
    await phone.press('Mercado');

    for (const [filterLabel, { name }] of Object.entries(fieldsByFilterLabel)) {
      await phone.press(filterLabel);
      await waitFor(() => expect(listProductNames(phone, /^Artículo/)).toEqual([name]));
    }
  });

  test('opens a saved product after a restart without a connection', async () => {
    await seedRate(server, '40.00');
    const product = await seedProduct(server);
    const citizen = await createCitizen(server);
    const phone = await launchSignedInPhone(citizen);
    await phone.press('Mercado');
    await waitFor(async () => {
      const savedQueries = await phone.storage.getItem(`user:${citizen.uid}:queryCache`);
      expect(savedQueries).toContain(product.name);
      expect(savedQueries).toContain('"usdToVes":"40.00"');
    });
    await phone.goOffline();
    await phone.restartApp();

    await openProduct(phone, product);

    expect(await phone.findText(product.description)).toBeOnTheScreen();
    expect(await phone.findText('Bs. 400,00')).toBeOnTheScreen();
  });

  test('searches the saved products without a connection', async () => {
    await seedProduct(server, { name: 'Audífonos' });
    await seedProduct(server, { name: 'Laptop' });
    const phone = await launchShopper();
    await phone.press('Mercado');
    await phone.findText('Laptop');
    await phone.goOffline();

    await phone.type(SEARCH_LABEL, 'audif');

    await waitFor(() =>
      expect(listProductNames(phone, /^(Audífonos|Laptop)$/)).toEqual(['Audífonos']),
    );
  });

  test('offers no way to buy a sold-out product', async () => {
    const product = await seedProduct(server, { stock: 0 });
    const phone = await launchShopper();

    await openProduct(phone, product);

    expect(await phone.findText('Se agotó por ahora.')).toBeOnTheScreen();
    expect(phone.screen.queryByText(/Agregar al carrito|Comprar ahora/)).toBeNull();
  });
});

describe('a cart with 3 units at $10', () => {
  let phone;
  let product;
  beforeEach(async () => {
    await seedRate(server, '40.00');
    product = await seedProduct(server);
    phone = await launchShopper();
    await addToCart(phone, product, 3);
  });

  async function reopenAfterProductChange(changes) {
    await phone.press('Seguir comprando');
    await server.db.doc(`products/${product.id}`).update(changes);
    await phone.press('Carrito, 3 artículos');
  }

  test('survives a restart', async () => {
    await phone.restartApp();
    await phone.press('Mercado');
    await phone.press('Carrito, 3 artículos');

    expect(await phone.findText('Bs. 1.200,00')).toBeOnTheScreen();
  });

  test('says when the price has changed', async () => {
    await reopenAfterProductChange({ priceUsdCents: 1200 });

    expect(await phone.findText('Subió de $10,00 a $12,00.')).toBeOnTheScreen();
    expect(await phone.findText('Bs. 1.440,00')).toBeOnTheScreen();
  });

  test('cannot continue until its quantity fits a reduced stock', async () => {
    await reopenAfterProductChange({ stock: 2 });
    await phone.findText('Solo quedan 2.');
    expect(await phone.findLabel('Continuar')).toBeDisabled();

    await phone.press('Llevar 2');
    await phone.findText('Bs. 800,00');

    expect(await phone.findLabel('Continuar')).toBeEnabled();
  });

  test('is left out of a direct purchase', async () => {
    const radio = await seedProduct(server, { name: 'Radio', priceUsdCents: 700 });
    await phone.press('Seguir comprando');
    await openProduct(phone, radio, 2);

    await phone.press('Comprar ahora');

    expect(await phone.screen.findAllByText('Bs. 560,00')).not.toHaveLength(0);
    expect(phone.screen.queryByText(product.name)).toBeNull();
  });

  test('is empty after its line is removed', async () => {
    await phone.press(`Quitar ${product.name}`);
    await phone.press('Quitar del carrito');

    expect(await phone.findText('Tu carrito está vacío')).toBeOnTheScreen();
  });
});
