import { readDocuments } from '@mapire/domain/documents';
import { recountOutagesOf } from './outageCounts.js';

const PAGE_SIZE = 500;

/** Recounts the outages that gained or lost a report. A request is deleted only after its recount. */
export const recountOutages = {
  schedule: 'every 1 minutes',
  async handler(context) {
    const { db } = context;
    let page;
    do {
      page = await db.collection('outageRecountRequests').limit(PAGE_SIZE).get();
      if (page.empty) return;
      await recountOutagesOf(context, readDocuments(page));

      const batch = db.batch();
      page.docs.forEach(({ ref }) => batch.delete(ref));
      await batch.commit();
    } while (page.size === PAGE_SIZE);
  },
};
