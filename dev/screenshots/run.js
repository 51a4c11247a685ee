// `npm run screenshots -- [name filter…] [--no-build] [--variant=dark|small|large]`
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
import { captureScenario, listVariants } from './captureScenario.js';

async function loadScenarios(nameFilters, variantName) {
  const fileNames = await readdir(new URL('scenarios', import.meta.url));
  const modules = await Promise.all(fileNames.map((fileName) => import(`./scenarios/${fileName}`)));
  const scenarios = modules
    .flatMap((module) => module.scenarios)
    .filter((scenario) => listVariants(scenario, variantName).length > 0)
    .filter(
      ({ name }) => nameFilters.length === 0 || nameFilters.some((filter) => name.includes(filter)),
    );
  if (scenarios.length === 0)
    throw new PrerequisiteError(`No scenario matches "${process.argv.slice(2).join(' ')}".`);
  return scenarios;
}

async function captureScenarios(runContext, scenarios, variantName) {
  let failedCount = 0;
  for (const scenario of scenarios) {
    try {
      await captureScenario(runContext, scenario, variantName);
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
    options: { 'no-build': { type: 'boolean' }, variant: { type: 'string' } },
    allowPositionals: true,
  });
  requireProgram('chromium');
  const scenarios = await loadScenarios(positionals, values.variant);
  const backend = await ensureTestBackend();

  const server = createServerClient(TEST_ENVIRONMENT);
  await server.clearData();
  const clients = new Set(scenarios.map(({ client = 'app' }) => client));
  const [users] = await Promise.all([
    seedDatabase(server),
    ...[...clients].map((client) => serveClient(client, { shouldBuild: !values['no-build'] })),
  ]);

  const browser = await launchBrowser();
  const failedCount = await captureScenarios({ browser, server, users }, scenarios, values.variant);
  if (failedCount > 0) process.exitCode = 1;
  await browser.close();
  await backend?.stop();
});
