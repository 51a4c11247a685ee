import { DELETED_USER_ID, formatPhoneNumber } from '@mapire/domain/accounts';
import { DAY_MS } from '@mapire/domain/time';
import { callAccountAction } from '../../../dev/seed/adminActions.js';
import { openChat, sendChatMessage } from '../../../dev/seed/chatMessages.js';
import { createUser } from '../../../dev/seed/createUser.js';
import { buildFeedback } from '../../../dev/seed/feedback.js';
import { seedAbuseReport } from '../../support/abuseReports.js';
import { seedDiscountCode } from '../../support/catalogue.js';
import { findDocumentsHolding } from '../../support/findDocumentsHolding.js';
import { isMediaFileStored, uploadMediaFile } from '../../support/mediaFiles.js';
import { buildCardChoice, fundWallet, getVerifiedWallet } from '../../support/money.js';
import { FINANCING, LAPTOP_FIELDS, seedShop } from '../../support/orders.js';
import { buildDraft, changeReportStatus, seedReport, WATER_REPORT } from '../../support/reports.js';
import { setUpServer } from '../../support/server.js';
import {
  buildProfile,
  createCitizen,
  createStaff,
  INDIGENOUS_PROFILE,
} from '../../support/users.js';

const server = setUpServer();

const PRIVATE_TEXT = 'Vivo sola en el apartamento 4-B.';

let shop;
let citizen;
beforeEach(async () => {
  shop = await seedShop(server, LAPTOP_FIELDS);
  citizen = shop.citizen;
});

const deleteAccount = ({ forfeitedUsdCents = 0, ...overrides } = {}) =>
  server.call('deleteAccount', citizen, { forfeitedUsdCents }, overrides);
const finishDeletions = () => server.runJob('finishAccountDeletions', { now: Date.now() + DAY_MS });

async function deliverOrder(options) {
  const order = await shop.placeOrder(options);
  for (const status of ['preparing', 'dispatched', 'delivered']) {
    await shop.changeStatus(order, status);
  }
  return order;
}

async function sendTopup(cardBehaviour) {
  await server.db.doc('topupOperators/movistar').set({ amountsVesCents: [4000] });
  await server.call('sendTopup', citizen, {
    requestId: 'topup',
    operatorId: 'movistar',
    phoneNumber: citizen.contact,
    amountVesCents: 4000,
    paymentChoice: { ...buildCardChoice(4000, cardBehaviour), shouldSaveCard: true },
  });
}

async function seedReportWithPhoto(user = citizen, values = {}) {
  const { id: reportId } = await seedReport(server, user, values);
  const photoUrl = await uploadMediaFile(server, citizen, 'reports');
  await server.call('attachReportPhoto', user, { reportId, photoUrl });
  return { reportId, photoUrl };
}

/** Uses every feature that stores something of the citizen, and returns the URLs of the files. */
async function seedActivity() {
  const { db } = server;
  const { uid: userId, contact } = citizen;
  await server.call('updateIndigenousProfile', citizen, INDIGENOUS_PROFILE);
  const { reportId, photoUrl } = await seedReportWithPhoto(
    { ...citizen, claims: { ...citizen.claims, isIndigenous: true } },
    { mode: 'third_party', affectedName: 'Eusebio Rivero', affectedId: 'V8111222' },
  );
  await server.call('addReportComment', citizen, { reportId, note: PRIVATE_TEXT, requestId: 'a' });

  const { code } = await seedDiscountCode(server);
  const financing = { ...FINANCING, instalmentCount: 1 };
  await shop.payInstalment(await deliverOrder({ discountCode: code, financing }));
  await sendTopup();

  const peer = await createCitizen(server, { fullName: 'Luis Paredes' });
  await seedAbuseReport(server, citizen, peer);
  const { mediaUrl } = await seedAbuseReport(server, peer, citizen, {
    body: PRIVATE_TEXT,
    attachment: { kind: 'image', bytes: Buffer.from('photo') },
  });

  const certificateUrl = await uploadMediaFile(server, citizen, 'certificates');
  await Promise.all([
    db.doc('reports/draft').set(buildDraft(userId)),
    db.doc('enrolments/enrolment').set({ userId, certificateUrl }),
    db.doc('savedRecipients/recipient').set({ userId, accountNumber: contact }),
    db.doc('feedback/feedback').set(buildFeedback(userId)),
    db.doc(`userSettings/${userId}`).set({ userId }),
    server.call('disputeNationalId', citizen, buildProfile()),
  ]);
  return [photoUrl, mediaUrl, certificateUrl];
}

describe('deletion is refused', () => {
  test.each([
    ['open_order', () => shop.placeOrder()],
    ['unpaid_instalment', () => deliverOrder({ financing: FINANCING })],
    ['open_payment', () => sendTopup('timeout')],
    ['staff_role', () => server.db.doc(`accounts/${citizen.uid}`).update({ roles: ['admin'] })],
  ])('for the blocker %s, which the status names', async (blocker, createBlocker) => {
    await createBlocker();
    expect((await server.call('getAccountDeletionStatus', citizen)).blockers).toEqual([blocker]);
    await expect(deleteAccount()).toBeRefusedWith(`deletion_${blocker}`);
  });

  test('when the wallet holds more than the user agreed to lose', async () => {
    await fundWallet(server, citizen, { balanceUsdCents: 501, points: 0 });
    await expect(deleteAccount({ forfeitedUsdCents: 500 })).toBeRefusedWith(
      'deletion_balance_changed',
    );
  });
});

