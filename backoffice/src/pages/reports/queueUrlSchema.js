import { QUEUE_STATUS_FILTERS } from '@mapire/domain/reports';
import { idSchema } from '@mapire/domain/schemas';
import { z } from 'zod';

export const queueUrlSchema = z.object({
  status: z.enum(QUEUE_STATUS_FILTERS).catch('open'),
  hasOwnerReply: z.stringbool().catch(false),
  category: idSchema.catch(null),
  stateId: idSchema.catch(null),
  municipalityId: idSchema.catch(null),
  outageId: idSchema.catch(null),
  fromDate: z.iso.date().catch(null),
  toDate: z.iso.date().catch(null),
  number: idSchema.catch(null),
  reportId: idSchema.catch(null),
});
