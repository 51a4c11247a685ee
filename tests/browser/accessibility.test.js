import { AxeBuilder } from '@axe-core/playwright';
import { clickButton } from '../../dev/browser/pageActions.js';
import { buildFeedback } from '../../dev/seed/feedback.js';
import { seedAbuseReport } from '../support/abuseReports.js';
import { setUpBackOffice } from '../support/backOffice.js';
import { seedDiscountCode } from '../support/catalogue.js';
import { seedCitizenHistory } from '../support/citizenHistory.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const RECORD_PANEL_SELECTOR = '[role=dialog], main section:has(> button[aria-label=Cerrar])';

// One test visits every page, so that they share the seed and the sign-in.
jest.setTimeout(240_000);

const { server, openBackOffice } = setUpBackOffice();

const waitUntilLoaded = (page) => expect(page.locator('.mantine-Skeleton-root')).toDisappear();

async function listSeriousViolations(page, selector = 'html') {
  const { violations } = await new AxeBuilder({ page })
    .include(selector)
    // No page has a frame, so axe needs no second tab to merge the results of frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const { pathname } = new URL(page.url());
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ nodes }) => nodes)
    .map(({ html, failureSummary }) => `${pathname}: ${html} ${failureSummary}`);
}

/** Checks the side panel or form that the first row of the page's table opens, if it opens one. */
async function listFirstRecordViolations(page) {
  const clickableRows = page.locator('tr.mantine-datatable-pointer-cursor');
  if ((await clickableRows.count()) === 0) return [];

  const panel = page.locator(RECORD_PANEL_SELECTOR);
  await clickableRows.first().click();
  await expect(panel).toAppear();
  await waitUntilLoaded(page);
  const violations = await listSeriousViolations(page, RECORD_PANEL_SELECTOR);
  await panel.getByRole('button', { name: 'Cerrar', exact: true }).click();
  return violations;
}

test('axe finds no serious violation on any page or in its first record', async () => {
  const { admin, citizen, peer } = await seedCitizenHistory(server);
  await Promise.all([
    seedAbuseReport(server, citizen, peer),
    seedDiscountCode(server),
    server.db.collection('feedback').add(buildFeedback(citizen.uid)),
    server.runJob('recountReports'),
  ]);
  // An admin's menu links to every page.
  const page = await openBackOffice(admin, '/');
  const menuLinks = page.getByRole('navigation').getByRole('link');
  await expect(menuLinks).toAppear();

  const violations = [];
  for (const link of await menuLinks.all()) {
    await link.click();
    await expect(page.getByRole('heading', { level: 1, name: await link.innerText() })).toAppear();
    await waitUntilLoaded(page);
    violations.push(...(await listSeriousViolations(page)));
    violations.push(...(await listFirstRecordViolations(page)));
  }
  await clickButton(page, 'Cerrar sesión');
  await expect(page.getByLabel('Teléfono o correo')).toAppear();
  violations.push(...(await listSeriousViolations(page)));

  expect(violations).toEqual([]);
});
