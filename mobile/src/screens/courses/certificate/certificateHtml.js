import { formatLongDate } from '@mapire/domain/formats';
import { formatDuration } from '@mapire/domain/media';
import { getCaracasFields } from '@mapire/domain/time';
import escapeHtml from 'escape-html';
import { BRAND_COLORS, PALETTES } from '../../../constants/theme';
import { drawCertificateArtwork } from './certificateArtwork';

const { primary, textSecondary, border } = PALETTES.light;

/** A4 landscape, in points. */
export const CERTIFICATE_PAGE_SIZE = { width: 842, height: 595 };

// The body is slightly shorter than the page, so that rounding never adds a second page. Without
// print-color-adjust, the web view darkens white text.
const STYLES = `
  @page { size: A4 landscape; margin: 0; }
  * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; }
  body { position: relative; width: 1122px; height: 792px; font: 21px/1.4 Figtree, sans-serif; color: ${textSecondary}; font-variant-ligatures: none; }
  h1, strong, dd { color: ${BRAND_COLORS.dark}; font-weight: 700; }
  strong { display: block; line-height: 1.15; text-wrap: balance; }
  .artwork { position: absolute; width: 100%; height: 100%; }
  .wordmark { position: absolute; left: 40px; top: 196px; width: 240px; text-align: center; font-size: 17px; color: ${BRAND_COLORS.textOnBrand}; }
  .wordmark strong { font-size: 42px; color: ${BRAND_COLORS.white}; }
  main { position: absolute; left: 348px; top: 88px; width: 680px; height: 620px; display: flex; flex-direction: column; justify-content: space-between; overflow-wrap: break-word; }
  h1 { font-size: 72px; line-height: 1; }
  .subtitle { margin-top: 6px; font-size: 26px; color: ${primary}; }
  .name { margin: 10px 0 22px; padding-bottom: 20px; border-bottom: 3px solid ${BRAND_COLORS.gold}; color: ${primary}; }
  .course { margin: 8px 0 10px; }
  dl { display: flex; justify-content: space-between; padding-top: 20px; border-top: 1px solid ${border}; }
  dl div { min-width: 0; }
  dl div + div { flex-shrink: 0; margin-left: 28px; }
  dt { font-size: 14px; }
  dd { font-size: 17px; line-height: 1.25; }
`;

function buildFontFace({ weight, base64 }) {
  return `@font-face { font-family: Figtree; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

/** Shrinks a `text` longer than `fullSizeLength` characters, so that it covers the same area. */
function fitFontSize(text, maxFontSize, fullSizeLength) {
  return Math.floor(maxFontSize * Math.min(1, Math.sqrt(fullSizeLength / text.length)));
}

export function formatIssueDate({ issuedAt }) {
  return `${formatLongDate(issuedAt, issuedAt)} de ${getCaracasFields(issuedAt).year}`;
}

/** `fonts` are `{ weight, base64 }`, and `t` is the i18next function. */
export function buildCertificateHtml(certificate, fonts, t) {
  const { fullName, courseTitle, instructorName, lessonCount, durationSeconds } = certificate;
  const translateToHtml = (key) => escapeHtml(t(`courses.certificate.${key}`));
  const summary = t('courses.summary', {
    count: lessonCount,
    duration: formatDuration(durationSeconds),
  });

  return `<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8">
    <title>${translateToHtml('title')} ${escapeHtml(certificate.serial)}</title>
    <style>${fonts.map(buildFontFace).join('')}${STYLES}</style>
  </head>
  <body>
    ${drawCertificateArtwork()}
    <p class="wordmark"><strong>${escapeHtml(t('common.appName'))}</strong>${escapeHtml(t('courses.title'))}</p>
    <main>
      <header>
        <h1>${translateToHtml('title')}</h1>
        <p class="subtitle">${translateToHtml('subtitle')}</p>
      </header>
      <section>
        <p>${translateToHtml('awardedTo')}</p>
        <strong class="name" style="font-size: ${fitFontSize(fullName, 58, 32)}px">${escapeHtml(fullName)}</strong>
        <p>${translateToHtml('reason')}</p>
        <strong class="course" style="font-size: ${fitFontSize(courseTitle, 34, 46)}px">${escapeHtml(courseTitle)}</strong>
        <p>${escapeHtml(summary)}</p>
      </section>
      <dl>
        <div><dt>${translateToHtml('instructor')}</dt><dd>${escapeHtml(instructorName)}</dd></div>
        <div><dt>${translateToHtml('issueDate')}</dt><dd>${formatIssueDate(certificate)}</dd></div>
        <div><dt>${translateToHtml('serial')}</dt><dd>${escapeHtml(certificate.serial)}</dd></div>
      </dl>
    </main>
  </body>
</html>`;
}
