import { clickButton } from '../../browser/pageActions.js';

function defineScenario(path, nameSuffix, expectedText, prepare) {
  const name = `backoffice-admin-${nameSuffix}`;
  return { client: 'backOffice', login: 'admin', path, name, expectedText, prepare };
}

const clickRow = (page, name) => page.getByRole('row', { name }).first().click();

async function findAccount(page, identifier) {
  await page.getByLabel('Cédula, teléfono o correo').fill(identifier);
  await clickButton(page, 'Buscar');
}

export const scenarios = [
  defineScenario('/staff', 'staff', 'guardia@mapire.test'),
  defineScenario('/staff', 'staff-add', 'Elige al menos un rol', async ({ page }) => {
    await clickButton(page, 'Agregar al equipo');
    await page.getByLabel('Teléfono o correo').fill('ana@mapire.test');
    await clickButton(page, 'Guardar');
  }),
  defineScenario('/staff', 'staff-edit', 'Quitar del equipo', ({ page }) =>
    clickRow(page, 'guardia@mapire.test'),
  ),
  {
    ...defineScenario('/staff', 'staff-last-admin', 'Es la única cuenta', async ({ page }) => {
      await clickRow(page, 'admin@mapire.test');
      await clickButton(page, 'Quitar del equipo');
      await clickButton(page, 'Sí, quitar');
    }),
    hasFailedRequests: true,
  },
  defineScenario('/accounts', 'accounts', 'Liberar cédula', ({ page }) =>
    clickButton(page, 'Revisar'),
  ),
  defineScenario('/accounts', 'accounts-release', 'Explica el motivo', async ({ page }) => {
    await clickButton(page, 'Revisar');
    await clickButton(page, 'Liberar cédula');
    await clickButton(page, 'Sí, liberar');
  }),
  defineScenario('/accounts', 'accounts-appeal', 'Mantener suspensión', ({ page }) =>
    clickRow(page, 'Me robaron el teléfono'),
  ),
  defineScenario('/accounts', 'accounts-not-found', 'Ninguna cuenta', ({ page }) =>
    findAccount(page, '30.111.999'),
  ),
  defineScenario('/abuse-reports', 'abuse', 'Suspender cuenta', ({ page }) =>
    clickRow(page, 'Estafa'),
  ),
  defineScenario('/abuse-reports?status=dismissed', 'abuse-empty', 'No hay denuncias'),
  defineScenario('/feedback', 'feedback', 'Yelitza Moraleda'),
  defineScenario('/feedback?status=reviewed&type=bug', 'feedback-empty', 'No hay opiniones'),
  defineScenario('/audit-log', 'audit', 'Jhonny Marcano'),
  defineScenario('/audit-log?action=grantAdmin', 'audit-empty', 'No hay registros'),
];
