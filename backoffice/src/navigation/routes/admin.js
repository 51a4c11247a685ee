import { lazy } from 'react';
import {
  IoBulbOutline,
  IoFlagOutline,
  IoIdCardOutline,
  IoPeopleOutline,
  IoReaderOutline,
} from 'react-icons/io5';

export const ADMIN_ROUTES = [
  {
    path: '/abuse-reports',
    titleKey: 'admin.abuse.title',
    icon: IoFlagOutline,
    Component: lazy(() => import('../../pages/admin/AbuseReportsPage.jsx')),
  },
  {
    path: '/feedback',
    titleKey: 'admin.feedback.title',
    icon: IoBulbOutline,
    Component: lazy(() => import('../../pages/admin/FeedbackPage.jsx')),
  },
  {
    path: '/accounts',
    titleKey: 'admin.accounts.title',
    icon: IoIdCardOutline,
    Component: lazy(() => import('../../pages/admin/AccountsPage.jsx')),
  },
  {
    path: '/staff',
    titleKey: 'admin.staff.title',
    icon: IoPeopleOutline,
    Component: lazy(() => import('../../pages/admin/StaffPage.jsx')),
  },
  {
    path: '/audit-log',
    titleKey: 'admin.audit.title',
    icon: IoReaderOutline,
    Component: lazy(() => import('../../pages/admin/AuditLogPage.jsx')),
  },
].map((route) => ({ ...route, role: 'admin' }));
