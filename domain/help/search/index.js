// A subpath of its own keeps minisearch and the phrasings out of the phone's bundle.
export * from './findFaqAnswer.js';
