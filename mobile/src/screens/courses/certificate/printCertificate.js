import { FONT_ASSETS } from '../../../constants/fonts';
import { FONTS } from '../../../constants/theme';
import { buildCertificateHtml, CERTIFICATE_PAGE_SIZE } from './certificateHtml';

const FONT_NAMES_BY_WEIGHT = { 400: FONTS.regular, 700: FONTS.bold };

/** Renders `certificate` with `device.printing` and returns the URI of the PDF. */
export async function printCertificate(printing, certificate, t) {
  const fonts = await Promise.all(
    Object.entries(FONT_NAMES_BY_WEIGHT).map(async ([weight, fontName]) => ({
      weight,
      base64: await printing.readFontAsBase64(FONT_ASSETS[fontName]),
    })),
  );
  return printing.printToPdf(buildCertificateHtml(certificate, fonts, t), {
    ...CERTIFICATE_PAGE_SIZE,
    fileName: `${t('courses.certificate.title')}-${certificate.serial}.pdf`,
  });
}
