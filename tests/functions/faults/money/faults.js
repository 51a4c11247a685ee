import { runCallable } from '@mapire/functions/src/core/runCallable.js';
import * as definitions from '@mapire/functions/src/definitions.js';

const GATEWAY = ['paymentGateway'];
const VENDORS = ['topupProvider', 'billProvider'];

/** `blockedSteps` are the steps of the model's payments that cannot settle under the fault. */
export const FAULTS = {
  none: { weight: 16, blockedSteps: [] },
  parallelCopy: { weight: 1, blockedSteps: [], copyCount: 2 },
  lateCopy: { weight: 1, blockedSteps: [], isExpiredFirst: true },
  gatewayTimeout: { weight: 4, blockedSteps: ['card'], providerNames: GATEWAY },
  gatewayLostReply: { weight: 4, blockedSteps: ['card'], providerNames: GATEWAY, isReceived: true },
  vendorTimeout: { weight: 3, blockedSteps: ['fulfil'], providerNames: VENDORS },
  vendorLostReply: {
    weight: 3,
    blockedSteps: ['fulfil'],
    providerNames: VENDORS,
    isReceived: true,
  },
  crash: { weight: 8, blockedSteps: ['card', 'wallet', 'fulfil'], isCrash: true },
};

const CRASH_ERROR = new Error('simulated crash');

function createFailingProvider(provider, isReceived) {
  const createFailingMethod = (name) => async (request) => {
    if (isReceived) {
      const result = await provider[name](request);
      // A look-up that finds nothing must succeed, or the operation itself would never be sent.
      if (result === null) return null;
    }
    throw new Error(`simulated timeout of ${name}`);
  };
  const methodNames = Object.keys(provider).filter((name) => name !== 'getBill');
  return {
    ...provider,
    ...Object.fromEntries(methodNames.map((name) => [name, createFailingMethod(name)])),
  };
}

function buildContext({ server, model }, { providerNames = [], isReceived }) {
  const providers = Object.fromEntries(
    providerNames.map((name) => [name, createFailingProvider(server.providers[name], isReceived)]),
  );
  return server.buildContext({ now: model.now, providers });
}

function replaceRunTransaction(context, runTransaction) {
  const getMember = (db, key) => (typeof db[key] === 'function' ? db[key].bind(db) : db[key]);
  const getProperty = (db, key) => (key === 'runTransaction' ? runTransaction : getMember(db, key));
  return { ...context, db: new Proxy(context.db, { get: getProperty }) };
}

/**
 * Commits only the handler's first transaction, and resolves to its result. The provider is still
 * called, so the crash falls between a charge, refund or fulfilment and its settlement.
 */
async function crashBeforeSettlement(context, runHandler) {
  let firstTransaction;
  const crashingContext = replaceRunTransaction(context, (updateDocuments) => {
    if (firstTransaction) return Promise.reject(CRASH_ERROR);
    firstTransaction = context.db.runTransaction(updateDocuments);
    return firstTransaction;
  });
  await runHandler(crashingContext).catch((error) => {
    if ((error.cause ?? error) !== CRASH_ERROR) throw error;
  });
  return firstTransaction;
}

export function callWithFault(simulation, { functionName, user, input }, fault) {
  const request = { auth: { uid: user.uid, token: user.claims }, data: input };
  const runHandler = (context) =>
    runCallable(functionName, definitions[functionName], request, context);
  const context = buildContext(simulation, fault);
  return fault.isCrash ? crashBeforeSettlement(context, runHandler) : runHandler(context);
}

export function runJobWithFault(simulation, jobName, fault) {
  const context = buildContext(simulation, fault);
  return definitions[jobName].handler(
    fault.isCrash ? replaceRunTransaction(context, () => Promise.reject(CRASH_ERROR)) : context,
  );
}
