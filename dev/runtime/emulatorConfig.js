import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub', 'logging', 'eventarc', 'tasks'];

/** Writes the Firebase config that points the emulators at the dev entry point and at `ports`. */
export async function writeEmulatorConfig({ runtimeDirectory, ports, bindHost }) {
  const emulators = Object.fromEntries(
    EMULATOR_NAMES.map((name) => [name, { host: bindHost, port: ports[name] }]),
  );
  emulators.firestore.websocketPort = ports.firestoreWebsocket;

  const config = {
    firestore: { rules: path.resolve('firestore.rules') },
    functions: {
      source: path.relative(runtimeDirectory, 'dev/functions'),
      runtime: 'nodejs20',
    },
    // Tests isolate their data by project ID.
    emulators: { ...emulators, ui: { enabled: false }, singleProjectMode: false },
  };
  await writeFile(path.join(runtimeDirectory, 'firebase.json'), JSON.stringify(config, null, 2));
}

/** Returns the environment variables that keep the Firebase CLI and the Admin SDK off the network. */
export async function prepareOfflineCli({ runtimeDirectory, ports }) {
  const configHome = path.join(runtimeDirectory, 'config');
  const temporaryDirectory = path.join(runtimeDirectory, 'tmp');
  await mkdir(path.join(configHome, 'configstore'), { recursive: true });
  await mkdir(temporaryDirectory, { recursive: true });
  // The CLI downloads a message of the day unless its copy is recent.
  await writeFile(
    path.join(configHome, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );

  return {
    XDG_CONFIG_HOME: configHome,
    // The CLI finds its hub through a temporary file named after the project ID.
    TMPDIR: temporaryDirectory,
    // In seconds. The default of 10 is too short when several emulators start at once.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    NO_UPDATE_NOTIFIER: '1',
    METADATA_SERVER_DETECTION: 'none',
    VSCODE_WEBHOOK_PORT: String(ports.hub),
  };
}
