import { replaceFirstPage } from './replaceFirstPage';

const PAGING = { pageSize: 2, getCursor: ({ updatedAt, id }) => [new Date(updatedAt), id] };

const buildItems = (ids) => [...ids].map((id) => ({ id, updatedAt: 1 }));
const joinIds = ({ loadedItems }) => loadedItems.map(({ id }) => id).join('');

const loadedList = { loadedItems: buildItems('abcd'), hasNextPage: false };

test.each([
  ['a new first item pushes the last one onto the later pages', 'xa', 'xabcd'],
  ['a removed item pulls one up from the later pages', 'bc', 'bcd'],
  ['an item of a later page moves to the top', 'da', 'dabc'],
])('lists each item once when %s', (_change, firstPageIds, expectedIds) => {
  expect(joinIds(replaceFirstPage(loadedList, buildItems(firstPageIds), PAGING))).toBe(expectedIds);
});

test('an item of a later page keeps its identity when another is inserted', () => {
  const { loadedItems } = replaceFirstPage(loadedList, buildItems('xa'), PAGING);
  expect(loadedItems.at(-1)).toBe(loadedList.loadedItems.at(-1));
});

test.each([
  ['holds only new items', buildItems('xy')],
  ['is not full', buildItems('a')],
  ['ends in an item that has moved', [...buildItems('a'), { id: 'd', updatedAt: 2 }]],
])('discards the later pages when the first page %s', (_state, firstPage) => {
  expect(replaceFirstPage(loadedList, firstPage, PAGING)).toBeNull();
});
