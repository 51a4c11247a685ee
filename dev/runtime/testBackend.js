import path from 'node:path';
import { isPortFree } from './prerequisites.js';
import { startBackend } from './startBackend.js';
import { TEST_ENVIRONMENT } from './testEnvironment.js';

/** Starts a disposable backend. Returns null when one is already running. */
export async function ensureTestBackend(environment = TEST_ENVIRONMENT) {
  if (!(await isPortFree(environment.ports.media))) return null;
  return startBackend({
    environment,
    runtimeDirectory: path.resolve(`.runtime/test/${environment.ports.app}`),
  });
}
