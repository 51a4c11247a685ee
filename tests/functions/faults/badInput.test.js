import { ERROR_MESSAGES } from '@mapire/domain/errors';
import * as definitions from '@mapire/functions/src/definitions.js';
import { createUser } from '../../../dev/seed/createUser.js';
import { listAllSnapshots } from '../../support/listAllSnapshots.js';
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
  /^listOutageReports\.afterReportId$/,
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

function listBadInputs(name, listBadValues) {
  return listValidInputs(name).flatMap((input) =>
    listFields(input).flatMap(({ path, value }) =>
      listBadValues(`${name}.${path}`, value).map((badValue) => ({
        description: `${name}.${path} = ${String(badValue).slice(0, 40)}`,
        input: replaceField(input, path, badValue),
      })),
    ),
  );
}

/** An admin with a profile has every `access`. */
function createCaller(server) {
  return createUser(server, {
    contact: createPhoneNumber(),
    profile: buildProfile(),
    roles: ['admin'],
  });
}

async function listDocumentVersions(db) {
  return (await listAllSnapshots(db)).map(({ ref, updateTime }) => [ref.path, updateTime]);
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

describe.each([
  ['a wrong type', listWrongTypes],
  ['a missing value', listMissingValues],
  ['a malformed ID', listMalformedIds],
  ['an oversized value', listOversizedValues],
])('%s', (_description, listBadValues) => {
  const server = setUpServer();

  test('is rejected in every field of every schema', () => {
    const acceptedInputs = CALLABLE_NAMES.flatMap((name) =>
      listBadInputs(name, listBadValues).filter(
        ({ input }) => definitions[name].schema.safeParse(input).success,
      ),
    );
    expect(acceptedInputs.map(({ description }) => description)).toEqual([]);
  });

  test('makes every callable refuse with a reason and write nothing', async () => {
    const caller = await createCaller(server);
    const initialVersions = await listDocumentVersions(server.db);

    const calls = CALLABLE_NAMES.flatMap((name) =>
      listBadInputs(name, listBadValues)
        .slice(0, 1)
        .map(({ input }) => server.call(name, caller, input)),
    );

    expect(new Set(await collectOutcomes(calls))).toEqual(new Set(['invalid_input']));
    expect(await listDocumentVersions(server.db)).toEqual(initialVersions);
  });
});

describe('the ID of an absent document', () => {
  const server = setUpServer();

  test('gives a result or a translated refusal in every callable', async () => {
    const sharedCaller = await createCaller(server);
    const failures = [];
    for (const name of CALLABLE_NAMES) {
      // A callable with "account" access can end its caller's session.
      const caller =
        definitions[name].access === 'account' ? await createCaller(server) : sharedCaller;
      const [input] = listValidInputs(name);
      const [outcome] = await collectOutcomes([server.call(name, caller, input)]);
      if (outcome !== 'success' && !ERROR_MESSAGES[outcome]) failures.push(`${name}: ${outcome}`);
    }
    expect(failures).toEqual([]);
  });
});
