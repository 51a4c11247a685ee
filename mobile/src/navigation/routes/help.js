export const HELP_ROUTES = [
  {
    name: 'Help',
    path: 'help',
    getComponent: () => require('../../screens/help/HelpScreen').HelpScreen,
  },
  {
    name: 'Faqs',
    path: 'faqs',
    getComponent: () => require('../../screens/help/FaqScreen').FaqScreen,
  },
  {
    name: 'Inbox',
    path: 'inbox',
    getComponent: () => require('../../screens/inbox/InboxScreen').InboxScreen,
  },
];
