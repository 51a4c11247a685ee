import {
  IoBicycleOutline,
  IoPricetagsOutline,
  IoStorefrontOutline,
  IoTicketOutline,
} from 'react-icons/io5';
import { CoveragePage } from '../../pages/catalogue/CoveragePage.jsx';
import { DiscountCodesPage } from '../../pages/catalogue/DiscountCodesPage.jsx';
import { MerchantsPage } from '../../pages/catalogue/MerchantsPage.jsx';
import { ProductsPage } from '../../pages/catalogue/ProductsPage.jsx';

export const CATALOGUE_ROUTES = [
  {
    path: '/products',
    titleKey: 'catalogue.products.title',
    icon: IoPricetagsOutline,
    role: 'catalogue_admin',
    Component: ProductsPage,
  },
  {
    path: '/merchants',
    titleKey: 'catalogue.merchants.title',
    icon: IoStorefrontOutline,
    role: 'catalogue_admin',
    Component: MerchantsPage,
  },
  {
    path: '/discount-codes',
    titleKey: 'catalogue.codes.title',
    icon: IoTicketOutline,
    role: 'catalogue_admin',
    Component: DiscountCodesPage,
  },
  {
    path: '/coverage',
    titleKey: 'catalogue.coverage.title',
    icon: IoBicycleOutline,
    role: 'catalogue_admin',
    Component: CoveragePage,
  },
];
