import { getRefusal, isCallerRefusal } from '@mapire/domain/errors';
import { CHAT_WRITE_HANDLERS } from './chatWrites';

jest.mock('expo-crypto', () => ({}));
jest.mock('../../api/chat', () => {
  const rejectAsDenied = () => Promise.reject({ code: 'permission-denied' });
  return { eraseMessageContent: rejectAsDenied, saveReadMarker: rejectAsDenied };
});

test.each(['chatMessageDeletion', 'chatReadMarker'])(
  'a %s that the rules deny fails with a caller refusal, which the queue retries',
  async (kind) => {
    const refusal = await CHAT_WRITE_HANDLERS[kind]({ payload: {} }, {}).catch(getRefusal);
    expect(isCallerRefusal(refusal)).toBe(true);
  },
);
