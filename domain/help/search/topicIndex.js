import MiniSearch from 'minisearch';
import { stemWord } from './spanishWords.js';

const TOKEN_SEPARATOR = '|';
const MAX_PAIR_DISTANCE = 3;

// In BM25 points, multiplied by the share of the question's terms that a topic never uses.
const UNMATCHED_TERM_PENALTY = 19;

const SEARCH_OPTIONS = {
  boost: { concepts: 1, termPairs: 0.45, stems: 0.9, bigrams: 1.1 },
  // b is 0 because a topic with more phrasings is not a less relevant one.
  bm25: { k: 5, b: 0, d: 0 },
};

// Pairs tell "sin agua" from "agua de coco", in either word order.
function listTermPairs({ terms }) {
  const keys = terms.map(({ concept, stem }) => concept ?? stem);
  return keys.flatMap((key, index) =>
    keys
      .slice(index + 1, index + 1 + MAX_PAIR_DISTANCE)
      .map((nextKey) => [key, nextKey].sort().join('+')),
  );
}

// Stems and bigrams keep the stop words, which carry an indirect question: "por ella", "lo mío".
const TOKENIZERS_BY_FIELD = {
  concepts: ({ terms }) => terms.flatMap(({ concept }) => concept ?? []),
  termPairs: listTermPairs,
  stems: ({ words }) => words.map(stemWord),
  bigrams: ({ words }) => words.slice(1).map((word, index) => `${words[index]} ${word}`),
};
const FIELDS = Object.keys(TOKENIZERS_BY_FIELD);

function serializeField(phrasing, field) {
  return [...new Set(TOKENIZERS_BY_FIELD[field](phrasing))].join(TOKEN_SEPARATOR);
}

function calculateScore({ score, queryTerms }, { terms }) {
  const unmatchedTerms = terms.filter(({ concept, stem }) => !queryTerms.includes(concept ?? stem));
  const penalty = (UNMATCHED_TERM_PENALTY * unmatchedTerms.length) / terms.length;
  // MiniSearch multiplies BM25 by the count of matched tokens, which would favour filler words.
  return score / queryTerms.length - penalty;
}

/**
 * Indexes each of `topics` (`{ id, phrasings }`) as one document. Returns `scoreTopics(question)`,
 * which returns `{ id, score }` for each topic that shares a token. A phrasing and a question are
 * both `{ words, terms }`.
 */
export function createTopicIndex(topics) {
  const index = new MiniSearch({
    fields: FIELDS,
    extractField: ({ id, phrasings }, field) =>
      field === 'id'
        ? id
        : phrasings.map((phrasing) => serializeField(phrasing, field)).join(TOKEN_SEPARATOR),
    tokenize: (text) => text.split(TOKEN_SEPARATOR),
    processTerm: (token) => token,
    searchOptions: SEARCH_OPTIONS,
  });
  index.addAll(topics);

  return function scoreTopics(question) {
    if (question.terms.length === 0) return [];
    const queries = FIELDS.map((field) => ({
      fields: [field],
      queries: [serializeField(question, field)],
    }));
    return index
      .search({ queries })
      .map((result) => ({ id: result.id, score: calculateScore(result, question) }));
  };
}
