import { defineOrderListQuery as defineStaffOrderListQuery } from '@mapire/backoffice/src/api/orders.js';
import {
  defineInstalmentsQuery,
  defineNextInstalmentQuery,
  defineOrderListQuery,
  ORDER_LIST_FILTER_NAMES,
} from '@mapire/mobile/src/api/orders';
import { collectionGroup, getDocs } from 'firebase/firestore';
import { setUpRules } from '../support/rules.js';
import { describeServerDocument } from '../support/serverDocumentRules.js';

const rules = setUpRules();

const CATALOGUE_STAFF = ['catalogue_admin', 'admin'];

describeServerDocument(rules, {
  path: 'orders/order',
  data: { userId: 'owner', status: 'paid' },
  readers: ['owner', ...CATALOGUE_STAFF],
});

describeServerDocument(rules, {
  path: 'orders/order/instalments/1',
  data: { userId: 'owner', status: 'paid' },
  readers: ['owner'],
});

describeServerDocument(rules, {
  path: 'discountCodeUses/AHORRA10_owner',
  data: { userId: 'owner', useCount: 0 },
  readers: [],
});

describe('queries', () => {
  const listActorsFor = ({ buildSource }) =>
    rules.listAllowedActors((db) => getDocs(buildSource(db)));

  test.each(ORDER_LIST_FILTER_NAMES)("the app's %s list is closed to other users", async (name) => {
    const actors = await listActorsFor(defineOrderListQuery('owner', name));
    expect(actors).toEqual(['owner', ...CATALOGUE_STAFF]);
  });

  test.each([
    ["an order's instalments", defineInstalmentsQuery('owner', 'order')],
    ['the next instalment', defineNextInstalmentQuery('owner')],
  ])('only the owner lists %s', async (_description, definition) => {
    expect(await listActorsFor(definition)).toEqual(['owner']);
  });

  test.each([{ status: 'paid' }, { status: 'delivered' }, { number: '7K4M-92' }])(
    'the board with %j is allowed for catalogue staff only',
    async (filter) => {
      expect(await listActorsFor(defineStaffOrderListQuery(filter))).toEqual(CATALOGUE_STAFF);
    },
  );

  test("no client lists every user's instalments", async () => {
    const buildSource = (db) => collectionGroup(db, 'instalments');
    expect(await listActorsFor({ buildSource })).toEqual([]);
  });
});
