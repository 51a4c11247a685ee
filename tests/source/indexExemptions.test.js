import { readFileSync } from 'node:fs';
import { listSourceNodes, listStringValues } from '../support/sourceCode.js';

const { fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

// A subfield inherits the exemption of its map. The emulator runs such a query, and deployed
// Firestore refuses it.
test('no query uses a subfield of a map that is exempt from indexing', () => {
  const exemptPaths = fieldOverrides
    .filter(({ indexes }) => indexes.length === 0)
    .map(({ fieldPath }) => fieldPath);
  const queriedPaths = ['functions/src', 'mobile/src/api', 'backoffice/src']
    .flatMap(listSourceNodes)
    .filter(({ callee }) => ['where', 'orderBy'].includes((callee?.property ?? callee)?.name))
    .flatMap((call) => listStringValues(call.arguments[0]));

  const isExempt = (path) => exemptPaths.some((exemptPath) => path.startsWith(`${exemptPath}.`));
  expect(queriedPaths.filter(isExempt)).toEqual([]);
});
