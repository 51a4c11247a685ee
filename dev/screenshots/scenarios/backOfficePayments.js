import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mapire/domain/time';
import { clickButton } from '../../browser/pageActions.js';
import { removeRates } from '../paymentSteps.js';

const STAFF = { client: 'backOffice', login: 'catalogueAdmin' };
const RATE = { ...STAFF, path: '/rate' };
const SERVICES = { ...STAFF, path: '/services' };
const STALLED_PAYMENTS = { ...STAFF, path: '/stalled-payments' };

const STALLED_STEPS = [
  { kind: 'order', status: 'refunded', pendingStep: 'refund', ageMs: 2 * DAY_MS },
  { kind: 'bill', status: 'approved', pendingStep: 'fulfil', ageMs: 5 * HOUR_MS },
  { kind: 'topup', status: 'approved', pendingStep: 'fulfil', ageMs: 40 * MINUTE_MS },
  { kind: 'instalment', status: 'approved', pendingStep: 'charge', ageMs: 12 * MINUTE_MS },
];

/** Scenario fields that add stalled copies of seeded payments, and delete them after the capture. */
function addStalledPayments() {
  let paymentRefs = [];
  return {
    async prepare({ page, server }) {
      const payments = await server.listDocuments('payments');
      paymentRefs = await Promise.all(
        STALLED_STEPS.map(({ kind, status, pendingStep, ageMs }) => {
          const { id, ...fields } = payments.find(
            (payment) => payment.kind === kind && payment.status === status,
          );
          const updatedAt = new Date(Date.now() - ageMs);
          return server.db.collection('payments').add({ ...fields, pendingStep, updatedAt });
        }),
      );
      await page.reload();
    },
    cleanUp: () => Promise.all(paymentRefs.map((ref) => ref.delete())),
  };
}

export const scenarios = [
  { ...RATE, name: 'backoffice-rate', expectedText: 'Automática' },
  { ...RATE, ...removeRates(), name: 'backoffice-rate-none', expectedText: 'nadie puede pagar' },
  {
    ...RATE,
    name: 'backoffice-rate-large-change',
    hasFailedRequests: true,
    expectedText: 'Sí, publicar',
    async prepare({ page }) {
      await clickButton(page, 'Registrar tasa');
      await page.getByLabel('Bolívares por dólar').fill('1.095,07');
      await clickButton(page, 'Publicar tasa');
    },
  },
  { ...SERVICES, name: 'backoffice-services', expectedText: 'Corpoelec' },
  {
    ...SERVICES,
    name: 'backoffice-services-biller',
    expectedText: 'Visible en la app',
    prepare: ({ page }) => clickButton(page, 'Corpoelec'),
  },
  {
    ...SERVICES,
    name: 'backoffice-services-amounts',
    expectedText: 'Agregar monto',
    prepare: ({ page }) => clickButton(page, 'Editar'),
  },
  {
    ...STALLED_PAYMENTS,
    ...addStalledPayments(),
    name: 'backoffice-payments',
    expectedText: 'El reembolso',
  },
  { ...STALLED_PAYMENTS, name: 'backoffice-payments-empty', expectedText: 'están al día' },
];
