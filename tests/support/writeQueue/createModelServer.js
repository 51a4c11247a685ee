import { RefusalError } from '@mapire/domain/errors';

/**
 * An in-memory server that deduplicates by the same keys as the real one. Each method has the name
 * of a function of mobile/src/api. `listContents()` returns what it has stored, oldest first.
 */
export function createModelServer() {
  const draftsById = new Map();
  const contentsByKey = new Map();

  function storeOnce(key, content) {
    if (contentsByKey.has(key)) return;
    if (server.isRefusing) {
      server.refusedContents.add(content);
      throw new RefusalError('request_refused', `the server refused ${key}`);
    }
    contentsByKey.set(key, content);
  }

  const server = {
    isRefusing: false,
    refusedContents: new Set(),
    listContents: () => [...contentsByKey.values()],

    saveReportDraft: ({ reportId, content }) => draftsById.set(reportId, content),
    submitReport({ reportId }) {
      storeOnce(`reports/${reportId}`, draftsById.get(reportId).description);
      return { id: reportId };
    },
    attachReportPhoto({ reportId, photoUrl }) {
      // A photo that arrives before its report is lost.
      if (contentsByKey.has(`reports/${reportId}`)) storeOnce(photoUrl, photoUrl.split('/').at(-1));
    },
    addReportComment: ({ requestId, note }) => storeOnce(`requests/${requestId}`, note),
    registerChatAttachment: () => null,
    hasMessage: ({ id }) => contentsByKey.has(`messages/${id}`),
    createMessage: ({ id, body }) => storeOnce(`messages/${id}`, body),
    syncMessage: ({ messageId }) => ({ message: { id: messageId, sentAt: 0 } }),
  };
  return server;
}
