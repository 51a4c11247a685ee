import { randomUUID } from 'node:crypto';
import { createUser } from './createUser.js';
import { NEIGHBOUR_NAMES, OUTAGE_DATA, RESOLVED_REPORT_DATA } from './neighbourData.js';
import { seedReportHistory } from './reports.js';

function createNeighbour(server, fullName, index) {
  return createUser(server, {
    contact: `+58426${7_310_240 + index * 137}`,
    profile: {
      fullName,
      nationalId: `V${14_208_315 + index * 731_417}`,
      state: 'VE-M',
      isIndigenous: false,
    },
  });
}

function sendRequest(server, functionName, user, input) {
  return server.call(functionName, user, { ...input, requestId: randomUUID() });
}

async function seedOutage(server, { neighbours, operator }, outage) {
  const { id, subject, parishId, ageHours, reportCount, history, descriptions, notice } = outage;
  let report;
  for (const [index, owner] of neighbours.slice(0, reportCount).entries()) {
    report = await seedReportHistory(
      server,
      { owner, operator },
      {
        id: `${id}-${index}`,
        subject,
        history,
        ageHours: ageHours * (1 - index / reportCount),
        values: {
          parishId,
          address: `Calle ${index + 2}, casa ${index * 3 + 5}`,
          description: descriptions[index % descriptions.length],
        },
      },
    );
  }
  if (notice) {
    await sendRequest(server, 'publishOutageNotice', operator, {
      outageId: report.outageId,
      text: notice,
    });
  }
}

async function seedFollowUp(server, { owner, operator }, original) {
  const { id: reportId } = await seedReportHistory(
    server,
    { owner, operator },
    {
      id: 'follow-up',
      originalReportId: original.id,
      subject: original.subject,
      values: original.values,
      ageHours: 26,
      history: [[0.6, 'in_review', '¿El bote está en el mismo punto que reparamos?']],
    },
  );
  await sendRequest(server, 'addReportComment', owner, {
    reportId,
    note: 'Sí, en el mismo. Volvió a abrirse al día siguiente.',
  });
}

async function seedResolvedReports(server, { neighbours, operator }, reports) {
  for (const [index, report] of reports.entries()) {
    const owner = neighbours[index % neighbours.length];
    await seedReportHistory(server, { owner, operator }, report);
    if (report.isFixed) {
      await server.call('answerReportResolution', owner, { reportId: report.id, isFixed: true });
    }
    if (report.isFixed === false) await seedFollowUp(server, { owner, operator }, report);
  }
}

/** Adds the reports of invented neighbours: two outages, and two weeks of history for the dashboard. */
export async function seedOutages(server, { operator }) {
  const neighbours = await Promise.all(
    NEIGHBOUR_NAMES.map((fullName, index) => createNeighbour(server, fullName, index)),
  );
  const middleIndex = Math.floor(RESOLVED_REPORT_DATA.length / 2);
  // More parallel submissions would meet on the number shards and wait for the emulator's locks.
  await Promise.all([
    ...OUTAGE_DATA.map((outage) => seedOutage(server, { neighbours, operator }, outage)),
    seedResolvedReports(
      server,
      { neighbours, operator },
      RESOLVED_REPORT_DATA.slice(0, middleIndex),
    ),
    seedResolvedReports(server, { neighbours, operator }, RESOLVED_REPORT_DATA.slice(middleIndex)),
    sendRequest(server, 'saveNoteTemplate', operator, {
      text: 'Mientras reparamos, una cisterna pasará por tu sector.',
    }),
  ]);
  await server.runJob('recountReports');
}
