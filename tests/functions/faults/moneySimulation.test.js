import { MINUTE_MS } from '@mapire/domain/time';
import fc from 'fast-check';
import { setUpServer } from '../../support/server.js';
import { getSimulationOptions } from '../../support/simulationOptions.js';
import { FAULTS } from './money/faults.js';
import { expectReconciledState, expectWalletsToMatchModel } from './money/invariants.js';
import { operationArbitrary, OPERATIONS } from './money/operations.js';
import { seedModel } from './money/seedModel.js';

const SEQUENCE_LENGTH = 125;
const SEQUENCE_TIMEOUT_MS = 4 * MINUTE_MS;
// Keeps each customer below every rate limit.
const OPERATION_INTERVAL_MS = 2 * MINUTE_MS;

const options = getSimulationOptions({
  sequenceLength: SEQUENCE_LENGTH,
  defaultOperationCount: SEQUENCE_LENGTH,
});
const server = setUpServer();

async function runOperation(simulation, { name, faultName, ...values }) {
  simulation.model.now += OPERATION_INTERVAL_MS;
  const outcome = await OPERATIONS[name].run(simulation, values, FAULTS[faultName]);
  if (outcome) await expectWalletsToMatchModel(simulation);
  return outcome;
}

/** Runs the first SEQUENCE_LENGTH of `operations` that apply, and returns their outcomes. */
async function runSequence(operations, failureContext) {
  await server.clearData();
  const simulation = { server, model: await seedModel(server) };
  const outcomes = [];

  for (const operation of operations) {
    failureContext.log(JSON.stringify(operation));
    const outcome = await runOperation(simulation, operation);
    if (outcome) outcomes.push(`${operation.name} ${outcome}`);
    if (outcomes.length === SEQUENCE_LENGTH) break;
  }

  await runOperation(simulation, { name: 'reconcilePayments', faultName: 'none' });
  await expectReconciledState(simulation);
  return outcomes;
}

function printOutcomeCounts(outcomes) {
  for (const outcome of new Set(outcomes.toSorted())) {
    const count = outcomes.filter((other) => other === outcome).length;
    process.stdout.write(`${String(count).padStart(5)} ${outcome}\n`);
  }
}

test(
  'no cent, stock unit or code use is lost or duplicated under faults',
  async () => {
    const outcomes = [];
    const property = fc.asyncProperty(
      fc.infiniteStream(operationArbitrary, { noHistory: true }),
      fc.context(),
      async (operations, failureContext) => {
        outcomes.push(...(await runSequence(operations, failureContext)));
      },
    );

    await fc.assert(property, options);

    if (process.env.SIMULATION_OPERATION_COUNT) printOutcomeCounts(outcomes);
    const isUntested = (name) => !outcomes.includes(`${name} success`);
    expect(Object.keys(OPERATIONS).filter(isUntested)).toEqual([]);
  },
  options.numRuns * SEQUENCE_TIMEOUT_MS,
);
