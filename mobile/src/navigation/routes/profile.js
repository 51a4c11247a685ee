export const PRIVACY_ROUTE = {
  name: 'Privacy',
  path: 'privacy',
  getComponent: () => require('../../screens/privacy/PrivacyScreen').PrivacyScreen,
};

export const DELETE_ACCOUNT_ROUTE = {
  name: 'DeleteAccount',
  path: 'delete-account',
  getComponent: () => require('../../screens/profile/DeleteAccountScreen').DeleteAccountScreen,
};

export const PROFILE_ROUTES = [
  {
    name: 'PersonalData',
    path: 'personal-data',
    getComponent: () => require('../../screens/profile/PersonalDataScreen').PersonalDataScreen,
  },
  {
    name: 'AddContact',
    getComponent: () => require('../../screens/profile/AddContactScreen').AddContactScreen,
  },
  {
    name: 'VerifyContact',
    getComponent: () => require('../../screens/profile/VerifyContactScreen').VerifyContactScreen,
  },
  {
    name: 'IndigenousProfile',
    path: 'indigenous-profile',
    getComponent: () =>
      require('../../screens/profile/IndigenousProfileScreen').IndigenousProfileScreen,
  },
  {
    name: 'NotificationSettings',
    path: 'notification-settings',
    getComponent: () =>
      require('../../screens/profile/NotificationSettingsScreen').NotificationSettingsScreen,
  },
  {
    name: 'Feedback',
    path: 'feedback',
    getComponent: () => require('../../screens/profile/FeedbackScreen').FeedbackScreen,
  },
  PRIVACY_ROUTE,
  DELETE_ACCOUNT_ROUTE,
];
