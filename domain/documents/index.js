export * from './aggregationLimit.js';
export * from './readSnapshot.js';
