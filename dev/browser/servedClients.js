import path from 'node:path';
import { EXPO_ENVIRONMENT, runProcess } from '../runtime/childProcesses.js';
import { startStaticServer } from '../runtime/httpServers.js';
import { TEST_ENVIRONMENT } from '../runtime/testEnvironment.js';

const { host, ports } = TEST_ENVIRONMENT;

const BUILD_COMMANDS = {
  app: (outputDirectory) =>
    runProcess(
      'expo',
      ['export', '--platform=web', '--no-minify', `--output-dir=${outputDirectory}`],
      { cwd: 'dev/mobile', env: EXPO_ENVIRONMENT },
    ),
  backOffice: (outputDirectory) =>
    runProcess(
      'vite',
      ['build', 'dev/backoffice', `--outDir=${outputDirectory}`, '--logLevel=error'],
      { env: { NODE_ENV: 'production' } },
    ),
};

const OUTPUT_DIRECTORIES = {
  app: path.resolve('dev/mobile/dist'),
  backOffice: path.resolve('dev/backoffice/dist'),
};

/** `client` is "app" (the browser preview) or "backOffice". */
export function getClientUrl(client, pagePath = '/') {
  return `http://${host}:${ports[client]}${pagePath}`;
}

/** Builds the dev entry point of `client` and serves it beside the backend of `environment`. */
export async function serveClient(
  client,
  { shouldBuild = true, environment = TEST_ENVIRONMENT } = {},
) {
  if (shouldBuild) await BUILD_COMMANDS[client](OUTPUT_DIRECTORIES[client]);
  return startStaticServer(OUTPUT_DIRECTORIES[client], environment.ports[client]);
}
