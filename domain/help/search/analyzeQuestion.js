import { getFaq } from '../faqs.js';
import { createTypoCorrector } from './correctTypos.js';
import { extractTerms, LISTED_WORDS } from './extractTerms.js';
import { FAQ_PHRASINGS } from './faqPhrasingData.js';
import { OUT_OF_SCOPE_PHRASINGS } from './outOfScopePhrasingData.js';
import { splitWords, stemWord } from './spanishWords.js';
import { createTopicIndex } from './topicIndex.js';
import { COMMON_WORDS } from './wordData.js';

let searchIndex;

function buildTopic(id, texts) {
  const wordLists = texts.map(splitWords);
  const phrasings = wordLists.map((words) => ({ words, terms: extractTerms(words) }));
  return { id, words: wordLists.flat(), phrasings };
}

function buildSearchIndex() {
  const faqTopics = Object.entries(FAQ_PHRASINGS).map(([id, texts]) =>
    buildTopic(id, [getFaq(id).question, ...texts]),
  );
  const otherTopics = Object.entries(OUT_OF_SCOPE_PHRASINGS).map(([id, texts]) =>
    buildTopic(id, texts),
  );
  const topics = [...faqTopics, ...otherTopics];
  const faqWords = faqTopics.flatMap(({ words }) => words);

  return {
    correctWord: createTypoCorrector([...topics.flatMap(({ words }) => words), ...LISTED_WORDS]),
    knownStems: new Set([...faqWords, ...splitWords(COMMON_WORDS)].map(stemWord)),
    scoreTopics: createTopicIndex(topics),
  };
}

/**
 * Returns the `terms` of `question`, the retrieval score of each FAQ in `faqScores`, and the best
 * score of any other topic in `outOfScopeScore`.
 */
export function analyzeQuestion(question) {
  // Every Cloud Function loads this module, so the index is built only when a question arrives.
  searchIndex ??= buildSearchIndex();
  const { correctWord, knownStems, scoreTopics } = searchIndex;

  const words = splitWords(question).flatMap(correctWord);
  const terms = extractTerms(words).map((term) => ({
    ...term,
    isKnown: Boolean(term.concept) || knownStems.has(term.stem),
  }));
  const topicScores = scoreTopics({ words, terms });
  const otherScores = topicScores.filter(({ id }) => id in OUT_OF_SCOPE_PHRASINGS);
  return {
    terms,
    faqScores: topicScores.filter(({ id }) => id in FAQ_PHRASINGS),
    outOfScopeScore: Math.max(0, ...otherScores.map(({ score }) => score)),
  };
}
