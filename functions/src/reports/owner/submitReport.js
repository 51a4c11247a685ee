import { getParish } from '@mapire/domain/areas';
import { readDocument } from '@mapire/domain/documents';
import { RefusalError } from '@mapire/domain/errors';
import { getOutageId } from '@mapire/domain/outages';
import {
  getProblem,
  reportSchema,
  requiresIndigenousProfile,
  submitReportSchema,
} from '@mapire/domain/reports';
import { HOUR_MS } from '@mapire/domain/time';
import { parseInput } from '../../core/parseInput.js';
import { requestRecount } from '../counts/requestRecount.js';
import {
  getAffectedPersonRef,
  getOwnReportOrDraft,
  getOwnResolvedReport,
  getReportRef,
} from '../reportDocuments.js';
import { recordStatusChange } from '../reportEvents.js';
import { createStatusNotification, sendStatusPush } from '../reportNotifications.js';
import { allocateReportNumber } from './allocateReportNumber.js';

function requireEligibleCaller({ claims, profile }, content) {
  // The claim outlives a removed indigenous profile by up to an hour, so both must agree.
  if (requiresIndigenousProfile(content) && !(claims.isIndigenous && profile.isIndigenous)) {
    throw new RefusalError(
      'indigenous_profile_required',
      `category ${content.category} with mode ${content.mode} requires isIndigenous`,
    );
  }
}

/** Reads the resolved report that the draft follows up, or returns null for an ordinary draft. */
async function getOriginalReport(transaction, context) {
  const { originalReportId } = context.input;
  if (!originalReportId) return null;
  const original = await getOwnResolvedReport(transaction, context, originalReportId);
  if (original.followUp) {
    throw new RefusalError(
      'follow_up_exists',
      `originalReportId ${originalReportId} already has the follow-up ${original.followUp.id}`,
      { number: original.followUp.number },
    );
  }
  return original;
}

// The app fills in a follow-up from the report document, which does not hold the cédula.
async function getOriginalAffectedId(transaction, context, original, { affectedName }) {
  if (!affectedName || affectedName !== original?.affectedName) return null;
  return (await transaction.get(getAffectedPersonRef(context, original.id))).get('affectedId');
}

function buildReport({ now }, { draft, content, number, original }) {
  const parish = content.parishId && getParish(content.parishId);
  return {
    ...content,
    number,
    userId: draft.userId,
    stateId: parish?.stateId ?? null,
    municipalityId: parish?.municipalityId ?? null,
    isUrgent: getProblem(content).isUrgent,
    outageId: getOutageId(content),
    peopleCount: content.affectedCount ?? 1,
    followUpOf: original && { id: original.id, number: original.number },
    followUp: null,
    isFixed: null,
    photoUrls: [],
    lastNote: null,
    hasOwnerReply: false,
    firstResponseMs: null,
    resolutionMs: null,
    resolvedAt: null,
    eventCount: 0,
    // capturedAt comes from the phone's clock, which can be ahead.
    capturedAt: new Date(Math.min(draft.capturedAt, now.getTime())),
    createdAt: now,
  };
}

/** Validates and numbers the caller's draft, and returns the report. A repeat changes nothing. */
export const submitReport = {
  access: 'citizen',
  schema: submitReportSchema,
  rateLimit: { maxCount: 60, windowMs: HOUR_MS },
  async handler(context) {
    const { db, caller, input } = context;
    const reportRef = getReportRef(context, input.reportId);

    await db.runTransaction(async (transaction) => {
      const draft = await getOwnReportOrDraft(transaction, context);
      if (draft.status !== 'draft') return;

      const { affectedId: typedAffectedId, ...content } = parseInput(reportSchema, draft);
      requireEligibleCaller(caller, content);
      const original = await getOriginalReport(transaction, context);
      const affectedId =
        typedAffectedId ?? (await getOriginalAffectedId(transaction, context, original, content));
      const number = await allocateReportNumber(transaction, context);
      const fields = buildReport(context, { draft, content, number, original });
      const report = { ...fields, id: draft.id };

      transaction.set(reportRef, fields);
      if (affectedId) {
        transaction.create(getAffectedPersonRef(context, report.id), {
          userId: caller.uid,
          affectedId,
        });
      }
      if (original) {
        transaction.update(getReportRef(context, original.id), {
          isFixed: false,
          followUp: { id: report.id, number },
          updatedAt: context.now,
        });
        requestRecount(transaction, context, original);
      }
      recordStatusChange(transaction, context, report, {
        statusPath: ['submitted'],
        actor: 'user',
      });
      createStatusNotification(transaction, context, [report], 'submitted');
    });

    const [snapshot] = await Promise.all([
      reportRef.get(),
      sendStatusPush(context, input.reportId, 'submitted'),
    ]);
    return readDocument(snapshot);
  },
};
