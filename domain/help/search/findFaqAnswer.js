import { getFaq, STARTER_FAQ_IDS } from '../faqs.js';
import { analyzeQuestion } from './analyzeQuestion.js';
import { FAQ_KEYWORDS } from './faqKeywordData.js';
import { OUT_OF_SCOPE_SYNONYMS } from './synonymData.js';

const SUGGESTION_COUNT = 3;

// In BM25 points, tuned on developmentData.js. Each penalty is multiplied by the share of the
// question's terms that incur it.
const KEYWORD_BONUSES = { decisive: 12, likely: 6, possible: 1 };
const UNMATCHED_TERM_PENALTY = 15;
const UNKNOWN_TERM_PENALTY = 20;
const OUT_OF_SCOPE_TERM_PENALTY = 140;

// A question that names a report or an outage is seldom on another topic, whatever else it mentions.
const REPORTING_PATTERNS = [
  'report|reportThat|ownReports|crew|operator|casualty',
  'without|outage water|light|power|gas',
];
const REPORTING_PENALTY_FACTOR = 0.4;

function matchesAnyPattern(terms, patterns = []) {
  const hasAlternative = (alternatives) =>
    terms.some(({ concept }) => alternatives.split('|').includes(concept));
  return patterns.some((pattern) => pattern.split(' ').every(hasAlternative));
}

/** Returns the FAQs whose keywords match `terms`, best first. */
function rankFaqs({ terms, faqScores }) {
  return faqScores
    .flatMap(({ id, score, unmatchedCount }) => {
      const tier = Object.keys(KEYWORD_BONUSES).find((name) =>
        matchesAnyPattern(terms, FAQ_KEYWORDS[id][name]),
      );
      if (!tier) return [];
      const penalty = (UNMATCHED_TERM_PENALTY * unmatchedCount) / terms.length;
      return { id, score: score + KEYWORD_BONUSES[tier] - penalty };
    })
    .sort((first, second) => second.score - first.score);
}

/** An answer must beat every other topic, and by more when the question has foreign terms. */
function calculateMinScore({ terms, outOfScopeScore }) {
  const outOfScopeCount = terms.filter(({ concept }) => concept in OUT_OF_SCOPE_SYNONYMS).length;
  const unknownCount = terms.filter(({ isKnown }) => !isKnown).length;
  const penalty =
    (OUT_OF_SCOPE_TERM_PENALTY * outOfScopeCount + UNKNOWN_TERM_PENALTY * unknownCount) /
    terms.length;
  const penaltyFactor = matchesAnyPattern(terms, REPORTING_PATTERNS) ? REPORTING_PENALTY_FACTOR : 1;
  return outOfScopeScore + penalty * penaltyFactor;
}

function selectSuggestions(candidates, fallbackIds) {
  const candidateIds = candidates.filter(({ score }) => score > 0).map(({ id }) => id);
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
  // A long story can be declined by mistake, so the closest FAQs are offered first.
  if (!best) return { faqId: null, suggestions: selectSuggestions(rankedFaqs, STARTER_FAQ_IDS) };

  const alternatives = runnerUp?.score > best.score / 2 ? [runnerUp] : [];
  return {
    faqId: best.id,
    suggestions: selectSuggestions(alternatives, getFaq(best.id).relatedIds),
  };
}
