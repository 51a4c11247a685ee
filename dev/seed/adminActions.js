import { randomUUID } from 'node:crypto';

const DEFAULT_NOTE = 'Caso revisado por el equipo.';

/** Calls an admin function that takes a justification, such as suspendAccount, on `user`. */
export function callAccountAction(server, admin, functionName, user, { now, ...input } = {}) {
  const request = { requestId: randomUUID(), userId: user.uid, note: DEFAULT_NOTE, ...input };
  return server.call(functionName, admin, request, { now });
}
