import { lazy } from 'react';
import { IoMegaphoneOutline } from 'react-icons/io5';

export const REPORT_ROUTES = [
  {
    path: '/reports',
    titleKey: 'reports.title',
    icon: IoMegaphoneOutline,
    role: 'operator',
    Component: lazy(() => import('../../pages/reports/ReportQueuePage.jsx')),
  },
];
