import { buildCardChoice, buildWalletChoice } from '../../../support/money.js';
import { INDIGENOUS_PROFILE } from '../../../support/users.js';

const requestId = 'request1';
const reportId = 'report1';
const orderId = 'order1';
const courseId = 'course1';
const conversationId = 'conversation1';
const messageId = 'message1';
const phoneOrEmail = '+584145550101';
const url = 'https://media.test/file.jpg';
const identity = { fullName: 'María Rodríguez', nationalId: 'V12345678' };
const contract = { billerId: 'corpoelec', contractNumber: '100002754821' };

function buildPaymentInputs(input) {
  const paymentChoices = [buildCardChoice(40_000), buildWalletChoice(1000)];
  return paymentChoices.map((paymentChoice) => ({ ...input, requestId, paymentChoice }));
}

const order = {
  requestId,
  items: [{ productId: 'product1', qty: 1 }],
  stores: [{ merchantId: 'merchant1', storeId: 'store1' }],
  discountCode: 'AHORRA10',
  pointsRedeemed: 0,
  walletUsedUsdCents: 0,
  financing: { downPaymentUsdCents: 300, instalmentCount: 2 },
  confirmedTotalUsdCents: 1000,
  paymentChoice: buildCardChoice(12_000),
};
const deliveryAddress = {
  zone: 'VE-M_chacao_chacao',
  neighbourhood: 'Altamira',
  address: 'Edif. Los Samanes',
};

/** A valid input of each callable that needs no role, or one per variant of its schema. */
export const CITIZEN_INPUTS = {
  addContact: { phoneOrEmail, code: '123456', requestId },
  addReportComment: { requestId, reportId, note: 'Sigue igual.' },
  answerReportResolution: { reportId, isFixed: true },
  appealSuspension: { text: 'Me robaron el teléfono.' },
  askChatbot: { question: '¿Cómo hago un reporte?' },
  attachReportPhoto: { reportId, photoUrl: url },
  cancelOrder: { orderId },
  checkPayment: { paymentId: 'payment1' },
  completeLesson: { courseId, lessonId: 'lesson1' },
  createProfile: { ...identity, state: 'VE-M', ...INDIGENOUS_PROFILE },
  deleteAccount: { forfeitedUsdCents: 0 },
  disputeNationalId: identity,
  enrolInCourse: { courseId },
  expirePaymentRequest: { functionName: 'sendTopup', requestId },
  findUser: { phoneOrEmail },
  getAccountDeletionStatus: {},
  getBill: contract,
  getCapabilities: {},
  getOutageSummary: { outageId: 'outage1' },
  markNotificationsRead: { deepLink: '/wallet', createdUntil: Date.UTC(2027, 0) },
  openConversation: { userId: 'user1' },
  payBill: buildPaymentInputs({ ...contract, amountVesCents: 40_000 }),
  payInstalment: buildPaymentInputs({ orderId, instalmentIndex: 1 }),
  payOrder: { requestId, orderId, paymentChoice: buildCardChoice(40_000) },
  placeOrder: [
    { ...order, fulfilment: 'delivery', deliveryAddress },
    { ...order, fulfilment: 'stadium', stadiumSeat: { sector: 'A3', row: '4', seat: '13' } },
  ],
  purchaseCourse: buildPaymentInputs({ courseId }),
  registerChatAttachment: { conversationId, messageId, url },
  registerPushToken: { token: 'token1' },
  reportAbuse: { conversationId, messageId, reason: 'scam' },
  requestOtp: { phoneOrEmail },
  saveCertificateUrl: { courseId, certificateUrl: url },
  sendFeedback: {
    requestId,
    type: 'bug',
    text: 'La foto no cargó.',
    appVersion: '1.0.0',
    platform: 'android',
  },
  sendTopup: buildPaymentInputs({
    phoneNumber: '+584125550144',
    operatorId: 'digitel',
    amountVesCents: 40_000,
  }),
  signOutEverywhere: {},
  submitReport: { reportId, originalReportId: 'report0' },
  syncMessage: { conversationId, messageId },
  syncReadMarker: { conversationId },
  unregisterPushToken: { token: 'token1' },
  updateIndigenousProfile: INDIGENOUS_PROFILE,
  updatePersonalData: { ...identity, state: 'VE-M' },
  validateDiscountCode: { code: 'AHORRA10', subtotalUsdCents: 1000 },
  verifyOtp: { phoneOrEmail, code: '123456', requestId },
  withdrawReport: { reportId },
};
