import { execFileSync } from 'node:child_process';

/** Reads a PDF file with poppler. `text` is on one line, and the page size is in points. */
export function readPdf(path) {
  const text = execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' });
  const info = execFileSync('pdfinfo', [path], { encoding: 'utf8' });
  const [, width, height] = info.match(/Page size:\s+([\d.]+) x ([\d.]+)/).map(Math.round);
  const pageCount = Number(info.match(/Pages:\s+(\d+)/)[1]);
  return { text: text.replace(/\s+/g, ' '), pageCount, width, height };
}
