import { DAY_MS } from '@mapire/domain/time';
import { callAccountAction } from '../../../dev/seed/adminActions.js';
import { buildFeedback } from '../../../dev/seed/feedback.js';
import { seedAbuseReport } from '../../support/abuseReports.js';
import { seedReport } from '../../support/reports.js';
import { setUpServer } from '../../support/server.js';
import {
  buildProfile,
  createCitizen,
  createStaff,
  createUserWithoutProfile,
} from '../../support/users.js';

const server = setUpServer();

const NATIONAL_ID = 'V12345678';

let admin;
let citizen;
beforeEach(async () => {
  [admin, citizen] = await Promise.all([
    createStaff(server, 'admin'),
    createCitizen(server, { nationalId: NATIONAL_ID }),
  ]);
});

const callAction = (functionName, user, input) =>
  callAccountAction(server, admin, functionName, user, input);

describe('suspension', () => {
  test("refuses the account's next call", async () => {
    await callAction('suspendAccount', citizen);
    await expect(seedReport(server, citizen)).toBeRefusedWith('account_suspended');
  });

  test('ends when the account is reactivated', async () => {
    await callAction('suspendAccount', citizen);
    await callAction('reactivateAccount', citizen);
    expect(await seedReport(server, citizen)).toMatchObject({ status: 'submitted' });
  });

  test("records the admin's justification", async () => {
    await callAction('suspendAccount', citizen, { note: 'Estafa comprobada.' });
    expect(await server.listDocuments('auditLog')).toMatchObject([
      { actorId: admin.uid, details: { note: 'Estafa comprobada.' } },
    ]);
  });

  test('upholds the open abuse reports against that account only', async () => {
    const otherCitizen = await createCitizen(server);
    const upheldReport = await seedAbuseReport(server, otherCitizen, citizen);
    const openReport = await seedAbuseReport(server, citizen, otherCitizen);
    await callAction('suspendAccount', citizen);

    const getStatus = async ({ id }) => (await server.getDocument(`abuseReports/${id}`)).status;
    expect([await getStatus(upheldReport), await getStatus(openReport)]).toEqual([
      'upheld',
      'open',
    ]);
  });

  test('is refused for a staff member', async () => {
    await expect(callAction('suspendAccount', admin)).toBeRefusedWith('staff_not_suspendable');
  });

  test('is refused for a deleted account', async () => {
    await server.call('deleteAccount', citizen, { forfeitedUsdCents: 0 });
    await expect(callAction('suspendAccount', citizen)).toBeRefusedWith('account_not_found');
  });
});

describe('reviews', () => {
  test('dismissing an abuse report does not overwrite an earlier decision', async () => {
    const { id } = await seedAbuseReport(server, await createCitizen(server), citizen);
    await callAction('suspendAccount', citizen);
    await server.call('dismissAbuseReport', admin, { abuseReportId: id });
    expect(await server.getDocument(`abuseReports/${id}`)).toMatchObject({ status: 'upheld' });
  });

  test('marking feedback twice leaves one audit record', async () => {
    const { id } = await server.db.collection('feedback').add(buildFeedback(citizen.uid));
    await server.call('markFeedbackReviewed', admin, { feedbackId: id });
    await server.call('markFeedbackReviewed', admin, { feedbackId: id });
    expect(await server.listDocuments('auditLog')).toHaveLength(1);
  });
});

describe('a disputed cédula', () => {
  let claimant;
  beforeEach(async () => {
    claimant = await createUserWithoutProfile(server);
    await server.call('disputeNationalId', claimant, {
      fullName: 'Omaira Bastidas',
      nationalId: NATIONAL_ID,
    });
  });

  const releaseNationalId = (holder = citizen) =>
    callAction('releaseNationalId', holder, { nationalId: NATIONAL_ID });
  const registerNationalId = (user, overrides) =>
    server.call('createProfile', user, buildProfile({ nationalId: NATIONAL_ID }), overrides);

  test('can be registered by its owner after its release', async () => {
    await releaseNationalId();
    expect((await registerNationalId(claimant)).profile).toMatchObject({ id: claimant.uid });
  });

  test('has no dispute left after its release', async () => {
    await releaseNationalId();
    expect(await server.listDocuments('nationalIdDisputes')).toEqual([]);
  });

  test('leaves its former holder without a profile', async () => {
    await releaseNationalId();
    await expect(seedReport(server, citizen)).toBeRefusedWith('profile_required');
  });

  test('cannot be taken back by its former holder', async () => {
    await releaseNationalId();
    await expect(registerNationalId(citizen)).toBeRefusedWith('national_id_released');
  });

  test('returns to its former holder when it is still free after 30 days', async () => {
    await releaseNationalId();
    const { profile } = await registerNationalId(citizen, { now: Date.now() + 30 * DAY_MS });
    expect(profile.nationalId).toBe(NATIONAL_ID);
  });

  test('is not released from an account that the admin did not see', async () => {
    await releaseNationalId();
    await registerNationalId(claimant);
    await expect(releaseNationalId()).toBeRefusedWith('national_id_holder_changed');
  });

  test('stays with its holder when the dispute is dismissed', async () => {
    await callAction('dismissNationalIdDispute', claimant);
    expect(await server.listDocuments('nationalIdDisputes')).toEqual([]);
    await expect(registerNationalId(claimant)).toBeRefusedWith('national_id_in_use');
  });
});

describe('account look-up', () => {
  test('finds the holder of a cédula and leaves an audit record', async () => {
    expect(await server.call('findAccount', admin, { identifier: '12.345.678' })).toEqual({
      userId: citizen.uid,
    });
    expect(await server.listDocuments('auditLog')).toMatchObject([
      { action: 'findAccount', targetPath: `accounts/${citizen.uid}` },
    ]);
  });

  test('describes a citizen by name, without the cédula or the contact', async () => {
    const summaries = await server.call('describeAccounts', admin, { userIds: [citizen.uid] });
    expect(summaries[citizen.uid]).toEqual({
      id: citizen.uid,
      fullName: 'María Rodríguez',
      staffContact: null,
      suspension: null,
      createdAt: expect.any(Number),
    });
  });
});
