import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { openUserData } from '../offline/userData';
import { useDependencies } from './DependenciesContext';
import { useReconnectCount } from './NetworkContext';
import { StoreProvider } from './StoreContext';
import { useLoadedValue } from './useLoadedValue';

const UserContext = createContext(null);

/**
 * Provides one user's query cache, write queue and stores. Mount it with `key={userId}`. The queue
 * sends only while `canSendWrites`, so no item leaves under another account or a suspended one.
 */
export function UserProvider({ userId, canSendWrites, children }) {
  const dependencies = useDependencies();
  const reconnectCount = useReconnectCount();
  const userData = useLoadedValue(() => openUserData(dependencies, userId));

  useEffect(() => userData?.queryCache.startSaving(), [userData]);

  useEffect(() => {
    if (!userData || !canSendWrites) return undefined;
    userData.writeQueue.start();
    return userData.writeQueue.stop;
  }, [userData, canSendWrites]);

  useEffect(() => {
    userData?.writeQueue.retryNow();
  }, [userData, reconnectCount]);

  if (!userData) return null;
  return (
    <UserContext value={userData}>
      <QueryClientProvider client={userData.queryCache.queryClient}>
        <StoreProvider scope="user" keyPrefix={userData.keyPrefix}>
          {children}
        </StoreProvider>
      </QueryClientProvider>
    </UserContext>
  );
}

export function useUserId() {
  return use(UserContext).userId;
}

export function useWriteQueue() {
  return use(UserContext).writeQueue;
}

/** Returns the queued items that satisfy `isIncluded`, oldest first. */
export function useQueuedItems(isIncluded) {
  return useStore(
    useWriteQueue().store,
    useShallow((state) => state.items.filter(isIncluded)),
  );
}
