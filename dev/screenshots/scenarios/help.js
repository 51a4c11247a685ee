import { clickButton, goOffline } from '../../browser/pageActions.js';
import { refuseCalls } from '../networkSteps.js';

const HELP = { login: 'citizen', path: '/help' };

async function askQuestion(page, question) {
  await page.getByLabel('Escribe tu pregunta').fill(question);
  await clickButton(page, 'Enviar pregunta');
}

function defineQuestionScenario(name, question, options) {
  return { ...HELP, name, prepare: ({ page }) => askQuestion(page, question), ...options };
}

const openReportPicker = ({ page }) => clickButton(page, 'Hablar de mi reporte');

export const scenarios = [
  { ...HELP, name: 'help', isMain: true, expectedText: 'Puedes preguntar' },
  defineQuestionScenario('help-answer', 'epa se fue la lus y el poste echa chispas', {
    isMain: true,
    expectedText: 'Reportar falla de luz',
  }),
  defineQuestionScenario('help-declined', 'cuánta agua lleva el arroz', {
    expectedText: 'Eso no lo sé responder',
  }),
  defineQuestionScenario('help-greeting', 'Hola, buenas tardes', {
    expectedText: 'qué quieres saber',
  }),
  defineQuestionScenario('help-report-not-found', 'qué pasó con el L58-999999', {
    expectedText: 'No encontré el reporte',
  }),
  defineQuestionScenario('help-searching', '¿Cuánto tardan?', {
    stalledServices: ['functions'],
    expectedText: 'Buscando la respuesta',
  }),
  { ...HELP, name: 'help-report-picker', expectedText: 'Alumbrado', prepare: openReportPicker },
  {
    ...HELP,
    name: 'help-report-picker-empty',
    login: 'newcomer',
    expectedText: 'Cuando hagas uno',
    prepare: openReportPicker,
  },
  {
    ...HELP,
    name: 'help-report',
    isMain: true,
    expectedText: 'Última nota del equipo',
    async prepare({ page }) {
      await openReportPicker({ page });
      await clickButton(page, /^Sin agua L58/);
      await clickButton(page, 'Enviar pregunta');
    },
  },
  {
    ...HELP,
    name: 'help-unreachable',
    hasFailedRequests: true,
    expectedText: 'El asistente no respondió',
    async prepare({ page }) {
      await page.route('**/askChatbot', (route) => route.abort());
      await askQuestion(page, '¿Cuánto tardan?');
    },
  },
  {
    ...HELP,
    name: 'help-refused',
    hasFailedRequests: true,
    expectedText: 'El asistente no respondió',
    async prepare({ page }) {
      await refuseCalls(page, 'askChatbot', 'account_suspended');
      await askQuestion(page, '¿Cuánto tardan?');
    },
  },
  {
    ...HELP,
    name: 'help-offline',
    hasFailedRequests: true,
    expectedText: 'Fallas y emergencias',
    prepare: ({ page }) => goOffline(page),
  },
  {
    ...HELP,
    name: 'help-faqs',
    isMain: true,
    expectedText: 'Hay cuatro categorías',
    async prepare({ page }) {
      await clickButton(page, 'Preguntas frecuentes');
      await page.getByRole('button', { name: '¿Qué puedo reportar?', expanded: false }).click();
    },
  },
];
