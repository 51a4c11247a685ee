import { MINUTE_MS } from '@mapire/domain/time';
import { runCallable } from '@mapire/functions/src/core/runCallable.js';
import { z } from 'zod';
import { collectOutcomes, repeatInParallel, setUpServer } from '../../support/server.js';
import { createCitizen, createStaff } from '../../support/users.js';

const NOW = Date.parse('2027-01-08T12:00:00Z');
const VALID_INPUT = { text: ' hola ' };

const server = setUpServer();

const definition = {
  access: 'operator',
  schema: z.object({ text: z.string().trim() }),
  rateLimit: { maxCount: 1, windowMs: MINUTE_MS },
  handler: ({ caller, input }) => ({ uid: caller.uid, input }),
};

function callAs(user, data, now = NOW) {
  const request = { auth: user && { uid: user.uid, token: user.claims }, data };
  return runCallable('echoInput', definition, request, server.buildContext({ now }));
}

let operator;
beforeEach(async () => {
  operator = await createStaff(server, 'operator');
});

test('passes the caller and the parsed input to the handler', async () => {
  expect(await callAs(operator, VALID_INPUT)).toEqual({
    uid: operator.uid,
    input: { text: 'hola' },
  });
});

test('refuses a signed-out caller before invalid input', async () => {
  await expect(callAs(null, {})).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('refuses a missing role before invalid input', async () => {
  await expect(callAs(await createCitizen(server), {})).toBeRefusedWith('role_required');
});

describe('the rate limit', () => {
  test('refuses the call after maxCount', async () => {
    await callAs(operator, VALID_INPUT);
    await expect(callAs(operator, VALID_INPUT)).toBeRefusedWith('rate_limited');
  });

  test('admits at most maxCount of parallel calls', async () => {
    const outcomes = await collectOutcomes(
      repeatInParallel(3, () => callAs(operator, VALID_INPUT)),
    );
    const refusals = outcomes.filter((outcome) => outcome === 'rate_limited');
    expect(refusals.length).toBeGreaterThanOrEqual(2);
  });

  test('starts again in the next window', async () => {
    await callAs(operator, VALID_INPUT);
    expect(await callAs(operator, VALID_INPUT, NOW + MINUTE_MS)).toHaveProperty(
      'uid',
      operator.uid,
    );
  });

  test('does not count invalid input', async () => {
    await collectOutcomes([callAs(operator, {})]);
    expect(await callAs(operator, VALID_INPUT)).toHaveProperty('uid', operator.uid);
  });
});
