import { clickButton, goOffline, stallService } from '../../browser/pageActions.js';
import { refuseCalls, refuseTransactions, UNREACHABLE } from '../networkSteps.js';
import { removeProvider } from '../paymentSteps.js';

const PROFILE = { login: 'citizen', path: '/profile' };
const PERSONAL_DATA = { login: 'newcomer', path: '/personal-data' };
const INDIGENOUS_PROFILE = { login: 'indigenous', path: '/indigenous-profile' };
const NOTIFICATIONS = { login: 'citizen', path: '/notification-settings' };
const FEEDBACK = { login: 'neighbour', path: '/feedback' };
const DELETION = { login: 'newcomer', path: '/delete-account' };

function scrollToText(page, text) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView());
}

async function sendFeedback(page, text = 'Al abrir una foto del chat, no cargó.') {
  await page.getByLabel('¿Qué pasó?').fill(text);
  await clickButton(page, 'Enviar comentario');
}

async function submitEmail(page, text) {
  await clickButton(page, /^Correo/);
  await page.getByRole('textbox').fill(text);
  await clickButton(page, 'Enviar código');
}

const profileScenarios = [
  { ...PROFILE, name: 'profile', login: 'newcomer', isMain: true, expectedText: 'E-81.234.567' },
  { ...PROFILE, name: 'profile-indigenous', login: 'indigenous', expectedText: 'Warao' },
  {
    ...PROFILE,
    name: 'profile-preferences',
    isMain: true,
    expectedText: 'por teléfono o correo',
    prepare: ({ page }) => scrollToText(page, 'Preferencias'),
  },
  {
    ...PROFILE,
    name: 'profile-offline',
    ...UNREACHABLE,
    expectedText: 'Reintentar',
    async prepare({ page }) {
      await goOffline(page);
      await scrollToText(page, 'Privacidad');
    },
  },
  {
    ...PROFILE,
    name: 'profile-sign-out',
    hasFailedRequests: true,
    expectedText: '1 envío pendiente',
    async prepare({ page }) {
      await goOffline(page);
      await clickButton(page, 'Danos tu opinión');
      await sendFeedback(page);
      await clickButton(page, 'Listo');
      await clickButton(page, 'Cerrar sesión');
    },
  },
  {
    ...PROFILE,
    name: 'profile-sign-out-everywhere',
    expectedText: 'bloquee la línea',
    prepare: ({ page }) => clickButton(page, 'Salir de todos los equipos'),
  },
];

const identityScenarios = [
  { ...PERSONAL_DATA, name: 'profile-data', isMain: true, expectedText: 'Estado donde vives' },
  {
    ...PERSONAL_DATA,
    name: 'profile-data-national-id-in-use',
    hasFailedRequests: true,
    expectedText: 'Esa cédula es mía',
    async prepare({ page }) {
      await page.getByLabel('Cédula').fill('V-12.345.678');
      await clickButton(page, 'Guardar cambios');
    },
  },
  {
    ...PERSONAL_DATA,
    name: 'profile-data-discard',
    expectedText: '¿Salir sin guardar?',
    async prepare({ page }) {
      await page.getByLabel('Nombre y apellido').fill('María Núñez');
      await clickButton(page, 'Volver');
    },
  },
  {
    ...PROFILE,
    name: 'profile-contact',
    isMain: true,
    expectedText: 'Verificado',
    prepare: ({ page }) => clickButton(page, /^Teléfono/),
  },
  {
    ...PROFILE,
    name: 'profile-contact-invalid',
    expectedText: 'Revisa el correo',
    prepare: ({ page }) => submitEmail(page, 'maria@correo'),
  },
  {
    ...PROFILE,
    name: 'profile-contact-without-sms',
    expectedText: 'Todavía no enviamos códigos por SMS',
    async prepare({ page }) {
      await removeProvider(page, 'smsOtpSender');
      await clickButton(page, /^Teléfono/);
    },
  },
  { ...INDIGENOUS_PROFILE, name: 'profile-indigenous-edit', isMain: true, expectedText: 'Warao' },
  {
    ...INDIGENOUS_PROFILE,
    name: 'profile-indigenous-add',
    login: 'citizen',
    expectedText: 'Elige tu pueblo',
  },
  {
    ...INDIGENOUS_PROFILE,
    name: 'profile-indigenous-remove',
    expectedText: 'siguen su curso',
    prepare: ({ page }) => clickButton(page, 'Quitar perfil indígena'),
  },
];

