/** Only a course can be archived: it leaves the catalogue, and its enrolled users keep it. */
export const PUBLICATION_STATUSES = {
  published: { label: 'Publicado', tone: 'success' },
  draft: { label: 'Borrador', tone: 'neutral' },
  archived: { label: 'Retirado', tone: 'warning' },
};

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
