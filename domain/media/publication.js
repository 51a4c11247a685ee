import { RefusalError } from '../errors/index.js';

/** Only a course can be archived: it leaves the catalogue, and its enrolled users keep it. */
export const PUBLICATION_STATUSES = {
  published: { label: 'Publicado', tone: 'success' },
  draft: { label: 'Borrador', tone: 'neutral' },
  archived: { label: 'Retirado', tone: 'warning' },
};

/** Refuses an edit that would overwrite another. `savedDocument` is null when there is none. */
export function requireRevision(savedDocument, expectedRevision) {
  const revision = savedDocument?.revision ?? 0;
  if (revision !== expectedRevision) {
    throw new RefusalError(
      'content_changed',
      `expectedRevision is ${expectedRevision} but the revision is ${revision}`,
    );
  }
}

/** Returns the revision and timestamps of a save. `publishedAt` keeps the first publication. */
export function buildRevisionFields(savedDocument, isPublished, now) {
  const publishedAt = savedDocument?.publishedAt ?? (isPublished ? now : null);
  return {
    revision: (savedDocument?.revision ?? 0) + 1,
    publishedAt: publishedAt && new Date(publishedAt),
    createdAt: new Date(savedDocument?.createdAt ?? now),
    updatedAt: now,
  };
}
