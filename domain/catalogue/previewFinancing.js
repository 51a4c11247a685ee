import {
  buildInstalmentSchedule,
  calculateMinDownPayment,
  getDownPaymentRefusalReason,
  MAX_INSTALMENT_COUNT,
} from '../orders/financing.js';
import { calculateUsdPrice } from './products.js';

/** Returns the lowest down payment and instalment for one unit, or null when it has no plan. */
export function previewFinancing(product, now) {
  const totalUsdCents = calculateUsdPrice(product);
  const terms = {
    totalUsdCents,
    downPaymentUsdCents: calculateMinDownPayment(totalUsdCents),
    instalmentCount: MAX_INSTALMENT_COUNT,
  };
  if (!product.financingEligible || getDownPaymentRefusalReason(terms)) return null;

  const [firstInstalment] = buildInstalmentSchedule({ ...terms, paidAt: now });
  return { ...terms, instalmentUsdCents: firstInstalment.amountUsdCents };
}
