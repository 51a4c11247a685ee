import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { ROLES } from '@mapire/domain/accounts';
import { AUDIT_ACTION_LABELS } from '@mapire/domain/admin';
import * as definitions from '@mapire/functions/src/definitions.js';
import { callAccountAction } from '../../../dev/seed/adminActions.js';
import { changeReportStatus, seedReport } from '../../support/reports.js';
import { collectOutcomes, setUpServer } from '../../support/server.js';
import { createCitizen, createStaff } from '../../support/users.js';

const server = setUpServer();

const EMAIL = 'ana@mapire.test';

let admin;
beforeEach(async () => {
  admin = await createStaff(server, 'admin');
});

const addMember = (phoneOrEmail, roles, requestId = randomUUID()) =>
  server.call('addStaffMember', admin, { phoneOrEmail, roles, requestId });
const setRoles = ({ uid }, roles, actor = admin) =>
  server.call('setStaffRoles', actor, { userId: uid, roles, requestId: randomUUID() });

async function getRoles(contact) {
  return (await server.getDocument(`accounts/${await server.findOrCreateAccount(contact)}`)).roles;
}

function listFunctionNames(roles) {
  return Object.keys(definitions).filter((name) => roles.includes(definitions[name].access));
}

describe('addStaffMember', () => {
  test('gives roles to a contact that has never signed in', async () => {
    await addMember(' Ana@Mapire.test ', ['operator']);
    expect(await getRoles(EMAIL)).toEqual(['operator']);
  });

  test("gives roles to a citizen's account", async () => {
    const { contact } = await createCitizen(server);
    await addMember(contact, ['content_admin', 'operator']);
    expect(await getRoles(contact)).toEqual(['operator', 'content_admin']);
  });

  test('leaves one audit record for a repeated request', async () => {
    await addMember(EMAIL, ['operator'], 'request');
    await addMember(EMAIL, ['operator'], 'request');
    expect(await server.listDocuments('auditLog')).toMatchObject([
      { action: 'addStaffMember', actorId: admin.uid, details: { toRoles: ['operator'] } },
    ]);
  });

  test("does not replace a current member's roles", async () => {
    await expect(addMember(admin.contact, ['operator'])).toBeRefusedWith('staff_member_exists');
  });

  test('refuses a suspended account', async () => {
    const citizen = await createCitizen(server);
    await callAccountAction(server, admin, 'suspendAccount', citizen);
    await expect(addMember(citizen.contact, ['admin'])).toBeRefusedWith('staff_account_suspended');
  });
});

describe('setStaffRoles', () => {
  test("applies a removed role to the member's next call", async () => {
    const operator = await createStaff(server, 'operator');
    const report = await seedReport(server, await createCitizen(server));
    await setRoles(operator, []);
    await expect(
      changeReportStatus(server, operator, report.id, { status: 'in_review' }),
    ).toBeRefusedWith('role_required');
  });

  test('refuses to remove the last admin', async () => {
    await expect(setRoles(admin, ['operator'])).toBeRefusedWith('last_admin');
  });

  test('lets an admin leave while another remains', async () => {
    await createStaff(server, 'admin');
    await setRoles(admin, []);
    expect(await getRoles(admin.contact)).toEqual([]);
  });

  test('keeps one of two admins who leave at once', async () => {
    const admins = [admin, await createStaff(server, 'admin')];
    expect(await collectOutcomes(admins.map((user) => setRoles(user, [], user)))).toEqual([
      'last_admin',
      'success',
    ]);
  });
});

describe('the grantAdmin script', () => {
  const runScript = (contact) =>
    promisify(execFile)(
      process.execPath,
      ['functions/scripts/grantAdmin.js', server.auth.app.options.projectId, contact],
      // Jest's copy of the environment holds the emulator's address.
      { env: process.env },
    );

  test('makes a new contact an admin', async () => {
    await runScript(EMAIL);
    expect(await getRoles(EMAIL)).toEqual(['admin']);
  });

  test('keeps the other roles of an existing account', async () => {
    const { contact } = await createStaff(server, 'operator');
    await runScript(contact);
    expect(await getRoles(contact)).toEqual(['operator', 'admin']);
  });

  test('fails with its usage for an invalid contact', async () => {
    await expect(runScript('ana')).rejects.toThrow('Usage:');
  });
});

test('every admin function refuses a member who has all the other roles', async () => {
  const member = await createStaff(server, 'operator', 'catalogue_admin', 'content_admin');
  const calls = listFunctionNames(['admin']).map((name) => server.call(name, member, {}));
  expect(new Set(await collectOutcomes(calls))).toEqual(new Set(['role_required']));
});

test('every staff function that is not a plain read has a label in the audit log', () => {
  const isPlainRead = (name) => /^(get|list|describe)[A-Z]/.test(name);
  expect(
    listFunctionNames(ROLES).filter((name) => !isPlainRead(name) && !AUDIT_ACTION_LABELS[name]),
  ).toEqual([]);
});
