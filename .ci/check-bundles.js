// Checks an `expo export --source-maps` folder for things that must not ship.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const { join } = require('node:path');

const TOOLING = /^\/?(dev|test|e2e|bench)\/|\/__tests__\/|\/react-native-web\//;
/** Four cuts of Source Serif, one of JetBrains Mono, and Ionicons. */
const FONT_COUNT = 6;

const folder = process.argv[2];
const readJson = path => JSON.parse(readFileSync(join(folder, path), 'utf8'));

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);

  assert.ok(sources.some(source => /^\/?src\/core\/App\.tsx$/.test(source)));
  assert.deepEqual(
    sources.filter(source => TOOLING.test(source)),
    [],
  );
  assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, FONT_COUNT);
  console.log(
    `${platform}: ${sources.length} modules, and no tooling among them`,
  );
}
