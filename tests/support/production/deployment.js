import { execFileSync, fork } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PROJECT_ID } from '../../../dev/environment.js';
import { TEST_ENVIRONMENT } from '../../../dev/runtime/testEnvironment.js';
import { startSmtpServer } from './smtpServer.js';

const { host, ports } = TEST_ENVIRONMENT;

/** Builds the functions artifact and copies it out of the repository, with its declared dependencies only. */
function installArtifact() {
  execFileSync('node', ['build.js'], { cwd: 'functions' });
  const directory = fs.mkdtempSync(path.join(tmpdir(), 'mapire-functions-'));
  fs.cpSync('functions/dist', directory, { recursive: true });

  const { dependencies } = JSON.parse(fs.readFileSync(path.join(directory, 'package.json')));
  fs.mkdirSync(path.join(directory, 'node_modules'));
  for (const name of Object.keys(dependencies)) {
    fs.symlinkSync(path.resolve('node_modules', name), path.join(directory, 'node_modules', name));
  }
  return directory;
}

/**
 * Runs the production functions, with no vendor, against the emulators and a local SMTP server.
 * `localUrlsByOrigin` tells a production client's test where to send each Firebase request.
 */
export async function startDeployment() {
  const directory = installArtifact();
  const smtpServer = await startSmtpServer();
  const child = fork(path.resolve('tests/support/production/serveArtifact.cjs'), {
    cwd: directory,
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    env: {
      GCLOUD_PROJECT: PROJECT_ID,
      METADATA_SERVER_DETECTION: 'none',
      FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
      FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
      OTP_HASH_KEY: 'test-otp-hash-key',
      SMTP_URL: smtpServer.url,
      SMTP_FROM: 'codigos@mapire.test',
    },
  });
  const [functionsPort] = await once(child, 'message');

  return {
    localUrlsByOrigin: {
      'https://firestore.googleapis.com': `http://${host}:${ports.firestore}`,
      'https://identitytoolkit.googleapis.com': `http://${host}:${ports.auth}/identitytoolkit.googleapis.com`,
      'https://securetoken.googleapis.com': `http://${host}:${ports.auth}/securetoken.googleapis.com`,
      [`https://us-central1-${PROJECT_ID}.cloudfunctions.net`]: `http://${host}:${functionsPort}`,
    },
    getEmailedCode: (address) =>
      smtpServer.messages.findLast(({ to }) => to.text === address).text.match(/\d{6}/)[0],
    async stop() {
      child.kill();
      await smtpServer.stop();
      fs.rmSync(directory, { recursive: true });
    },
  };
}
