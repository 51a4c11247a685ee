import { AxeBuilder } from '@axe-core/playwright';
import { clickButton } from '../../dev/browser/pageActions.js';
import { buildFeedback } from '../../dev/seed/feedback.js';
import { seedAbuseReport } from '../support/abuseReports.js';
import { setUpBackOffice } from '../support/backOffice.js';
import { seedDiscountCode } from '../support/catalogue.js';
import { seedCitizenHistory } from '../support/citizenHistory.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];

const { server, openBackOffice } = setUpBackOffice();

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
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

test('axe finds no serious violation on any page', async () => {
  const { admin, citizen, peer } = await seedCitizenHistory(server);
  await Promise.all([
    seedAbuseReport(server, citizen, peer),
    seedDiscountCode(server),
    server.db.collection('feedback').add(buildFeedback(citizen.uid)),
    server.runJob('recountOutages'),
  ]);
  // An admin's menu links to every page.
  const page = await openBackOffice(admin, '/');
  const menuLinks = page.getByRole('navigation').getByRole('link');
  await expect(menuLinks).toAppear();

  const violations = [];
  for (const link of await menuLinks.all()) {
    await link.click();
    await expect(page.getByRole('heading', { level: 1, name: await link.innerText() })).toAppear();
    await expect(page.locator('.mantine-Skeleton-root')).toDisappear();
    violations.push(...(await listSeriousViolations(page)));
  }
  await clickButton(page, 'Cerrar sesión');
  await expect(page.getByLabel('Teléfono o correo')).toAppear();
  violations.push(...(await listSeriousViolations(page)));

  expect(violations).toEqual([]);
});
