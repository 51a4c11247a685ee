import { z } from 'zod';
import { STATES } from '../areas/index.js';
import { singleLineTextSchema } from '../schemas/index.js';
import { INDIGENOUS_PEOPLE_NAMES } from './indigenousPeoples.js';
import { nationalIdSchema } from './nationalId.js';
import { createPersonNameSchema } from './personName.js';

export const communityNameSchema = singleLineTextSchema
  .min(2, 'community_required')
  .max(100, 'text_too_long');

export const personalDataSchema = z.object({
  fullName: createPersonNameSchema('full_name_incomplete').includes(' ', 'full_name_incomplete'),
  nationalId: nationalIdSchema,
  state: z.enum(
    STATES.map(({ id }) => id),
    'state_required',
  ),
});

export const nationalIdDisputeSchema = personalDataSchema.pick({
  fullName: true,
  nationalId: true,
});

export const indigenousProfileSchema = z
  .discriminatedUnion('isIndigenous', [
    z.object({ isIndigenous: z.literal(false) }),
    z.object({
      isIndigenous: z.literal(true),
      indigenousPeople: z.enum(INDIGENOUS_PEOPLE_NAMES, 'indigenous_people_required'),
      community: communityNameSchema,
    }),
  ])
  .transform((profile) => ({ indigenousPeople: null, community: null, ...profile }));

export const profileSchema = personalDataSchema.and(indigenousProfileSchema);
