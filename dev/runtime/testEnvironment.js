import { derivePorts, LOOPBACK_HOST } from '../environment.js';

// The Firebase CLI takes a random port from 8000 to 8999 whenever it loads the functions.
export const BASE_PORT = Number(process.env.MAPIRE_BASE_PORT ?? 9400);

const PORTS_PER_BACKEND = 20;

/** Each Jest worker has a backend on ports of its own, apart from the data of `npm run dev`. */
export function getTestEnvironment(workerId) {
  return {
    host: LOOPBACK_HOST,
    ports: derivePorts('app', BASE_PORT + workerId * PORTS_PER_BACKEND),
  };
}

export const TEST_ENVIRONMENT = getTestEnvironment(Number(process.env.JEST_WORKER_ID ?? 1));
