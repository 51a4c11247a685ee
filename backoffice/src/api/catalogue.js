import { COVERAGE_PATH, parseSearchTerms } from '@mapire/domain/catalogue';
import { collection, doc, documentId, limit, orderBy, query, where } from 'firebase/firestore';

const MAX_MERCHANT_OPTION_COUNT = 500;
const NEWEST_FIRST = [orderBy('createdAt', 'desc'), orderBy(documentId(), 'desc')];

/** The field values of the products in each status filter. */
export const PRODUCT_STATUS_FILTERS = {
  active: { active: true },
  sold_out: { active: true, stock: 0 },
  hidden: { active: false },
};

const getNewestFirstCursor = ({ createdAt, id }) => [new Date(createdAt), id];

/** A search is ordered by ID: any other order would need a composite index for each token. */
export function defineProductsQuery({ status, category, merchantId, search }) {
  const searchTerms = parseSearchTerms(search ?? '');
  const isSearch = searchTerms.length > 0;
  const equalities = [
    ...Object.entries(PRODUCT_STATUS_FILTERS[status] ?? {}),
    ...Object.entries({ category, merchantId }).filter(([, value]) => value),
    ...searchTerms.map((term) => [`searchTokens.${term}`, true]),
  ];

  return {
    queryKey: ['products', equalities],
    buildSource: (db) =>
      query(
        collection(db, 'products'),
        ...equalities.map(([field, value]) => where(field, '==', value)),
        ...(isSearch ? [orderBy(documentId())] : NEWEST_FIRST),
      ),
    getCursor: isSearch ? ({ id }) => [id] : getNewestFirstCursor,
  };
}

export const MERCHANTS_QUERY = {
  queryKey: ['merchants', 'list'],
  buildSource: (db) =>
    query(collection(db, 'merchants'), orderBy('sortName'), orderBy(documentId())),
  getCursor: ({ sortName, id }) => [sortName, id],
};

export const MERCHANT_OPTIONS_QUERY = {
  queryKey: ['merchants', 'options'],
  buildSource: (db) => query(MERCHANTS_QUERY.buildSource(db), limit(MAX_MERCHANT_OPTION_COUNT)),
};

export const DISCOUNT_CODES_QUERY = {
  queryKey: ['discountCodes', 'list'],
  buildSource: (db) => query(collection(db, 'discountCodes'), ...NEWEST_FIRST),
  getCursor: getNewestFirstCursor,
};

export function defineDiscountCodeOrdersQuery(code) {
  return {
    queryKey: ['discountCodes', 'orders', code],
    pageSize: 5,
    buildSource: (db) =>
      query(collection(db, 'orders'), where('discountCode', '==', code), ...NEWEST_FIRST),
    getCursor: getNewestFirstCursor,
  };
}

export const COVERAGE_QUERY = {
  queryKey: ['coverage'],
  buildSource: (db) => doc(db, COVERAGE_PATH),
};
