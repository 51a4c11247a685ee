import { z } from 'zod';
import { RefusalError } from '../errors/index.js';
import { mediaUrlSchema } from '../schemas/index.js';
import { sanitizeLine } from '../text/index.js';

/** Returns the normalised URL of a pasted link, whose scheme can be missing, or null. */
export function parseVideoUrl(text) {
  const line = sanitizeLine(text);
  const [firstSegment, ...pathSegments] = line.split('/');
  const isSchemeMissing = z.regexes.domain.test(firstSegment) && pathSegments.length > 0;
  const url = isSchemeMissing ? `https://${line}` : line;
  return mediaUrlSchema.safeParse(url).success ? new URL(url).href : null;
}

/** Checks the URL of an upload, or of a link when `sizeBytes` is null. `mediaStore` is optional. */
export function requireValidVideoUrl({ url, sizeBytes }, mediaStore) {
  const storePath = mediaStore?.getPath(url);
  // Phones block cleartext traffic.
  if (!storePath && !url.startsWith('https://'))
    throw new RefusalError('video_url_insecure', `url ${url} is not HTTPS`);
  // An upload is removed with the document that it was made for, which would break the link.
  if (sizeBytes === null && storePath?.startsWith('users/'))
    throw new RefusalError('video_url_uploaded', `url ${url} links to an uploaded file`);
}
