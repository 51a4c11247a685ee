import { clickButton } from '../../browser/pageActions.js';
import { getClientUrl } from '../../browser/servedClients.js';
import { changeReportStatus, fileReport } from '../../seed/fileReport.js';
import { refuseCalls } from '../networkSteps.js';

// The answers stay in the write queue, so the seeded report remains unanswered.
const RESOLVED_REPORT = {
  login: 'citizen',
  path: '/reports/no-cylinder',
  stalledServices: ['functions'],
};

const answerNo = ({ page }) => clickButton(page, /^No$/);

/** Follows up a new resolved report of the neighbour, and opens the follow-up. */
async function sendFollowUp({ page, server, users }, problemType) {
  const { id } = await fileReport(server, users.neighbour, {
    category: 'services',
    subcategory: 'water',
    problemType,
    description: 'El agua corre por toda la acera frente al liceo.',
    parishId: 'VE-A_libertador_el-valle',
    address: 'Avenida Intercomunal, frente al liceo',
  });
  await changeReportStatus(server, users.operator, id, {
    status: 'resolved',
    note: 'Se cambió el tramo dañado.',
  });
  await page.goto(getClientUrl('app', `/reports/${id}`));
  await answerNo({ page });
  await clickButton(page, 'Enviar reporte');
  await clickButton(page, 'Ver mi reporte');
}

export const scenarios = [
  { ...RESOLVED_REPORT, name: 'follow-up-question', isMain: true, expectedText: '120 bombonas' },
  {
    ...RESOLVED_REPORT,
    name: 'follow-up-confirmed-fixed',
    expectedText: 'La falla volvió',
    prepare: ({ page }) => clickButton(page, /^Sí$/),
  },
  {
    ...RESOLVED_REPORT,
    name: 'follow-up-refused-answer',
    expectedText: 'Tu respuesta no se envió',
    async prepare({ page }) {
      await refuseCalls(page, 'answerReportResolution', 'report_not_resolved');
      await clickButton(page, /^Sí$/);
    },
  },
  {
    ...RESOLVED_REPORT,
    name: 'follow-up-form',
    expectedText: 'Copiamos los datos',
    prepare: answerNo,
  },
  {
    ...RESOLVED_REPORT,
    name: 'follow-up-unsent',
    expectedText: 'Tu seguimiento',
    async prepare({ page }) {
      await answerNo({ page });
      await page.getByText('Copiamos los datos').waitFor();
      await clickButton(page, 'Volver');
    },
  },
  {
    name: 'follow-up-detail',
    login: 'neighbour',
    expectedText: 'Se cerró, pero la falla seguía',
    prepare: (context) => sendFollowUp(context, 'sewage'),
  },
  {
    name: 'follow-up-original',
    login: 'neighbour',
    expectedText: 'Nos dijiste que no se resolvió',
    async prepare(context) {
      await sendFollowUp(context, 'broken_pipe');
      await clickButton(context.page, 'Se cerró, pero la falla seguía');
    },
  },
];
