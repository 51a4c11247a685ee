import { INBOX_GROUPS, readMarkerSchema } from '@mapire/domain/inbox';

const BATCH_SIZE = 200;

function buildUnreadQuery({ db, caller, input, now }) {
  const unread = db
    .collection('notifications')
    .where('userId', '==', caller.uid)
    .where('group', 'in', INBOX_GROUPS)
    .where('isRead', '==', false)
    .where('createdAt', '<=', new Date(input.createdUntil ?? now))
    .orderBy('createdAt', 'desc');
  return input.deepLink ? unread.where('deepLink', '==', input.deepLink) : unread;
}

/** Marks the caller's notifications that the read marker covers. A repeat changes nothing. */
export const markNotificationsRead = {
  access: 'citizen',
  schema: readMarkerSchema,
  async handler(context) {
    const query = buildUnreadQuery(context).select().limit(BATCH_SIZE);
    let page;
    do {
      page = await query.get();
      const batch = context.db.batch();
      page.docs.forEach(({ ref }) => batch.update(ref, { isRead: true }));
      await batch.commit();
    } while (page.size === BATCH_SIZE);
  },
};
