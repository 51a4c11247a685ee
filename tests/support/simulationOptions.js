const DEFAULT_SEED = 58;

/**
 * Returns the options of `fc.assert` for sequences of `sequenceLength` operations. The environment
 * variables SIMULATION_OPERATION_COUNT and SIMULATION_SEED select a longer or a different run.
 */
export function getSimulationOptions({ sequenceLength, defaultOperationCount }) {
  const { SIMULATION_OPERATION_COUNT, SIMULATION_SEED } = process.env;
  const operationCount = Number(SIMULATION_OPERATION_COUNT ?? defaultOperationCount);
  const seed = Number(SIMULATION_SEED ?? DEFAULT_SEED);
  if (!(operationCount > 0) || !Number.isInteger(seed)) {
    throw new RangeError(`operationCount ${operationCount} or seed ${seed} is invalid`);
  }
  return {
    seed,
    numRuns: Math.ceil(operationCount / sequenceLength),
    unbiased: true,
    endOnFailure: true,
    includeErrorInReport: true,
  };
}
