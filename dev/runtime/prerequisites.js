import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { LOOPBACK_HOST } from '../environment.js';

/** A problem with the machine. Commands print its message without a stack trace. */
export class PrerequisiteError extends Error {}

const PROGRAMS = {
  java: { commands: ['java'], advice: 'Install a Java runtime, version 21 or later.' },
  firebase: {
    commands: ['firebase'],
    advice: 'Install the Firebase CLI: npm install --global firebase-tools',
  },
  chromium: {
    commands: [
      process.env.CHROMIUM_PATH,
      'chromium-headless-shell',
      'chromium',
      'chromium-browser',
      'google-chrome',
    ].filter(Boolean),
    advice: 'Install Chromium, or set CHROMIUM_PATH.',
  },
};

/** Returns the path of a required program. */
export function requireProgram(name) {
  const { commands, advice } = PROGRAMS[name];
  const programPath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!programPath) throw new PrerequisiteError(`${name} is not on PATH. ${advice}`);
  return programPath;
}

export async function isPortFree(port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error.code === 'EADDRINUSE') return false;
    throw error;
  }
  await once(server.close(), 'close');
  return true;
}

export async function requireFreePorts(ports) {
  for (const port of Object.values(ports)) {
    if (!(await isPortFree(port))) {
      throw new PrerequisiteError(
        `Port ${port} is in use. Stop its program, or set MAPIRE_BASE_PORT.`,
      );
    }
  }
}

/** Runs a command's main function and exits. A missing prerequisite is printed as one line. */
export async function runCommand(runMain) {
  try {
    await runMain();
  } catch (error) {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exitCode = 1;
  }
  process.exit();
}
