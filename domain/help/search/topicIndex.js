import MiniSearch from 'minisearch';

const TOKEN_SEPARATOR = '|';
const MAX_PAIR_DISTANCE = 3;

const SEARCH_OPTIONS = {
  boost: { concepts: 1, words: 0.7, pairs: 0.5 },
  // b is 0 because a topic with more phrasings is not a less relevant one.
  bm25: { k: 5, b: 0, d: 0 },
};

// Pairs tell "sin agua" from "agua de coco", in either word order.
function listPairs(terms) {
  const keys = terms.map(({ concept, stem }) => concept ?? stem);
  return keys.flatMap((key, index) =>
    keys
      .slice(index + 1, index + 1 + MAX_PAIR_DISTANCE)
      .map((nextKey) => [key, nextKey].sort().join('+')),
  );
}

const TOKENIZERS_BY_FIELD = {
  concepts: (terms) => terms.flatMap(({ concept }) => concept ?? []),
  // The exact wording of a concept tells "mi reporte" from "reportar".
  words: (terms) => terms.map(({ concept, phrase, stem }) => (concept ? phrase : stem)),
  pairs: listPairs,
};
const FIELDS = Object.keys(TOKENIZERS_BY_FIELD);

function serializeField(terms, field) {
  return [...new Set(TOKENIZERS_BY_FIELD[field](terms))].join(TOKEN_SEPARATOR);
}

/**
 * Indexes each of `topics` (`{ id, phrasings }`, with each phrasing as terms) as one document.
 * Returns `scoreTopics(terms)`, which returns `{ id, score, unmatchedCount }` for each topic that
 * shares a token. `unmatchedCount` counts the terms that none of the topic's phrasings holds.
 */
export function createTopicIndex(topics) {
  const index = new MiniSearch({
    fields: FIELDS,
    extractField: ({ id, phrasings }, field) =>
      field === 'id'
        ? id
        : phrasings.map((terms) => serializeField(terms, field)).join(TOKEN_SEPARATOR),
    tokenize: (text) => text.split(TOKEN_SEPARATOR),
    processTerm: (token) => token,
    searchOptions: SEARCH_OPTIONS,
  });
  index.addAll(topics);

  return function scoreTopics(terms) {
    const queries = FIELDS.map((field) => ({
      fields: [field],
      queries: [serializeField(terms, field)],
    }));
    return index.search({ queries }).map(({ id, score, queryTerms }) => ({
      id,
      // MiniSearch multiplies BM25 by the count of matched tokens, which would favour filler words.
      score: score / queryTerms.length,
      unmatchedCount: terms.filter(({ concept, stem }) => !queryTerms.includes(concept ?? stem))
        .length,
    }));
  };
}
