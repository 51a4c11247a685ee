// `npm run dev`: the emulators with seed data, the scheduled jobs, Expo and the back office.
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { formatContact } from '@mapire/domain/accounts';
import { MINUTE_MS } from '@mapire/domain/time';
import { runScheduledJobs } from './controlClient.js';
import { derivePorts, LOOPBACK_HOST } from './environment.js';
import { EXPO_ENVIRONMENT, startProcess, waitForInterrupt } from './runtime/childProcesses.js';
import { prepareData } from './runtime/prepareData.js';
import { PrerequisiteError, runCommand } from './runtime/prerequisites.js';
import { startBackend } from './runtime/startBackend.js';
import { BASE_PORT } from './runtime/testEnvironment.js';
import { TEST_LOGINS } from './seed/testLogins.js';

const RUNTIME_DIRECTORY = path.resolve('.runtime/dev');

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.MAPIRE_LAN_HOST ?? lanInterface?.address;
  if (!address)
    throw new PrerequisiteError('No network was found. Connect to Wi-Fi, or set MAPIRE_LAN_HOST.');
  return address;
}

function printNotableLogLine(line) {
  if (line.includes('[dev]')) console.log(line.slice(line.indexOf('[dev]')));
  else if (/"severity":"ERROR"|Failed to load function/.test(line)) console.error(line);
}

function startClients({ host, ports }, isLan) {
  const stdio = ['ignore', 'inherit', 'inherit'];
  return [
    startProcess('expo', ['start', `--port=${ports.app}`, isLan ? '--lan' : '--localhost'], {
      cwd: 'dev/mobile',
      env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: host },
      stdio,
    }),
    startProcess(
      'vite',
      [
        'dev/backoffice',
        `--host=${LOOPBACK_HOST}`,
        `--port=${ports.backOffice}`,
        '--logLevel=warn',
      ],
      { stdio },
    ),
  ];
}

function printSummary({ host, ports }, isLan) {
  const logins = Object.values(TEST_LOGINS).map(
    ({ contact, description }) => `  ${formatContact(contact).padEnd(26)}${description}`,
  );
  console.log(`
Mapire is running. Press Ctrl-C to stop it and save its data.

  App in a browser          http://localhost:${ports.app}
  App on a phone            ${isLan ? `exp://${host}:${ports.app}` : 'run npm run dev -- --lan'}
  Back office               http://${LOOPBACK_HOST}:${ports.backOffice}

Test logins (each sign-in code is printed here):

${logins.join('\n')}
`);
}

await runCommand(async () => {
  const { lan: isLan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const environment = {
    host: isLan ? findLanAddress() : LOOPBACK_HOST,
    ports: derivePorts('app', BASE_PORT),
  };
  const interrupt = waitForInterrupt();

  console.log('Starting the Firebase emulators…');
  const services = [
    await startBackend({
      environment,
      runtimeDirectory: RUNTIME_DIRECTORY,
      dataDirectory: path.join(RUNTIME_DIRECTORY, 'data'),
      bindHost: isLan ? '0.0.0.0' : LOOPBACK_HOST,
      onLogLine: printNotableLogLine,
    }),
  ];

  let jobTimer;
  try {
    await prepareData(environment);
    await runScheduledJobs(environment);
    jobTimer = setInterval(() => runScheduledJobs(environment).catch(console.error), MINUTE_MS);
    services.push(...startClients(environment, isLan));
    printSummary(environment, isLan);
    process.exitCode = await Promise.race([interrupt, ...services.map(({ exitCode }) => exitCode)]);
  } finally {
    console.log('Stopping…');
    clearInterval(jobTimer);
    await Promise.all(services.map((service) => service.stop()));
  }
});
