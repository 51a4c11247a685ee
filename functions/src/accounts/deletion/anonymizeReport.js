import { DELETED_USER_ID } from '@mapire/domain/accounts';
import { removeMediaFiles } from './removeMediaFiles.js';

const ANONYMOUS_REPORT_FIELDS = {
  userId: DELETED_USER_ID,
  description: '',
  photoUrls: [],
  affectedName: null,
  communityName: null,
  address: null,
  lat: null,
  lng: null,
  accuracyMeters: null,
  hasOwnerReply: false,
};

/** Deletes a draft. A numbered report keeps its subject, area, history and operators' notes. */
export async function anonymizeReport(context, report) {
  if (report.get('status') === 'draft') {
    await report.ref.delete();
    return;
  }

  await removeMediaFiles(context, report.get('photoUrls'));
  await context.db.runTransaction(async (transaction) => {
    const events = await transaction.get(report.ref.collection('events'));
    events.forEach((event) => {
      if (event.get('kind') === 'comment') transaction.delete(event.ref);
      else transaction.update(event.ref, { userId: DELETED_USER_ID });
    });
    transaction.delete(report.ref.collection('private').doc('affectedPerson'));
    transaction.update(report.ref, ANONYMOUS_REPORT_FIELDS);
  });
}
