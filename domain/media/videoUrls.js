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

/** Phones block cleartext traffic, so a video outside the optional `mediaStore` needs HTTPS. */
export function requireStreamableUrl(url, mediaStore) {
  if (!url.startsWith('https://') && !mediaStore?.getPath(url))
    throw new RefusalError('video_url_insecure', `url ${url} is not HTTPS`);
}
