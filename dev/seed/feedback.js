import { HOUR_MS } from '@mapire/domain/time';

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

export async function seedFeedback(server, users) {
  await Promise.all(FEEDBACK_ENTRIES.map((entry) => seedEntry(server, users, entry)));
}
