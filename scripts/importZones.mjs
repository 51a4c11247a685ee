// The import boundaries that ESLint enforces: files in `target` cannot import from `from`.
import { readdirSync } from 'node:fs';

const WORKSPACES = ['mobile', 'backoffice', 'functions'];

// A layer imports only from its own line and the lines below it.
const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['context'],
  ['offline', 'stores'],
  ['api', 'device'],
  ['constants', 'locales', 'utils'],
];

const SHARED_FUNCTION_AREAS = ['core', 'providers', 'payments', 'wallet', 'rates', 'notifications'];

function listDirectories(parent) {
  return readdirSync(parent, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
}

function isolateAreas(parent, sharedAreas = []) {
  return listDirectories(parent).map((area) => ({
    target: `${parent}/${area}`,
    from: parent,
    except: [...new Set([area, ...sharedAreas])],
    message: 'One area does not import the files of another.',
  }));
}

const toMobilePath = (directory) => `mobile/src/${directory}`;

export const IMPORT_ZONES = [
  ...['domain', ...WORKSPACES].map((target) => ({
    target,
    from: ['dev', 'tests', ...WORKSPACES.filter((workspace) => workspace !== target)],
  })),
  ...MOBILE_LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(toMobilePath),
    from: MOBILE_LAYERS.slice(0, index + 1)
      .flat()
      .map(toMobilePath),
  })),
  ...isolateAreas('mobile/src/screens'),
  ...isolateAreas('backoffice/src/pages'),
  // Deleting an account erases the user's data in every area, so accounts may import any of them.
  ...isolateAreas('functions/src', SHARED_FUNCTION_AREAS).filter(
    ({ target }) => target !== 'functions/src/accounts',
  ),
];
