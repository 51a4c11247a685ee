// A subpath of its own keeps minisearch and the phrasings out of the phone's bundle.
export * from './findCourtesy.js';
export * from './findFaqAnswer.js';
