import { seedAccountCases } from './accountCases.js';
import { seedCatalogue } from './catalogue.js';
import { seedChat } from './chat.js';
import { seedContent } from './content.js';
import { createUser } from './createUser.js';
import { seedFeedback } from './feedback.js';
import { seedInbox } from './inbox.js';
import { seedOrders } from './orders.js';
import { seedOutages } from './outages.js';
import { seedRates } from './rates.js';
import { seedReports } from './reports.js';
import { seedServicePayments } from './servicePayments.js';
import { TEST_LOGINS } from './testLogins.js';

const AREA_SEEDS = [
  seedReports,
  seedOutages,
  seedRates,
  seedCatalogue,
  seedOrders,
  seedServicePayments,
  seedContent,
  seedChat,
  seedFeedback,
  seedAccountCases,
  seedInbox,
];

/** Fills an empty database through the real functions. Returns the users of TEST_LOGINS by key. */
export async function seedDatabase(server) {
  const users = {};
  for (const [key, login] of Object.entries(TEST_LOGINS))
    users[key] = await createUser(server, login);
  for (const seedArea of AREA_SEEDS) await seedArea(server, users);
  return users;
}
