import { getOutageId } from '@mapire/domain/outages';
import { formatReportNumber, reportSchema } from '@mapire/domain/reports';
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

export const WATER_OUTAGE_ID = getOutageId(WATER_REPORT);

// Overrides of WATER_REPORT.
export const GAS_LEAK = { subcategory: 'gas', problemType: 'gas_leak' };
export const COLLECTIVE_MODE = {
  mode: 'collective',
  communityName: 'Nabasanuka',
  affectedCount: 60,
};
export const THIRD_PARTY_MODE = {
  mode: 'third_party',
  affectedName: 'Eusebio Rivero',
  affectedId: 'V4111222',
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

/** Writes `count` copies of a filed report, each with an owner of its own. Returns the owners' IDs. */
export async function copyReport(server, { id }, count) {
  const fields = (await server.db.doc(`reports/${id}`).get()).data();
  const userIds = Array.from({ length: count }, (_, index) => `${id}-owner-${index}`);
  const batch = server.db.batch();
  userIds.forEach((userId, index) => {
    const number = formatReportNumber(500_000 + index);
    batch.create(server.db.collection('reports').doc(), { ...fields, userId, number });
  });
  await batch.commit();
  return userIds;
}
