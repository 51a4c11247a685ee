import { setUpServer } from '../../support/server.js';
import { createCitizen } from '../../support/users.js';

const server = setUpServer();

const NOW = Date.parse('2027-01-08T12:00:00Z');
const FEEDBACK = { type: 'bug', text: 'La foto no cargó.', appVersion: '1.0.0', platform: 'ios' };

let citizen;
beforeEach(async () => {
  citizen = await createCitizen(server);
});

const sendFeedback = (requestId) =>
  server.call('sendFeedback', citizen, { ...FEEDBACK, requestId }, { now: NOW });

test('stores a repeated request once', async () => {
  await sendFeedback('request');
  await sendFeedback('request');
  expect(await server.listDocuments('feedback')).toMatchObject([
    { ...FEEDBACK, userId: citizen.uid, status: 'open' },
  ]);
});

test('refuses the eleventh request in an hour', async () => {
  for (let index = 0; index < 10; index += 1) await sendFeedback(`request${index}`);
  await expect(sendFeedback('request10')).toBeRefusedWith('rate_limited');
});
