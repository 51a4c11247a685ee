import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { ROLE_LABELS } from '@mapire/domain/accounts';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { TEST_ENVIRONMENT } from '../../dev/runtime/testEnvironment.js';
import { assertIndexCoverage } from './indexCoverage.js';

const ROLES = Object.keys(ROLE_LABELS);

/** Each actor's uid is its name. */
export const SIGNED_IN_ACTORS = ['owner', 'otherUser', ...ROLES];
const ACTORS = [...SIGNED_IN_ACTORS, 'signedOut'];

/** Resolves to whether the rules allow `operation`. Any other failure is thrown. */
export function isAllowed(operation) {
  return operation.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );
}

/** Loads firestore.rules into a database of its own that holds one account per actor. */
export function setUpRules() {
  let environment;
  const clients = new Map();

  function getDb(actor, claims = {}) {
    const key = JSON.stringify([actor, claims]);
    if (!clients.has(key)) {
      const context =
        actor === 'signedOut'
          ? environment.unauthenticatedContext()
          : environment.authenticatedContext(actor, claims);
      clients.set(key, context.firestore());
    }
    return clients.get(key);
  }

  function seedDocuments(dataByPath) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const db = context.firestore();
      await Promise.all(
        Object.entries(dataByPath).map(([path, data]) => setDoc(doc(db, path), data)),
      );
    });
  }

  /** Runs `operate(db)` as every actor, the owner last, and returns those who were allowed. */
  async function listAllowedActors(operate) {
    const allowedActors = [];
    for (const actor of ACTORS.toReversed()) {
      if (await isAllowed(operate(getDb(actor)))) allowedActors.unshift(actor);
    }
    return allowedActors;
  }

  beforeAll(async () => {
    // The SDK would log each denied write.
    setLogLevel('silent');
    const { host, ports } = TEST_ENVIRONMENT;
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID().slice(0, 8)}`,
      firestore: { host, port: ports.firestore, rules: readFileSync('firestore.rules', 'utf8') },
    });
  });

  beforeEach(async () => {
    await environment.clearFirestore();
    const accounts = SIGNED_IN_ACTORS.map((actor) => [
      `accounts/${actor}`,
      { roles: ROLES.filter((role) => role === actor) },
    ]);
    await seedDocuments(Object.fromEntries(accounts));
  });

  afterAll(() => Promise.all([environment.cleanup(), assertIndexCoverage(environment.projectId)]));

  return { getDb, seedDocuments, listAllowedActors };
}
