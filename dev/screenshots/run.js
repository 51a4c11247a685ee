// `npm run screenshots -- [name filter…] [--no-build]`
import { readdir } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { launchBrowser } from '../browser/launchBrowser.js';
import { serveClient } from '../browser/servedClients.js';
import { waitForInterrupt } from '../runtime/childProcesses.js';
import { PrerequisiteError, requireProgram, runCommand } from '../runtime/prerequisites.js';
import { createServerClient } from '../runtime/serverClient.js';
import { ensureTestBackend } from '../runtime/testBackend.js';
import { TEST_ENVIRONMENT } from '../runtime/testEnvironment.js';
import { seedDatabase } from '../seed/index.js';
import { captureScenario } from './captureScenario.js';

async function loadScenarios(nameFilters) {
  const fileNames = await readdir(new URL('scenarios', import.meta.url));
  const modules = await Promise.all(fileNames.map((fileName) => import(`./scenarios/${fileName}`)));
  const scenarios = modules
    .flatMap((module) => module.scenarios)
    .filter(
      ({ name }) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
    );
  if (scenarios.length === 0)
    throw new PrerequisiteError(`No scenario name contains ${nameFilters.join(' or ')}.`);
  return scenarios;
}

async function captureScenarios(runContext, scenarios) {
  let failedCount = 0;
  for (const scenario of scenarios) {
    try {
      await captureScenario(runContext, scenario);
      console.log(`ok      ${scenario.name}`);
    } catch (error) {
      failedCount += 1;
      console.error(`FAILED  ${scenario.name}\n${error.message}`);
    }
  }
  console.log(`${scenarios.length - failedCount} passed, ${failedCount} failed`);
  return failedCount;
}

// Exiting runs the hooks that stop the emulators.
waitForInterrupt().then(() => process.exit(1));

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { 'no-build': { type: 'boolean' } },
    allowPositionals: true,
  });
  requireProgram('chromium');
  const scenarios = await loadScenarios(positionals);
  const backend = await ensureTestBackend();

  const server = createServerClient(TEST_ENVIRONMENT);
  await server.clearData();
  const clients = new Set(scenarios.map(({ client = 'app' }) => client));
  const [users] = await Promise.all([
    seedDatabase(server),
    ...[...clients].map((client) => serveClient(client, { shouldBuild: !values['no-build'] })),
  ]);

  const browser = await launchBrowser();
  if ((await captureScenarios({ browser, server, users }, scenarios)) > 0) process.exitCode = 1;
  await browser.close();
  await backend?.stop();
});
