import path from 'node:path';
import { launchBrowser, openPage } from '../../dev/browser/launchBrowser.js';
import { clickButton, requestCode } from '../../dev/browser/pageActions.js';
import { PROJECT_ID } from '../../dev/environment.js';
import { runProcess } from '../../dev/runtime/childProcesses.js';
import { startStaticServer } from '../../dev/runtime/httpServers.js';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment.js';
import { createUser } from '../../dev/seed/createUser.js';
import { startDeployment } from '../support/production/deployment.js';
import { FIREBASE_SETTINGS } from '../support/production/firebaseSettings.js';
import { seedReport } from '../support/reports.js';
import { setUpServer } from '../support/server.js';
import { createCitizen } from '../support/users.js';

const server = setUpServer(PROJECT_ID);

const { host, ports } = TEST_ENVIRONMENT;
const OUTPUT_DIRECTORY = path.resolve('.runtime/test/backoffice');

let browser;
let deployment;
let staticServer;

beforeAll(async () => {
  const settings = Object.entries(FIREBASE_SETTINGS).map(([name, value]) => [
    `VITE_${name}`,
    value,
  ]);
  await runProcess(
    'vite',
    ['build', 'backoffice', `--outDir=${OUTPUT_DIRECTORY}`, '--emptyOutDir', '--logLevel=error'],
    {
      env: { ...Object.fromEntries(settings), NODE_ENV: 'production' },
    },
  );
  [browser, deployment, staticServer] = await Promise.all([
    launchBrowser(),
    startDeployment(),
    startStaticServer(OUTPUT_DIRECTORY, ports.app),
  ]);
});
afterAll(() => Promise.all([browser.close(), deployment.stop(), staticServer.stop()]));

/** Runs in the page. */
function redirectFirebaseRequests(localUrlsByOrigin) {
  const toLocalUrl = (url) =>
    String(url).replace(/^https:\/\/[^/]+/, (origin) => localUrlsByOrigin[origin]);
  const { fetch: originalFetch, Request: OriginalRequest } = window;
  const originalOpen = XMLHttpRequest.prototype.open;

  window.Request = class extends OriginalRequest {
    constructor(url, options) {
      super(toLocalUrl(url), options);
    }
  };
  window.fetch = (input, options) =>
    originalFetch(input instanceof OriginalRequest ? input : toLocalUrl(input), options);
  XMLHttpRequest.prototype.open = function openLocalUrl(method, url, ...rest) {
    originalOpen.call(this, method, toLocalUrl(url), ...rest);
  };
  navigator.sendBeacon = () => true;
}

test('with the production entries, an operator signs in by e-mail and changes a status', async () => {
  const { contact } = await createUser(server, {
    contact: 'operador@correo.test',
    roles: ['operator'],
  });
  const report = await seedReport(server, await createCitizen(server));
  const { page } = await openPage(browser);
  await page.route(
    (url) => url.hostname !== host,
    (route) => route.abort(),
  );
  await page.addInitScript(redirectFirebaseRequests, deployment.localUrlsByOrigin);
  await page.goto(`http://${host}:${ports.app}/reports?reportId=${report.id}`);

  await requestCode(page, contact);
  await page.getByLabel('Código de 6 dígitos').fill(deployment.getEmailedCode(contact));
  await clickButton(page, 'Entrar');
  await clickButton(page, 'Pasar a revisión');
  await page.getByText('pasó a «En revisión»').waitFor();

  expect((await server.getDocument(`reports/${report.id}`)).status).toBe('in_review');
});
