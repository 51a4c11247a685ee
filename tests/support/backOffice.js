import { launchBrowser, openPage } from '../../dev/browser/launchBrowser.js';
import { signIn } from '../../dev/browser/pageActions.js';
import { getClientUrl } from '../../dev/browser/servedClients.js';
import { PROJECT_ID } from '../../dev/environment.js';
import './retryListenerTests.js';
import { setUpServer } from './server.js';

/** Returns the server client and `openBackOffice(user, path)`, which resolves to a signed-in page. */
export function setUpBackOffice() {
  const server = setUpServer(PROJECT_ID);
  let browser;

  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  async function openBackOffice(user, path) {
    const { page } = await openPage(browser, { viewport: { width: 1440, height: 900 } });
    await page.goto(getClientUrl('backOffice', path));
    await signIn(page, 'backOffice', user.contact);
    return page;
  }

  return { server, openBackOffice };
}

expect.extend({
  /** `await expect(locator).toAppear()` */
  async toAppear(locator) {
    await locator.first().waitFor();
    return { pass: true };
  },
  /** `await expect(locator).toDisappear()` */
  async toDisappear(locator) {
    await locator.first().waitFor({ state: 'hidden' });
    return { pass: true };
  },
});
