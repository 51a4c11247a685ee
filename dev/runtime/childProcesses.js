import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

/** Keeps Expo from calling its servers. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without it, Expo downloads the DevTools desktop app and announces itself over Bonjour.
  EXPO_UNSTABLE_HEADLESS: '1',
};

/**
 * Starts a program in its own process group, so that Ctrl-C reaches it once, through `stop`.
 * `exitCode` resolves when it has ended.
 */
export function startProcess(command, args, { env, ...options }) {
  const child = spawn(command, args, {
    detached: true,
    env: {
      ...process.env,
      PATH: `${path.resolve('node_modules/.bin')}${path.delimiter}${process.env.PATH}`,
      ...env,
    },
    ...options,
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const interruptChild = () => child.kill('SIGINT');
  process.once('exit', interruptChild);
  child.once('exit', () => process.off('exit', interruptChild));

  return {
    child,
    exitCode,
    stop() {
      interruptChild();
      return exitCode;
    },
  };
}

/** Runs a program to its end. Only its error output is shown. */
export async function runProcess(command, args, options = {}) {
  const code = await startProcess(command, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
    ...options,
  }).exitCode;
  if (code !== 0) throw new Error(`${command} ${args.join(' ')} exited with code ${code}`);
}

/** Resolves on Ctrl-C or a termination request. Later signals are ignored, so clean-up can finish. */
export function waitForInterrupt() {
  return new Promise((resolve) => {
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, () => resolve()));
  });
}
