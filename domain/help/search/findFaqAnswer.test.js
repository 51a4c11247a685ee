import { FAQ_SECTIONS } from '../faqs.js';
import {
  IN_SCOPE_QUESTIONS,
  INDIRECT_IN_SCOPE_QUESTIONS,
  INDIRECT_OUT_OF_SCOPE_QUESTIONS,
  OUT_OF_SCOPE_QUESTIONS,
} from './developmentData.js';
import { FAQ_KEYWORDS } from './faqKeywordData.js';
import { findFaqAnswer } from './findFaqAnswer.js';
import * as SYNONYM_TABLES from './synonymData.js';

const FAQS = FAQ_SECTIONS.flatMap(({ faqs }) => faqs);
const FAQ_IDS = FAQS.map(({ id }) => id);

const findFaqId = (question) => findFaqAnswer(question).faqId;

function calculateAccuracy(cases) {
  const correctCases = cases.filter(([question, expectedId]) => findFaqId(question) === expectedId);
  return correctCases.length / cases.length;
}

test('answers each suggested question with its own FAQ', () => {
  expect(FAQS.map(({ question }) => findFaqId(question))).toEqual(FAQ_IDS);
});

test.each([
  ['spelling by ear', 'xq me rrechasaron la denunsia', 'rejected_report'],
  ['swapped letters', 'quiero retirar mi reprote', 'withdraw_report'],
  ['a missing letter', 'exploto el tranformador', 'electricity'],
  ['a single word', 'agua', 'water'],
  ['joined words', 'estamos sinagua', 'water'],
  ['capitals and emoji', '¡¡SE FUE LA LUZ!! 😡', 'electricity'],
  ['a service named in passing', 'me rechazaron lo de la bombona de gas', 'rejected_report'],
])('understands %s', (_description, question, expectedId) => {
  expect(findFaqId(question)).toBe(expectedId);
});

test.each(['', '   ', '¿?', '🙂', 'hola', 'constructor __proto__', 'zzzz '.repeat(100)])(
  'declines text without a topic (case %#)',
  (question) => {
    expect(findFaqId(question)).toBeNull();
  },
);

describe.each([
  ['short', IN_SCOPE_QUESTIONS, OUT_OF_SCOPE_QUESTIONS],
  ['indirect', INDIRECT_IN_SCOPE_QUESTIONS, INDIRECT_OUT_OF_SCOPE_QUESTIONS],
])('of the %s development questions', (_description, questionsByFaqId, otherQuestions) => {
  test('answers at least 90% correctly', () => {
    const cases = Object.entries(questionsByFaqId).flatMap(([faqId, questions]) =>
      questions.map((question) => [question, faqId]),
    );
    expect(calculateAccuracy(cases)).toBeGreaterThanOrEqual(0.9);
  });

  test('declines at least 95% of those on other topics', () => {
    const cases = otherQuestions.map((question) => [question, null]);
    expect(calculateAccuracy(cases)).toBeGreaterThanOrEqual(0.95);
  });
});

test.each([...FAQS.map(({ question }) => question), 'receta de arepas'])(
  'suggests three other FAQs after "%s"',
  (question) => {
    const { faqId, suggestions } = findFaqAnswer(question);
    expect(FAQ_IDS.filter((id) => id !== faqId && suggestions.includes(id))).toHaveLength(3);
  },
);

test('suggests the closest FAQ first when it declines', () => {
  const { faqId, suggestions } = findFaqAnswer('quiero comprar una bombona en el mercado');
  expect([faqId, suggestions[0]]).toEqual([null, 'gas']);
});

test('every keyword pattern names existing concepts', () => {
  const concepts = Object.values(SYNONYM_TABLES).flatMap(Object.keys);
  const keywords = Object.values(FAQ_KEYWORDS)
    .flatMap(Object.values)
    .flat()
    .flatMap((pattern) => pattern.split(/[ |]/));
  expect(keywords.filter((keyword) => !concepts.includes(keyword))).toEqual([]);
});
