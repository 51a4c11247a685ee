import { getParish } from '@mapire/domain/areas';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import {
  getProblem,
  reportReferenceSchema,
  reportSchema,
  requiresIndigenousProfile,
} from '@mapire/domain/reports';
import { HOUR_MS } from '@mapire/domain/time';
import { parseInput } from '../core/parseInput.js';
import { allocateReportNumber } from './allocateReportNumber.js';
import { getOwnReportOrDraft, getReportRef } from './reportDocuments.js';
import { recordStatusChange, sendStatusPush } from './reportEvents.js';

function requireEligibleCaller({ claims, profile }, content) {
  // The claim outlives a removed indigenous profile by up to an hour, so both must agree.
  if (requiresIndigenousProfile(content) && !(claims.isIndigenous && profile.isIndigenous)) {
    throw new RefusalError(
      'indigenous_profile_required',
      `category ${content.category} with mode ${content.mode} requires isIndigenous`,
    );
  }
}

function buildReport({ now }, draft, content, number) {
  const parish = content.parishId && getParish(content.parishId);
  return {
    ...content,
    number,
    userId: draft.userId,
    stateId: parish?.stateId ?? null,
    municipalityId: parish?.municipalityId ?? null,
    isUrgent: getProblem(content).isUrgent,
    photoUrls: [],
    lastNote: null,
    eventCount: 0,
    // capturedAt comes from the phone's clock, which can be ahead.
    capturedAt: new Date(Math.min(draft.capturedAt, now.getTime())),
    createdAt: now,
  };
}

/** Validates and numbers the caller's draft, and returns the report. A repeat changes nothing. */
export const submitReport = {
  access: 'citizen',
  schema: reportReferenceSchema,
  rateLimit: { maxCount: 60, windowMs: HOUR_MS },
  async handler(context) {
    const { db, caller, input } = context;
    const reportRef = getReportRef(context, input.reportId);

    await db.runTransaction(async (transaction) => {
      const draft = await getOwnReportOrDraft(transaction, context);
      if (draft.status !== 'draft') return;

      const { affectedId, ...content } = parseInput(reportSchema, draft);
      requireEligibleCaller(caller, content);
      const report = buildReport(
        context,
        draft,
        content,
        await allocateReportNumber(transaction, context),
      );

      transaction.set(reportRef, report);
      if (affectedId) {
        // Operators can read the whole report document, so the cédula is stored apart from it.
        transaction.create(reportRef.collection('private').doc('affectedPerson'), {
          userId: caller.uid,
          affectedId,
        });
      }
      recordStatusChange(
        transaction,
        context,
        { ...report, id: draft.id },
        { statusPath: ['submitted'], actor: 'user' },
      );
    });

    const [snapshot] = await Promise.all([
      reportRef.get(),
      sendStatusPush(context, input.reportId, 'submitted'),
    ]);
    return readDocument(snapshot);
  },
};
