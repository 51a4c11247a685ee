import { REPORT_STATUSES } from '@mapire/domain/reports';
import { idSchema } from '@mapire/domain/schemas';
import { z } from 'zod';

export const STATUS_FILTERS = [
  'open',
  'closed',
  ...Object.keys(REPORT_STATUSES).filter((status) => status !== 'draft'),
];

export const queueUrlSchema = z.object({
  status: z.enum(STATUS_FILTERS).catch('open'),
  category: idSchema.catch(null),
  stateId: idSchema.catch(null),
  municipalityId: idSchema.catch(null),
  fromDate: z.iso.date().catch(null),
  toDate: z.iso.date().catch(null),
  number: idSchema.catch(null),
  reportId: idSchema.catch(null),
});
