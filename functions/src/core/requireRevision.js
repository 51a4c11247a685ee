import { RefusalError } from '@mapire/domain/errors';

/** Refuses a save that would overwrite a later one. A missing `savedDocument` has revision 0. */
export function requireRevision(savedDocument, expectedRevision) {
  const revision = savedDocument?.revision ?? 0;
  if (revision !== expectedRevision) {
    throw new RefusalError(
      'revision_conflict',
      `expectedRevision is ${expectedRevision} but the revision is ${revision}`,
    );
  }
}
