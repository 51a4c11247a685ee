import { serveClient } from '../../dev/browser/servedClients.js';
import startTestBackend from './globalSetup.mjs';

export default async function startBackOffice() {
  await startTestBackend();
  globalThis.testServices.push(await serveClient('backOffice'));
}
