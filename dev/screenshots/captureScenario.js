import { openPage } from '../browser/launchBrowser.js';
import { signIn, stallService, waitForImages } from '../browser/pageActions.js';
import { getClientUrl } from '../browser/servedClients.js';

const DESKTOP = { viewport: { width: 1440, height: 860 } };
const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true };

const PHONE_VARIANTS = [
  { suffix: '', options: PHONE },
  { suffix: '.dark', options: { ...PHONE, colorScheme: 'dark' } },
  { suffix: '.small', options: { ...PHONE, viewport: { width: 320, height: 640 } } },
  { suffix: '.large', options: { ...PHONE, viewport: { width: 360, height: 800 }, fontScale: 2 } },
];

// The browser and the Firebase SDK log these for a request that is cut off or refused.
const FAILED_REQUEST_LOG = /^Failed to load resource|Could not reach Cloud Firestore backend/;

const sessionsByLogin = new Map();

function listAllVariants({ client, isMain }) {
  if (client === 'backOffice') return [{ suffix: '', options: DESKTOP }];
  return isMain ? PHONE_VARIANTS : PHONE_VARIANTS.slice(0, 1);
}

/** The variants of `scenario`, or only the one called `variantName`, such as "dark". */
export function listVariants(scenario, variantName) {
  return listAllVariants(scenario).filter(
    ({ suffix }) => !variantName || suffix === `.${variantName}`,
  );
}

/** Signs in and returns the browser storage, without cached queries so that each scenario loads anew. */
async function createSession({ browser, server, users }, client, login) {
  const { page } = await openPage(browser, DESKTOP);
  await server.db.recursiveDelete(server.db.collection('otpChallenges'));
  await page.goto(getClientUrl(client));
  await signIn(page, client, users[login].contact);
  const session = await page.context().storageState();
  await page.context().close();

  for (const origin of session.origins) {
    origin.localStorage = origin.localStorage.filter(({ name }) => !name.endsWith('queryCache'));
  }
  return session;
}

async function getSession(runContext, client, login) {
  const key = `${client}:${login}`;
  if (!sessionsByLogin.has(key))
    sessionsByLogin.set(key, await createSession(runContext, client, login));
  return sessionsByLogin.get(key);
}

/** Waits out the animations that JavaScript drives, such as a tab's badge. Some never end. */
function waitForStableStyles(page) {
  return page.evaluate(
    ({ idleMs, timeoutMs }) =>
      new Promise((resolve) => {
        let idleTimer = setTimeout(resolve, idleMs);
        new MutationObserver(() => {
          clearTimeout(idleTimer);
          idleTimer = setTimeout(resolve, idleMs);
        }).observe(document.body, { subtree: true, attributeFilter: ['style'] });
        setTimeout(resolve, timeoutMs);
      }),
    { idleMs: 200, timeoutMs: 1500 },
  );
}

async function waitUntilSettled(page, { expectedText, isLoading }) {
  await page.getByText(expectedText).filter({ visible: true }).first().waitFor();
  if (!isLoading)
    await page.getByRole('progressbar', { name: 'Cargando' }).first().waitFor({ state: 'hidden' });
  await waitForImages(page);
  await waitForStableStyles(page);
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every(
        ({ playState, effect }) =>
          playState !== 'running' || effect.getTiming().iterations === Infinity,
      ),
  );
}

/**
 * Writes the images of one scenario, and throws when the page logs an error. A scenario holds:
 * - `name`, and `expectedText`, which is visible once the state has been reached
 * - `client`: "app" (default) or "backOffice"; `login`: a key of TEST_LOGINS; `path`: where to start
 * - `prepare({ page, server, users })`: the steps from `path` to the state
 * - `cleanUp({ server, users })`: restores the seed data that `prepare` changed
 * - `isMain`: also capture it dark, at 320 × 640, and at 360 × 800 with a font scale of 200%
 * - `stalledServices`: the services that never answer; `isLoading`: a skeleton is expected
 * - `hasFailedRequests`: the state comes from a request that is cut off or refused
 * - `expectedErrorLog`: a pattern for the error that the scenario causes on purpose
 */
export async function captureScenario(runContext, scenario, variantName) {
  const {
    name,
    client = 'app',
    login,
    path,
    prepare,
    stalledServices = [],
    hasFailedRequests,
  } = scenario;
  const storageState = login && (await getSession(runContext, client, login));

  for (const { suffix, options } of listVariants(scenario, variantName)) {
    const { page, consoleErrors } = await openPage(runContext.browser, {
      ...options,
      storageState,
    });
    let failure;
    try {
      for (const serviceName of stalledServices) await stallService(page, serviceName);
      await page.goto(getClientUrl(client, path));
      await page.getByRole('heading').first().waitFor();
      await prepare?.({ ...runContext, page });
      await waitUntilSettled(page, scenario);
    } catch (error) {
      failure = error.message;
    }
    await page.screenshot({ path: `screenshots/${name}${suffix}.png` });
    await page.context().close();
    await scenario.cleanUp?.(runContext);

    const isExpected = (text) =>
      scenario.expectedErrorLog?.test(text) ||
      ((hasFailedRequests || stalledServices.length > 0) && FAILED_REQUEST_LOG.test(text));
    const problems = [failure, ...consoleErrors.filter((text) => !isExpected(text))].filter(
      Boolean,
    );
    if (problems.length > 0) throw new Error(problems.join('\n'));
  }
}
