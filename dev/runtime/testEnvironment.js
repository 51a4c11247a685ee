import { derivePorts, LOOPBACK_HOST } from '../environment.js';

export const BASE_PORT = Number(process.env.MAPIRE_BASE_PORT ?? 8100);

/** Tests and screenshots have ports of their own, so they never touch the data of `npm run dev`. */
export const TEST_ENVIRONMENT = { host: LOOPBACK_HOST, ports: derivePorts('app', BASE_PORT + 20) };
