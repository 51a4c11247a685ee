import { randomUUID } from 'node:crypto';
import { formatContact } from '@mapire/domain/accounts';
import { clickButton } from '../../dev/browser/pageActions.js';
import { callAccountAction } from '../../dev/seed/adminActions.js';
import { buildFeedback } from '../../dev/seed/feedback.js';
import { SCAM_TEXT, seedAbuseReport } from '../support/abuseReports.js';
import { setUpBackOffice } from '../support/backOffice.js';
import { createCitizen, createStaff, createUserWithoutProfile } from '../support/users.js';

const { server, openBackOffice } = setUpBackOffice();

let admin;
let citizen;
beforeEach(async () => {
  admin = await createStaff(server, 'admin');
  citizen = await createCitizen(server, { fullName: 'Wilmer Acosta', nationalId: 'V12345678' });
});

const getRow = (page, name) => page.getByRole('row', { name });

async function selectOption(page, placeholder, name) {
  await page.getByPlaceholder(placeholder).click();
  await page.getByRole('option', { name }).click();
}

async function confirmWithJustification(page, confirmLabel) {
  await page.getByRole('dialog').getByLabel('Motivo').fill('Caso comprobado.');
  await clickButton(page, confirmLabel);
}

test("a member's open page follows a change of role", async () => {
  const member = await createStaff(server, 'admin');
  const page = await openBackOffice(member, '/staff');
  await expect(page.getByRole('heading', { name: 'Equipo' })).toAppear();

  const request = { userId: member.uid, roles: ['operator'], requestId: randomUUID() };
  await server.call('setStaffRoles', admin, request);
  await expect(page.getByRole('link', { name: 'Equipo' })).toDisappear();
  await expect(page.getByRole('link', { name: 'Reportes' })).toAppear();
});

test('an open page closes when its session is revoked', async () => {
  const page = await openBackOffice(admin, '/staff');
  await expect(getRow(page, 'Administración')).toAppear();
  await server.call('signOutEverywhere', admin);
  await expect(page.getByText('Tu sesión se cerró')).toAppear();
});

test('an admin adds a member', async () => {
  const page = await openBackOffice(admin, '/staff');
  await clickButton(page, 'Agregar al equipo');
  await page.getByLabel('Teléfono o correo').fill('ana@mapire.test');
  await page.getByLabel('Catálogo').check();
  await clickButton(page, 'Guardar');
  await expect(getRow(page, 'ana@mapire.test').getByText('Catálogo')).toAppear();
});

test('the last admin is told why they cannot be removed', async () => {
  const page = await openBackOffice(admin, '/staff');
  await getRow(page, 'Administración').click();
  await clickButton(page, 'Quitar del equipo');
  await clickButton(page, 'Sí, quitar');
  await expect(page.getByText('Es la única cuenta de Administración')).toAppear();
});

test('an admin reads a reported message and suspends its sender', async () => {
  await seedAbuseReport(server, await createCitizen(server), citizen);
  const page = await openBackOffice(admin, '/abuse-reports');
  await getRow(page, SCAM_TEXT).click();
  await clickButton(page, 'Suspender cuenta');
  await confirmWithJustification(page, 'Sí, suspender');

  await expect(page.getByRole('button', { name: 'Reactivar cuenta' })).toAppear();
  expect(await server.getDocument(`accounts/${citizen.uid}`)).toMatchObject({ isSuspended: true });
});

test('an admin dismisses a reported message after a confirmation', async () => {
  await seedAbuseReport(server, await createCitizen(server), citizen);
  const page = await openBackOffice(admin, '/abuse-reports');
  await getRow(page, SCAM_TEXT).click();
  await clickButton(page, 'Descartar denuncia');
  await clickButton(page, 'Sí, descartar');

  await expect(page.getByText('Esta denuncia se descartó.')).toAppear();
});

describe('an appeal', () => {
  const text = 'Me robaron el teléfono.';

  beforeEach(() => callAccountAction(server, admin, 'suspendAccount', citizen));

  test('leaves the list once it is rejected', async () => {
    await server.call('appealSuspension', citizen, { text });
    const page = await openBackOffice(admin, '/accounts');
    await getRow(page, text).click();
    await clickButton(page, 'Mantener suspensión');
    await confirmWithJustification(page, 'Sí, mantenerla');

    await expect(page.getByText('No hay solicitudes')).toAppear();
  });

  test('opens in the panel that was already showing its account', async () => {
    const page = await openBackOffice(admin, '/accounts');
    await getRow(page, 'Wilmer Acosta').click();
    await expect(page.getByRole('button', { name: 'Reactivar cuenta' })).toAppear();
    await server.call('appealSuspension', citizen, { text });
    await getRow(page, text).click();

    await expect(page.getByRole('button', { name: 'Mantener suspensión' })).toAppear();
  });
});

test('an admin releases a disputed cédula', async () => {
  await server.call('disputeNationalId', await createUserWithoutProfile(server), {
    fullName: 'Omaira Bastidas',
    nationalId: 'V12345678',
  });
  const page = await openBackOffice(admin, '/accounts');
  await clickButton(page, 'Revisar');
  await expect(page.getByText('Wilmer Acosta')).toAppear();
  await clickButton(page, 'Liberar cédula');
  await confirmWithJustification(page, 'Sí, liberar');

  await expect(page.getByText('No hay reclamos')).toAppear();
  expect(await server.getDocument(`users/${citizen.uid}`)).toBeNull();
});

test('an admin reads feedback as text and marks it as read', async () => {
  const text = '<img src=x> no carga';
  await server.db.collection('feedback').add(buildFeedback(citizen.uid, { text }));
  const page = await openBackOffice(admin, '/feedback');
  await expect(getRow(page, text).getByText('Wilmer Acosta · Versión 1.0.0')).toAppear();

  await clickButton(page, 'Marcar como leída');
  await expect(getRow(page, text)).toDisappear();
  await selectOption(page, 'Tipo', 'Un error');
  await selectOption(page, 'Estatus', 'Leídas');
  await expect(getRow(page, text)).toAppear();
});

test('the audit log names actions in Spanish and filters by person and action', async () => {
  const otherAdmin = await createStaff(server, 'admin');
  await server.call('findAccount', admin, { identifier: citizen.contact });
  await callAccountAction(server, admin, 'suspendAccount', citizen);
  await callAccountAction(server, otherAdmin, 'reactivateAccount', citizen);
  const page = await openBackOffice(admin, '/audit-log');
  await expect(getRow(page, 'Reactivó una cuenta').getByText('Wilmer Acosta')).toAppear();

  await selectOption(page, 'Quién la hizo', formatContact(admin.contact));
  await expect(page.getByText('1–2 de 2')).toAppear();
  await selectOption(page, 'Acción', 'Reactivó una cuenta');
  await expect(page.getByText('No hay registros')).toAppear();
  await clickButton(page, 'Quitar filtro: Quién la hizo');
  await expect(page.getByText('1–1 de 1')).toAppear();
});
