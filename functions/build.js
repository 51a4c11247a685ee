// Writes dist/, the directory that `firebase deploy` uploads. A deployment cannot install a
// workspace package, so @mapire/domain is inlined.
import { readFile, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';

const { name, version, dependencies } = JSON.parse(await readFile('package.json', 'utf8'));
delete dependencies['@mapire/domain'];

await build({
  // Firebase deploys each top-level export under its own name.
  stdin: { contents: "module.exports = require('./index.js').functions;", resolveDir: '.' },
  outfile: 'dist/index.js',
  bundle: true,
  platform: 'node',
  format: 'cjs',
  sourcemap: true,
  external: Object.keys(dependencies),
});

const manifest = { name, version, private: true, main: 'index.js', dependencies };
await writeFile('dist/package.json', JSON.stringify(manifest, null, 2));
