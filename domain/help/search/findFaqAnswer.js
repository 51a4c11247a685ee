import { getFaq, STARTER_FAQ_IDS } from '../faqs.js';
import { analyzeQuestion } from './analyzeQuestion.js';
import { FAQ_KEYWORDS } from './faqKeywordData.js';
import { OUT_OF_SCOPE_SYNONYMS } from './synonymData.js';

const SUGGESTION_COUNT = 3;

// In BM25 points, fitted by cross-validation on the phrasings and on developmentData.js. Each
// penalty is multiplied by the share of the question's terms that incur it.
const KEYWORD_BONUSES = { decisive: 13, likely: 8, possible: 7 };
const REQUIRED_MARGINS = { ordinary: 13, reporting: 3, singleTerm: 3 };
const UNKNOWN_TERM_PENALTY = 20;
const OUT_OF_SCOPE_TERM_PENALTY = 60;

// A question that names a report or an outage is seldom on another topic, whatever else it mentions.
const REPORTING_PATTERNS = [
  'report|reportThat|ownReports|crew|operator|casualty',
  'without|outage water|light|power|gas',
];

// Beside one of these actions, a service only says which report is meant: "retirar lo del gas".
const REPORT_ACTION_PATTERNS = ['rejected|withdraw|edit|reopen', 'mistake report'];
const SERVICE_FAQ_IDS = [
  'water',
  'electricity',
  'gas',
  'telecommunications',
  'metro',
  'natural_disaster',
];

function matchesAnyPattern(terms, patterns = []) {
  const hasAlternative = (alternatives) =>
    terms.some(({ concept }) => alternatives.split('|').includes(concept));
  return patterns.some((pattern) => pattern.split(' ').every(hasAlternative));
}

function getKeywordBonus(terms, faqId) {
  const tier = Object.keys(KEYWORD_BONUSES).find((name) =>
    matchesAnyPattern(terms, FAQ_KEYWORDS[faqId][name]),
  );
  return KEYWORD_BONUSES[tier] ?? 0;
}

/** Best first. */
function rankFaqs({ terms, faqScores }) {
  const hasReportAction = matchesAnyPattern(terms, REPORT_ACTION_PATTERNS);
  return faqScores
    .filter(({ id }) => !(hasReportAction && SERVICE_FAQ_IDS.includes(id)))
    .map(({ id, score }) => ({ id, score: score + getKeywordBonus(terms, id) }))
    .sort((first, second) => second.score - first.score);
}

function getRequiredMargin(terms) {
  // A question such as "agua" has too few tokens to lead by the ordinary margin.
  if (terms.length === 1) return REQUIRED_MARGINS.singleTerm;
  return matchesAnyPattern(terms, REPORTING_PATTERNS)
    ? REQUIRED_MARGINS.reporting
    : REQUIRED_MARGINS.ordinary;
}

/** An answer must beat every other topic, and by more when the question has foreign terms. */
function calculateMinScore({ terms, outOfScopeScore }) {
  const outOfScopeCount = terms.filter(({ concept }) => concept in OUT_OF_SCOPE_SYNONYMS).length;
  const unknownCount = terms.filter(({ isKnown }) => !isKnown).length;
  const penalty =
    (OUT_OF_SCOPE_TERM_PENALTY * outOfScopeCount + UNKNOWN_TERM_PENALTY * unknownCount) /
    terms.length;
  return outOfScopeScore + getRequiredMargin(terms) + penalty;
}

function selectSuggestions(candidates, fallbackIds) {
  const candidateIds = candidates.map(({ id }) => id);
  return [...new Set([...candidateIds, ...fallbackIds])].slice(0, SUGGESTION_COUNT);
}

/**
 * Returns `{ faqId, suggestions }` for a typed question. `faqId` is null when the question is on
 * another topic. `suggestions` holds the IDs of the FAQs to offer next.
 */
export function findFaqAnswer(question) {
  const analysis = analyzeQuestion(question);
  const minScore = calculateMinScore(analysis);
  const rankedFaqs = rankFaqs(analysis);
  const [best, runnerUp] = rankedFaqs.filter(({ score }) => score > minScore);
  if (!best) {
    // A question can be declined by mistake, so the FAQs whose keywords it has are offered first.
    const matchingFaqs = rankedFaqs.filter(({ id }) => getKeywordBonus(analysis.terms, id) > 0);
    return { faqId: null, suggestions: selectSuggestions(matchingFaqs, STARTER_FAQ_IDS) };
  }

  const alternatives = runnerUp?.score > best.score / 2 ? [runnerUp] : [];
  return {
    faqId: best.id,
    suggestions: selectSuggestions(alternatives, getFaq(best.id).relatedIds),
  };
}
