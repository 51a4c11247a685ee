import { randomInt } from 'node:crypto';
import { clickButton, goOffline, requestCode, signIn } from '../../browser/pageActions.js';

const createPhoneNumber = () => `+58426${randomInt(1_000_000, 10_000_000)}`;
const signUp = (page) => signIn(page, 'app', createPhoneNumber());

async function submitContact(page, text) {
  await page.getByLabel('Teléfono o correo').fill(text);
  await clickButton(page, 'Enviar código');
}

export const scenarios = [
  {
    name: 'sign-in',
    isMain: true,
    expectedText: 'por SMS',
    prepare: ({ page }) => page.getByLabel('Teléfono o correo').fill('0414-555 01 23'),
  },
  {
    name: 'sign-in-invalid',
    expectedText: 'Usa un celular',
    prepare: ({ page }) => submitContact(page, '0212-555 01 23'),
  },
  {
    name: 'sign-in-submitting',
    stalledServices: ['functions'],
    expectedText: 'por SMS',
    prepare: ({ page }) => submitContact(page, '0414-555 01 23'),
  },
  {
    name: 'sign-in-offline',
    hasFailedRequests: true,
    expectedText: 'No pudimos conectarnos',
    async prepare({ page }) {
      await goOffline(page);
      await submitContact(page, '0414-555 01 23');
    },
  },
  {
    name: 'sign-in-privacy',
    isMain: true,
    expectedText: 'Quién ve qué',
    prepare: ({ page }) => page.getByRole('link', { name: 'Cómo cuidamos tus datos' }).click(),
  },
  {
    name: 'verify-code',
    isMain: true,
    expectedText: 'Puedes pedir otro',
    async prepare({ page }) {
      await requestCode(page, createPhoneNumber());
      await page.getByLabel('Código de 6 dígitos').fill('482');
    },
  },
  {
    name: 'verify-code-incorrect',
    hasFailedRequests: true,
    expectedText: 'Ese no es el código',
    async prepare({ page }) {
      await requestCode(page, createPhoneNumber());
      await page.getByLabel('Código de 6 dígitos').fill('000000');
    },
  },
  {
    name: 'verify-code-offline',
    hasFailedRequests: true,
    expectedText: 'No pudimos conectarnos',
    async prepare({ page }) {
      await requestCode(page, 'rosa.diaz@correo.com');
      await goOffline(page);
      await page.getByLabel('Código de 6 dígitos').fill('482913');
    },
  },
  {
    name: 'create-profile',
    isMain: true,
    expectedText: 'Cuéntanos quién eres',
    prepare: ({ page }) => signUp(page),
  },
  {
    name: 'create-profile-invalid',
    expectedText: 'Escribe tu nombre y tu apellido',
    async prepare({ page }) {
      await signUp(page);
      await page.getByRole('switch').click();
      await clickButton(page, 'Crear mi cuenta');
    },
  },
  {
    name: 'create-profile-people-search',
    expectedText: 'guajibo',
    async prepare({ page }) {
      await signUp(page);
      await page.getByRole('switch').click();
      await clickButton(page, 'Pueblo:');
      await page.getByLabel('Buscar pueblo').fill('gua');
    },
  },
];
