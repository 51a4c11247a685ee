import { randomUUID } from 'node:crypto';
import { buildMediaPath } from '@mapire/domain/uploads';

/** Uploads a small file to the `area` directory of `user`, and resolves to its URL. */
export function uploadMediaFile(server, user, area) {
  const path = buildMediaPath(user.uid, area, `${randomUUID()}.jpg`);
  return server.providers.mediaStore.upload('bytes', path);
}

export async function isMediaFileStored(url) {
  return (await fetch(url, { method: 'HEAD' })).ok;
}
