import { lazy } from 'react';
import { IoReceiptOutline, IoTrendingUp } from 'react-icons/io5';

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
];
