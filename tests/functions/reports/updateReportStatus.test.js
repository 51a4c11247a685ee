import { MINUTE_MS } from '@mapire/domain/time';
import { buildDraft, seedReport } from '../../support/reports.js';
import { collectOutcomes, setUpServer } from '../../support/server.js';
import { createCitizen, createStaff } from '../../support/users.js';

const server = setUpServer();

let citizen;
let operator;
let report;

beforeEach(async () => {
  citizen = await createCitizen(server);
  operator = await createStaff(server, 'operator');
  report = await seedReport(server, citizen);
});

function updateStatus(input, user = operator, overrides = {}) {
  const defaults = {
    requestId: 'request',
    reportId: report.id,
    expectedStatus: 'submitted',
    status: 'resolved',
    note: 'Se reparó la válvula.',
  };
  return server.call('updateReportStatus', user, { ...defaults, ...input }, overrides);
}

/** The pushes after the one for the submission. */
const listLaterPushes = () => server.providers.pushGateway.listMessages(citizen.uid).slice(1);

test('writes an event for each step on the way, with the note on the last', async () => {
  await updateStatus();
  const events = await server.listDocuments(`reports/${report.id}/events`);
  expect(events.sort((first, second) => first.index - second.index)).toMatchObject([
    { status: 'submitted', actor: 'user' },
    { status: 'in_review', actor: 'operator', note: null },
    { status: 'in_progress', actor: 'operator', note: null },
    { status: 'resolved', actor: 'operator', note: 'Se reparó la válvula.' },
  ]);
});

test('sends one push with only the number and the status, also when repeated', async () => {
  await updateStatus();
  await updateStatus();
  expect(listLaterPushes()).toMatchObject([
    { title: `Reporte ${report.number}`, body: 'Nuevo estatus: Resuelto.' },
  ]);
});

test('a push that the gateway failed to take is sent once by the scheduled job', async () => {
  await updateStatus({}, operator, {
    providers: { pushGateway: { send: () => Promise.reject(new Error('unreachable')) } },
  });
  await server.runJob('sendPendingPushes', { now: Date.now() + 5 * MINUTE_MS });
  await server.runJob('sendPendingPushes', { now: Date.now() + 10 * MINUTE_MS });
  expect(listLaterPushes()).toHaveLength(1);
});

test('leaves an audit record', async () => {
  await updateStatus();
  expect(await server.listDocuments('auditLog')).toMatchObject([
    { action: 'updateReportStatus', actorId: operator.uid, targetPath: `reports/${report.id}` },
  ]);
});

test('applies one of two changes made at once and tells the other operator', async () => {
  const admin = await createStaff(server, 'admin');
  expect(
    await collectOutcomes([
      updateStatus({ status: 'in_review' }),
      updateStatus({ status: 'rejected' }, admin),
    ]),
  ).toEqual(['report_changed', 'success']);
});

test.each(['resolved', 'rejected'])('refuses %s without a note', async (status) => {
  await expect(updateStatus({ status, note: '  ' })).toBeRefusedWith('invalid_input');
});

test.each(['submitted', 'withdrawn', 'draft'])('refuses a move to %s', async (status) => {
  await expect(updateStatus({ status })).toBeRefusedWith('status_transition_invalid');
});

test('does not reveal a draft', async () => {
  await server.db.doc('reports/draft').set(buildDraft(citizen.uid));
  await expect(updateStatus({ reportId: 'draft' })).toBeRefusedWith('report_not_found');
});

test('refuses the owner', async () => {
  await expect(updateStatus({}, citizen)).toBeRefusedWith('role_required');
});

test.each(['catalogue_admin', 'content_admin'])('refuses the role %s', async (role) => {
  await expect(updateStatus({}, await createStaff(server, role))).toBeRefusedWith('role_required');
});
