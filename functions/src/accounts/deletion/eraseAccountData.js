import { DELETED_USER_ID } from '@mapire/domain/accounts';
import { deleteChatData } from '../../chat/deleteChatData.js';
import { eraseMatches } from '../../core/eraseMatches.js';
import { anonymizeReport } from './anonymizeReport.js';
import { removeMediaFiles } from './removeMediaFiles.js';

const DELETED_COLLECTIONS = [
  'discountCodeUses',
  'feedback',
  'identities',
  'nationalIdDisputes',
  'notifications',
  'savedCards',
  'savedRecipients',
  'userSettings',
  'wallets',
];

/** The records that stay, and the values that replace their personal fields. */
const ANONYMOUS_FIELDS_BY_COLLECTION = {
  abuseReports: { reporterName: null },
  payments: { card: null, details: {}, subtitle: null },
  walletTxns: { subtitle: null },
};

function anonymizeDocument({ ref }, anonymousFields) {
  return ref.update({ ...anonymousFields, userId: DELETED_USER_ID });
}

async function anonymizeOrder(order) {
  const instalments = await order.ref.collection('instalments').get();
  await Promise.all(instalments.docs.map((instalment) => anonymizeDocument(instalment)));
  await anonymizeDocument(order, {
    buyer: null,
    address: null,
    neighbourhood: null,
    stadiumSeat: null,
    payments: order.get('payments').map((payment) => ({ ...payment, cardName: null })),
  });
}

async function deleteEnrolment(context, enrolment) {
  await removeMediaFiles(context, [enrolment.get('certificateUrl')]);
  await enrolment.ref.delete();
}

async function deleteAuthUser({ auth }, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/**
 * Deletes or anonymises everything of `userId` except its `accounts` document. A failure in one
 * area stops no other and is thrown at the end. Idempotent: a repeat erases what is left.
 */
export async function eraseAccountData(context, userId) {
  const { db, providers } = context;
  const eraseOwned = (collectionName, eraseDocument) =>
    eraseMatches(db.collection(collectionName).where('userId', '==', userId), eraseDocument);

  const results = await Promise.allSettled([
    deleteAuthUser(context, userId),
    providers.pushGateway?.unregisterAll(userId),
    deleteChatData(context, userId),
    db.doc(`users/${userId}`).delete(),
    eraseMatches(db.collection(`accounts/${userId}/requests`)),
    eraseMatches(db.collection('abuseReports').where('reportedUserId', '==', userId)),
    eraseOwned('reports', (report) => anonymizeReport(context, report)),
    eraseOwned('orders', anonymizeOrder),
    eraseOwned('enrolments', (enrolment) => deleteEnrolment(context, enrolment)),
    ...DELETED_COLLECTIONS.map((collectionName) => eraseOwned(collectionName)),
    ...Object.entries(ANONYMOUS_FIELDS_BY_COLLECTION).map(([collectionName, fields]) =>
      eraseOwned(collectionName, (snapshot) => anonymizeDocument(snapshot, fields)),
    ),
  ]);

  const failure = results.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}
