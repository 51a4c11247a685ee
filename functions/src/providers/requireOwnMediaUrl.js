import { RefusalError } from '@mapire/domain/errors';
import { isUserMediaPath } from '@mapire/domain/uploads';
import { requireProvider } from './requireProvider.js';

/** Refuses unless `url` names a MediaStore file that the caller uploaded for `area`. */
export function requireOwnMediaUrl(context, url, area) {
  const path = requireProvider(context, 'mediaStore').getPath(url);
  if (!path || !isUserMediaPath(path, context.caller.uid, area)) {
    throw new RefusalError(
      'media_url_invalid',
      `url is not in the ${area} media directory of user ${context.caller.uid}`,
    );
  }
}
