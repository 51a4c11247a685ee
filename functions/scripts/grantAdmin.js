// Gives the admin role to a contact, with the Application Default Credentials of a project owner.
// It creates the first admin, who adds the rest of the staff in the back office.
import { formatContact, parseContact } from '@mapire/domain/accounts';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { createStaffAccount, replaceRoles } from '../src/admin/staffRoles.js';
import { findAccountByIdentifier } from '../src/core/identities.js';

const USAGE = 'Usage: node functions/scripts/grantAdmin.js <project-id> <e-mail or mobile number>';

function grantAdmin(db, contact) {
  // No account makes this change, so the actorId of its audit record is null.
  const context = { db, now: new Date(), functionName: 'grantAdmin', caller: { uid: null } };
  return db.runTransaction(async (transaction) => {
    const account = await findAccountByIdentifier(transaction, context, contact);
    if (!account) {
      createStaffAccount(transaction, context, contact, ['admin']);
    } else if (!account.roles.includes('admin')) {
      replaceRoles(transaction, context, account, [...account.roles, 'admin']);
    }
  });
}

const [projectId, contactText = ''] = process.argv.slice(2);
const adminContact = parseContact(contactText);

if (adminContact) {
  await grantAdmin(getFirestore(initializeApp({ projectId })), adminContact);
  console.log(`${formatContact(adminContact)} is an admin of ${projectId}.`);
} else {
  console.error(`"${contactText}" is not an e-mail address or a Venezuelan mobile number.`);
  console.error(USAGE);
  process.exitCode = 1;
}
