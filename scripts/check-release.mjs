// Exports the production bundles and prints their sizes. Fails when a bundle or the production
// server contains development or test code.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_MODULE = /^\/?(dev|e2e|src\/testing)\//;
const DEVELOPMENT_PACKAGE = /^lullaleaf\/server\/(dev|internal\/apitest)/;

/** @param {string} path */
function readExportedJson(path) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${path}`, 'utf8'));
}

/** @param {string[]} paths */
function formatTotalSize(paths) {
  const byteCount = paths.reduce(
    (sum, path) => sum + statSync(`${OUTPUT_DIRECTORY}/${path}`).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/**
 * @param {string} artifact
 * @param {string[]} sources The modules or packages that `artifact` is built from.
 * @param {string} entry A source that must be present, which shows that the paths have the expected form.
 * @param {RegExp} forbiddenPattern
 */
function checkSources(artifact, sources, entry, forbiddenPattern) {
  if (!sources.includes(entry)) throw new Error(`${artifact} does not contain its entry ${entry}`);
  const forbiddenSources = sources.filter((source) => forbiddenPattern.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${artifact} contains ${forbiddenSources.join(', ')}`);
  console.log(`${artifact}: none of ${sources.length} sources is development code`);
}

execSync(`npx expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  stdio: ['ignore', 'ignore', 'inherit'],
});
const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  checkSources(
    `${platform} bundle`,
    readExportedJson(`${bundle}.map`).sources,
    '/index.ts',
    DEVELOPMENT_MODULE,
  );
  console.log(
    `  Hermes bytecode ${formatTotalSize([bundle])}, assets ${formatTotalSize(assets.map(({ path }) => path))}`,
  );
}

const serverPackages = execSync('go -C server list -deps ./cmd/server')
  .toString()
  .trim()
  .split('\n');
checkSources('cmd/server', serverPackages, 'lullaleaf/server/cmd/server', DEVELOPMENT_PACKAGE);
