import { COVERAGE_PATH, MARKET_FILTERS } from '@mapire/domain/catalogue';
import { collection, doc, documentId, orderBy, query, where } from 'firebase/firestore';
import { fetchSource } from './firestore';

export const PRODUCT_LISTS_QUERY_KEY = ['products', 'list'];

function buildActiveProductsQuery(db, filter) {
  const fields = { active: true, ...MARKET_FILTERS[filter].fields };
  return query(
    collection(db, 'products'),
    ...Object.entries(fields).map(([field, value]) => where(field, '==', value)),
  );
}

function defineDocumentsQuery(collectionName, ids) {
  const uniqueIds = [...new Set(ids)].sort();
  return {
    queryKey: [collectionName, 'byId', uniqueIds],
    buildSource: (db) =>
      query(collection(db, collectionName), where(documentId(), 'in', uniqueIds)),
  };
}

/** Newest product first. `filter` is a key of MARKET_FILTERS. */
export function defineProductListQuery(filter) {
  return {
    queryKey: [...PRODUCT_LISTS_QUERY_KEY, filter],
    isEssential: filter === 'all',
    buildSource: (db) =>
      query(
        buildActiveProductsQuery(db, filter),
        orderBy('createdAt', 'desc'),
        orderBy(documentId(), 'desc'),
      ),
    getCursor: (product) => [new Date(product.createdAt), product.id],
  };
}

/** Ordered by ID: any other order would need a composite index for each token. */
export function defineProductSearchQuery(filter, searchTerms) {
  return {
    queryKey: [...PRODUCT_LISTS_QUERY_KEY, filter, { searchTerms }],
    isPersisted: false,
    buildSource: (db) =>
      query(
        buildActiveProductsQuery(db, filter),
        ...searchTerms.map((term) => where(`searchTokens.${term}`, '==', true)),
        orderBy(documentId()),
      ),
    getCursor: (product) => [product.id],
  };
}

export function defineProductQuery(productId) {
  return {
    queryKey: ['products', 'detail', productId],
    buildSource: (db) => doc(db, 'products', productId),
  };
}

/** Takes 1 to 30 distinct IDs. */
export function defineProductsQuery(productIds) {
  return { ...defineDocumentsQuery('products', productIds), isPersisted: false };
}

export function fetchProducts({ db }, productIds) {
  return fetchSource(defineProductsQuery(productIds).buildSource(db));
}

/** Takes 1 to 30 distinct IDs. */
export function defineMerchantsQuery(merchantIds) {
  return defineDocumentsQuery('merchants', merchantIds);
}

export function defineCoverageQuery() {
  return { queryKey: ['coverage'], buildSource: (db) => doc(db, COVERAGE_PATH) };
}
