import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { BILL_PAYMENT_KINDS } from './bills/paymentKinds.js';
import { COURSE_PAYMENT_KINDS } from './courses/paymentKinds.js';
import { ORDER_PAYMENT_KINDS } from './orders/paymentKinds.js';
import { TOPUP_PAYMENT_KINDS } from './topups/paymentKinds.js';

// The payment module imports no area that sells something, so it receives their behaviour here.
const paymentKinds = {
  ...BILL_PAYMENT_KINDS,
  ...COURSE_PAYMENT_KINDS,
  ...ORDER_PAYMENT_KINDS,
  ...TOPUP_PAYMENT_KINDS,
};

/** Returns what every handler receives. `app` defaults to the default Firebase app. */
export function createContext({ providers, app, now = new Date() }) {
  return { db: getFirestore(app), auth: getAuth(app), providers, paymentKinds, now };
}
