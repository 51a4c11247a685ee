import { reportSchema } from '@mapire/domain/reports';
import { fileReport } from '../../dev/seed/fileReport.js';

export { changeReportStatus } from '../../dev/seed/fileReport.js';

export const WATER_REPORT = {
  category: 'services',
  subcategory: 'water',
  problemType: 'no_water',
  mode: 'own',
  description: 'Llevamos cuatro días sin agua en el edificio.',
  parishId: 'VE-M_sucre_petare',
  address: 'Calle El Carmen',
};

/** The document that the app writes before it calls submitReport. */
export function buildDraft(userId, overrides) {
  return {
    ...reportSchema.parse(WATER_REPORT),
    userId,
    status: 'draft',
    capturedAt: new Date(),
    ...overrides,
  };
}

export function seedReport(server, user, overrides, options) {
  return fileReport(server, user, { ...WATER_REPORT, ...overrides }, options);
}
