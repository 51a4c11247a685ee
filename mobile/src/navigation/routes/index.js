import { REPORT_ROUTES } from './reports';

// A route is `{ name, getComponent, path?, getId? }`. `path` makes it a deep link, and
// `getComponent` defers loading the screen's code until it is first shown.

export const TAB_ROUTES = [
  {
    name: 'Home',
    path: '',
    icon: 'home',
    getComponent: () => require('../../screens/home/HomeScreen').HomeScreen,
  },
  {
    name: 'Reports',
    path: 'reports',
    icon: 'megaphone',
    getComponent: () => require('../../screens/reports/ReportListScreen').ReportListScreen,
  },
  {
    name: 'Profile',
    path: 'profile',
    icon: 'person',
    getComponent: () => require('../../screens/profile/ProfileScreen').ProfileScreen,
  },
];

export const STACK_ROUTES = [...REPORT_ROUTES];
