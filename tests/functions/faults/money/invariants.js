import { readDocuments } from '@mapire/domain/documents';
import { getVerifiedWallet, listWalletEntries } from '../../../support/money.js';
import { listCodeUses } from './orderModel.js';

const sumBy = (items, getValue) => items.reduce((total, item) => total + getValue(item), 0);
const listSorted = (items, fieldName) => items.map((item) => item[fieldName]).sort();

function mapById(items, getValue) {
  return Object.fromEntries(items.map((item) => [item.id ?? item.uid, getValue(item)]));
}

/** Holds after every operation, also while payments are pending. */
export async function expectWalletsToMatchModel({ server, model }) {
  const getTotals = ({ balanceUsdCents, points }) => ({ balanceUsdCents, points });
  const wallets = await server.listDocuments('wallets');
  expect(mapById(wallets, getTotals)).toEqual(mapById(model.customers, getTotals));
}

function expectWalletsToEqualTransactions({ server, model }) {
  return Promise.all(model.customers.map((customer) => getVerifiedWallet(server, customer)));
}

async function expectStockToBeConserved({ server, model }) {
  const products = await server.listDocuments('products');
  expect(mapById(products, ({ stock }) => stock)).toEqual(model.stockByProductId);
}

async function expectCodesWithinLimits({ server, model }) {
  const discountCodes = await server.listDocuments('discountCodes');
  for (const { code, usesCount, maxUses, perUserLimit } of discountCodes) {
    const uses = listCodeUses(model, code);
    expect(usesCount).toBe(uses.length);
    expect(usesCount).toBeLessThanOrEqual(maxUses);
    for (const { uid } of model.customers) {
      const useCount = (await server.getDocument(`discountCodeUses/${code}_${uid}`))?.useCount ?? 0;
      expect(useCount).toBe(uses.filter(({ customer }) => customer.uid === uid).length);
      expect(useCount).toBeLessThanOrEqual(perUserLimit);
    }
  }
}

async function expectOrdersToMatchModel({ server, model }) {
  const instalments = readDocuments(await server.db.collectionGroup('instalments').get());
  const orders = (await server.listDocuments('orders')).map((order) => ({
    ...order,
    unpaidInstalments: instalments.filter(
      ({ orderId, status }) => orderId === order.id && ['due', 'overdue'].includes(status),
    ),
  }));
  const summarizeOrder = ({ status, unpaidInstalments }) => ({
    status,
    debtUsdCents: sumBy(unpaidInstalments, ({ amountUsdCents }) => amountUsdCents),
  });
  expect(mapById(orders, summarizeOrder)).toEqual(mapById(model.orders, summarizeOrder));
}

async function expectPaymentsToBeFinished({ server, model }) {
  const payments = await server.listDocuments('payments');
  expect(payments.filter(({ pendingStep }) => pendingStep)).toEqual([]);
  expect(payments).toHaveLength(model.payments.length);
}

async function expectNetChargesToAgree({ server, model }) {
  const { paymentGateway } = server.providers;
  const [charges, refunds, payments] = await Promise.all([
    paymentGateway.listCharges(),
    paymentGateway.listRefunds(),
    server.listDocuments('payments'),
  ]);
  const cardPayments = payments.filter(
    ({ method, status }) => method === 'card' && status !== 'declined',
  );

  for (const customer of model.customers) {
    const sumOwnAmounts = (items) =>
      sumBy(
        items.filter(({ userId }) => userId === customer.uid),
        ({ amountVesCents, refundVesCents = 0 }) => amountVesCents - refundVesCents,
      );
    const walletEntries = await listWalletEntries(server, customer);
    expect({
      gateway: sumOwnAmounts(charges) - sumOwnAmounts(refunds),
      payments: sumOwnAmounts(cardPayments),
      walletEntries: sumBy(walletEntries, ({ cardVesCents }) => -cardVesCents),
    }).toEqual({
      gateway: customer.chargedVesCents,
      payments: customer.chargedVesCents,
      walletEntries: customer.chargedVesCents,
    });
  }
}

async function expectPurchasesDeliveredOnce({ server, model }) {
  const { topupProvider, billProvider } = server.providers;
  expect({
    topups: listSorted(await topupProvider.listTopups(), 'phoneNumber'),
    bills: listSorted(await billProvider.listBillPayments(), 'contractNumber'),
    enrolments: listSorted(await server.listDocuments('enrolments'), 'id'),
  }).toEqual({
    topups: model.toppedUpNumbers.toSorted(),
    bills: model.paidContractNumbers.toSorted(),
    enrolments: model.enrolmentIds.toSorted(),
  });
}

/** Holds once reconcilePayments has run without a fault. */
export async function expectReconciledState(simulation) {
  await expectPaymentsToBeFinished(simulation);
  await expectWalletsToEqualTransactions(simulation);
  await expectStockToBeConserved(simulation);
  await expectCodesWithinLimits(simulation);
  await expectOrdersToMatchModel(simulation);
  await expectNetChargesToAgree(simulation);
  await expectPurchasesDeliveredOnce(simulation);
}
