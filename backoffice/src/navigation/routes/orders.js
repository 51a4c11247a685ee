import { IoCubeOutline } from 'react-icons/io5';
import { OrderBoardPage } from '../../pages/orders/OrderBoardPage.jsx';

export const ORDER_ROUTES = [
  {
    path: '/orders',
    titleKey: 'orders.title',
    icon: IoCubeOutline,
    role: 'catalogue_admin',
    Component: OrderBoardPage,
  },
];
