import { formatPhoneNumber } from '@mapire/domain/accounts';
import { MAX_NOTE_TEMPLATE_COUNT } from '@mapire/domain/reports';
import { setUpReportFixture } from '../../support/reportFixture.js';
import { changeReportStatus, THIRD_PARTY_MODE } from '../../support/reports.js';
import { repeatInParallel, setUpServer } from '../../support/server.js';

const server = setUpServer();
const {
  fixture,
  callAsCitizen,
  callAsOperator,
  createReport,
  getReport,
  listPushes,
  resolveReport,
} = setUpReportFixture(server);

test.each([
  'addReportNote',
  'deleteNoteTemplate',
  'exportReports',
  'getReporter',
  'getReportStatistics',
  'listOutageReports',
  'publishOutageNotice',
  'removeOutageNotice',
  'revealReporterField',
  'saveNoteTemplate',
  'updateReportStatuses',
])('%s refuses a citizen', async (functionName) => {
  await expect(callAsCitizen(functionName)).toBeRefusedWith('role_required');
});

describe('a note without a status change', () => {
  let report;
  beforeEach(async () => {
    report = await createReport();
  });

  const addNote = () =>
    callAsOperator('addReportNote', {
      requestId: 'note',
      reportId: report.id,
      note: '¿En qué piso?',
    });
  const addComment = () =>
    callAsCitizen('addReportComment', { reportId: report.id, note: 'Sigue igual.' });

  test('joins the history under the current status', async () => {
    await addNote();
    expect(await server.listDocuments(`reports/${report.id}/events`)).toContainEqual(
      expect.objectContaining({
        kind: 'note',
        actor: 'operator',
        status: 'submitted',
        note: '¿En qué piso?',
      }),
    );
  });

  test('sends one push without its text, also when repeated', async () => {
    await addNote();
    await addNote();
    expect(listPushes().slice(1)).toMatchObject([
      { title: `Reporte ${report.number}`, body: 'El equipo de atención te dejó una nota.' },
    ]);
  });

  test('is refused on a closed report', async () => {
    await resolveReport(report);
    await expect(addNote()).toBeRefusedWith('report_closed');
  });

  test("clears the flag of the owner's reply, which a bare status change keeps", async () => {
    await addComment();
    await changeReportStatus(server, fixture.operator, report.id, { status: 'in_review' });
    expect(await getReport(report)).toMatchObject({ hasOwnerReply: true });
    await addNote();
    expect(await getReport(report)).toMatchObject({ hasOwnerReply: false });
  });
});

describe('saveNoteTemplate', () => {
  const saveTemplate = () => callAsOperator('saveNoteTemplate', { text: 'La cisterna pasa hoy.' });

  test('stores the same text once', async () => {
    await saveTemplate();
    await saveTemplate();
    expect(await server.listDocuments('noteTemplates')).toHaveLength(1);
  });

  test('refuses a template beyond the limit', async () => {
    await Promise.all(
      repeatInParallel(MAX_NOTE_TEMPLATE_COUNT, (index) =>
        server.db.collection('noteTemplates').add({ text: `Nota ${index}` }),
      ),
    );
    await expect(saveTemplate()).toBeRefusedWith('note_template_limit');
  });
});

describe("a reporter's identifiers", () => {
  let reportId;
  beforeEach(async () => {
    reportId = (await createReport(THIRD_PARTY_MODE)).id;
  });

  const getProfileRef = () => server.db.doc(`users/${fixture.citizen.uid}`);
  const revealField = (field) => callAsOperator('revealReporterField', { reportId, field });

  test('leave the server masked', async () => {
    await getProfileRef().update({ phone: '+584145550123', email: 'maria@correo.test' });
    expect(await callAsOperator('getReporter', { reportId })).toEqual({
      shortName: 'María R.',
      identifiers: {
        nationalId: 'V-••.•••.678',
        phone: '0414-••• •• 23',
        email: 'm•••@correo.test',
        affectedId: 'V-•.•••.222',
      },
    });
  });

  test('are revealed one at a time', async () => {
    expect(await revealField('phone')).toEqual({
      value: formatPhoneNumber(fixture.citizen.contact),
    });
    expect(await revealField('affectedId')).toEqual({ value: 'V-4.111.222' });
  });

  test('leave an audit record, without the value, when revealed', async () => {
    await revealField('nationalId');
    const [record] = await server.listDocuments('auditLog');
    expect(record).toMatchObject({
      actorId: fixture.operator.uid,
      targetPath: `reports/${reportId}`,
    });
    expect(record.details).toEqual({ field: 'nationalId', number: expect.stringMatching(/^L58-/) });
  });

  test('are gone when the owner no longer exists', async () => {
    await getProfileRef().delete();
    expect(await callAsOperator('getReporter', { reportId })).toMatchObject({ shortName: null });
    await expect(revealField('phone')).toBeRefusedWith('reporter_field_missing');
  });
});
