import { LinkifyIt } from 'linkify-it';

const linkFinder = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

/** Splits `text` into `{ text, url }` parts. `url` is set for a web or e-mail address only. */
export function splitLinks(text) {
  const parts = [];
  let offset = 0;
  for (const { index, lastIndex, raw, url } of linkFinder.match(text) ?? []) {
    parts.push({ text: text.slice(offset, index) }, { text: raw, url });
    offset = lastIndex;
  }
  parts.push({ text: text.slice(offset) });
  return parts.filter((part) => part.text !== '');
}
