import { MantineProvider } from '@mantine/core';
import { DatesProvider } from '@mantine/dates';
import { Notifications } from '@mantine/notifications';
import 'dayjs/locale/es';
import { I18nextProvider } from 'react-i18next';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { CrashPage } from './components/CrashPage.jsx';
import { DependenciesContext } from './hooks/useDependencies.js';
import { i18n } from './locales/i18n.js';
import { SessionRouter } from './navigation/SessionRouter.jsx';
import './theme/global.css';
import { resolveCssVariables, theme } from './theme/theme.js';

// Only a data router can block a navigation, which UnsavedChangesGuard needs.
const router = createBrowserRouter([
  { path: '*', Component: SessionRouter, ErrorBoundary: CrashPage },
]);

/** `dependencies` is `{ backend }` and the optional providers. */
export function App({ dependencies }) {
  return (
    <DependenciesContext value={dependencies}>
      <I18nextProvider i18n={i18n}>
        <MantineProvider
          theme={theme}
          cssVariablesResolver={resolveCssVariables}
          forceColorScheme="light"
        >
          <DatesProvider settings={{ locale: 'es', weekendDays: [] }}>
            <Notifications position="bottom-center" />
            <RouterProvider router={router} />
          </DatesProvider>
        </MantineProvider>
      </I18nextProvider>
    </DependenciesContext>
  );
}
