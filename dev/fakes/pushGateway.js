/** A PushGateway that records tokens and messages in memory. */
export function createFakePushGateway() {
  const userIdsByToken = new Map();
  const messages = [];
  return {
    async register(token, userId) {
      userIdsByToken.set(token, userId);
    },
    async unregister(token, userId) {
      if (userIdsByToken.get(token) === userId) userIdsByToken.delete(token);
    },
    async unregisterAll(userId) {
      this.listTokens(userId).forEach((token) => userIdsByToken.delete(token));
    },
    async send(userId, title, body, { notificationId, deepLink }) {
      messages.push({ userId, title, body, notificationId, deepLink });
    },
    listMessages: (userId) => messages.filter((message) => message.userId === userId),
    listTokens: (userId) =>
      [...userIdsByToken.keys()].filter((token) => userIdsByToken.get(token) === userId),
  };
}
