import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@mapire/domain/time';
import { callAccountAction } from './adminActions.js';
import { createUser } from './createUser.js';

const FEEDBACK_ENTRIES = [
  {
    author: 'citizen',
    ageHours: 3,
    type: 'idea',
    text: 'Sería muy útil que la app me recuerde pagar la luz unos días antes de que venza.',
  },
  {
    author: 'neighbour',
    ageHours: 20,
    type: 'bug',
    text: 'Al girar el teléfono en una lección, el video se quedó en negro hasta que volví a entrar.',
    platform: 'ios',
  },
  {
    author: 'indigenous',
    ageHours: 52,
    type: 'idea',
    text: 'En mi comunidad muchos mayores no leen español. ¿Podrían poner los reportes en warao?',
  },
  {
    author: 'neighbour',
    ageHours: 190,
    type: 'idea',
    text: 'Quisiera guardar productos para comprarlos en la quincena.',
    status: 'reviewed',
  },
];

const SPAMMER = {
  contact: '+584165550310',
  profile: {
    fullName: 'Jhonny Marcano',
    nationalId: 'V9876310',
    state: 'VE-G',
    isIndigenous: false,
  },
};

/** The document that sendFeedback creates. */
export function buildFeedback(userId, fields) {
  return {
    userId,
    type: 'bug',
    text: 'La app se cerró al abrir una foto.',
    appVersion: '1.0.0',
    platform: 'android',
    status: 'open',
    createdAt: new Date(),
    ...fields,
  };
}

function seedEntry(server, users, { author, ageHours, ...fields }) {
  const createdAt = new Date(Date.now() - ageHours * HOUR_MS);
  return server.db
    .collection('feedback')
    .add(buildFeedback(users[author].uid, { ...fields, createdAt }));
}

/** A suspended account, and the dispute of the person whose cédula it registered. */
async function seedAccountCases(server, { admin }) {
  const [spammer, claimant] = await Promise.all([
    createUser(server, SPAMMER),
    createUser(server, { contact: '+584265550321' }),
  ]);
  await callAccountAction(server, admin, 'suspendAccount', spammer, {
    note: 'Envió la misma oferta falsa a decenas de personas.',
  });
  await server.call(
    'disputeNationalId',
    claimant,
    { fullName: 'Omaira Bastidas', nationalId: SPAMMER.profile.nationalId },
    { now: Date.now() - 5 * HOUR_MS },
  );
}

export async function seedFeedback(server, users) {
  await Promise.all([
    ...FEEDBACK_ENTRIES.map((entry) => seedEntry(server, users, entry)),
    seedAccountCases(server, users),
    server.call(
      'addStaffMember',
      users.admin,
      {
        requestId: randomUUID(),
        phoneOrEmail: 'guardia@mapire.test',
        roles: ['operator', 'content_admin'],
      },
      { now: Date.now() - 9 * DAY_MS },
    ),
  ]);
}
