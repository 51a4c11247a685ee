// Fails when a production artifact holds anything from dev/ or tests/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ARTIFACT_DIRECTORIES = [
  'mobile/dist',
  'mobile/dist-ios',
  'backoffice/dist',
  'functions/dist',
];

// Source maps name a file relative to the repository root or to the artifact.
const DEVELOPMENT_SOURCE = /^[./]*(dev|tests)\/|@mapire\/dev/;

function listBundledSources(directory) {
  const sourceMapNames = readdirSync(directory, { recursive: true }).filter((name) =>
    name.endsWith('.map'),
  );
  if (sourceMapNames.length === 0) throw new Error(`${directory} has no source map to verify`);
  return sourceMapNames.flatMap(
    (name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources,
  );
}

for (const directory of ARTIFACT_DIRECTORIES) {
  const sources = listBundledSources(directory);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${directory} holds development code: ${developmentSources.join(', ')}`);
  }
  console.log(`${directory}: ${sources.length} modules, none from dev/ or tests/`);
}
