import { ensureTestBackend } from '../../dev/runtime/testBackend.js';
import { getTestEnvironment } from '../../dev/runtime/testEnvironment.js';

export function listWorkerEnvironments({ maxWorkers }) {
  return Array.from({ length: maxWorkers }, (_, index) => getTestEnvironment(index + 1));
}

export default async function startTestBackends(jestConfig) {
  globalThis.testServices ??= (
    await Promise.all(listWorkerEnvironments(jestConfig).map(ensureTestBackend))
  ).filter(Boolean);
}
