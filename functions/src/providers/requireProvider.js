import { RefusalError } from '@mapire/domain/errors';

/** Returns the provider called `name`. Call it before any write, so a refusal changes nothing. */
export function requireProvider({ providers }, name) {
  if (!providers[name]) {
    throw new RefusalError('provider_not_configured', `provider ${name} is not configured`);
  }
  return providers[name];
}
