import { callFunction } from './backend';

export function fetchCapabilities(backend) {
  return callFunction(backend, 'getCapabilities');
}
