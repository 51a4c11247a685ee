import { clickButton } from '../browser/pageActions.js';
import { TEST_CARD_NUMBERS } from '../fakes/testNumbers.js';
import { seedRates } from '../seed/rates.js';
import { stubResponse } from './networkSteps.js';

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
  await stubResponse(page, '**/getCapabilities', { json: { result: { [providerName]: false } } });
  await page.reload();
}

/** Scenario fields that delete the `count` newest rates, and restore them after the capture. */
export function removeRates(count = Infinity) {
  return {
    async prepare({ server }) {
      const { docs } = await server.db.collection('rates').orderBy('date', 'desc').get();
      await Promise.all(docs.slice(0, count).map(({ ref }) => ref.delete()));
    },
    cleanUp: ({ server }) => seedRates(server),
  };
}
