import { serveClient } from '../../dev/browser/servedClients.js';
import startTestBackends, { listWorkerEnvironments } from './globalSetup.mjs';

export default async function startBackOffice(jestConfig) {
  await startTestBackends(jestConfig);
  for (const [index, environment] of listWorkerEnvironments(jestConfig).entries()) {
    globalThis.testServices.push(
      await serveClient('backOffice', { environment, shouldBuild: index === 0 }),
    );
  }
}
