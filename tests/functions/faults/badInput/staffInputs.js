import {
  DISCOUNT_CODE_FIELDS,
  MERCHANT_FIELDS,
  PRODUCT_FIELDS,
} from '../../../support/catalogue.js';
import { buildVideo } from '../../../support/content.js';

const requestId = 'request1';
const reportId = 'report1';
const outageId = 'outage1';
const imageUrl = 'https://media.test/file.jpg';
const note = 'Revisado por el equipo.';
const accountAction = { requestId, userId: 'user1', note };
const video = { ...buildVideo('lesson1'), sizeBytes: 1_000_000 };
const content = {
  requestId,
  title: 'Panadería',
  description: 'Haz pan en casa.',
  isPublished: true,
  expectedRevision: 0,
};

/** A valid input of each callable that needs a role, or one per variant of its schema. */
export const STAFF_INPUTS = {
  addReportNote: { requestId, reportId, note },
  addStaffMember: { requestId, phoneOrEmail: 'ana@mapire.test', roles: ['operator'] },
  deleteCourse: { requestId, courseId: 'course1' },
  deleteMediaItem: { requestId, mediaItemId: 'mediaItem1' },
  deleteNoteTemplate: { requestId, templateId: 'template1' },
  describeAccounts: { userIds: ['user1'] },
  dismissAbuseReport: { abuseReportId: 'abuseReport1' },
  dismissNationalIdDispute: accountAction,
  exportReports: {
    afterReportId: reportId,
    filters: {
      status: 'open',
      hasOwnerReply: true,
      category: 'services',
      stateId: 'VE-M',
      municipalityId: 'VE-M_sucre',
      outageId,
      fromDate: '2027-01-01',
      toDate: '2027-01-31',
      number: 'L58-000001',
    },
  },
  findAccount: { identifier: 'V12345678' },
  getReportStatistics: { dayCount: 7 },
  getReporter: { reportId },
  listOutageReports: { outageId, afterReportId: reportId },
  listStalledPayments: {},
  markFeedbackReviewed: { feedbackId: 'feedback1' },
  publishOutageNotice: { requestId, outageId, text: note },
  reactivateAccount: accountAction,
  refundOrder: { requestId, orderId: 'order1', note },
  rejectAppeal: accountAction,
  releaseNationalId: { ...accountAction, nationalId: 'V12345678' },
  removeOutageNotice: { requestId, outageId },
  retryPayment: { requestId, paymentId: 'payment1' },
  revealReporterField: { reportId, field: 'phone' },
  saveBiller: {
    requestId,
    billerId: 'corpoelec',
    name: 'Corpoelec',
    category: 'electricity',
    contractLabel: 'Contrato',
    contractHint: 'Está en tu factura.',
    isContractNumeric: true,
    active: true,
    expectedRevision: 0,
  },
  saveCourse: {
    ...content,
    courseId: 'course1',
    instructorName: 'Joaquín de Freitas',
    coverUrl: imageUrl,
    priceUsdCents: 1000,
    lessons: [{ id: 'lesson1', title: 'La masa', video }],
  },
  saveCoverage: {
    requestId,
    addedParishIds: ['VE-M_chacao_chacao'],
    removedParishIds: ['VE-M_sucre_petare'],
  },
  saveDiscountCode: [
    { ...DISCOUNT_CODE_FIELDS, requestId, expectedRevision: 0 },
    {
      ...DISCOUNT_CODE_FIELDS,
      requestId,
      expectedRevision: 0,
      pctOff: null,
      amountOffUsdCents: 200,
    },
  ],
  saveExchangeRate: {
    requestId,
    date: '2027-01-04',
    usdToVes: '40.00',
    isLargeChangeConfirmed: false,
  },
  saveMediaItem: {
    ...content,
    mediaItemId: 'mediaItem1',
    type: 'documentary',
    video,
    thumbUrl: imageUrl,
  },
  saveMerchant: {
    ...MERCHANT_FIELDS,
    requestId,
    merchantId: 'merchant1',
    expectedRevision: 0,
    games: [{ name: 'Final', startsAt: Date.UTC(2027, 0, 1), endsAt: Date.UTC(2027, 0, 2) }],
  },
  saveNoteTemplate: { requestId, text: note },
  saveProduct: {
    ...PRODUCT_FIELDS,
    requestId,
    productId: 'product1',
    merchantId: 'merchant1',
    keywords: 'luz',
    images: [imageUrl],
    thumbnails: [imageUrl],
    expectedRevision: 0,
    stockDelta: 10,
  },
  saveTopupAmounts: {
    requestId,
    operatorId: 'digitel',
    amountsVesCents: [40_000],
    expectedRevision: 0,
  },
  setStaffRoles: { requestId, userId: 'user1', roles: ['operator'] },
  suspendAccount: accountAction,
  updateOrderStatus: { requestId, orderId: 'order1', expectedStatus: 'paid', status: 'delivered' },
  updateReportStatus: {
    requestId,
    reportId,
    expectedStatus: 'submitted',
    status: 'resolved',
    note,
  },
  updateReportStatuses: { requestId, reportIds: [reportId], status: 'resolved', note },
};
