import {
  collection,
  deleteDoc,
  doc,
  getAggregateFromServer,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { defineOutageListQuery, defineOutageTotals } from '../../backoffice/src/api/outages.js';
import {
  defineNoteTemplatesQuery,
  defineReportQueueQuery,
  defineResolvedReportsQuery,
} from '../../backoffice/src/api/reports.js';
import { defineReportEventsQuery, defineReportListQuery } from '../../mobile/src/api/reports.js';
import { buildDraft, WATER_OUTAGE_ID } from '../support/reports.js';
import { isAllowed, setUpRules, SIGNED_IN_ACTORS } from '../support/rules.js';
import { describeServerDocument } from '../support/serverDocumentRules.js';

const rules = setUpRules();

const OPERATORS = ['operator', 'admin'];
const SUBMITTED_REPORT = buildDraft('owner', { status: 'submitted', isOpen: true });

const getReportRef = (db) => doc(db, 'reports/report');
const canOwnerCreate = (overrides, claims) =>
  isAllowed(setDoc(getReportRef(rules.getDb('owner', claims)), buildDraft('owner', overrides)));

[
  { path: 'reports/report', data: SUBMITTED_REPORT, readers: ['owner', ...OPERATORS] },
  {
    path: 'reports/report/events/event',
    data: { userId: 'owner' },
    readers: ['owner', ...OPERATORS],
  },
  { path: 'reports/report/private/affectedPerson', data: { userId: 'owner' }, readers: ['owner'] },
  { path: 'reportNumberShards/0', data: { issuedCount: 1 }, readers: [] },
  { path: 'outages/outage', data: { reportCount: 1 }, readers: OPERATORS },
  { path: 'outageNotices/outage', data: { text: 'Aviso.' }, readers: SIGNED_IN_ACTORS },
  { path: 'dailyReportCounts/2027-01-08', data: { reportCount: 1 }, readers: [] },
  { path: 'recountRequests/request', data: { outageId: 'outage' }, readers: [] },
  { path: 'noteTemplates/template', data: { text: 'Nota.' }, readers: OPERATORS },
].forEach((document) => describeServerDocument(rules, document));

describe('a draft', () => {
  test('is created by its owner only', async () => {
    expect(
      await rules.listAllowedActors((db) => setDoc(getReportRef(db), buildDraft('owner'))),
    ).toEqual(['owner']);
  });

  test.each([
    ['read', getDoc],
    ['updated', (ref) => updateDoc(ref, { description: 'Texto corregido del reporte.' })],
    ['deleted', deleteDoc],
  ])('is %s by its owner only', async (_operationName, operate) => {
    await rules.seedDocuments({ 'reports/report': buildDraft('owner') });
    expect(await rules.listAllowedActors((db) => operate(getReportRef(db)))).toEqual(['owner']);
  });

  test.each([
    ["another user's draft", buildDraft('otherUser')],
    ['a submitted report', SUBMITTED_REPORT],
  ])('cannot replace %s', async (_description, existingReport) => {
    await rules.seedDocuments({ 'reports/report': existingReport });
    expect(await canOwnerCreate()).toBe(false);
  });

  test.each([
    ['another status', { status: 'submitted' }],
    ['a number', { number: 'L58-000001' }],
    ['photo URLs', { photoUrls: [] }],
    ['an oversized description', { description: 'a'.repeat(1001) }],
    ['a latitude of the wrong type', { lat: '10' }],
  ])('cannot hold %s', async (_description, overrides) => {
    expect(await canOwnerCreate(overrides)).toBe(false);
  });

  test('can hold a description of 1,000 accented characters', async () => {
    expect(await canOwnerCreate({ description: 'ñ'.repeat(1000) })).toBe(true);
  });

  test.each([{ category: 'indigenous' }, { mode: 'third_party' }, { mode: 'collective' }])(
    'with %j needs the isIndigenous claim',
    async (overrides) => {
      expect(await canOwnerCreate(overrides)).toBe(false);
      expect(await canOwnerCreate(overrides, { isIndigenous: true })).toBe(true);
    },
  );
});

describe('queries', () => {
  const listActorsFor = ({ buildSource }) =>
    rules.listAllowedActors((db) => getDocs(buildSource(db)));

  test("the app's report list is allowed for the owner only", async () => {
    expect(await listActorsFor(defineReportListQuery('owner', 'all'))).toEqual(['owner']);
  });

  test("the app's event list is allowed for the owner and operators", async () => {
    expect(await listActorsFor(defineReportEventsQuery('owner', 'report'))).toEqual([
      'owner',
      ...OPERATORS,
    ]);
  });

  const queueFilters = [
    {},
    { category: 'services' },
    { stateId: 'VE-M' },
    { municipalityId: 'VE-M_sucre' },
    { outageId: WATER_OUTAGE_ID },
    { hasOwnerReply: true },
  ];

  test.each([
    ...['open', 'closed'].flatMap((status) =>
      queueFilters.map((filter) => ({ status, ...filter })),
    ),
    { status: 'submitted' },
    { status: 'resolved' },
    { number: 'L58-000123' },
  ])('the queue with %j is allowed for operators only', async (filters) => {
    expect(await listActorsFor(defineReportQueueQuery(filters))).toEqual(OPERATORS);
  });

  test.each([
    ["today's resolved reports", defineResolvedReportsQuery(0)],
    ['the note templates', defineNoteTemplatesQuery()],
    ['the outages', defineOutageListQuery({})],
    ['the outages of a service', defineOutageListQuery({ subcategory: 'water' })],
    ['the outages of a state', defineOutageListQuery({ stateId: 'VE-M' })],
  ])('%s are listed by operators only', async (_description, definition) => {
    expect(await listActorsFor(definition)).toEqual(OPERATORS);
  });

  test.each([
    ['the outages of a service', defineOutageTotals({ subcategory: 'water' })],
    ['the outages of a state', defineOutageTotals({ stateId: 'VE-M' })],
    [
      'the outages of a service in a state',
      defineOutageTotals({ subcategory: 'water', stateId: 'VE-M' }),
    ],
  ])('%s are aggregated by operators only', async (_description, definition) => {
    const fetchAggregates = (db) =>
      getAggregateFromServer(definition.buildSource(db), definition.aggregateFields);
    expect(await rules.listAllowedActors(fetchAggregates)).toEqual(OPERATORS);
  });

  test('a query that could return the drafts of others is denied', async () => {
    expect(await rules.listAllowedActors((db) => getDocs(collection(db, 'reports')))).toEqual([]);
  });
});
