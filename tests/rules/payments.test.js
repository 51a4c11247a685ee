import { deleteDoc, doc, getDoc, setDoc } from 'firebase/firestore';
import { isAllowed, setUpRules, SIGNED_IN_ACTORS } from '../support/rules.js';
import { describeServerDocument } from '../support/serverDocumentRules.js';

const rules = setUpRules();
const OWNED = { userId: 'owner' };

[
  { path: 'rates/2027-01-08', data: { usdToVes: '40.00' }, readers: SIGNED_IN_ACTORS },
  { path: 'billers/corpoelec', data: { active: true }, readers: SIGNED_IN_ACTORS },
  { path: 'topupOperators/digitel', data: { amountsVesCents: [1] }, readers: SIGNED_IN_ACTORS },
  { path: 'payments/payment', data: { ...OWNED, status: 'approved' }, readers: ['owner'] },
  { path: 'wallets/owner', data: { ...OWNED, balanceUsdCents: 1, points: 1 }, readers: ['owner'] },
  { path: 'walletTxns/entry', data: { ...OWNED, amountUsdCents: 1 }, readers: ['owner'] },
].forEach((definition) => describeServerDocument(rules, definition));

test('a user cannot create their own wallet', async () => {
  const createWallet = (db) => setDoc(doc(db, 'wallets/owner'), { ...OWNED, balanceUsdCents: 1 });
  expect(await rules.listAllowedActors(createWallet)).toEqual([]);
});

test('no client can save a card', async () => {
  const saveCard = (db) => setDoc(doc(db, 'savedCards/owner_visa_4242'), OWNED);
  expect(await rules.listAllowedActors(saveCard)).toEqual([]);
});

describe.each(['savedCards/owner_visa_4242', 'savedRecipients/owner_cantv_0212'])('%s', (path) => {
  test.each([
    ['read', getDoc],
    ['deleted', deleteDoc],
  ])('can be %s by its owner only', async (_operationName, operate) => {
    await rules.seedDocuments({ [path]: OWNED });
    expect(await rules.listAllowedActors((db) => operate(doc(db, path)))).toEqual(['owner']);
  });

  test('does not reveal its absence to other users', async () => {
    expect(await rules.listAllowedActors((db) => getDoc(doc(db, path)))).toEqual(['owner']);
  });
});

describe('saving a recipient', () => {
  const recipient = {
    ...OWNED,
    kind: 'topup',
    providerId: 'digitel',
    accountNumber: '+584125550144',
    nickname: 'Mamá',
  };
  const saveRecipient = (db, overrides) =>
    setDoc(doc(db, 'savedRecipients/owner_digitel_+584125550144'), { ...recipient, ...overrides });

  test('is allowed to its owner only', async () => {
    expect(await rules.listAllowedActors(saveRecipient)).toEqual(['owner']);
  });

  test("is denied under another user's ID", async () => {
    const db = rules.getDb('otherUser');
    expect(await isAllowed(saveRecipient(db, { userId: 'otherUser' }))).toBe(false);
  });

  test.each([{ nickname: 'x'.repeat(25) }, { kind: 'order' }, { balanceUsdCents: 1 }])(
    'is denied with %j',
    async (overrides) => {
      expect(await isAllowed(saveRecipient(rules.getDb('owner'), overrides))).toBe(false);
    },
  );
});
