import { goOffline, waitForImages } from '../../browser/pageActions.js';

export const scenarios = [
  { name: 'home', login: 'citizen', isMain: true, expectedText: 'La cuadrilla llega' },
  {
    name: 'home-scrolled',
    login: 'citizen',
    isMain: true,
    expectedText: 'La cuadrilla llega',
    async prepare({ page }) {
      await page.getByText('La cuadrilla llega').waitFor();
      await page.getByText('Avisos en').waitFor();
      await page.getByText('¿Qué está fallando?').evaluate((title) => title.scrollIntoView());
    },
  },
  { name: 'home-new-user', login: 'newcomer', expectedText: 'Aún no has reportado' },
  {
    name: 'home-loading',
    login: 'citizen',
    stalledServices: ['firestore'],
    isLoading: true,
    expectedText: 'Tu último reporte',
  },
  {
    name: 'home-offline',
    login: 'citizen',
    hasFailedRequests: true,
    expectedText: 'Sin conexión',
    async prepare({ page }) {
      await page.getByText('La cuadrilla llega').waitFor();
      await goOffline(page);
    },
  },
  {
    name: 'home-offline-nothing-saved',
    login: 'citizen',
    stalledServices: ['firestore'],
    expectedText: 'Reintentar',
    async prepare({ page }) {
      await waitForImages(page);
      await goOffline(page);
    },
  },
];
