import { createUser } from './createUser.js';
import { seedReports } from './reports.js';
import { TEST_LOGINS } from './testLogins.js';

const AREA_SEEDS = [seedReports];

/** Fills an empty database through the real functions. Returns the users of TEST_LOGINS by key. */
export async function seedDatabase(server) {
  const users = {};
  for (const [key, login] of Object.entries(TEST_LOGINS))
    users[key] = await createUser(server, login);
  for (const seedArea of AREA_SEEDS) await seedArea(server, users);
  return users;
}
