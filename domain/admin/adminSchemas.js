import { z } from 'zod';
import {
  contactSchema,
  nationalIdSchema,
  parseContact,
  parseNationalId,
  ROLES,
} from '../accounts/index.js';
import { createParsedTextSchema, idSchema, multilineTextSchema } from '../schemas/index.js';

const rolesSchema = z
  .array(z.enum(ROLES))
  .max(ROLES.length)
  .overwrite((roles) => ROLES.filter((role) => roles.includes(role)));

export const staffMemberSchema = z.object({
  phoneOrEmail: contactSchema,
  roles: rolesSchema.min(1, 'staff_role_required'),
});

export const addStaffMemberSchema = staffMemberSchema.extend({ requestId: idSchema });

/** An empty `roles` removes the account from the staff. */
export const setStaffRolesSchema = z.object({
  userId: idSchema,
  roles: rolesSchema,
  requestId: idSchema,
});

/** `identifier` is a cédula, a mobile number or an e-mail address. */
export const findAccountSchema = z.object({
  identifier: createParsedTextSchema(
    (text) => parseNationalId(text) ?? parseContact(text),
    () => 'account_identifier_invalid',
  ),
});

/** The reason that an admin gives for an action on an account. The audit record keeps it. */
export const justificationSchema = z.object({
  note: multilineTextSchema.min(5, 'justification_required').max(300, 'text_too_long'),
});

export const accountActionSchema = justificationSchema.extend({
  userId: idSchema,
  requestId: idSchema,
});

export const releaseNationalIdSchema = accountActionSchema.extend({ nationalId: nationalIdSchema });
