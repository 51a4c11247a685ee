import { clickButton, stallService } from '../browser/pageActions.js';
import { TEST_CARD_NUMBERS } from '../fakes/testNumbers.js';

export function selectOption(page, name) {
  return page.getByRole('radio', { name }).last().click();
}

/** Fills the card form of the open payment sheet. `behaviour` is a key of TEST_CARD_NUMBERS. */
export async function fillCardForm(page, behaviour = 'approved') {
  await page.getByLabel('Número de la tarjeta').fill(TEST_CARD_NUMBERS[behaviour]);
  await page.getByLabel('Vence').fill('1239');
  await page.getByLabel('Código de seguridad').fill('123');
}

export async function payWithNewCard(page, behaviour) {
  await fillCardForm(page, behaviour);
  await clickButton(page, 'Confirmar pago');
}

/** Reloads the page as if the server had no provider called `providerName`. */
export async function removeProvider(page, providerName) {
  await page.route('**/getCapabilities', (route) =>
    route.fulfill({
      json: { result: { [providerName]: false } },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await page.reload();
}

/** Shows `expectedText` with only the rates that `isKept` accepts, then restores the others. */
export async function hideRates({ page, server }, expectedText, isKept = () => false) {
  const { docs } = await server.db.collection('rates').orderBy('date', 'desc').get();
  const hiddenRates = docs.filter((_rate, index) => !isKept(index));
  await Promise.all(hiddenRates.map(({ ref }) => ref.delete()));
  try {
    await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
    // The page must not see the restored rates, so its open listeners are cut first.
    await stallService(page, 'firestore');
    await page.evaluate(() => window.stop());
  } finally {
    await Promise.all(hiddenRates.map((rate) => rate.ref.set(rate.data())));
  }
}
