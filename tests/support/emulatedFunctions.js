import { FIREBASE_CONFIG, getFunctionUrl } from '../../dev/environment.js';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment.js';

const { host, ports } = TEST_ENVIRONMENT;
const SIGN_IN_URL = `http://${host}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=${FIREBASE_CONFIG.apiKey}`;

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${url} returned ${await response.text()}`);
  return response.json();
}

/**
 * Calls a function in the Functions emulator as `user`. Unlike `server.call`, it reaches the same
 * in-memory fakes as the app's own calls.
 */
export async function callEmulatedFunction(server, name, user, data) {
  const token = await server.auth.createCustomToken(user.uid);
  const { idToken } = await postJson(SIGN_IN_URL, { token, returnSecureToken: true });
  const { result } = await postJson(
    getFunctionUrl(TEST_ENVIRONMENT, name),
    { data },
    { Authorization: `Bearer ${idToken}` },
  );
  return result;
}
