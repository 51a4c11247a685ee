import { createWriteStream, existsSync, watch } from 'node:fs';
import { mkdir, utimes } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { getMediaBaseUrl, LOOPBACK_HOST, PROJECT_ID } from '../environment.js';
import { startProcess } from './childProcesses.js';
import { prepareOfflineCli, writeEmulatorConfig } from './emulatorConfig.js';
import { startMediaServer } from './httpServers.js';
import { PrerequisiteError, requireFreePorts, requireProgram } from './prerequisites.js';

function buildEmulatorArguments(ports, dataDirectory) {
  return [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    // Runs every function in one process, so that they share the in-memory fakes.
    `--inspect-functions=${ports.inspector}`,
    dataDirectory && `--export-on-exit=${dataDirectory}`,
    dataDirectory && existsSync(dataDirectory) && `--import=${dataDirectory}`,
  ].filter(Boolean);
}

function waitUntilReady(emulators, logPath, onLogLine) {
  const log = createWriteStream(logPath);
  return new Promise((resolve, reject) => {
    for (const input of [emulators.child.stdout, emulators.child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        onLogLine?.(line);
        if (line.includes('All emulators ready')) resolve();
      });
    }
    emulators.exitCode.then(() =>
      reject(new PrerequisiteError(`The emulators did not start. See ${logPath}.`)),
    );
  });
}

// The emulator watches only its source directory, so a change elsewhere touches the entry point.
function watchFunctionSources() {
  const touchEntryPoint = () => utimes('dev/functions/index.cjs', new Date(), new Date());
  return ['functions/src', 'domain', 'dev/fakes'].map((directory) =>
    watch(directory, { recursive: true }, touchEntryPoint),
  );
}

/**
 * Starts the Firebase emulators and the media server, with their files in `runtimeDirectory`.
 * With `dataDirectory`, data is loaded from there and saved there on `stop`.
 */
export async function startBackend({
  environment,
  runtimeDirectory,
  dataDirectory,
  bindHost = LOOPBACK_HOST,
  onLogLine,
}) {
  const { ports } = environment;
  requireProgram('java');
  const firebasePath = requireProgram('firebase');
  await requireFreePorts(ports);
  await mkdir(runtimeDirectory, { recursive: true });
  await writeEmulatorConfig({ runtimeDirectory, ports, bindHost });

  const emulators = startProcess(firebasePath, buildEmulatorArguments(ports, dataDirectory), {
    cwd: runtimeDirectory,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...(await prepareOfflineCli({ runtimeDirectory, ports })),
      MAPIRE_ENVIRONMENT: JSON.stringify(environment),
    },
  });
  await waitUntilReady(emulators, path.join(runtimeDirectory, 'emulators.log'), onLogLine);

  const mediaServer = await startMediaServer({
    directory: path.join(runtimeDirectory, 'media'),
    baseUrl: getMediaBaseUrl(environment),
    port: ports.media,
    bindHost,
  });
  const watchers = watchFunctionSources();
  return {
    exitCode: emulators.exitCode,
    stop() {
      watchers.forEach((watcher) => watcher.close());
      return Promise.all([mediaServer.stop(), emulators.stop()]);
    },
  };
}
