import { IoHourglassOutline, IoReceiptOutline, IoTrendingUp } from 'react-icons/io5';
import { ServicePaymentsPage } from '../../pages/billers/ServicePaymentsPage.jsx';
import { StalledPaymentsPage } from '../../pages/payments/StalledPaymentsPage.jsx';
import { RatePage } from '../../pages/rates/RatePage.jsx';

export const PAYMENT_ROUTES = [
  {
    path: '/rate',
    titleKey: 'rates.title',
    icon: IoTrendingUp,
    role: 'catalogue_admin',
    Component: RatePage,
  },
  {
    path: '/services',
    titleKey: 'billers.pageTitle',
    icon: IoReceiptOutline,
    role: 'catalogue_admin',
    Component: ServicePaymentsPage,
  },
  {
    path: '/stalled-payments',
    titleKey: 'payments.title',
    icon: IoHourglassOutline,
    role: 'catalogue_admin',
    Component: StalledPaymentsPage,
  },
];
