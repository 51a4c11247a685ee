import { randomUUID } from 'node:crypto';
import { changeReportStatus, seedReport } from './reports.js';
import { createCitizen, createStaff, INDIGENOUS_PROFILE } from './users.js';

/**
 * Before each test, sets `fixture.citizen` (who may file every kind of report) and
 * `fixture.operator`. The other members act as one of the two.
 */
export function setUpReportFixture(server) {
  const fixture = {};
  beforeEach(async () => {
    [fixture.citizen, fixture.operator] = await Promise.all([
      createCitizen(server, { ...INDIGENOUS_PROFILE, nationalId: 'V12345678' }),
      createStaff(server, 'operator'),
    ]);
  });

  const createCaller = (userKey) => (name, input, overrides) =>
    server.call(name, fixture[userKey], { requestId: randomUUID(), ...input }, overrides);

  return {
    fixture,
    callAsCitizen: createCaller('citizen'),
    callAsOperator: createCaller('operator'),
    createReport: (overrides, options) => seedReport(server, fixture.citizen, overrides, options),
    getReport: ({ id }) => server.getDocument(`reports/${id}`),
    resolveReport: ({ id }, now) =>
      changeReportStatus(server, fixture.operator, id, { status: 'resolved', note: 'Listo.', now }),
    listPushes: (userId = fixture.citizen.uid) => server.providers.pushGateway.listMessages(userId),
  };
}
