import { forEachDocument } from '../core/forEachDocument.js';
import { PUSH_SHARDS } from './pushShards.js';
import { sendPush } from './sendPush.js';

export const sendPendingPushes = {
  schedule: 'every 5 minutes',
  async handler(context) {
    const duePushes = context.db
      .collection('notifications')
      .where('pushShard', 'in', PUSH_SHARDS)
      .where('pushDueAt', '<=', context.now);
    await forEachDocument(duePushes, ({ id }) => sendPush(context, id));
  },
};
