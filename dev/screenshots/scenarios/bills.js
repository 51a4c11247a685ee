import { clickButton } from '../../browser/pageActions.js';
import { TEST_CONTRACT_NUMBERS } from '../../fakes/testNumbers.js';
import { payWithNewCard, removeProvider, selectOption } from '../paymentSteps.js';

const BILLS = { login: 'citizen', path: '/bills' };

async function enterContract(page, behaviour) {
  await clickButton(page, 'Corpoelec');
  await page.getByLabel('Número de contrato').fill(TEST_CONTRACT_NUMBERS[behaviour]);
  await clickButton(page, 'Consultar deuda');
}

function lookUpBill(behaviour) {
  return {
    ...BILLS,
    hasFailedRequests: true,
    prepare: ({ page }) => enterContract(page, behaviour),
  };
}

function payBill(behaviour) {
  return {
    ...lookUpBill(behaviour),
    // No scenario shows this user's wallet.
    login: 'indigenous',
    async prepare({ page }) {
      await enterContract(page, behaviour);
      await clickButton(page, 'Pagar Bs.');
      await selectOption(page, 'Tarjeta');
      await payWithNewCard(page);
    },
  };
}

export const scenarios = [
  { ...BILLS, name: 'bill-list', isMain: true, expectedText: 'Luz de la casa' },
  {
    ...BILLS,
    name: 'bill-list-loading',
    stalledServices: ['firestore'],
    isLoading: true,
    expectedText: 'Pagar facturas',
  },
  {
    ...BILLS,
    name: 'bill-no-provider',
    expectedText: 'todavía no está disponible',
    prepare: ({ page }) => removeProvider(page, 'billProvider'),
  },
  {
    ...BILLS,
    name: 'bill-contract',
    expectedText: 'Son 12 dígitos',
    prepare: ({ page }) => clickButton(page, 'Corpoelec'),
  },
  {
    ...BILLS,
    name: 'bill-due',
    isMain: true,
    expectedText: 'Deuda al día de hoy',
    prepare: ({ page }) => clickButton(page, 'Luz de la casa'),
  },
  {
    ...BILLS,
    name: 'bill-paid',
    expectedText: 'Estás al día',
    prepare: ({ page }) => clickButton(page, 'Agua de mamá'),
  },
  { ...lookUpBill('unknown'), name: 'bill-unknown', expectedText: 'No encontramos ese contrato' },
  { ...lookUpBill('nothingOwed'), name: 'bill-nothing-owed', expectedText: 'Estás al día' },
  { ...lookUpBill('unreachable'), name: 'bill-unreachable', expectedText: 'Corpoelec no responde' },
  { ...payBill('amountChanges'), name: 'bill-amount-changed', expectedText: 'La deuda cambió' },
  { ...payBill('lostReply'), name: 'bill-receipt', expectedText: 'Factura pagada' },
  { ...payBill('slow'), name: 'bill-confirming', expectedText: 'Consultar ahora' },
  { ...payBill('failed'), name: 'bill-refunded', expectedText: 'Te devolvimos' },
];
