// Shared by the dev entry points, the dev tools and the tests. It imports nothing from Node.

export const PROJECT_ID = 'demo-mapire';
export const FIREBASE_CONFIG = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };
export const LOOPBACK_HOST = '127.0.0.1';

// Services take consecutive ports, so a client derives every address from the one it was served at.
const SERVICE_NAMES = [
  'app',
  'backOffice',
  'auth',
  'firestore',
  'functions',
  'media',
  'hub',
  'logging',
  'firestoreWebsocket',
  'inspector',
  'eventarc',
  'tasks',
];

/** Returns the port of every service, given that `serviceName` listens on `port`. */
export function derivePorts(serviceName, port) {
  const basePort = Number(port) - SERVICE_NAMES.indexOf(serviceName);
  return Object.fromEntries(SERVICE_NAMES.map((name, offset) => [name, basePort + offset]));
}

export function getMediaBaseUrl({ host, ports }) {
  return `http://${host}:${ports.media}/`;
}

export function getFunctionUrl({ host, ports }, functionName) {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/${functionName}`;
}
