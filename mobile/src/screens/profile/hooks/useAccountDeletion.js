import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { deleteAccount, fetchDeletionStatus } from '../../../api/accounts';
import { useDependencies } from '../../../context/DependenciesContext';
import { useSaveState } from '../../../context/StoreContext';
import { endSession, sessionStore } from '../../../stores/sessionStore';

/** `statusQuery` yields `{ blockers, balanceUsdCents, points }`. */
export function useAccountDeletion() {
  const { backend } = useDependencies();
  const saveSession = useSaveState(sessionStore);
  const statusQuery = useQuery({
    queryKey: ['accountDeletionStatus'],
    queryFn: () => fetchDeletionStatus(backend),
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const { refetch } = statusQuery;

  // The user leaves this screen to settle a blocker, and comes back.
  useFocusEffect(
    useCallback(() => {
      refetch({ cancelRefetch: false });
    }, [refetch]),
  );

  async function confirmDeletion() {
    try {
      await deleteAccount(backend, statusQuery.data.balanceUsdCents);
    } catch (error) {
      refetch();
      throw error;
    }
    await saveSession((session) => endSession(session, 'deleted'));
  }

  return { statusQuery, confirmDeletion };
}
