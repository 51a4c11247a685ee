import { callFunction } from './backend';

export function registerPushToken(backend, token) {
  return callFunction(backend, 'registerPushToken', { token });
}

export function unregisterPushToken(backend, token) {
  return callFunction(backend, 'unregisterPushToken', { token });
}
