import { MINUTE_MS } from '@mapire/domain/time';
import { act, waitFor } from '@testing-library/react-native';
import { setUpApp } from '../support/app';
import { tapPush } from '../support/phone/mocks/notifications';
import { stallRequests } from '../support/phone/network';
import { changeReportStatus, seedReport, WATER_REPORT } from '../support/reports';
import { createCitizen, createStaff } from '../support/users';

const { server, launchSignedInPhone } = setUpApp();

// A queued comment has "Por enviar" instead of a time.
const SENT_COMMENT_HEADING = /^Tú · .*\d:\d\d/;

let citizen;
let report;
let phone;
beforeEach(async () => {
  citizen = await createCitizen(server);
  report = await seedReport(server, citizen);
  phone = await launchSignedInPhone(citizen);
});

const openReport = () => phone.press(new RegExp(report.number));

async function sendComment(text) {
  await phone.type('Agrega un comentario', text);
  await phone.press('Enviar comentario');
}

test('a comment reaches the server and the timeline', async () => {
  await openReport();
  await sendComment('También afecta a la escuela.');

  await phone.findText(SENT_COMMENT_HEADING);
  expect(await server.listDocuments(`reports/${report.id}/events`)).toContainEqual(
    expect.objectContaining({ note: 'También afecta a la escuela.' }),
  );
});

test('a sent comment stays on screen while the listener is cut off', async () => {
  await openReport();
  await phone.findLabel('Enviado, paso actual');
  await phone.goOffline();
  phone.network.intercept(stallRequests('/Listen/'));
  await sendComment('También afecta a la escuela.');
  await phone.findText(/Por enviar/);

  await phone.goOnline();

  await phone.findText(SENT_COMMENT_HEADING);
  expect(phone.screen.getByText('También afecta a la escuela.')).toBeOnTheScreen();
});

test('a report that is first opened offline shows its current step', async () => {
  await phone.findText(new RegExp(report.number));
  await phone.goOffline();
  await openReport();
  expect(await phone.findLabel('Enviado, paso actual')).toBeOnTheScreen();
});

test('a rejected report opens a new form with its details', async () => {
  await changeReportStatus(server, await createStaff(server, 'operator'), report.id, {
    status: 'rejected',
    note: 'Falta el número de la casa.',
  });
  await openReport();
  await phone.press(/^Reportar de nuevo/);
  expect(await phone.screen.findByDisplayValue(WATER_REPORT.description)).toBeOnTheScreen();
});

test('a long history shows its newest page, and the older events on request', async () => {
  const [firstEvent] = (await server.db.collection(`reports/${report.id}/events`).get()).docs;
  const batch = server.db.batch();
  for (let index = 1; index <= 25; index += 1) {
    const comment = { index, kind: 'comment', note: `Comentario ${index}` };
    batch.create(firstEvent.ref.parent.doc(), { ...firstEvent.data(), ...comment });
  }
  await batch.commit();
  await openReport();
  await phone.findText('Comentario 25');
  expect(phone.screen.queryByText('Comentario 1')).toBeNull();

  await phone.press('Ver historial anterior');

  expect(await phone.findText('Comentario 1')).toBeOnTheScreen();
  expect(phone.screen.queryByText('Ver historial anterior')).toBeNull();
});

test('an offline comment on a report that closes meanwhile stays, with the reason', async () => {
  await openReport();
  await phone.goOffline();
  await sendComment('Sigue sin llegar.');
  await changeReportStatus(server, await createStaff(server, 'operator'), report.id, {
    status: 'resolved',
    note: 'Listo.',
  });
  await phone.goOnline();

  expect(await phone.findText(/El reporte ya se cerró/)).toBeOnTheScreen();
  expect(phone.screen.getByText('Sigue sin llegar.')).toBeOnTheScreen();
});

test('withdrawing asks first and then closes the report', async () => {
  await openReport();
  await phone.press('Retirar reporte');
  await phone.press('Sí, retirar');
  expect(await phone.findLabel('Retirado, paso cumplido')).toBeOnTheScreen();
});

test('tapping a push opens the report', async () => {
  await act(async () => tapPush({ deepLink: `/reports/${report.id}` }));
  expect(await phone.findText(WATER_REPORT.description)).toBeOnTheScreen();
});

test('tapping a push opens the report from a cold start', async () => {
  await phone.killApp();
  tapPush({ deepLink: `/reports/${report.id}` });
  phone.launchApp();
  expect(await phone.findText(WATER_REPORT.description)).toBeOnTheScreen();
});

test("a link to another user's report shows that it was not found", async () => {
  const otherReport = await seedReport(server, await createCitizen(server));
  await act(async () => tapPush({ deepLink: `/reports/${otherReport.id}` }));
  expect(await phone.findText('No encontramos ese reporte')).toBeOnTheScreen();
});

test('the list loads the reports after its first page', async () => {
  let oldestReport;
  for (let ageMinutes = 1; ageMinutes <= 21; ageMinutes += 1) {
    oldestReport = await seedReport(
      server,
      citizen,
      {},
      { now: Date.now() - ageMinutes * MINUTE_MS },
    );
  }
  await phone.press('Reportes');
  expect(await phone.findText(new RegExp(oldestReport.number))).toBeOnTheScreen();
});

describe('"¿Se resolvió?"', () => {
  beforeEach(async () => {
    const operator = await createStaff(server, 'operator');
    await changeReportStatus(server, operator, report.id, { status: 'resolved', note: 'Listo.' });
    await openReport();
    await phone.findText('¿Se resolvió?');
  });

  const getReport = () => server.getDocument(`reports/${report.id}`);

  test('is recalled on the card of a report that has no answer', async () => {
    await phone.press('Volver');
    expect(await phone.findText('Confírmanos si se resolvió')).toBeOnTheScreen();
  });

  test('"Sí" confirms the fix', async () => {
    await phone.press('Sí');
    await phone.findText(/Confirmaste que se resolvió/);
    await waitFor(async () => expect((await getReport()).isFixed).toBe(true));
  });

  test('"No" files a linked follow-up with the same details', async () => {
    await phone.press('No');
    await phone.press('Enviar reporte');
    await phone.findText('Reporte enviado');

    const { followUp } = await getReport();
    expect(await server.getDocument(`reports/${followUp.id}`)).toMatchObject({
      ...WATER_REPORT,
      followUpOf: { id: report.id },
    });
  });

  test('a follow-up that is queued offline and then edited keeps its link', async () => {
    await phone.goOffline();
    await phone.press('No');
    await phone.press('Enviar reporte');
    await phone.press('Ver mis reportes');
    await phone.press('Editar');
    await phone.type('¿Qué está pasando?', 'Llegó un día y se volvió a ir el agua.');
    await phone.press('Enviar reporte');
    await phone.goOnline();

    await phone.findText('Reporte enviado');
    expect((await getReport()).followUp).not.toBeNull();
  });
});
