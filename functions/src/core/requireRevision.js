import { RefusalError } from '@mapire/domain/errors';

/** Refuses a save that would overwrite a later one. A missing `savedDocument` has revision 0. */
export function requireRevision(savedDocument, { expectedRevision, refusalReason }) {
  const revision = savedDocument?.revision ?? 0;
  if (revision !== expectedRevision) {
    throw new RefusalError(
      refusalReason,
      `expectedRevision is ${expectedRevision} but the revision is ${revision}`,
    );
  }
}
