import { lazy } from 'react';
import { IoCubeOutline } from 'react-icons/io5';

export const ORDER_ROUTES = [
  {
    path: '/orders',
    titleKey: 'orders.title',
    icon: IoCubeOutline,
    role: 'catalogue_admin',
    Component: lazy(() => import('../../pages/orders/OrderBoardPage.jsx')),
  },
];
