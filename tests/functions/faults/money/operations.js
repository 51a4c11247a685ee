import { randomUUID } from 'node:crypto';
import { getRefusal } from '@mapire/domain/errors';
import { DAY_MS } from '@mapire/domain/time';
import fc from 'fast-check';
import { seedRate } from '../../../support/money.js';
import { repeatInParallel } from '../../../support/server.js';
import { callWithFault, FAULTS, runJobWithFault } from './faults.js';
import { cancelExpiredOrders } from './orderModel.js';
import { ORDER_REQUESTS } from './orderRequests.js';
import { settlePayment } from './paymentModel.js';
import { USD_TO_VES_RATES } from './seedModel.js';
import { SERVICE_REQUESTS } from './serviceRequests.js';

async function getReply(simulation, request, fault) {
  try {
    const result = await callWithFault(simulation, request, fault);
    const outcome = result?.isExpired ? 'expired' : 'success';
    return { outcome, orderId: result?.orderId, paymentId: result?.paymentId };
  } catch (error) {
    if (!getRefusal(error)) throw error;
    return { outcome: getRefusal(error).reason };
  }
}

/** Resolves to the reply, which must be the same for every parallel copy. */
async function sendCopies(simulation, request, fault) {
  const [reply, ...otherReplies] = await Promise.all(
    repeatInParallel(fault.copyCount ?? 1, () => getReply(simulation, request, fault)),
  );
  otherReplies.forEach((otherReply) => expect(otherReply).toEqual(reply));
  return reply;
}

async function sendExpiredRequest(simulation, request) {
  const { functionName, user, input } = request;
  const expiry = { functionName: 'expirePaymentRequest', user, input: { ...input, functionName } };
  await callWithFault(simulation, expiry, FAULTS.none);
  const { outcome } = await getReply(simulation, request, FAULTS.none);
  expect(outcome).toBe('expired');
  return outcome;
}

async function sendNewRequest(simulation, request, fault) {
  const { refusals, updateModel } = request;
  const expectedReasons = Object.keys(refusals).filter((reason) => refusals[reason]);
  const reply = await sendCopies(simulation, request, fault);
  expect(expectedReasons.length > 0 ? expectedReasons : ['success']).toContain(reply.outcome);

  if (reply.outcome === 'success') {
    const payment = updateModel(reply);
    if (payment) settlePayment(payment, fault);
    simulation.model.acceptedRequests.push({ request, reply, payment });
  }
  return reply.outcome;
}

/**
 * `buildRequest(model, values)` returns `{ user, input, refusals, updateModel }`, or null when
 * nothing can be its target. `refusals` maps each reason to whether the model predicts it.
 * `updateModel(reply)` applies an accepted request and returns the payment that it adds, if any.
 */
function defineRequestOperation(functionName, { weight, parameters, buildRequest }) {
  function runRequest(simulation, values, fault) {
    const fields = buildRequest(simulation.model, values);
    if (!fields) return null;
    const input = { ...fields.input, requestId: randomUUID() };
    const request = { ...fields, functionName, input };
    return fault.isExpiredFirst && 'paymentChoice' in input
      ? sendExpiredRequest(simulation, request)
      : sendNewRequest(simulation, request, fault);
  }
  return [functionName, { weight, parameters, run: runRequest }];
}

function defineJobOperation(jobName, weight, updateModel) {
  async function runJobCopies(simulation, _values, fault) {
    await Promise.all(
      repeatInParallel(fault.copyCount ?? 1, () => runJobWithFault(simulation, jobName, fault)),
    );
    if (!fault.isCrash) updateModel?.(simulation.model, fault);
    return 'success';
  }
  return [jobName, { weight, run: runJobCopies }];
}

/** The phone lost the reply to one of the latest accepted requests, and sends it again. */
const resendRequest = {
  weight: 7,
  parameters: { offset: fc.nat(7) },
  async run(simulation, { offset }, fault) {
    const { request, reply, payment } = simulation.model.acceptedRequests.at(-1 - offset) ?? {};
    if (!request) return null;
    expect(await sendCopies(simulation, request, fault)).toEqual(reply);
    if (payment) settlePayment(payment, fault);
    return 'success';
  },
};

/** After 29 days a new instalment needs its reminder, and after 40 it is overdue. */
const advanceDate = {
  weight: 2,
  parameters: {
    dayCount: fc.constantFrom(1, 29, 40),
    usdToVes: fc.constantFrom(...USD_TO_VES_RATES),
  },
  async run({ server, model }, { dayCount, usdToVes }) {
    Object.assign(model, { now: model.now + dayCount * DAY_MS, usdToVes });
    await seedRate(server, usdToVes, model.now);
    return 'success';
  },
};

/**
 * `run(simulation, values, fault)` applies an operation to the server and to the model. It resolves
 * to the outcome, or to null when the operation does not apply in the model's state.
 */
export const OPERATIONS = {
  resendRequest,
  advanceDate,
  ...Object.fromEntries([
    ...Object.entries({ ...ORDER_REQUESTS, ...SERVICE_REQUESTS }).map(([name, definition]) =>
      defineRequestOperation(name, definition),
    ),
    defineJobOperation('reconcilePayments', 4, (model, fault) =>
      model.payments.forEach((payment) => settlePayment(payment, fault)),
    ),
    defineJobOperation('cancelExpiredOrders', 2, cancelExpiredOrders),
    defineJobOperation('markOverdueInstalments', 1),
    defineJobOperation('sendInstalmentReminders', 1),
  ]),
};

const faultNameArbitrary = fc.oneof(
  ...Object.entries(FAULTS).map(([name, { weight }]) => ({ weight, arbitrary: fc.constant(name) })),
);

export const operationArbitrary = fc.oneof(
  ...Object.entries(OPERATIONS).map(([name, { weight, parameters }]) => ({
    weight,
    arbitrary: fc.record({ name: fc.constant(name), faultName: faultNameArbitrary, ...parameters }),
  })),
);
