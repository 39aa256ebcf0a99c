// Run after `npm run export -- --source-maps`. Fails if a phone bundle holds development code.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench|server)\//;

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.resolve(__dirname, '../dist/_expo/static/js', platform);
  const sources: string[] = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );

  assert.ok(
    sources.includes('/src/App.tsx'),
    `The ${platform} source map does not list /src/App.tsx.`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}
