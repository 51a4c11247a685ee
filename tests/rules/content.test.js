import { collection, doc, getDoc, getDocs, query, where } from 'firebase/firestore';
import { isAllowed, setUpRules, SIGNED_IN_ACTORS } from '../support/rules.js';
import { describeServerDocument } from '../support/serverDocumentRules.js';

const rules = setUpRules();

const EDITORS = ['content_admin', 'admin'];
const ENROLMENT = { userId: 'owner', completedLessonIds: ['first'], certificate: { serial: 'A' } };

const listReaders = (path) => rules.listAllowedActors((db) => getDoc(doc(db, path)));

beforeEach(() => rules.seedDocuments({ 'enrolments/owner_baking': ENROLMENT }));

[
  { path: 'courses/baking', data: { status: 'published' }, readers: SIGNED_IN_ACTORS },
  {
    path: 'courses/baking/private/videos',
    data: { urlsByLessonId: {} },
    readers: ['owner', ...EDITORS],
  },
  { path: 'enrolments/owner_baking', data: ENROLMENT, readers: ['owner'] },
  { path: 'mediaItems/delta', data: { status: 'published' }, readers: SIGNED_IN_ACTORS },
].forEach((document) => describeServerDocument(rules, document));

describe.each(['courses', 'mediaItems'])('a draft in %s', (collectionName) => {
  beforeEach(() => rules.seedDocuments({ [`${collectionName}/draft`]: { status: 'draft' } }));

  test('is readable by editors only', async () => {
    expect(await listReaders(`${collectionName}/draft`)).toEqual(EDITORS);
  });

  test('is listed for editors only', async () => {
    const listAll = (db) => getDocs(collection(db, collectionName));
    expect(await rules.listAllowedActors(listAll)).toEqual(EDITORS);
  });
});

test('an archived course is readable by its enrolled users and by editors', async () => {
  await rules.seedDocuments({ 'courses/baking': { status: 'archived' } });
  expect(await listReaders('courses/baking')).toEqual(['owner', ...EDITORS]);
});

test("an enrolment does not open another course's video URLs", async () => {
  await rules.seedDocuments({ 'courses/paid/private/videos': { urlsByLessonId: {} } });
  expect(await listReaders('courses/paid/private/videos')).toEqual(EDITORS);
});

test('only its user can learn that an enrolment does not exist', async () => {
  expect(await listReaders('enrolments/owner_paid')).toEqual(['owner']);
});

test("only its user can list a user's enrolments", async () => {
  const listEnrolments = (db) =>
    getDocs(query(collection(db, 'enrolments'), where('userId', '==', 'owner')));
  expect(await rules.listAllowedActors(listEnrolments)).toEqual(['owner']);
});

test.each(['mediaItems/delta', 'courses/baking/private/videos'])(
  'a revoked session cannot read %s',
  async (path) => {
    await rules.seedDocuments({
      [path]: { status: 'published' },
      'accounts/owner': { roles: [], minAuthTimeSeconds: 200 },
    });
    const db = rules.getDb('owner', { auth_time: 100 });
    expect(await isAllowed(getDoc(doc(db, path)))).toBe(false);
  },
);
