import { uploadMediaFile } from '../../support/mediaFiles.js';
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
  const uploadPhoto = (user = citizen) => uploadMediaFile(server, user, 'reports');
  const attachPhoto = (photoUrl) =>
    server.call('attachReportPhoto', citizen, { reportId, photoUrl });

  test('adds a repeated photo once', async () => {
    const photoUrl = await uploadPhoto();
    await attachPhoto(photoUrl);
    await attachPhoto(photoUrl);
    expect((await getReport()).photoUrls).toEqual([photoUrl]);
  });

  test('accepts a photo after the report is closed', async () => {
    await moveReport('resolved', 'Listo.');
    await attachPhoto(await uploadPhoto());
    expect((await getReport()).photoUrls).toHaveLength(1);
  });

  test('refuses a fifth photo', async () => {
    for (let index = 0; index < 4; index += 1) await attachPhoto(await uploadPhoto());
    await expect(attachPhoto(await uploadPhoto())).toBeRefusedWith('report_photo_limit');
  });

  test.each([
    ['on another host', () => `https://example.test/users/${citizen.uid}/reports/a.jpg`],
    ['of another user', () => uploadPhoto({ uid: 'otherUser' })],
    [
      'that leaves the directory',
      async () => (await uploadPhoto()).replace('/reports/', '/reports/../../otherUser/reports/'),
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
