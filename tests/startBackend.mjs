// `npm run emulators`: keeps the test backend running, so that test runs skip its start-up.
import { waitForInterrupt } from '../dev/runtime/childProcesses.js';
import { PrerequisiteError, runCommand } from '../dev/runtime/prerequisites.js';
import { ensureTestBackend } from '../dev/runtime/testBackend.js';

await runCommand(async () => {
  const interrupt = waitForInterrupt();
  const backend = await ensureTestBackend();
  if (!backend) throw new PrerequisiteError('The test backend is already running.');
  console.log('The test backend is running. Press Ctrl-C to stop it.');
  await Promise.race([interrupt, backend.exitCode]);
  await backend.stop();
});
