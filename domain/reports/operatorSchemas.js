import { z } from 'zod';
import { idSchema, makeOptional } from '../schemas/index.js';
import { MAX_BATCH_REPORT_COUNT } from './bulkStatusChange.js';
import { noteSchema, reportReferenceSchema } from './ownerSchemas.js';
import { queueFiltersSchema } from './queue.js';
import { CLOSING_REPORT_STATUSES, REPORT_STATUSES } from './statuses.js';

export const MAX_NOTE_TEMPLATE_COUNT = 30;
export const STATISTICS_DAY_COUNTS = [7, 14, 30];

const reportStatusSchema = z.enum(Object.keys(REPORT_STATUSES));
const requestSchema = z.object({ requestId: idSchema });

function createStatusChangeSchema(statusSchema) {
  return z
    .object({ status: statusSchema, note: makeOptional(noteSchema) })
    .refine(({ status, note }) => note !== null || !CLOSING_REPORT_STATUSES.includes(status), {
      path: ['note'],
      error: 'note_required',
    });
}

/** A new status and its note. */
export const statusChangeSchema = createStatusChangeSchema(reportStatusSchema);

/** The form of one report: a status change, or a note alone when `status` is null. */
export const reportResponseSchema = createStatusChangeSchema(reportStatusSchema.nullable()).refine(
  ({ status, note }) => status !== null || note !== null,
  { path: ['note'], error: 'note_empty' },
);

export const updateReportStatusSchema = requestSchema
  .extend({ reportId: idSchema, expectedStatus: reportStatusSchema })
  .and(statusChangeSchema);

export const updateReportStatusesSchema = requestSchema
  .extend({ reportIds: z.array(idSchema).min(1).max(MAX_BATCH_REPORT_COUNT) })
  .and(statusChangeSchema);

export const addReportNoteSchema = requestSchema.extend({ reportId: idSchema, note: noteSchema });

export const saveNoteTemplateSchema = requestSchema.extend({ text: noteSchema });

export const deleteNoteTemplateSchema = requestSchema.extend({ templateId: idSchema });

export const revealReporterFieldSchema = reportReferenceSchema.extend({
  field: z.enum(['nationalId', 'phone', 'email', 'affectedId']),
});

export const exportReportsSchema = z.object({
  filters: queueFiltersSchema,
  afterReportId: makeOptional(idSchema),
});

export const reportStatisticsSchema = z.object({ dayCount: z.literal(STATISTICS_DAY_COUNTS) });
