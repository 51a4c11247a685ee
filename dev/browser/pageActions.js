import { fetchLatestOtp } from '../controlClient.js';
import { TEST_ENVIRONMENT } from '../runtime/testEnvironment.js';

export function clickButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

export async function requestCode(page, contact) {
  await page.getByLabel('Teléfono o correo').fill(contact);
  await clickButton(page, 'Enviar código');
  await page.getByLabel('Código de 6 dígitos').waitFor();
}

/** Signs in to the app or the back office as a user does. */
export async function signIn(page, client, contact) {
  await requestCode(page, contact);
  const codeInput = page.getByLabel('Código de 6 dígitos');
  await codeInput.fill(await fetchLatestOtp(TEST_ENVIRONMENT, contact));
  if (client === 'backOffice') await codeInput.press('Enter');
  await codeInput.waitFor({ state: 'detached' });
}

/** Leaves every request to `serviceName`, such as "firestore", unanswered. */
export function stallService(page, serviceName) {
  return page.route(
    (url) => Number(url.port) === TEST_ENVIRONMENT.ports[serviceName],
    () => {},
  );
}

export function goOffline(page) {
  return page.context().setOffline(true);
}

/** Clicks the button `name` and answers its file chooser with `{ name, mimeType, buffer }` files. */
export async function chooseFiles(page, name, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, name)]);
  await chooser.setFiles(files);
}

/** Waits for the images that are laid out. A hidden image is lazy, so it may never load. */
export function waitForImages(page) {
  return page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.getClientRects().length === 0),
  );
}
