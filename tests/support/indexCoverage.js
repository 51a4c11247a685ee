import { readFileSync } from 'node:fs';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment.js';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

const DECLARED_INDEXES = [
  ...indexes,
  ...fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: fieldIndexes }) =>
    fieldIndexes.map(({ queryScope, ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  ),
];

function listFieldKeys({ fields }) {
  return fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
}

function isServedByDeclaredIndexes(neededIndex) {
  const neededKeys = listFieldKeys(neededIndex);
  const candidates = DECLARED_INDEXES.filter(
    ({ collectionGroup, queryScope }) =>
      collectionGroup === neededIndex.collectionGroup && queryScope === neededIndex.queryScope,
  )
    .map(listFieldKeys)
    .filter((keys) => keys.every((key) => neededKeys.includes(key)));

  // Firestore merges indexes that end in the same sort fields when together they hold every filter.
  return neededKeys.some((_key, sortStartIndex) => {
    const filterKeys = neededKeys.slice(0, sortStartIndex);
    const sortKeys = neededKeys.slice(sortStartIndex);
    const mergedKeys = candidates
      .filter((keys) => keys.slice(-sortKeys.length).join() === sortKeys.join())
      .flat();
    return (
      !filterKeys.some((key) => key.endsWith('DESCENDING')) &&
      neededKeys.every((key) => mergedKeys.includes(key))
    );
  });
}

// Product search has equality filters only, which the automatic single-field indexes serve.
function isProductSearch({ fields }) {
  return (
    fields.some(({ fieldPath }) => fieldPath.startsWith('searchTokens.')) &&
    fields.every(({ order }) => order === 'ASCENDING')
  );
}

/** Throws when a query of `projectId` needed an index that firestore.indexes.json lacks. */
export async function assertIndexCoverage(projectId) {
  const { host, ports } = TEST_ENVIRONMENT;
  const database = `projects/${projectId}/databases/(default)`;
  const response = await fetch(
    `http://${host}:${ports.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`,
  );
  const { reports = [] } = await response.json();

  const missingIndexes = reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.split('/')[5],
      queryScope,
      fields,
    }))
    .filter((index) => !isProductSearch(index) && !isServedByDeclaredIndexes(index));
  if (missingIndexes.length > 0) {
    throw new Error(
      `firestore.indexes.json lacks:\n${missingIndexes.map((index) => JSON.stringify(index)).join('\n')}`,
    );
  }
}
