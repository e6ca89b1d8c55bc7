// Exports the Android and iOS bundles, and checks that they hold the real entry and no dev code.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

execSync('npx expo export -p android -p ios --source-maps', {
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of ['android', 'ios']) {
  const [mapFile] = globSync(`dist/_expo/static/js/${platform}/*.map`);
  const { sources } = JSON.parse(readFileSync(mapFile, 'utf8'));
  assert(sources.includes('/index.js'), `The ${platform} bundle lacks index.js`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench|scripts)\//.test(source)),
    []
  );
  console.log(`The ${platform} bundle has ${sources.length} modules and no dev code`);
}
