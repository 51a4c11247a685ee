import {
  IoBulbOutline,
  IoFlagOutline,
  IoIdCardOutline,
  IoPeopleOutline,
  IoReaderOutline,
} from 'react-icons/io5';
import { AbuseReportsPage } from '../../pages/admin/AbuseReportsPage.jsx';
import { AccountsPage } from '../../pages/admin/AccountsPage.jsx';
import { AuditLogPage } from '../../pages/admin/AuditLogPage.jsx';
import { FeedbackPage } from '../../pages/admin/FeedbackPage.jsx';
import { StaffPage } from '../../pages/admin/StaffPage.jsx';

export const ADMIN_ROUTES = [
  {
    path: '/abuse-reports',
    titleKey: 'admin.abuse.title',
    icon: IoFlagOutline,
    Component: AbuseReportsPage,
  },
  {
    path: '/feedback',
    titleKey: 'admin.feedback.title',
    icon: IoBulbOutline,
    Component: FeedbackPage,
  },
  {
    path: '/accounts',
    titleKey: 'admin.accounts.title',
    icon: IoIdCardOutline,
    Component: AccountsPage,
  },
  {
    path: '/staff',
    titleKey: 'admin.staff.title',
    icon: IoPeopleOutline,
    Component: StaffPage,
  },
  {
    path: '/audit-log',
    titleKey: 'admin.audit.title',
    icon: IoReaderOutline,
    Component: AuditLogPage,
  },
].map((route) => ({ ...route, role: 'admin' }));
