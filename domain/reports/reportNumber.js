import { sanitizeLine } from '../text/index.js';

export function formatReportNumber(serial) {
  return `L58-${String(serial).padStart(6, '0')}`;
}

/** Parses "L58-000123", "l58 123" or "#123" into the stored form, or returns null. */
export function parseReportNumber(text) {
  const match = /^#? ?(?:L[ -]?58[ ._\u2010-\u2015-]*|58[ -]+)?(\d{1,12})$/i.exec(
    sanitizeLine(text),
  );
  return match ? formatReportNumber(Number(match[1])) : null;
}
