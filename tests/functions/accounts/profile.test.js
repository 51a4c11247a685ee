import { DAY_MS } from '@mapire/domain/time';
import { openChat } from '../../../dev/seed/chatMessages.js';
import { seedReport } from '../../support/reports.js';
import { setUpServer } from '../../support/server.js';
import {
  buildProfile,
  createCitizen,
  createPhoneNumber,
  createStaff,
  INDIGENOUS_PROFILE,
} from '../../support/users.js';

const server = setUpServer();

const NATIONAL_ID = 'V12345678';
const EMAIL = 'maria@correo.com';

let citizen;
beforeEach(async () => {
  citizen = await createCitizen(server, { nationalId: NATIONAL_ID });
});

const getProfile = ({ uid } = citizen) => server.getDocument(`users/${uid}`);

describe('updatePersonalData', () => {
  const updateData = (changes) =>
    server.call(
      'updatePersonalData',
      citizen,
      buildProfile({ nationalId: NATIONAL_ID, ...changes }),
    );

  test('stores the parsed name and the state', async () => {
    await updateData({ fullName: 'maría josé pérez', state: 'VE-K' });
    expect(await getProfile()).toMatchObject({ fullName: 'María José Pérez', state: 'VE-K' });
  });

  test('shows the new name to chat peers', async () => {
    const conversationId = await openChat(server, citizen, await createCitizen(server));
    await updateData({ fullName: 'María Pérez' });
    const { namesByMemberId } = await server.getDocument(`conversations/${conversationId}`);
    expect(namesByMemberId[citizen.uid]).toBe('María Pérez');
  });

  test('ignores fields that are not personal data', async () => {
    await updateData({ isIndigenous: true, email: EMAIL });
    expect(await getProfile()).toMatchObject({ isIndigenous: false, email: null });
  });

  test('frees the previous cédula after a correction', async () => {
    await updateData({ nationalId: 'V12345687' });
    const otherCitizen = await createCitizen(server, { nationalId: NATIONAL_ID });
    expect(await getProfile(otherCitizen)).toMatchObject({ nationalId: NATIONAL_ID });
  });

  test("refuses another account's cédula", async () => {
    await createCitizen(server, { nationalId: 'V17654321' });
    await expect(updateData({ nationalId: '17.654.321' })).toBeRefusedWith('national_id_in_use');
  });
});

describe('updateIndigenousProfile', () => {
  test('sets the claim when the profile is added', async () => {
    await server.call('updateIndigenousProfile', citizen, INDIGENOUS_PROFILE);
    expect((await server.auth.getUser(citizen.uid)).customClaims).toEqual({ isIndigenous: true });
  });

  test('erases the people and the community when the profile is removed', async () => {
    await server.call('updateIndigenousProfile', citizen, INDIGENOUS_PROFILE);
    await server.call('updateIndigenousProfile', citizen, { isIndigenous: false });
    expect(await getProfile()).toMatchObject({
      isIndigenous: false,
      indigenousPeople: null,
      community: null,
    });
  });

  test('refuses a third-party report after removal, while the token still has the claim', async () => {
    const user = await createCitizen(server, INDIGENOUS_PROFILE);
    await server.call('updateIndigenousProfile', user, { isIndigenous: false });
    await expect(
      seedReport(server, user, { mode: 'third_party', affectedName: 'Eusebio Rivero' }),
    ).toBeRefusedWith('indigenous_profile_required');
  });
});

describe('addContact', () => {
  async function requestCode(phoneOrEmail) {
    await server.call('requestOtp', null, { phoneOrEmail });
    const code = server.providers.smsOtpSender.getLatestCode(phoneOrEmail);
    return { phoneOrEmail, code, requestId: 'request' };
  }
  const addContact = async (contact) =>
    server.call('addContact', citizen, await requestCode(contact));

  test('makes a verified e-mail address sign in to the same account', async () => {
    await addContact(EMAIL);
    expect(await server.findOrCreateAccount(EMAIL)).toBe(citizen.uid);
  });

  test('keeps the phone number when an e-mail address is added', async () => {
    await addContact(EMAIL);
    expect(await getProfile()).toMatchObject({ phone: citizen.contact, email: EMAIL });
  });

  test('refuses a wrong code', async () => {
    const input = await requestCode(EMAIL);
    const code = input.code === '000000' ? '000001' : '000000';
    await expect(server.call('addContact', citizen, { ...input, code })).toBeRefusedWith(
      'otp_incorrect',
    );
  });

  test('accepts a repeat of the same request', async () => {
    const input = await requestCode(EMAIL);
    await server.call('addContact', citizen, input);
    await server.call('addContact', citizen, input);
    expect(await server.findOrCreateAccount(EMAIL)).toBe(citizen.uid);
  });

  test('stops a replaced phone number from signing in to the account', async () => {
    await addContact(createPhoneNumber());
    expect(await server.findOrCreateAccount(citizen.contact)).not.toBe(citizen.uid);
  });

  test.each([
    ['another citizen', () => createCitizen(server)],
    ['a staff member', () => createStaff(server, 'admin')],
  ])('refuses the contact of %s', async (_description, createHolder) => {
    await expect(addContact((await createHolder()).contact)).toBeRefusedWith('contact_in_use');
  });

  test('takes the contact of an account that never had a profile, and removes that account', async () => {
    await server.findOrCreateAccount(EMAIL);
    await addContact(EMAIL);
    await server.runJob('finishAccountDeletions', { now: Date.now() + DAY_MS });

    expect(await server.findOrCreateAccount(EMAIL)).toBe(citizen.uid);
    expect(await server.listDocuments('accounts')).toMatchObject([{ id: citizen.uid }]);
  });
});
