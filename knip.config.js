const { transformSync } = require('esbuild');
const mobilePackage = require('./mobile/package.json');

// The tests mock these and dev/mobile configures them. Only mobile/ declares their versions.
const NATIVE_PACKAGES = Object.keys(mobilePackage.dependencies).filter((name) =>
  /^(@expo\/|expo-|@?react-native-|@shopify\/)/.test(name),
);
const NATIVE_PACKAGE_PATTERN = new RegExp(`^(${NATIVE_PACKAGES.join('|')})$`);

module.exports = {
  compilers: {
    // Knip stops reading a .js file at its first JSX element.
    js: (source) => transformSync(source, { loader: 'jsx', jsx: 'automatic' }).code,
    css: (source) => [...source.matchAll(/(?<=@)import[^;]+/g)].join('\n'),
  },
  workspaces: {
    '.': {
      // Other files run these by their paths.
      entry: [
        'tests/support/production/serveArtifact.cjs',
        'benchmarks/phone/{*.bench.js,jest.config.js,listRowSources.mjs}',
      ],
      ignoreDependencies: [NATIVE_PACKAGE_PATTERN],
      ignoreBinaries: ['pdfinfo'],
    },
    domain: { includeEntryExports: true },
    functions: { entry: ['scripts/*.js'] },
    dev: {
      entry: ['backoffice/{index.jsx,vite.config.js}', 'screenshots/scenarios/*.js'],
      // start.js runs it as a child process.
      ignoreDependencies: ['vite'],
    },
    'dev/mobile': { ignoreDependencies: [NATIVE_PACKAGE_PATTERN] },
  },
};
