import { clickButton } from '../../dev/browser/pageActions.js';
import { BILLERS } from '../../dev/seed/servicePaymentData.js';
import { setUpBackOffice } from '../support/backOffice.js';
import { seedRate } from '../support/money.js';
import { seedBiller } from '../support/servicePayments.js';
import { createStaff } from '../support/users.js';

const { server, openBackOffice } = setUpBackOffice();

async function openAsCatalogueAdmin(path) {
  return openBackOffice(await createStaff(server, 'catalogue_admin'), path);
}

test('a rate that moves more than 10% is published only after a confirmation', async () => {
  await seedRate(server, '1000.00');
  const page = await openAsCatalogueAdmin('/rate');
  await clickButton(page, 'Registrar tasa');
  await page.getByLabel('Bolívares por dólar').fill('Bs. 1.125,00');
  await clickButton(page, 'Publicar tasa');
  await expect(page.getByText('La tasa cambia +12,50%')).toAppear();
  expect(await server.listDocuments('rates')).toMatchObject([{ usdToVes: '1000.00' }]);

  await clickButton(page, 'Sí, publicar');

  await expect(
    page.getByRole('group', { name: 'Tasa vigente' }).getByText('Bs. 1.125,00'),
  ).toAppear();
});

test('a catalogue admin adds a biller', async () => {
  const page = await openAsCatalogueAdmin('/services');
  await clickButton(page, 'Agregar empresa');
  await page.getByLabel('Empresa', { exact: true }).fill('Gas Comunal');
  await page.getByLabel('Servicio', { exact: true }).selectOption('Gas');
  await page.getByLabel('Código del proveedor').fill('gas-01');
  await clickButton(page, 'Guardar');

  await expect(page.getByRole('row', { name: /Gas Comunal.*gas-01.*Visible/ })).toAppear();
});

test('a catalogue admin hides a biller', async () => {
  const [biller] = BILLERS;
  await seedBiller(server, biller);
  const page = await openAsCatalogueAdmin('/services');

  await page.getByRole('row', { name: biller.name }).click();
  await page.getByLabel('Visible en la app').press('Space');
  await page.getByLabel('Empresa', { exact: true }).press('Enter');

  await expect(page.getByRole('row', { name: 'Oculta' })).toAppear();
});

test("a catalogue admin adds an operator's top-up amount", async () => {
  const page = await openAsCatalogueAdmin('/services');
  const operatorCard = page.getByRole('group', { name: 'Digitel' });
  await operatorCard.getByRole('button', { name: 'Editar' }).click();
  await clickButton(page, 'Agregar monto');
  await page.getByLabel('Monto 1', { exact: true }).fill('1.500');
  await clickButton(page, 'Guardar');
  await expect(operatorCard.getByText('Bs. 1.500')).toAppear();
});
