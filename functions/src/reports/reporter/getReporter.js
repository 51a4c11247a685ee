import { getFirstName } from '@mapire/domain/accounts';
import { reportReferenceSchema } from '@mapire/domain/reports';
import { getReporterData } from './reporterData.js';

const maskDigits = (text) => text.replace(/\d/g, '•');

/** "V-••.•••.678" */
const maskNationalId = (text) => maskDigits(text.slice(0, -3)) + text.slice(-3);

/** "0414-••• •• 23" */
const maskPhoneNumber = (text) => text.slice(0, 4) + maskDigits(text.slice(4, -2)) + text.slice(-2);

/** "m•••@correo.com" */
const maskEmailAddress = (text) => `${text[0]}•••${text.slice(text.lastIndexOf('@'))}`;

/** "María R." */
const abbreviateName = (fullName) => `${getFirstName(fullName)} ${fullName.split(' ').at(-1)[0]}.`;

/** Returns who filed a report, masked. `shortName` is null when the account no longer exists. */
export const getReporter = {
  access: 'operator',
  schema: reportReferenceSchema,
  async handler(context) {
    const { fullName, identifiers } = await context.db.runTransaction(
      (transaction) => getReporterData(transaction, context),
      { readOnly: true },
    );
    const { nationalId, phone, email, affectedId } = identifiers;
    return {
      shortName: fullName && abbreviateName(fullName),
      identifiers: {
        nationalId: nationalId && maskNationalId(nationalId),
        phone: phone && maskPhoneNumber(phone),
        email: email && maskEmailAddress(email),
        affectedId: affectedId && maskNationalId(affectedId),
      },
    };
  },
};
