import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { inApp, readJson, run, runTool, scratchFolder } from './support/app.js';

const HERMES_MAGIC = 'c61fbc03c103191f';
const compilerFolder = { darwin: 'osx-bin', linux: 'linux64-bin' }[process.platform];
const hermesc = inApp('node_modules/hermes-compiler/hermesc', compilerFolder, 'hermesc');

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle has no web code and compiles to Hermes bytecode`, async () => {
    const output = scratchFolder();
    const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map((kind) =>
      path.join(output, `app.${kind}`),
    );
    await runTool('react-native', [
      ...['bundle', '--platform', platform, '--entry-file', 'index.js', '--max-workers', '2'],
      // As Gradle and Xcode do: Hermes minifies for itself.
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundle, '--sourcemap-output', map, '--assets-dest', output],
    ]);

    const { sources } = readJson(map);
    const matching = (pattern) => sources.filter((file) => pattern.test(file));
    assert.deepEqual(matching(/\/(react-native-web|react-dom)\/|\/mobile\/src\/.*\.web\.js$/), []);
    assert.deepEqual(matching(/\/moment-timezone\/moment-timezone\.js$/), [
      inApp('node_modules/moment-timezone/moment-timezone.js'),
    ]);

    await run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
    assert.equal(readFileSync(bytecode).toString('hex', 0, 8), HERMES_MAGIC);
  });
}
