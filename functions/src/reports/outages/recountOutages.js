import { recountOutagesById } from './outageCounts.js';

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
      await recountOutagesById(
        context,
        page.docs.map((request) => request.get('outageId')),
      );

      const batch = db.batch();
      page.docs.forEach(({ ref }) => batch.delete(ref));
      await batch.commit();
    } while (page.size === PAGE_SIZE);
  },
};
