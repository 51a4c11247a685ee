import { ORDER_HISTORY_ROUTES } from './orders';
import { DELETE_ACCOUNT_ROUTE, PRIVACY_ROUTE } from './profile';

/** The routes of each session stage other than "active". The first route opens the stage. */
export const AUTH_ROUTES_BY_STAGE = {
  signedOut: [
    { name: 'SignIn', getComponent: () => require('../../screens/auth/SignInScreen').SignInScreen },
    {
      name: 'VerifyCode',
      getComponent: () => require('../../screens/auth/VerifyCodeScreen').VerifyCodeScreen,
    },
    PRIVACY_ROUTE,
  ],
  profileMissing: [
    {
      name: 'CreateProfile',
      getComponent: () => require('../../screens/auth/CreateProfileScreen').CreateProfileScreen,
    },
    PRIVACY_ROUTE,
  ],
  suspended: [
    {
      name: 'Suspended',
      getComponent: () => require('../../screens/profile/SuspendedScreen').SuspendedScreen,
    },
    {
      name: 'Appeal',
      getComponent: () => require('../../screens/profile/AppealScreen').AppealScreen,
    },
    ...ORDER_HISTORY_ROUTES,
    DELETE_ACCOUNT_ROUTE,
  ],
};
