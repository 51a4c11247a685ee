import { getCaracasDate } from '@mapire/domain/time';

/**
 * Asks `recountReports` to count the day and the outage of `report` again. Each request is a new
 * document, so the reports of one blackout never contend.
 */
export function requestRecount(transaction, { db }, { createdAt, outageId }) {
  transaction.create(db.collection('recountRequests').doc(), {
    date: getCaracasDate(createdAt),
    outageId,
  });
}
