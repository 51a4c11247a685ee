import { EMPTY_WALLET } from '@mapire/domain/wallet';
import { defineWalletQuery } from '../api/wallet';
import { useUserId } from '../context/UserContext';
import { useLiveQuery } from './useLiveQuery';

/** Returns a query whose `data` is `{ balanceUsdCents, points }`, or undefined while loading. */
export function useWallet() {
  const query = useLiveQuery(defineWalletQuery(useUserId()));
  return { ...query, data: query.data === null ? EMPTY_WALLET : query.data };
}
