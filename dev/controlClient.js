import { getFunctionUrl } from './environment.js';

async function requestControl(environment, route, method = 'GET') {
  const response = await fetch(`${getFunctionUrl(environment, 'devControl')}/${route}`, { method });
  if (!response.ok) throw new Error(`${method} devControl/${route} returned ${response.status}`);
  return response.json();
}

/** Returns the last code that the fake OtpSender was given for a parsed `contact`, or null. */
export function fetchLatestOtp(environment, contact) {
  return requestControl(environment, `otps/${encodeURIComponent(contact)}`);
}

export function fetchPushes(environment, userId) {
  return requestControl(environment, `pushes/${userId}`);
}

export function fetchPushTokens(environment, userId) {
  return requestControl(environment, `pushTokens/${userId}`);
}

/** Runs the scheduled job called `name` in the Functions emulator, or every job without one. */
export function runScheduledJobs(environment, name = '') {
  return requestControl(environment, `jobs?name=${name}`, 'POST');
}
