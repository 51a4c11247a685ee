import { ERROR_MESSAGES, getRefusal } from '@mapire/domain/errors';
import * as definitions from '@mapire/functions/src/definitions.js';
import { createUser } from '../../../dev/seed/createUser.js';
import { collectOutcomes, setUpServer } from '../../support/server.js';
import { buildProfile, createPhoneNumber } from '../../support/users.js';
import { CITIZEN_INPUTS } from './badInput/citizenInputs.js';
import { listFields, listSchemaPaths, replaceField } from './badInput/inputFields.js';
import { STAFF_INPUTS } from './badInput/staffInputs.js';

const CALLABLE_NAMES = Object.keys(definitions).filter((name) => !definitions[name].schedule);
const VALID_INPUTS = { ...CITIZEN_INPUTS, ...STAFF_INPUTS };

// The patterns match "callable.path". They are independent of the schemas that they check.
const OPTIONAL_FIELD_PATTERNS = [
  /^(addContact|verifyOtp)\.requestId$/,
  /^exportReports\.(afterReportId|filters\.(?!status))/,
  /^markNotificationsRead\./,
  /^placeOrder\.(discountCode|financing|paymentChoice|deliveryAddress\.neighbourhood)$/,
  /^saveBiller\.contractHint$/,
  /^saveCourse\.coverUrl$/,
  /^saveMediaItem\.(description|thumbUrl)$/,
  /^saveProduct\.keywords$/,
  /^submitReport\.originalReportId$/,
];
const NULLABLE_FIELD_PATTERNS = [/\.video\.sizeBytes$/];
const ID_FIELD_PATTERNS = [/(\.id|Id|Ids\.0)$/, /\.(code|date|discountCode|functionName|zone)$/];

// These schemas list the wallet variant of `paymentChoice`, and then refine it away.
const UNREACHABLE_FIELDS = [
  'payOrder.paymentChoice.amountUsdCents',
  'placeOrder.paymentChoice.amountUsdCents',
];

const WRONG_VALUES_BY_TYPE = {
  string: [7, true, ['a'], { a: 1 }],
  number: ['7', true, [7], 0.5, NaN],
  boolean: ['true', 1],
  array: ['a', 7, { length: 1 }],
  object: ['a', 7, []],
};

const server = setUpServer();

const getType = (value) => (Array.isArray(value) ? 'array' : typeof value);
const listValidInputs = (name) => [VALID_INPUTS[name] ?? []].flat();
const matchesAny = (patterns, text) => patterns.some((pattern) => pattern.test(text));

function listWrongTypes(_fieldName, value) {
  return WRONG_VALUES_BY_TYPE[getType(value)];
}

function listMissingValues(fieldName) {
  if (matchesAny(OPTIONAL_FIELD_PATTERNS, fieldName)) return [];
  return matchesAny(NULLABLE_FIELD_PATTERNS, fieldName) ? [undefined] : [undefined, null];
}

function listMalformedIds(fieldName, value) {
  // Firestore reads "/" as a path separator, and reserves ".." and "__name__".
  return matchesAny(ID_FIELD_PATTERNS, fieldName) ? [`${value}/a/b`, '/', '..', '__name__'] : [];
}

function listOversizedValues(_fieldName, value) {
  if (typeof value === 'string') return [value.padEnd(10_000, value.at(-1))];
  if (typeof value === 'number') return [Number.MAX_SAFE_INTEGER, Number.MIN_SAFE_INTEGER];
  return Array.isArray(value) ? [Array(2000).fill(value[0])] : [];
}

function listBadCalls(name, listBadValues) {
  return listValidInputs(name).flatMap((input) =>
    listFields(input).flatMap(({ path, value }) =>
      listBadValues(`${name}.${path}`, value).map((badValue) => ({
        path,
        badValue,
        input: replaceField(input, path, badValue),
      })),
    ),
  );
}

/** An admin with a profile has every `access`. */
function createCaller() {
  return createUser(server, {
    contact: createPhoneNumber(),
    profile: buildProfile(),
    roles: ['admin'],
  });
}

/** Describes each bad call of `name` that is not refused as invalid. */
async function listUnrefusedCalls(caller, name, listBadValues) {
  const descriptions = listBadCalls(name, listBadValues).map(async ({ path, badValue, input }) => {
    const refusal = await server.call(name, caller, input).then(() => null, getRefusal);
    const isRefused = refusal?.reason === 'invalid_input';
    return isRefused ? [] : [`${name}.${path} = ${String(badValue).slice(0, 40)}`];
  });
  return (await Promise.all(descriptions)).flat();
}

async function listDocumentVersions(parent) {
  const collections = await parent.listCollections();
  const refs = (await Promise.all(collections.map((ref) => ref.listDocuments()))).flat();
  const versionLists = refs.map(async (ref) => [
    [ref.path, (await ref.get()).updateTime],
    ...(await listDocumentVersions(ref)),
  ]);
  return (await Promise.all(versionLists)).flat();
}

describe.each(CALLABLE_NAMES)('the sample inputs of %s', (name) => {
  const { schema } = definitions[name];

  test('exist and are valid', () => {
    expect(listValidInputs(name)).not.toEqual([]);
    listValidInputs(name).forEach((input) => expect(schema.safeParse(input).error).toBeUndefined());
  });

  test('hold every field of the schema', () => {
    const paths = listValidInputs(name).flatMap((input) =>
      listFields(input).map(({ path }) => path),
    );
    const isUncovered = (path) =>
      !paths.includes(path) && !UNREACHABLE_FIELDS.includes(`${name}.${path}`);
    expect(listSchemaPaths(schema).filter(isUncovered)).toEqual([]);
  });
});

test.each([
  ['a wrong type', listWrongTypes],
  ['a missing field', listMissingValues],
  ['a malformed ID', listMalformedIds],
  ['an oversized value', listOversizedValues],
])('every callable refuses %s and writes nothing', async (_description, listBadValues) => {
  const caller = await createCaller();
  const initialVersions = await listDocumentVersions(server.db);

  const unrefusedCalls = [];
  for (const name of CALLABLE_NAMES) {
    unrefusedCalls.push(...(await listUnrefusedCalls(caller, name, listBadValues)));
  }

  expect(unrefusedCalls).toEqual([]);
  expect(await listDocumentVersions(server.db)).toEqual(initialVersions);
});

test('every callable answers IDs of absent documents with a result or a translated reason', async () => {
  const sharedCaller = await createCaller();
  const failures = [];
  for (const name of CALLABLE_NAMES) {
    // A callable with "account" access can end its caller's session.
    const caller = definitions[name].access === 'account' ? await createCaller() : sharedCaller;
    const [outcome] = await collectOutcomes([server.call(name, caller, listValidInputs(name)[0])]);
    if (outcome !== 'success' && !ERROR_MESSAGES[outcome]) failures.push(`${name}: ${outcome}`);
  }
  expect(failures).toEqual([]);
});
