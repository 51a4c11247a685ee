import { requireProvider } from '../../providers/requireProvider.js';

/** Call it before erasing the document that holds `urls`, which is their only record. */
export function removeMediaFiles(context, urls) {
  return Promise.all(
    urls.filter(Boolean).map((url) => requireProvider(context, 'mediaStore').remove(url)),
  );
}
