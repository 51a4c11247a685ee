import { lazy } from 'react';
import { IoLayersOutline, IoMegaphoneOutline, IoStatsChartOutline } from 'react-icons/io5';

export const REPORT_ROUTES = [
  {
    path: '/dashboard',
    titleKey: 'dashboard.title',
    icon: IoStatsChartOutline,
    role: 'operator',
    Component: lazy(() => import('../../pages/reports/DashboardPage.jsx')),
  },
  {
    path: '/reports',
    titleKey: 'reports.title',
    icon: IoMegaphoneOutline,
    role: 'operator',
    Component: lazy(() => import('../../pages/reports/ReportQueuePage.jsx')),
  },
  {
    path: '/outages',
    titleKey: 'outages.title',
    icon: IoLayersOutline,
    role: 'operator',
    Component: lazy(() => import('../../pages/reports/OutagesPage.jsx')),
  },
];
