import { lazy } from 'react';
import { IoLayersOutline, IoMegaphoneOutline, IoStatsChartOutline } from 'react-icons/io5';
import { OutagesPage } from '../../pages/reports/OutagesPage.jsx';
import { ReportQueuePage } from '../../pages/reports/ReportQueuePage.jsx';

export const REPORT_ROUTES = [
  {
    path: '/dashboard',
    titleKey: 'dashboard.title',
    icon: IoStatsChartOutline,
    role: 'operator',
    // Only this page is lazy, for the size of its charts: a lazy page fails to open offline.
    Component: lazy(() => import('../../pages/reports/DashboardPage.jsx')),
  },
  {
    path: '/reports',
    titleKey: 'reports.title',
    icon: IoMegaphoneOutline,
    role: 'operator',
    Component: ReportQueuePage,
  },
  {
    path: '/outages',
    titleKey: 'outages.title',
    icon: IoLayersOutline,
    role: 'operator',
    Component: OutagesPage,
  },
];
