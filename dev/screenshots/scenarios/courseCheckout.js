import { clickButton, goOffline } from '../../browser/pageActions.js';
import { payWithNewCard, removeRates } from '../paymentSteps.js';

const PURCHASE_COLLECTIONS = ['enrolments', 'payments', 'walletTxns'];

async function deletePurchase({ server, users }) {
  for (const collectionName of PURCHASE_COLLECTIONS) {
    const query = server.db.collection(collectionName).where('userId', '==', users.newcomer.uid);
    await Promise.all((await query.get()).docs.map(({ ref }) => ref.delete()));
  }
}

/** The newcomer opens a paid course's checkout, and `continueSteps(page)` follows. */
function openCheckout(continueSteps) {
  return {
    login: 'newcomer',
    path: '/courses/phone-repair',
    async prepare({ page }) {
      await clickButton(page, 'Inscribirme');
      await page.getByText('Precio del curso').waitFor();
      await continueSteps?.(page);
    },
    cleanUp: deletePurchase,
  };
}

function payByCard(behaviour) {
  return openCheckout(async (page) => {
    await clickButton(page, 'Continuar al pago');
    await payWithNewCard(page, behaviour);
  });
}

export const scenarios = [
  { ...openCheckout(), name: 'course-checkout', isMain: true, expectedText: 'Precio del curso' },
  {
    ...openCheckout(goOffline),
    name: 'course-checkout-offline',
    hasFailedRequests: true,
    expectedText: 'Podrás pagar',
  },
  {
    ...openCheckout(),
    name: 'course-checkout-no-rate',
    expectedText: 'no tenemos la tasa',
    async prepare(context) {
      await clickButton(context.page, 'Inscribirme');
      await removeRates().prepare(context);
    },
    cleanUp: removeRates().cleanUp,
  },
  {
    ...payByCard('declined'),
    name: 'course-checkout-declined',
    expectedText: 'rechazó la tarjeta',
  },
  { ...payByCard('slow'), name: 'course-checkout-confirming', expectedText: 'Consultar ahora' },
  { ...payByCard('approved'), name: 'course-checkout-approved', expectedText: 'Total pagado' },
];
