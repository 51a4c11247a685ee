import { z } from 'zod';
import { idSchema, makeOptional, mediaUrlSchema, multilineTextSchema } from '../schemas/index.js';
import { CLOSING_REPORT_STATUSES, REPORT_STATUSES } from './statuses.js';

const reportStatusSchema = z.enum(Object.keys(REPORT_STATUSES));

export const noteSchema = multilineTextSchema.min(1, 'comment_required').max(1000, 'note_too_long');

export const reportReferenceSchema = z.object({ reportId: idSchema });

/** `originalReportId` makes the draft a follow-up of that resolved report. */
export const submitReportSchema = reportReferenceSchema.extend({
  originalReportId: makeOptional(idSchema),
});

export const answerReportResolutionSchema = reportReferenceSchema.extend({ isFixed: z.boolean() });

export const attachReportPhotoSchema = reportReferenceSchema.extend({ photoUrl: mediaUrlSchema });

export const addReportCommentSchema = reportReferenceSchema.extend({
  requestId: idSchema,
  note: noteSchema,
});

/** The operator's form: the new status and its note. */
export const statusChangeSchema = z
  .object({ status: reportStatusSchema, note: makeOptional(noteSchema) })
  .refine(({ status, note }) => note !== null || !CLOSING_REPORT_STATUSES.includes(status), {
    path: ['note'],
    error: 'note_required',
  });

export const updateReportStatusSchema = reportReferenceSchema
  .extend({ requestId: idSchema, expectedStatus: reportStatusSchema })
  .and(statusChangeSchema);
