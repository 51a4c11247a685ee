import fc from 'fast-check';
import { seedDiscountCode, seedProduct } from '../../../support/catalogue.js';
import { saveCourse } from '../../../support/content.js';
import { fundWallet, seedRate } from '../../../support/money.js';
import { TOPUP } from '../../../support/servicePayments.js';
import { createCitizen, createStaff } from '../../../support/users.js';

const START_TIME = Date.parse('2027-01-04T14:00:00Z');

// One wallet starts nearly empty, so that refunds find its cashback already spent.
const INITIAL_WALLETS = [
  { balanceUsdCents: 20_000, points: 900 },
  { balanceUsdCents: 300, points: 0 },
];

export const USD_TO_VES_RATES = ['950.7704', '987.1239', '1040.0051'];
export const COURSE_IDS = ['baking', 'sewing', 'barbering'];
export const COURSE_PRICE_USD_CENTS = 499;

export const PRODUCTS = {
  laptop: { priceUsdCents: 29_999, discountPct: 7, cashbackPct: 5, pointsEarned: 300, stock: 60 },
  torch: { priceUsdCents: 1033, discountPct: 15, cashbackPct: 3, pointsEarned: 10, stock: 60 },
  fan: { priceUsdCents: 4550, discountPct: 0, cashbackPct: 0, pointsEarned: 0, stock: 6 },
};

export const DISCOUNT_CODES = {
  AHORRA10: { pctOff: 10, amountOffUsdCents: null, maxUses: 3, perUserLimit: 2 },
  MENOS2: { pctOff: null, amountOffUsdCents: 200, maxUses: 1, perUserLimit: 1 },
};

export const customerIndexArbitrary = fc.nat(INITIAL_WALLETS.length - 1);

async function seedCustomer(server, wallet) {
  const user = await createCitizen(server);
  await fundWallet(server, user, wallet);
  return { ...user, ...wallet, chargedVesCents: 0 };
}

/** Seeds an empty database, and returns the model of it. */
export async function seedModel(server) {
  const [usdToVes] = USD_TO_VES_RATES;
  const staff = await createStaff(server, 'catalogue_admin', 'content_admin');
  const products = Object.entries(PRODUCTS).map(([id, product]) => ({ id, ...product }));
  const [customers] = await Promise.all([
    Promise.all(INITIAL_WALLETS.map((wallet) => seedCustomer(server, wallet))),
    seedRate(server, usdToVes, START_TIME),
    server.db.doc('billers/corpoelec').set({ name: 'Corpoelec', active: true }),
    server.db.doc('topupOperators/digitel').set({ amountsVesCents: [TOPUP.vesCents] }),
    ...products.map((product) => seedProduct(server, { ...product, financingEligible: true })),
    ...Object.entries(DISCOUNT_CODES).map(([code, fields]) =>
      seedDiscountCode(server, { code, ...fields }),
    ),
    ...COURSE_IDS.map((courseId) =>
      saveCourse(server, staff, { courseId, priceUsdCents: COURSE_PRICE_USD_CENTS }),
    ),
  ]);

  return {
    now: START_TIME,
    usdToVes,
    staff,
    customers,
    stockByProductId: Object.fromEntries(products.map(({ id, stock }) => [id, stock])),
    orders: [],
    payments: [],
    enrolmentIds: [],
    toppedUpNumbers: [],
    paidContractNumbers: [],
    acceptedRequests: [],
  };
}
