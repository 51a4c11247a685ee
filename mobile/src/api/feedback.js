import { callFunction } from './backend';

export function sendFeedback(backend, input) {
  return callFunction(backend, 'sendFeedback', input);
}
