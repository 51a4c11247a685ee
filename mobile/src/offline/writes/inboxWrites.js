import { randomUUID } from 'expo-crypto';
import { markNotificationsRead, UNREAD_COUNT_QUERY_KEY } from '../../api/inbox';

export function buildInboxReadWrite(readMarker) {
  return { id: randomUUID(), kind: 'inboxReadMarker', groupId: 'inbox', payload: readMarker };
}

export const INBOX_WRITE_HANDLERS = {
  inboxReadMarker: async ({ payload }, { backend, queryClient }) => {
    await markNotificationsRead(backend, payload);
    await queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_QUERY_KEY });
  },
};