describe('after deletion', () => {
  test('no document or file holds personal data of a user of every feature', async () => {
    const fileUrls = await seedActivity();
    const { fullName, nationalId, phone } = await server.getDocument(`users/${citizen.uid}`);
    const personalTexts = [
      `"userId":"${citizen.uid}"`,
      ...[fullName, nationalId, phone, formatPhoneNumber(phone), INDIGENOUS_PROFILE.community],
      ...[PRIVATE_TEXT, WATER_REPORT.description, WATER_REPORT.address, 'Eusebio', 'V8111222'],
      ...['Los Samanes', 'Los Palos Grandes', '"last4"', '•••• 4242'],
    ];

    await deleteAccount({ forfeitedUsdCents: LAPTOP_FIELDS.priceUsdCents });

    expect(await findDocumentsHolding(server.db, personalTexts)).toEqual([]);
    expect(await Promise.all(fileUrls.map(isMediaFileStored))).toEqual([false, false, false]);
  });

  test('the session is refused and the Auth user is gone', async () => {
    await deleteAccount();
    await expect(shop.placeOrder()).toBeRefusedWith('session_revoked');
    await expect(server.auth.getUser(citizen.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('an operator can still resolve the anonymous report', async () => {
    const { id, number } = await seedReport(server, citizen);
    await deleteAccount();
    const operator = await createStaff(server, 'operator');
    await changeReportStatus(server, operator, id, { status: 'resolved', note: 'Reparado.' });

    expect(await server.getDocument(`reports/${id}`)).toMatchObject({
      number,
      userId: DELETED_USER_ID,
      status: 'resolved',
    });
  });

  test('the order and its payment keep their amounts', async () => {
    await deliverOrder();
    await deleteAccount({ forfeitedUsdCents: 1500 });

    expect(await server.listDocuments('orders')).toMatchObject([{ totalUsdCents: 30000 }]);
    expect(await server.listDocuments('payments')).toMatchObject([{ amountVesCents: 1200000 }]);
  });

  test('the anonymous wallet transactions add up to zero', async () => {
    await fundWallet(server, citizen, { balanceUsdCents: 500, points: 40 });
    await deleteAccount({ forfeitedUsdCents: 500 });

    expect(await server.listDocuments('walletTxns')).toHaveLength(2);
    expect(await getVerifiedWallet(server, { uid: DELETED_USER_ID })).toEqual({
      balanceUsdCents: 0,
      points: 0,
    });
  });

  test('a chat peer keeps their own messages and reports', async () => {
    const peer = await createCitizen(server);
    const conversationId = await openChat(server, peer, citizen);
    await sendChatMessage(server, peer, conversationId, { body: 'Hola' });
    await seedReport(server, peer);
    await deleteAccount();

    expect(await server.listDocuments(`conversations/${conversationId}/messages`)).toHaveLength(1);
    expect(await server.listDocuments('reports')).toMatchObject([WATER_REPORT]);
  });

  test('the same phone number and cédula start a new account, which the job leaves alone', async () => {
    const profile = await server.getDocument(`users/${citizen.uid}`);
    await deleteAccount();
    const newUser = await createUser(server, { contact: citizen.contact, profile });
    await finishDeletions();

    expect(newUser.uid).not.toBe(citizen.uid);
    expect(await server.findOrCreateAccount(citizen.contact)).toBe(newUser.uid);
  });
});

test('a suspended user can delete the account', async () => {
  await callAccountAction(server, await createStaff(server, 'admin'), 'suspendAccount', citizen);
  await deleteAccount();
  expect(await server.getDocument(`users/${citizen.uid}`)).toBeNull();
});

test("a suspended user's appeal is erased with the account", async () => {
  await callAccountAction(server, await createStaff(server, 'admin'), 'suspendAccount', citizen);
  await server.call('appealSuspension', citizen, { text: PRIVATE_TEXT });
  await deleteAccount();
  expect(await findDocumentsHolding(server.db, [PRIVATE_TEXT])).toEqual([]);
});

describe('finishAccountDeletions', () => {
  const failingProviders = { mediaStore: { remove: () => Promise.reject(new Error('timeout')) } };

  test('completes a deletion that failed half-way', async () => {
    const { photoUrl } = await seedReportWithPhoto();
    await deleteAccount({ providers: failingProviders });
    expect(await isMediaFileStored(photoUrl)).toBe(true);

    await finishDeletions();

    expect(await isMediaFileStored(photoUrl)).toBe(false);
    expect(await server.getDocument(`accounts/${citizen.uid}`)).toBeNull();
  });

  test('keeps the tombstone while the erasure fails', async () => {
    await seedReportWithPhoto();
    await deleteAccount({ providers: failingProviders });
    await server.runJob('finishAccountDeletions', {
      now: Date.now() + DAY_MS,
      providers: failingProviders,
    });
    expect(await server.getDocument(`accounts/${citizen.uid}`)).toHaveProperty('deletedAt');
  });

  test('erases a draft that an unexpired token wrote after the first run', async () => {
    await deleteAccount();
    await server.runJob('finishAccountDeletions');
    await server.db.doc('reports/draft').set(buildDraft(citizen.uid));
    await finishDeletions();
    expect(await server.listDocuments('reports')).toEqual([]);
  });
});
