import { z } from 'zod';
import { idSchema, makeOptional, mediaUrlSchema, multilineTextSchema } from '../schemas/index.js';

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
