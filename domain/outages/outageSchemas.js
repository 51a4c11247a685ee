import { z } from 'zod';
import { idSchema, makeOptional, multilineTextSchema } from '../schemas/index.js';

export const NOTICE_MAX_LENGTH = 280;

export const outageReferenceSchema = z.object({ outageId: idSchema });

export const listOutageReportsSchema = outageReferenceSchema.extend({
  afterReportId: makeOptional(idSchema),
});

/** The operator's form. */
export const outageNoticeSchema = z.object({
  text: multilineTextSchema.min(1, 'notice_required').max(NOTICE_MAX_LENGTH, 'notice_too_long'),
});

export const removeOutageNoticeSchema = outageReferenceSchema.extend({ requestId: idSchema });

export const publishOutageNoticeSchema = removeOutageNoticeSchema.extend(outageNoticeSchema.shape);
