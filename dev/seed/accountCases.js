import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@mapire/domain/time';
import { callAccountAction } from './adminActions.js';
import { createUser } from './createUser.js';

const DISPUTED_NATIONAL_ID = 'V9876310';

const SUSPENSIONS = [
  {
    contact: '+584165550310',
    identity: { fullName: 'Jhonny Marcano', nationalId: DISPUTED_NATIONAL_ID },
    note: 'Enviar la misma oferta falsa a decenas de personas.',
  },
  {
    contact: '+584245550332',
    identity: { fullName: 'Dayana Colmenares', nationalId: 'V21456332' },
    note: 'Pedir dinero por chat haciéndose pasar por un familiar.',
    appealText:
      'Me robaron el teléfono el lunes y esos mensajes no los escribí yo. Ya recuperé mi línea.',
  },
];

async function seedSuspension(server, admin, { contact, identity, note, appealText }) {
  const profile = { ...identity, state: 'VE-G', isIndigenous: false };
  const user = await createUser(server, { contact, profile });
  await callAccountAction(server, admin, 'suspendAccount', user, { note });
  if (appealText) await server.call('appealSuspension', user, { text: appealText });
}

async function seedDispute(server) {
  const claimant = await createUser(server, { contact: '+584265550321' });
  const dispute = { fullName: 'Omaira Bastidas', nationalId: DISPUTED_NATIONAL_ID };
  await server.call('disputeNationalId', claimant, dispute, { now: Date.now() - 5 * HOUR_MS });
}

function seedStaffMember(server, admin) {
  const input = {
    requestId: randomUUID(),
    phoneOrEmail: 'guardia@mapire.test',
    roles: ['operator', 'content_admin'],
  };
  return server.call('addStaffMember', admin, input, { now: Date.now() - 9 * DAY_MS });
}

/** Seeds what the admins' Accounts and Staff pages list. */
export async function seedAccountCases(server, { admin }) {
  await Promise.all([
    ...SUSPENSIONS.map((suspension) => seedSuspension(server, admin, suspension)),
    seedDispute(server),
    seedStaffMember(server, admin),
  ]);
}
