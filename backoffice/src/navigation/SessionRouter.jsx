import { hasRole } from '@mapire/domain/accounts';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { defineAccountQuery, subscribeToAuthUserId } from '../api/accounts.js';
import { QueryContent } from '../components/QueryContent.jsx';
import { useDependencies } from '../hooks/useDependencies.js';
import { useLiveQuery } from '../hooks/useLiveQuery.js';
import { NoRolePage } from '../pages/auth/NoRolePage.jsx';
import { SignInPage } from '../pages/auth/SignInPage.jsx';
import { ROUTES } from './routes/index.js';
import { Shell } from './Shell.jsx';

function StaffRoutes({ account }) {
  const routes = ROUTES.filter(({ role }) => hasRole(account.roles, role));
  if (routes.length === 0) return <NoRolePage account={account} />;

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
  const accountQuery = useLiveQuery(defineAccountQuery(userId));
  return (
    <QueryContent query={accountQuery}>
      {(account) => (account ? <StaffRoutes account={account} /> : <SignInPage />)}
    </QueryContent>
  );
}

/** Shows sign-in, or the pages of the account's roles. A change of role applies at once. */
export function SessionRouter() {
  const { backend } = useDependencies();
  const [session, setSession] = useState(null);

  // Each session has its own cache, so nothing of one account is shown to the next.
  useEffect(
    () =>
      subscribeToAuthUserId(backend, (userId) =>
        setSession({ userId, queryClient: new QueryClient() }),
      ),
    [backend],
  );

  if (!session) return null;
  return (
    <QueryClientProvider key={session.userId} client={session.queryClient}>
      {session.userId ? <SignedInRoutes userId={session.userId} /> : <SignInPage />}
    </QueryClientProvider>
  );
}
