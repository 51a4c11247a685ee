import { openChat, sendChatMessage } from '../../dev/seed/chatMessages.js';
import { placeOrder } from '../../dev/seed/placeOrder.js';
import { seedProduct } from './catalogue.js';
import { enrolUser, saveCourse, saveMediaItem } from './content.js';
import { FINANCING, LAPTOP_FIELDS } from './orders.js';
import { seedReport } from './reports.js';
import { buildTopupRequest, seedServicePayer } from './servicePayments.js';
import { createCitizen, createStaff } from './users.js';

/** Seeds a citizen with one record in each area, so that no list of either client is empty. */
export async function seedCitizenHistory(server) {
  const [citizen, peer, admin, product] = await Promise.all([
    seedServicePayer(server),
    createCitizen(server, { fullName: 'Luis Paredes' }),
    createStaff(server, 'admin'),
    seedProduct(server, LAPTOP_FIELDS),
  ]);
  const contentIds = { courseId: 'baking', paidCourseId: 'sewing', mediaItemId: 'delta' };
  const [report, order, conversationId] = await Promise.all([
    seedReport(server, citizen),
    placeOrder(server, citizen, {
      items: [{ productId: product.id, qty: 1 }],
      financing: FINANCING,
    }),
    openChat(server, peer, citizen),
    saveCourse(server, admin, { courseId: contentIds.courseId }),
    saveCourse(server, admin, { courseId: contentIds.paidCourseId, priceUsdCents: 500 }),
    saveMediaItem(server, admin, { mediaItemId: contentIds.mediaItemId }),
  ]);
  const [{ paymentId }] = await Promise.all([
    server.call('sendTopup', citizen, buildTopupRequest()),
    sendChatMessage(server, peer, conversationId, { body: '¿Llegó el agua?' }),
    enrolUser(server, citizen, contentIds.courseId),
  ]);

  return {
    citizen,
    peer,
    admin,
    ...contentIds,
    conversationId,
    paymentId,
    orderId: order.id,
    productId: product.id,
    reportId: report.id,
  };
}
