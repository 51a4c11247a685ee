import { randomInt } from 'node:crypto';
import { clickButton, signIn } from '../../browser/pageActions.js';
import { callAccountAction } from '../../seed/adminActions.js';
import { createUser } from '../../seed/createUser.js';

// Each text appears only once the client's listeners have delivered their first snapshot.
const LOADED_TEXTS = { app: 'Aún no has reportado nada', backOffice: 'Tu cuenta no tiene un rol' };

const APPEAL_TEXT = 'Me robaron el teléfono el lunes y esos mensajes no los escribí yo.';

/** These scenarios end a session, so each signs in with an account of its own. */
async function signInAsNewUser({ page, server }, client) {
  const digits = randomInt(1_000_000, 10_000_000);
  const nationalId = `V3${digits}`;
  const user = await createUser(server, {
    contact: `+58422${digits}`,
    profile: { fullName: 'Pedro Guevara', nationalId, state: 'VE-M', isIndigenous: false },
  });
  await signIn(page, client, user.contact);
  await page.getByText(LOADED_TEXTS[client]).waitFor();
  return { ...user, nationalId };
}

const ACCOUNT_CHANGES = {
  revoked: ({ server }, user) => server.call('signOutEverywhere', user),
  deleted: ({ server }, user) => server.call('deleteAccount', user, { forfeitedUsdCents: 0 }),
  suspended: ({ server, users }, user) =>
    callAccountAction(server, users.admin, 'suspendAccount', user),
  released: ({ server, users }, user) =>
    callAccountAction(server, users.admin, 'releaseNationalId', user, {
      nationalId: user.nationalId,
    }),
};

function defineSessionScenario(client, changeName, expectedText) {
  return {
    name: `${client === 'app' ? '' : 'backoffice-'}session-${changeName}`,
    client,
    expectedText,
    hasFailedRequests: true,
    async prepare(runContext) {
      await ACCOUNT_CHANGES[changeName](runContext, await signInAsNewUser(runContext, client));
    },
  };
}

function manageCitizen({ server, users }, functionName, input) {
  return callAccountAction(server, users.admin, functionName, users.citizen, input);
}

/** Suspends the seeded citizen, who owes instalments, and then takes the steps of `prepare`. */
function defineSuspensionScenario(nameSuffix, expectedText, prepare) {
  return {
    name: `session-${nameSuffix}`,
    login: 'citizen',
    path: '/profile',
    expectedText,
    async prepare(runContext) {
      await runContext.page.getByRole('switch', { name: 'Que me encuentren' }).waitFor();
      await manageCitizen(runContext, 'suspendAccount', {
        note: 'Enviar ofertas falsas por chat.',
      });
      await runContext.page.getByRole('button', { name: /Cuota \d/ }).waitFor();
      await prepare?.(runContext);
    },
    cleanUp: (runContext) => manageCitizen(runContext, 'reactivateAccount'),
  };
}

async function fillAppeal({ page }) {
  await clickButton(page, 'Pedir una revisión');
  await page.getByRole('textbox').fill(APPEAL_TEXT);
}

async function sendAppeal({ page }) {
  await fillAppeal({ page });
  await clickButton(page, 'Enviar solicitud');
  await page.getByRole('textbox').waitFor({ state: 'detached' });
}

async function rejectAppeal(runContext) {
  await sendAppeal(runContext);
  await manageCitizen(runContext, 'rejectAppeal', {
    note: 'Los mensajes siguieron después de que recuperaste tu línea.',
  });
}

export const scenarios = [
  defineSessionScenario('app', 'revoked', 'Tu sesión se cerró'),
  defineSessionScenario('app', 'deleted', 'Eliminamos tu cuenta'),
  defineSessionScenario('app', 'released', 'La cédula que tenías registrada'),
  defineSessionScenario('backOffice', 'revoked', 'Tu sesión se cerró'),
  defineSessionScenario('backOffice', 'suspended', 'Tu cuenta está suspendida'),
  { ...defineSuspensionScenario('suspended', 'Tu cuenta está suspendida'), isMain: true },
  { ...defineSuspensionScenario('appeal', 'una sola vez', fillAppeal), isMain: true },
  defineSuspensionScenario('appeal-open', 'Estamos revisando tu caso', sendAppeal),
  defineSuspensionScenario('appeal-rejected', 'Mantuvimos la suspensión', rejectAppeal),
];
