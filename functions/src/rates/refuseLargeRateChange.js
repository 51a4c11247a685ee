import { RefusalError } from '@mapire/domain/errors';
import { isLargeRateChange } from '@mapire/domain/rates';
import { findRateOn } from './currentRate.js';

/** Refuses a rate that is more than 10% away from the one that it would replace. */
export async function refuseLargeRateChange(context, { date, usdToVes }) {
  const previousUsdToVes = (await findRateOn(context, date))?.usdToVes;
  if (previousUsdToVes && isLargeRateChange(previousUsdToVes, usdToVes)) {
    throw new RefusalError(
      'rate_change_unconfirmed',
      `usdToVes ${usdToVes} differs by more than 10% from ${previousUsdToVes}`,
      { previousUsdToVes },
    );
  }
}
