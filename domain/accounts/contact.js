import { z } from 'zod';
import { createParsedTextSchema } from '../schemas/index.js';
import { sanitizeText } from '../text/index.js';
import { formatPhoneNumber, getPhoneNumberErrorReason, parsePhoneNumber } from './phoneNumber.js';

const emailSchema = z.email().max(254);

/** Returns "email" or "phone" for typed or parsed text. */
export function getContactKind(text) {
  return /[@a-z]/i.test(text) ? 'email' : 'phone';
}

function parseEmailAddress(text) {
  return emailSchema.safeParse(sanitizeText(text).toLowerCase()).data ?? null;
}

/** Parses a contact, which is a mobile number or an e-mail address, or returns null. */
export function parseContact(text) {
  return getContactKind(text) === 'email' ? parseEmailAddress(text) : parsePhoneNumber(text);
}

export function formatContact(contact) {
  return getContactKind(contact) === 'email' ? contact : formatPhoneNumber(contact);
}

/** Formats the e-mail address of an account, or its phone number when it has none. */
export function formatAccountContact({ email, phone }) {
  return formatContact(email ?? phone);
}

function getContactErrorReason(text) {
  if (sanitizeText(text) === '') return 'contact_required';
  return getContactKind(text) === 'email' ? 'email_invalid' : getPhoneNumberErrorReason(text);
}

export const contactSchema = createParsedTextSchema(parseContact, getContactErrorReason);

/** The schema of a contact that must be of one kind. */
export const CONTACT_SCHEMAS_BY_KIND = {
  phone: createParsedTextSchema(parsePhoneNumber, getPhoneNumberErrorReason),
  email: createParsedTextSchema(parseEmailAddress, () => 'email_invalid'),
};

/** Returns the schema of a form whose `contact` is of `contactKind` and is not `currentContact`. */
export function createNewContactSchema(contactKind, currentContact) {
  return z.object({
    contact: CONTACT_SCHEMAS_BY_KIND[contactKind].refine(
      (contact) => contact !== currentContact,
      'contact_unchanged',
    ),
  });
}
