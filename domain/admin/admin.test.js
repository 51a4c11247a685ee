import { findAccountSchema } from './adminSchemas.js';
import { describeAuditDetails } from './auditDetails.js';

test.each([
  ['12.345.678', 'V12345678'],
  ['e-81234567', 'E81234567'],
  ['0414-555 01 23', '+584145550123'],
  [' Maria@Correo.com ', 'maria@correo.com'],
])('the account search reads %j as %s', (identifier, expectedIdentifier) => {
  expect(findAccountSchema.parse({ identifier })).toEqual({ identifier: expectedIdentifier });
});

test.each([
  [
    'reports/a',
    { number: 'L58-000123', fromStatus: 'submitted', toStatus: 'in_progress' },
    'L58-000123 · Antes: Enviado · Después: En proceso',
  ],
  ['orders/a', { number: '7K4M-92', fromStatus: 'paid' }, '7K4M-92 · Antes: Pagado'],
  [
    'products/a',
    { name: 'Linterna', priceUsdCents: 1000, discountPct: 0, active: true, stockDelta: 5 },
    'Linterna · $10,00 · Existencia: +5 · Activo',
  ],
  ['discountCodes/HOLA', { pctOff: 10, amountOffUsdCents: null }, 'HOLA · 10% de descuento'],
  ['rates/2027-01-08', { usdToVes: '950.7704' }, '08/01/2027 · Bs. 950,7704'],
  [
    'accounts/a',
    { fromRoles: ['admin'], toRoles: [] },
    'Antes: Administración · Después: Sin roles',
  ],
  ['reports', { status: 'open', category: 'services', rowCount: 1200 }, 'Reportes: 1.200'],
])('the audit record of %s with %j reads "%s"', (targetPath, details, expectedText) => {
  expect(describeAuditDetails({ targetPath, details })).toBe(expectedText);
});
