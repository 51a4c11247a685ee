import { formatPhoneNumber } from '@mapire/domain/accounts';
import { clickButton, goOffline } from '../../browser/pageActions.js';
import { TEST_TOPUP_NUMBERS } from '../../fakes/testNumbers.js';
import {
  fillCardForm,
  payWithNewCard,
  removeProvider,
  removeRates,
  selectOption,
} from '../paymentSteps.js';

const TOPUP = { login: 'citizen', path: '/topup' };
// This user has no saved card, and no scenario shows their wallet.
const CARD_TOPUP = { login: 'indigenous', path: '/topup' };

async function openPaymentSheet(page, behaviour = 'confirmed') {
  const phoneNumber = formatPhoneNumber(TEST_TOPUP_NUMBERS[behaviour]);
  await page.getByLabel('Número', { exact: true }).fill(phoneNumber);
  await selectOption(page, 'Bs. 2.000');
  await clickButton(page, 'Recargar Bs.');
}

async function openCardForm(page, behaviour) {
  await openPaymentSheet(page, behaviour);
  await selectOption(page, 'Tarjeta');
}

function payTopup(topupBehaviour, cardBehaviour) {
  return {
    ...CARD_TOPUP,
    async prepare({ page }) {
      await openCardForm(page, topupBehaviour);
      await payWithNewCard(page, cardBehaviour);
    },
  };
}

export const scenarios = [
  {
    ...TOPUP,
    name: 'topup',
    isMain: true,
    expectedText: 'Recargar Bs. 2.000,00',
    prepare: ({ page }) => selectOption(page, 'Mamá'),
  },
  { ...TOPUP, name: 'topup-blank', expectedText: 'Tus últimas recargas' },
  {
    ...TOPUP,
    name: 'topup-invalid',
    expectedText: 'Elige cuánto',
    async prepare({ page }) {
      await page.getByLabel('Número', { exact: true }).fill('0414-555');
      await clickButton(page, 'Recargar');
    },
  },
  {
    ...TOPUP,
    name: 'topup-nickname',
    expectedText: 'Quitar de guardados',
    async prepare({ page }) {
      await selectOption(page, 'Mamá');
      await clickButton(page, 'Editar «Mamá»');
    },
  },
  {
    ...TOPUP,
    name: 'topup-offline',
    hasFailedRequests: true,
    expectedText: 'Podrás pagar',
    async prepare({ page }) {
      await selectOption(page, 'Mamá');
      await goOffline(page);
    },
  },
  {
    ...TOPUP,
    name: 'topup-loading',
    stalledServices: ['firestore'],
    isLoading: true,
    expectedText: 'Recargar saldo',
  },
  {
    ...TOPUP,
    ...removeRates(),
    name: 'topup-no-rate',
    expectedText: 'no se puede pagar',
  },
  {
    ...TOPUP,
    name: 'topup-no-provider',
    expectedText: 'todavía no están disponibles',
    prepare: ({ page }) => removeProvider(page, 'topupProvider'),
  },
  {
    ...TOPUP,
    name: 'payment-sheet-wallet',
    isMain: true,
    expectedText: 'Tienes $',
    prepare: ({ page }) => openPaymentSheet(page),
  },
  {
    ...TOPUP,
    name: 'payment-sheet-saved-card',
    expectedText: 'Otra tarjeta',
    prepare: ({ page }) => openCardForm(page),
  },
  {
    ...CARD_TOPUP,
    name: 'payment-sheet-new-card',
    isMain: true,
    expectedText: 'Visa',
    async prepare({ page }) {
      await openCardForm(page);
      await fillCardForm(page);
    },
  },
  {
    ...CARD_TOPUP,
    name: 'payment-sheet-invalid-card',
    expectedText: 'dígito equivocado',
    async prepare({ page }) {
      await openCardForm(page);
      await page.getByLabel('Número de la tarjeta').fill('5555555555554445');
      await page.getByLabel('Vence').fill('0124');
      await clickButton(page, 'Confirmar pago');
    },
  },
  {
    ...CARD_TOPUP,
    name: 'payment-sheet-no-gateway',
    expectedText: 'No disponible',
    async prepare({ page }) {
      await removeProvider(page, 'paymentGateway');
      await openPaymentSheet(page);
    },
  },
  {
    ...TOPUP,
    name: 'payment-sheet-unconfirmed',
    hasFailedRequests: true,
    expectedText: 'Se cortó la conexión',
    async prepare({ page }) {
      await page.route('**/sendTopup', (route) => route.abort());
      await openPaymentSheet(page);
      await clickButton(page, 'Confirmar pago');
    },
  },
  { ...payTopup('confirmed', 'declined'), name: 'payment-sheet-declined', expectedText: 'rechazó' },
  {
    ...CARD_TOPUP,
    name: 'topup-declined',
    expectedText: 'Intentar de nuevo',
    async prepare({ page }) {
      await payTopup('confirmed', 'insufficientFunds').prepare({ page });
      await page.getByText('no tiene fondos').waitFor();
      await clickButton(page, 'Cerrar');
      await page.getByRole('button', { name: 'Rechazado' }).first().click();
    },
  },
  { ...payTopup('confirmed'), name: 'topup-receipt', isMain: true, expectedText: 'Recarga lista' },
  { ...payTopup('slow'), name: 'topup-confirming', expectedText: 'Consultar ahora' },
  {
    login: 'citizen',
    path: '/wallet',
    name: 'topup-refunded',
    expectedText: 'Te devolvimos',
    async prepare({ page }) {
      await selectOption(page, 'Reembolsos');
      await clickButton(page, 'Reembolso Recarga Digitel');
    },
  },
  {
    login: 'citizen',
    path: '/payments/unknown',
    name: 'topup-receipt-not-found',
    expectedText: 'No encontramos ese comprobante',
  },
];
