import { HOUR_MS } from '@mapire/domain/time';
import {
  buildDraft,
  COLLECTIVE_MODE,
  seedReport,
  THIRD_PARTY_MODE,
} from '../../support/reports.js';
import { repeatInParallel, setUpServer } from '../../support/server.js';
import {
  createCitizen,
  createUserWithoutProfile,
  INDIGENOUS_PROFILE,
} from '../../support/users.js';

const server = setUpServer();

let citizen;
beforeEach(async () => {
  citizen = await createCitizen(server);
});

const writeDraft = (overrides, owner = citizen) =>
  server.db.doc('reports/report').set(buildDraft(owner.uid, overrides));
const submitDraft = (user = citizen) => server.call('submitReport', user, { reportId: 'report' });

test('numbers the draft and derives its state and municipality', async () => {
  await writeDraft();
  expect(await submitDraft()).toMatchObject({
    status: 'submitted',
    number: expect.stringMatching(/^L58-\d{6}$/),
    stateId: 'VE-M',
    municipalityId: 'VE-M_sucre',
  });
});

test('three parallel submissions of one draft give one number, one event and one push', async () => {
  await writeDraft();
  const reports = await Promise.all(repeatInParallel(3, () => submitDraft()));

  expect(new Set(reports.map(({ number }) => number)).size).toBe(1);
  expect(await server.listDocuments('reports/report/events')).toHaveLength(1);
  expect(server.providers.pushGateway.listMessages(citizen.uid)).toHaveLength(1);
});

test('50 reports get 50 different numbers', async () => {
  for (let batchIndex = 0; batchIndex < 10; batchIndex += 1) {
    await Promise.all(repeatInParallel(5, () => seedReport(server, citizen)));
  }
  const reports = await server.listDocuments('reports');
  expect(new Set(reports.map(({ number }) => number)).size).toBe(50);
});

test.each([
  [{ subcategory: 'gas', problemType: 'gas_leak' }, true],
  [{ category: 'natural_disaster', subcategory: 'flood' }, true],
  [{ subcategory: 'gas', problemType: 'no_cylinder' }, false],
])('a report of %j has isUrgent %p', async (overrides, expectedIsUrgent) => {
  expect((await seedReport(server, citizen, overrides)).isUrgent).toBe(expectedIsUrgent);
});

test('keeps the time at which the report was written', async () => {
  const capturedAt = new Date(Date.now() - 5 * HOUR_MS);
  await writeDraft({ capturedAt });
  expect((await submitDraft()).capturedAt).toBe(capturedAt.getTime());
});

test('limits capturedAt to the time of submission', async () => {
  await writeDraft({ capturedAt: new Date(Date.now() + HOUR_MS) });
  const report = await submitDraft();
  expect(report.capturedAt).toBe(report.createdAt);
});

test("moves a third party's cédula out of the report document", async () => {
  const report = await seedReport(
    server,
    await createCitizen(server, INDIGENOUS_PROFILE),
    THIRD_PARTY_MODE,
  );
  expect(report).not.toHaveProperty('affectedId');
  expect(await server.getDocument(`reports/${report.id}/private/affectedPerson`)).toMatchObject({
    affectedId: THIRD_PARTY_MODE.affectedId,
  });
});

test.each([{ category: 'indigenous', subcategory: 'health' }, THIRD_PARTY_MODE, COLLECTIVE_MODE])(
  'refuses %j without an indigenous profile',
  async (overrides) => {
    await writeDraft(overrides);
    await expect(submitDraft()).toBeRefusedWith('indigenous_profile_required');
  },
);

test('refuses a stale isIndigenous claim', async () => {
  await writeDraft(THIRD_PARTY_MODE);
  await expect(
    submitDraft({ ...citizen, claims: { ...citizen.claims, isIndigenous: true } }),
  ).toBeRefusedWith('indigenous_profile_required');
});

test('leaves an invalid draft unchanged', async () => {
  await writeDraft({ description: 'Sin agua' });
  await expect(submitDraft()).toBeRefusedWith('invalid_input');
  expect(await server.getDocument('reports/report')).toMatchObject({
    status: 'draft',
    description: 'Sin agua',
  });
});

test("refuses another user's draft", async () => {
  await writeDraft();
  await expect(submitDraft(await createCitizen(server))).toBeRefusedWith('report_not_found');
});

test('refuses an account without a profile', async () => {
  const account = await createUserWithoutProfile(server);
  await writeDraft({}, account);
  await expect(submitDraft(account)).toBeRefusedWith('profile_required');
});
