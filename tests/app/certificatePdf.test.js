import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { deleteTemporaryFiles } from '@mapire/mobile/src/device/files';
import * as printing from '@mapire/mobile/src/device/printing';
import { i18n } from '@mapire/mobile/src/locales/i18n';
import { printCertificate } from '@mapire/mobile/src/screens/courses/certificate/printCertificate';
import { readPdf } from '../support/pdf';

const CERTIFICATE = {
  serial: 'MAP-7K3M-9QXD-2B4F',
  fullName: "María de los Ángeles Núñez Güipe D'Alessandro Pérez",
  courseTitle: 'Pan & dulces <sin horno> en < 30 minutos',
  instructorName: 'Joaquín <b>de Freitas</b>',
  lessonCount: 8,
  durationSeconds: 4800,
  issuedAt: Date.parse('2027-01-01T02:00:00Z'),
};

let pdfPath;
let pdf;

beforeAll(async () => {
  pdfPath = fileURLToPath(await printCertificate(printing, CERTIFICATE, i18n.t));
  pdf = readPdf(pdfPath);
});

test.each(['fullName', 'courseTitle', 'instructorName', 'serial'])('prints %s as text', (field) => {
  expect(pdf.text).toContain(CERTIFICATE[field]);
});

test('prints the Caracas date of issue', () => {
  expect(pdf.text).toContain('31 de diciembre de 2026');
});

test('is one landscape page', () => {
  expect(pdf.pageCount).toBe(1);
  expect(pdf.width).toBeGreaterThan(pdf.height);
});

test('is deleted with the temporary files', async () => {
  await deleteTemporaryFiles();
  expect(existsSync(pdfPath)).toBe(false);
});
