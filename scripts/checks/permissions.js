// Checks what the native builds ask for. Gradle merges the libraries' manifests into the app's, so
// theirs are read too. What Maven dependencies add shows only in a real build.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const USED = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'NFC',
];

const { android, ios } = JSON.parse(execSync('npx expo config --type introspect --json'))._internal
  .modResults;
const { manifest } = android.manifest;
const declared = manifest['uses-permission'].map(({ $ }) => $);
const blocked = declared
  .filter((each) => each['tools:node'] === 'remove')
  .map((each) => each['android:name']);

const fromLibraries = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml')
  .flatMap((file) => [
    ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
  ])
  .map(([, name]) => name);

const asked = [...new Set([...declared.map((each) => each['android:name']), ...fromLibraries])]
  .filter((name) => !blocked.includes(name))
  .map((name) => name.replace('android.permission.', ''));

assert.deepEqual(asked.sort(), USED);
assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
assert.deepEqual(ios.entitlements, {});
console.log(`Android asks for ${USED.join(', ')} with backup off, and iOS has no entitlements`);
