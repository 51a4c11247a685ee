import {
  chooseFiles,
  clickButton,
  stallService,
  waitForImages,
} from '../../browser/pageActions.js';
import { renderPicture } from '../../seed/pictures.js';
import { removeProvider } from '../paymentSteps.js';

const openPage = (path) => ({ client: 'backOffice', login: 'catalogueAdmin', path });

export const scenarios = [
  { ...openPage('/products'), name: 'backoffice-catalogue-products', expectedText: 'La Tribuna' },
  {
    ...openPage('/products?search=lavadora'),
    name: 'backoffice-catalogue-products-empty',
    expectedText: 'Ningún producto coincide',
  },
  {
    ...openPage('/products'),
    name: 'backoffice-catalogue-product-form',
    expectedText: 'Ref. $',
    prepare: ({ page }) => clickButton(page, 'Laptop'),
  },
  {
    ...openPage('/products'),
    name: 'backoffice-catalogue-product-errors',
    expectedText: 'Subiendo ventilador.jpg',
    async prepare({ page }) {
      await clickButton(page, 'Nuevo producto');
      await page.getByLabel('Precio de lista').fill('1,234');
      await clickButton(page, 'Guardar');
      await waitForImages(page);
      await stallService(page, 'media');
      const buffer = await renderPicture('snowflake', 'info');
      await chooseFiles(page, 'Subir foto', [
        { name: 'ventilador.jpg', mimeType: 'image/jpeg', buffer },
      ]);
    },
  },
  {
    ...openPage('/products'),
    name: 'backoffice-catalogue-no-media-store',
    expectedText: 'no se pueden subir archivos',
    async prepare({ page }) {
      await removeProvider(page, 'mediaStore');
      await clickButton(page, 'Nuevo producto');
    },
  },
  {
    ...openPage('/products'),
    name: 'backoffice-catalogue-discard',
    expectedText: '¿Descartar los cambios?',
    async prepare({ page }) {
      await clickButton(page, 'Laptop');
      await page.getByLabel('Existencias').fill('20');
      await clickButton(page, 'Cancelar');
    },
  },
  {
    ...openPage('/merchants'),
    name: 'backoffice-catalogue-merchants',
    expectedText: 'Juego en curso',
  },
  {
    ...openPage('/merchants'),
    name: 'backoffice-catalogue-merchant-form',
    expectedText: 'Agregar juego',
    prepare: ({ page }) => clickButton(page, 'La Tribuna'),
  },
  {
    ...openPage('/merchants'),
    name: 'backoffice-catalogue-conflict',
    hasFailedRequests: true,
    expectedText: 'No guardamos tus cambios',
    async prepare({ page, server }) {
      await clickButton(page, 'Casa Turpial');
      await page.getByLabel('Nombre del comercio').fill('Casa Turpial Hogar');
      await server.db.doc('merchants/casa-turpial').update({ revision: 2 });
      await clickButton(page, 'Guardar');
    },
  },
  {
    ...openPage('/discount-codes'),
    name: 'backoffice-catalogue-codes',
    expectedText: 'BIENVENIDA',
  },
  {
    ...openPage('/discount-codes'),
    name: 'backoffice-catalogue-code-form',
    expectedText: 'Pedidos con este código',
    prepare: ({ page }) => clickButton(page, 'BIENVENIDA'),
  },
  {
    ...openPage('/coverage'),
    name: 'backoffice-catalogue-coverage',
    expectedText: '1 cambio sin guardar',
    prepare: ({ page }) => page.getByLabel('Macarao').uncheck(),
  },
];
