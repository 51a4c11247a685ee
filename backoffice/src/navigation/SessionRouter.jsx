import { notifications } from '@mantine/notifications';
import { formatAccountContact, getSessionStatus, hasRole } from '@mapire/domain/accounts';
import { QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import {
  defineAccountQuery,
  fetchAuthTimeSeconds,
  subscribeToAuthUserId,
} from '../api/accounts.js';
import { QueryContent } from '../components/QueryContent.jsx';
import { useDependencies } from '../hooks/useDependencies.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { NoAccessPage } from '../pages/auth/NoAccessPage.jsx';
import { SignInPage } from '../pages/auth/SignInPage.jsx';
import { clearDrafts } from '../utils/drafts.js';
import { ROUTES } from './routes/index.js';
import { Shell } from './Shell.jsx';

function StaffRoutes({ account, authTimeSeconds }) {
  const sessionStatus = getSessionStatus(account, authTimeSeconds);
  if (sessionStatus !== 'active') return <NoAccessPage reason={sessionStatus} />;

  const routes = ROUTES.filter(({ role }) => hasRole(account.roles, role));
  if (routes.length === 0) {
    return <NoAccessPage reason="noRole" contact={formatAccountContact(account)} />;
  }

  return (
    <Routes>
      <Route element={<Shell account={account} routes={routes} />}>
        {routes.map(({ path, Component }) => (
          <Route key={path} path={`${path}/*`} Component={Component} />
        ))}
      </Route>
      <Route path="*" element={<Navigate to={routes[0].path} replace />} />
    </Routes>
  );
}

function SignedInRoutes({ userId }) {
  const { backend } = useDependencies();
  const accountQuery = useLiveQuery(defineAccountQuery(userId));
  const authTimeQuery = useQuery({
    queryKey: ['authTime'],
    queryFn: () => fetchAuthTimeSeconds(backend),
    staleTime: 'static',
    networkMode: 'always',
  });

  return (
    <QueryContent query={authTimeQuery}>
      {(authTimeSeconds) => (
        <QueryContent query={accountQuery}>
          {(account) => <StaffRoutes account={account} authTimeSeconds={authTimeSeconds} />}
        </QueryContent>
      )}
    </QueryContent>
  );
}

/** Shows sign-in, or the pages of the account's roles. A change of role applies at once. */
export function SessionRouter() {
  const { backend } = useDependencies();
  const [session, setSession] = useState(null);

  // One account's cache, drafts and notifications must not reach the next.
  useEffect(
    () =>
      subscribeToAuthUserId(backend, (userId) => {
        if (!userId) clearDrafts();
        notifications.clean();
        setSession({ userId, queryClient: new QueryClient() });
      }),
    [backend],
  );

  if (!session) return null;
  return (
    <QueryClientProvider key={session.userId} client={session.queryClient}>
      {session.userId ? <SignedInRoutes userId={session.userId} /> : <SignInPage />}
    </QueryClientProvider>
  );
}
