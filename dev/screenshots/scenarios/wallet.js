import { clickButton, goOffline } from '../../browser/pageActions.js';
import { UNREACHABLE } from '../networkSteps.js';
import { removeRates, selectOption } from '../paymentSteps.js';

const WALLET = { login: 'citizen', path: '/wallet' };
const CONVERTER = { login: 'citizen', path: '/rate' };
const LOADING = { ...UNREACHABLE, isLoading: true };
const LOAD_ERROR = {
  ...UNREACHABLE,
  expectedText: 'Reintentar',
  prepare: ({ page }) => goOffline(page),
};

function goOfflineAfter(loadedText) {
  return {
    hasFailedRequests: true,
    expectedText: 'Sin conexión',
    async prepare({ page }) {
      await page.getByText(loadedText).first().waitFor();
      await goOffline(page);
    },
  };
}

export const scenarios = [
  { ...WALLET, name: 'wallet', isMain: true, expectedText: 'Recarga Digitel' },
  {
    ...WALLET,
    name: 'wallet-refunds',
    expectedText: 'Recarga Digitel',
    prepare: ({ page }) => selectOption(page, 'Reembolsos'),
  },
  {
    ...WALLET,
    name: 'wallet-hidden',
    expectedText: 'Saldo oculto',
    prepare: ({ page }) => clickButton(page, 'Ocultar saldo'),
  },
  { ...WALLET, name: 'wallet-empty', login: 'newcomer', expectedText: 'Aún no tienes movimientos' },
  { ...WALLET, ...LOADING, name: 'wallet-loading', expectedText: 'Cashback' },
  { ...WALLET, ...LOAD_ERROR, name: 'wallet-error' },
  { ...WALLET, ...goOfflineAfter('Recarga Digitel'), name: 'wallet-offline' },
  {
    ...CONVERTER,
    name: 'converter',
    isMain: true,
    expectedText: 'Últimas tasas',
    prepare: ({ page }) => selectOption(page, '$20'),
  },
  {
    ...CONVERTER,
    name: 'converter-invalid',
    expectedText: 'Usa punto para los miles',
    prepare: ({ page }) => page.getByLabel('Bolívares').fill('1,234'),
  },
  { ...CONVERTER, ...goOfflineAfter('Últimas tasas'), name: 'converter-offline' },
  { ...CONVERTER, ...LOADING, name: 'converter-loading', expectedText: 'Calculadora' },
  { ...CONVERTER, ...LOAD_ERROR, name: 'converter-error' },
  { ...CONVERTER, ...removeRates(2), name: 'converter-stale', expectedText: /^Tasa del/ },
  { ...CONVERTER, ...removeRates(), name: 'converter-no-rate', expectedText: 'Mientras llega' },
  { login: 'citizen', ...removeRates(), name: 'home-no-rate', expectedText: 'Todavía no hay tasa' },
];
