import { COVERAGE_PATH } from '@mapire/domain/catalogue';
import sharp from 'sharp';
import { chooseFiles, clickButton } from '../../dev/browser/pageActions.js';
import { setUpBackOffice } from '../support/backOffice.js';
import { seedDiscountCode, seedMerchant, seedProduct } from '../support/catalogue.js';
import { createStaff } from '../support/users.js';

const { server, openBackOffice } = setUpBackOffice();

const openPage = async (path) => openBackOffice(await createStaff(server, 'catalogue_admin'), path);

async function fillForm(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await page.getByRole('dialog').getByLabel(label, { exact: true }).fill(text);
  }
}

async function selectOption(page, label, option) {
  await page.getByRole('combobox', { name: label }).last().click();
  await page.getByRole('option', { name: option }).click();
}

async function saveForm(page) {
  await clickButton(page, 'Guardar');
  await page.getByText(/^Guardamos/).waitFor();
}

async function fetchImageSize(url) {
  const bytes = await (await fetch(url)).arrayBuffer();
  const { width, height } = await sharp(Buffer.from(bytes)).metadata();
  return { width, height };
}

test('a new product is saved with its photo in two sizes for phones', async () => {
  await seedMerchant(server);
  const buffer = await sharp({
    create: { width: 1920, height: 400, channels: 3, background: 'navy' },
  })
    .jpeg()
    .toBuffer();
  const page = await openPage('/products');

  await clickButton(page, 'Nuevo producto');
  await fillForm(page, {
    Nombre: 'Laptop',
    Descripción: 'De 14 pulgadas.',
    'Precio de lista': '1.250,50',
    Existencias: '7',
  });
  await selectOption(page, 'Comercio', 'Electro Ávila');
  await selectOption(page, 'Categoría', 'Tecnología');
  await chooseFiles(page, 'Subir foto', [{ name: 'laptop.jpg', mimeType: 'image/jpeg', buffer }]);
  await page.getByAltText('Foto 1').waitFor();
  await saveForm(page);

  const [product] = await server.listDocuments('products');
  expect(product).toMatchObject({ name: 'Laptop', priceUsdCents: 125050, stock: 7 });
  expect(await fetchImageSize(product.images[0])).toEqual({ width: 960, height: 200 });
  expect(await fetchImageSize(product.thumbnails[0])).toEqual({ width: 400, height: 84 });
});

describe('the form of a product with a stock of 10', () => {
  let page;
  let productPath;
  beforeEach(async () => {
    const product = await seedProduct(server);
    productPath = `products/${product.id}`;
    page = await openPage('/products');
    await clickButton(page, product.name);
  });

  test('keeps the units that are sold while it is open', async () => {
    await fillForm(page, { Existencias: '15' });
    await server.db.doc(productPath).update({ stock: 7 });
    await page.getByRole('cell', { name: '7 Por agotarse' }).waitFor();

    await saveForm(page);

    expect(await server.getDocument(productPath)).toMatchObject({ stock: 12 });
  });

  test('asks before it discards a change', async () => {
    await fillForm(page, { Nombre: 'Lámpara' });
    await page.keyboard.press('Escape');
    await clickButton(page, 'Seguir editando');

    expect(await page.getByLabel('Nombre').inputValue()).toBe('Lámpara');
  });

  test('stays open while its save is pending', async () => {
    await page.route('**/saveProduct', () => {});
    await clickButton(page, 'Guardar');
    await page.getByRole('button', { name: 'Guardar', disabled: true }).waitFor();

    await clickButton(page.getByRole('dialog'), 'Cerrar');

    expect(await page.getByRole('dialog').isVisible()).toBe(true);
  });

  test('takes the first matching merchant on Enter', async () => {
    await seedMerchant(server, { name: 'Panadería Sol' });
    const merchantField = page.getByRole('dialog').getByRole('combobox', { name: 'Comercio' });
    await merchantField.click();
    await expect(page.getByRole('option', { name: 'Panadería Sol' })).toAppear();

    await merchantField.fill('panaderia');
    await merchantField.press('Enter');

    expect(await merchantField.inputValue()).toBe('Panadería Sol');
  });

  test('says when a file is not an image', async () => {
    const file = { name: 'foto.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
    await chooseFiles(page, 'Subir foto', [file]);

    await expect(page.getByText('No pudimos leer esa imagen')).toAppear();
  });
});

test('each product filter lists only its matches', async () => {
  await seedProduct(server, { name: 'Café molido', category: 'food', stock: 0 });
  const { merchantId } = await seedProduct(server, { name: 'Radio', active: false });
  const expectedNamesByQuery = {
    'search=MOL+cafe': 'Café molido',
    'category=food': 'Café molido',
    'status=active': 'Café molido',
    'status=sold_out': 'Café molido',
    'status=hidden': 'Radio',
    [`merchantId=${merchantId}`]: 'Radio',
  };
  const page = await openPage('/products');

  for (const [queryString, expectedName] of Object.entries(expectedNamesByQuery)) {
    await page.goto(new URL(`?${queryString}`, page.url()).href);
    await expect(page.getByText('1–1 de 1')).toAppear();
    await expect(page.getByRole('row', { name: expectedName })).toAppear();
  }
});

test('a new stadium partner is listed with its next game', async () => {
  const page = await openPage('/merchants');

  await clickButton(page, 'Nuevo comercio');
  await page.getByRole('switch', { name: 'Aliado del estadio' }).check();
  await clickButton(page, 'Agregar juego');
  await fillForm(page, {
    'Nombre del comercio': 'La Tribuna',
    'Nombre de la tienda': 'Kiosco',
    'Dirección y punto de referencia': 'Puerta 3',
    Equipos: 'Guacamayas vs. Caimanes',
  });
  await saveForm(page);

  await expect(
    page.getByRole('row', { name: /La Tribuna.*Próximo juego.*7:00 p\. m\./ }),
  ).toAppear();
});

test('a new discount code is listed in upper case as in force', async () => {
  const page = await openPage('/discount-codes');

  await clickButton(page, 'Nuevo código');
  await fillForm(page, { Código: ' carnaval ', Descuento: '15' });
  await saveForm(page);

  await expect(page.getByRole('row', { name: /CARNAVAL.*15%.*0 de 100.*Vigente/ })).toAppear();
});

test('a discount code lists the orders that used it', async () => {
  const { code } = await seedDiscountCode(server, { usesCount: 1 });
  await server.db.doc('orders/order').set({
    number: '7K4M-92',
    discountCode: code,
    discountUsdCents: 250,
    status: 'paid',
    createdAt: new Date(),
  });
  const page = await openPage('/discount-codes');

  await clickButton(page, code);

  await expect(page.getByRole('row', { name: /7K4M-92.*\$2,50/ })).toAppear();
});

test('unchecking a municipality removes its parishes from the coverage list', async () => {
  const page = await openPage('/coverage');

  await page.getByRole('checkbox', { name: 'Municipio Libertador' }).uncheck();
  await saveForm(page);

  expect((await server.getDocument(COVERAGE_PATH)).parishIds).toHaveLength(10);
});

test('leaving the coverage list asks before it discards a change', async () => {
  const page = await openPage('/coverage');
  await page.getByRole('checkbox', { name: 'Macarao' }).uncheck();

  await page.getByRole('link', { name: 'Productos' }).click();
  await clickButton(page, 'Seguir editando');

  expect(await page.getByRole('checkbox', { name: 'Macarao' }).isChecked()).toBe(false);
});
