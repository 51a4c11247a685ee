import { buildMediaPath } from '@mapire/domain/uploads';
import { changeReportStatus, seedReport } from '../../support/reports.js';
import { setUpServer } from '../../support/server.js';
import { createCitizen, createStaff } from '../../support/users.js';

const server = setUpServer();

const reportId = 'report';

let citizen;
beforeEach(async () => {
  citizen = await createCitizen(server);
  await seedReport(server, citizen, {}, { reportId });
});

const getReport = () => server.getDocument(`reports/${reportId}`);
const moveReport = async (status, note) =>
  changeReportStatus(server, await createStaff(server, 'operator'), reportId, { status, note });

describe('attachReportPhoto', () => {
  const uploadPhoto = (name, userId = citizen.uid) =>
    server.providers.mediaStore.upload('bytes', buildMediaPath(userId, 'reports', `${name}.jpg`));
  const attachPhoto = (photoUrl) =>
    server.call('attachReportPhoto', citizen, { reportId, photoUrl });

  test('adds a repeated photo once', async () => {
    const photoUrl = await uploadPhoto('a');
    await attachPhoto(photoUrl);
    await attachPhoto(photoUrl);
    expect((await getReport()).photoUrls).toEqual([photoUrl]);
  });

  test('accepts a photo after the report is closed', async () => {
    await moveReport('resolved', 'Listo.');
    await attachPhoto(await uploadPhoto('a'));
    expect((await getReport()).photoUrls).toHaveLength(1);
  });

  test('refuses a fifth photo', async () => {
    for (const name of ['a', 'b', 'c', 'd']) await attachPhoto(await uploadPhoto(name));
    await expect(attachPhoto(await uploadPhoto('e'))).toBeRefusedWith('report_photo_limit');
  });

  test.each([
    ['on another host', () => `https://example.test/users/${citizen.uid}/reports/a.jpg`],
    ['of another user', () => uploadPhoto('a', 'otherUser')],
    [
      'that leaves the directory',
      async () => (await uploadPhoto('a')).replace('a.jpg', '../../otherUser/reports/a.jpg'),
    ],
  ])('refuses a URL %s', async (_description, getPhotoUrl) => {
    await expect(attachPhoto(await getPhotoUrl())).toBeRefusedWith('media_url_invalid');
  });
});

describe('addReportComment', () => {
  const addComment = (user = citizen) =>
    server.call('addReportComment', user, { requestId: 'request', reportId, note: 'Sigue igual.' });
  const listComments = async () =>
    (await server.listDocuments(`reports/${reportId}/events`)).filter(
      ({ kind }) => kind === 'comment',
    );

  test('adds a repeated comment once', async () => {
    await addComment();
    await addComment();
    expect(await listComments()).toMatchObject([{ actor: 'user', note: 'Sigue igual.' }]);
  });

  test('accepts the same requestId after a refusal, once an operator has left a note', async () => {
    await moveReport('in_review');
    await expect(addComment()).toBeRefusedWith('report_awaiting_note');
    await moveReport('in_progress', '¿Sigue sin agua?');
    await addComment();
    expect(await listComments()).toHaveLength(1);
  });

  test('refuses a closed report', async () => {
    await moveReport('resolved', 'Listo.');
    await expect(addComment()).toBeRefusedWith('report_closed');
  });

  test("refuses another user, also under the owner's requestId", async () => {
    await addComment();
    await expect(addComment(await createCitizen(server))).toBeRefusedWith('report_not_found');
  });
});

describe('withdrawReport', () => {
  const withdrawReport = (user = citizen) => server.call('withdrawReport', user, { reportId });

  test('withdraws a submitted report once when repeated', async () => {
    await withdrawReport();
    await withdrawReport();
    expect(await getReport()).toMatchObject({ status: 'withdrawn', isOpen: false, eventCount: 2 });
  });

  test('refuses a report that is in review', async () => {
    await moveReport('in_review');
    await expect(withdrawReport()).toBeRefusedWith('report_not_withdrawable');
  });

  test('refuses another user', async () => {
    await expect(withdrawReport(await createCitizen(server))).toBeRefusedWith('report_not_found');
  });
});
