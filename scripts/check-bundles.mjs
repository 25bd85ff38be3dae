// Exports the production entry as iOS and Android Hermes bundles, and checks their size and sources.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 6_000_000;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('npx', ['expo', 'export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);

  assert.equal(path.extname(bundlePath), '.hbc', `The ${platform} bundle is not Hermes bytecode.`);
  assert.ok(size < MAX_BUNDLE_BYTES, `The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  // Confirms the format of the paths, on which the next check depends.
  assert.ok(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx.`);
  const devSources = sources.filter((source) => /^\/(dev|e2e|src\/testing)\//.test(source));
  assert.deepEqual(devSources, [], `The ${platform} bundle contains development code.`);
}
