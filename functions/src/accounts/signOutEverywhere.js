import { SECOND_MS } from '@mapire/domain/time';
import { z } from 'zod';

/** Ends every session of the caller, the current one included, and stops all of its pushes. */
export const signOutEverywhere = {
  access: 'account',
  schema: z.object({}),
  async handler({ auth, db, providers, caller, now }) {
    // auth_time has whole seconds, so the current second is revoked too.
    const minAuthTimeSeconds = Math.floor(now.getTime() / SECOND_MS) + 1;
    // This write alone stops payments, so it does not wait for the other services.
    await db.doc(`accounts/${caller.uid}`).update({ minAuthTimeSeconds });
    await Promise.all([
      auth.revokeRefreshTokens(caller.uid),
      providers.pushGateway?.unregisterAll(caller.uid),
    ]);
  },
};
