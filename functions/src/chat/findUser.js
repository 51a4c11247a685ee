import { findUserSchema } from '@mapire/domain/chat';
import { HOUR_MS } from '@mapire/domain/time';
import { getIdentityRef } from '../core/identities.js';
import { requireDiscoverableProfile } from './discoverability.js';

/** Returns `{ id, fullName }` of the user who verified `phoneOrEmail`. */
export const findUser = {
  access: 'citizen',
  schema: findUserSchema,
  // A result links a contact to a name, so the limit stops anyone from building a directory.
  rateLimit: { maxCount: 20, windowMs: HOUR_MS },
  async handler(context) {
    const identity = await getIdentityRef(context.db, context.input.phoneOrEmail).get();
    const { id, fullName } = await requireDiscoverableProfile(context, identity.get('userId'));
    return { id, fullName };
  },
};