const notificationScenarios = [
  { ...NOTIFICATIONS, name: 'profile-notifications-permission', expectedText: 'Permitir avisos' },
  {
    ...NOTIFICATIONS,
    name: 'profile-notifications',
    isMain: true,
    hasFailedRequests: true,
    expectedText: 'Hora de Venezuela',
    async prepare({ page }) {
      await clickButton(page, 'Permitir avisos');
      // The changes stay in the queue, so the seeded settings remain as they are.
      await stallService(page, 'firestore');
      await page.getByRole('switch', { name: 'Pagos' }).click();
      await page.getByRole('switch', { name: 'Horas de silencio' }).click();
      await scrollToText(page, 'Hora de Venezuela');
    },
  },
  {
    ...NOTIFICATIONS,
    name: 'profile-notifications-refused',
    hasFailedRequests: true,
    expectedText: 'No pudimos guardar un ajuste',
    async prepare({ page }) {
      await refuseTransactions(page);
      await page.getByRole('switch', { name: 'Pagos' }).click();
    },
  },
  {
    ...NOTIFICATIONS,
    name: 'profile-notifications-loading',
    ...UNREACHABLE,
    isLoading: true,
    expectedText: 'Notificaciones',
  },
  {
    ...NOTIFICATIONS,
    name: 'profile-notifications-error',
    ...UNREACHABLE,
    expectedText: 'Esto no cargó',
    prepare: ({ page }) => goOffline(page),
  },
  {
    ...NOTIFICATIONS,
    name: 'profile-notifications-unavailable',
    expectedText: 'Aún no enviamos avisos',
    prepare: ({ page }) => removeProvider(page, 'pushGateway'),
  },
];

const feedbackScenarios = [
  { ...FEEDBACK, name: 'profile-feedback', isMain: true, expectedText: '¿Qué pasó?' },
  {
    ...FEEDBACK,
    name: 'profile-feedback-invalid',
    expectedText: 'Cuéntanos un poco más',
    prepare: ({ page }) => sendFeedback(page, 'Falla'),
  },
  {
    ...FEEDBACK,
    name: 'profile-feedback-sent',
    expectedText: 'ya recibió tu comentario',
    prepare: ({ page }) => sendFeedback(page),
  },
  {
    ...FEEDBACK,
    name: 'profile-feedback-refused',
    hasFailedRequests: true,
    expectedText: 'Tu comentario no se envió',
    async prepare({ page }) {
      await refuseCalls(page, 'sendFeedback', 'request_refused');
      await sendFeedback(page);
    },
  },
  {
    ...FEEDBACK,
    name: 'profile-feedback-offline',
    hasFailedRequests: true,
    expectedText: 'Se envía solo',
    async prepare({ page }) {
      await goOffline(page);
      await sendFeedback(page);
    },
  },
];

export const scenarios = [
  ...profileScenarios,
  ...identityScenarios,
  ...notificationScenarios,
  ...feedbackScenarios,
  { ...DELETION, name: 'profile-deletion', isMain: true, expectedText: 'Borramos lo personal' },
  {
    ...DELETION,
    name: 'profile-deletion-blocked',
    login: 'citizen',
    expectedText: 'Todavía no puedes eliminarla',
  },
  {
    ...DELETION,
    name: 'profile-deletion-confirm',
    expectedText: 'No se puede deshacer',
    prepare: ({ page }) => clickButton(page, 'Eliminar mi cuenta'),
  },
  {
    ...DELETION,
    name: 'profile-deletion-loading',
    stalledServices: ['functions'],
    isLoading: true,
    expectedText: 'Eliminar mi cuenta',
  },
  {
    ...PROFILE,
    name: 'profile-deletion-offline',
    hasFailedRequests: true,
    expectedText: 'Esto no cargó',
    async prepare({ page }) {
      await goOffline(page);
      await clickButton(page, 'Eliminar mi cuenta');
    },
  },
];
