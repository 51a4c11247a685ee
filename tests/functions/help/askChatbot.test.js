import { HOUR_MS } from '@mapire/domain/time';
import { changeReportStatus, seedReport } from '../../support/reports.js';
import { setUpServer } from '../../support/server.js';
import { createCitizen, createStaff } from '../../support/users.js';

const server = setUpServer();

let citizen;
beforeEach(async () => {
  citizen = await createCitizen(server);
});

const askChatbot = (question) => server.call('askChatbot', citizen, { question });

test('answers a reporting question with its FAQ and a link', async () => {
  expect((await askChatbot('no yega el agua')).faq).toMatchObject({
    id: 'water',
    links: [{ deepLink: '/new-report?category=services&subcategory=water' }],
  });
});

test('declines another topic and suggests questions', async () => {
  expect(await askChatbot('como pago la luz')).toMatchObject({
    faq: null,
    suggestedQuestions: expect.arrayContaining(['¿Cómo hago un reporte?']),
  });
});

test('recognises a greeting', async () => {
  expect(await askChatbot('Hola, buenas')).toMatchObject({ faq: null, courtesy: 'greeting' });
});

test('gives the owner the status and the last note of a numbered report', async () => {
  const { id, number } = await seedReport(server, citizen, {}, { now: Date.now() - HOUR_MS });
  await seedReport(server, citizen);
  await changeReportStatus(server, await createStaff(server, 'operator'), id, {
    status: 'in_progress',
    note: 'La cuadrilla va en camino.',
  });

  expect((await askChatbot(`¿Cómo va mi reporte ${number}?`)).report).toMatchObject({
    id,
    status: 'in_progress',
    lastNote: 'La cuadrilla va en camino.',
  });
});

test("answers about another user's report as if it did not exist", async () => {
  const { id, number } = await seedReport(server, await createCitizen(server));
  const answerWhileItExists = await askChatbot(number);
  await server.db.doc(`reports/${id}`).delete();

  expect(answerWhileItExists.report).toBeNull();
  expect(answerWhileItExists).toEqual(await askChatbot(number));
});

test('answers a status question without a number with the latest report', async () => {
  await seedReport(server, citizen, {}, { now: Date.now() - HOUR_MS });
  const latestReport = await seedReport(server, citizen);
  expect((await askChatbot('como va mi denuncia')).report.id).toBe(latestReport.id);
});

test('answers the question that comes with a report number', async () => {
  const { id, number } = await seedReport(server, citizen);
  expect(await askChatbot(`quiero cancelar el reporte ${number}`)).toMatchObject({
    faq: { id: 'withdraw_report' },
    report: { id },
  });
});

test.each([
  ['blank', '  '],
  ['oversized', 'a'.repeat(501)],
  ['numeric', 7],
])('refuses a %s question', async (_description, question) => {
  await expect(askChatbot(question)).toBeRefusedWith('invalid_input');
});
