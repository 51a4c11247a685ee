import { CHAT_ROUTES, CHAT_TABS } from './chat';
import { CONTENT_ROUTES } from './content';
import { HELP_ROUTES } from './help';
import { MARKET_ROUTES, MARKET_TABS } from './market';
import { ORDER_ROUTES } from './orders';
import { PAYMENT_ROUTES } from './payments';
import { PROFILE_ROUTES } from './profile';
import { REPORT_ROUTES } from './reports';

// A route is `{ name, getComponent, path?, getId? }`. `path` makes it a deep link, and
// `getComponent` defers loading the screen's code until it is first shown.

export const TAB_ROUTES = [
  {
    name: 'Home',
    path: '',
    focusedIcon: 'home',
    icon: 'home-outline',
    getComponent: () => require('../../screens/home/HomeScreen').HomeScreen,
  },
  {
    name: 'Reports',
    path: 'reports',
    focusedIcon: 'megaphone',
    icon: 'megaphone-outline',
    getComponent: () => require('../../screens/reports/ReportListScreen').ReportListScreen,
  },
  ...MARKET_TABS,
  ...CHAT_TABS,
  {
    name: 'Profile',
    path: 'profile',
    focusedIcon: 'person',
    icon: 'person-outline',
    getComponent: () => require('../../screens/profile/ProfileScreen').ProfileScreen,
  },
];

export const STACK_ROUTES = [
  ...REPORT_ROUTES,
  ...CHAT_ROUTES,
  ...CONTENT_ROUTES,
  ...HELP_ROUTES,
  ...MARKET_ROUTES,
  ...ORDER_ROUTES,
  ...PAYMENT_ROUTES,
  ...PROFILE_ROUTES,
];
