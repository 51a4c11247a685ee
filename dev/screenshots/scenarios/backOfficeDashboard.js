import { goOffline } from '../../browser/pageActions.js';

const DASHBOARD = { client: 'backOffice', login: 'operator', path: '/dashboard' };

export const scenarios = [
  { ...DASHBOARD, name: 'backoffice-dashboard', expectedText: 'Reportes por día' },
  {
    ...DASHBOARD,
    name: 'backoffice-dashboard-loading',
    stalledServices: ['functions'],
    isLoading: true,
    expectedText: '14 días',
  },
  {
    ...DASHBOARD,
    name: 'backoffice-dashboard-empty',
    expectedText: 'No llegaron reportes',
    // Every period of the seed has reports, so the page gets the real answer for an earlier date.
    async prepare({ page, server, users }) {
      const result = await server.call(
        'getReportStatistics',
        users.operator,
        { dayCount: 7 },
        { now: Date.parse('2020-01-15') },
      );
      await page.route('**/getReportStatistics', (route) => route.fulfill({ json: { result } }));
      await page.getByText('7 días').click();
    },
  },
  {
    ...DASHBOARD,
    name: 'backoffice-dashboard-error',
    hasFailedRequests: true,
    expectedText: 'Esto no cargó',
    async prepare({ page }) {
      await page.getByText('Reportes por día').waitFor();
      await goOffline(page);
      await page.getByText('30 días').click();
    },
  },
  {
    ...DASHBOARD,
    path: '/outages',
    name: 'backoffice-dashboard-download-failed',
    hasFailedRequests: true,
    expectedErrorLog: /dynamically imported module/,
    expectedText: 'No pudimos abrir esta página',
    async prepare({ page }) {
      await page.route('**/DashboardPage-*.js', (route) => route.abort());
      await page.getByRole('link', { name: 'Resumen' }).click();
    },
  },
];
