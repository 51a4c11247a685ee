import { lazy } from 'react';
import {
  IoBicycleOutline,
  IoPricetagsOutline,
  IoStorefrontOutline,
  IoTicketOutline,
} from 'react-icons/io5';

export const CATALOGUE_ROUTES = [
  {
    path: '/products',
    titleKey: 'catalogue.products.title',
    icon: IoPricetagsOutline,
    role: 'catalogue_admin',
    Component: lazy(() => import('../../pages/catalogue/ProductsPage.jsx')),
  },
  {
    path: '/merchants',
    titleKey: 'catalogue.merchants.title',
    icon: IoStorefrontOutline,
    role: 'catalogue_admin',
    Component: lazy(() => import('../../pages/catalogue/MerchantsPage.jsx')),
  },
  {
    path: '/discount-codes',
    titleKey: 'catalogue.codes.title',
    icon: IoTicketOutline,
    role: 'catalogue_admin',
    Component: lazy(() => import('../../pages/catalogue/DiscountCodesPage.jsx')),
  },
  {
    path: '/coverage',
    titleKey: 'catalogue.coverage.title',
    icon: IoBicycleOutline,
    role: 'catalogue_admin',
    Component: lazy(() => import('../../pages/catalogue/CoveragePage.jsx')),
  },
];
