import { formatNationalId, formatPhoneNumber } from '@mapire/domain/accounts';
import { readDocument } from '@mapire/domain/documents';
import { getAffectedPersonRef, getReportForOperator } from '../reportDocuments.js';

/**
 * Reads who filed report `input.reportId`, with formatted `identifiers`. A value is null when it
 * was never given, or when the owner no longer has a profile.
 */
export async function getReporterData(transaction, context) {
  const report = await getReportForOperator(transaction, context);
  const snapshots = await transaction.getAll(
    context.db.doc(`users/${report.userId}`),
    getAffectedPersonRef(context, report.id),
  );
  const [profile, affectedPerson] = snapshots.map(readDocument);

  return {
    number: report.number,
    fullName: profile?.fullName ?? null,
    identifiers: {
      nationalId: profile && formatNationalId(profile.nationalId),
      phone: profile?.phone ? formatPhoneNumber(profile.phone) : null,
      email: profile?.email ?? null,
      affectedId: affectedPerson && formatNationalId(affectedPerson.affectedId),
    },
  };
}
