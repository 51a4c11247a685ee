import { lazy } from 'react';
import { IoHourglassOutline, IoReceiptOutline, IoTrendingUp } from 'react-icons/io5';

export const PAYMENT_ROUTES = [
  {
    path: '/rate',
    titleKey: 'rates.title',
    icon: IoTrendingUp,
    role: 'catalogue_admin',
    Component: lazy(() => import('../../pages/rates/RatePage.jsx')),
  },
  {
    path: '/services',
    titleKey: 'billers.pageTitle',
    icon: IoReceiptOutline,
    role: 'catalogue_admin',
    Component: lazy(() => import('../../pages/billers/ServicePaymentsPage.jsx')),
  },
  {
    path: '/stalled-payments',
    titleKey: 'payments.title',
    icon: IoHourglassOutline,
    role: 'catalogue_admin',
    Component: lazy(() => import('../../pages/payments/StalledPaymentsPage.jsx')),
  },
];
