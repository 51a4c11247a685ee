import { randomUUID } from 'node:crypto';
import { getRefusal } from '@mapire/domain/errors';
import { createServerClient } from '../../dev/runtime/serverClient.js';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment.js';
import { assertIndexCoverage } from './indexCoverage.js';

/** Returns a server client with a database of its own, emptied before each test. */
export function setUpServer(projectId = `demo-${randomUUID().slice(0, 8)}`) {
  const server = createServerClient(TEST_ENVIRONMENT, projectId);
  beforeEach(() => server.clearData());
  afterAll(() => Promise.all([server.close(), assertIndexCoverage(projectId)]));
  return server;
}

/** Awaits parallel calls and returns, sorted, "success" or the refusal reason of each. */
export async function collectOutcomes(promises) {
  const outcomes = promises.map((promise) =>
    promise.then(
      () => 'success',
      (error) => getRefusal(error)?.reason ?? error.message,
    ),
  );
  return (await Promise.all(outcomes)).sort();
}

export function repeatInParallel(count, createPromise) {
  return Array.from({ length: count }, (_, index) => createPromise(index));
}
