import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { inApp, readJson, run, runTool, scratchFolder } from './support/app.js';
import { boot } from './support/boot.js';

const HERMES_MAGIC = 'c61fbc03c103191f';
const compilerFolder = { darwin: 'osx-bin', linux: 'linux64-bin' }[process.platform];
const hermesc = inApp('node_modules/hermes-compiler/hermesc', compilerFolder, 'hermesc');
process.env.COMPILED_FOLDER = scratchFolder();

async function buildRelease(platform) {
  const output = scratchFolder();
  const [file, map] = ['app.js', 'app.map'].map((name) => path.join(output, name));
  await runTool('react-native', [
    ...['bundle', '--platform', platform, '--entry-file', 'index.js', '--max-workers', '2'],
    ...['--config', inApp('native-checks/support/metro.config.cjs')],
    // As Gradle and Xcode do: Hermes minifies for itself.
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', file, '--sourcemap-output', map, '--assets-dest', output],
  ]);
  return { file, code: readFileSync(file, 'utf8'), map: readJson(map) };
}

/** The bundle, with a throw at the top of the module that holds `words`. */
function withThrow({ code, map }, words) {
  const top = code.indexOf('\n', code.lastIndexOf('__d(function', code.indexOf(words)));
  return { code: `${code.slice(0, top)} throw new Error('Planted');${code.slice(top)}`, map };
}

for (const platform of ['android', 'ios']) {
  describe(`the ${platform} release bundle`, () => {
    const device = { platform, locale: 'en-GB' };
    let bundle;
    before(async () => (bundle = await buildRelease(platform)));

    test('has no web code and compiles to Hermes bytecode', async () => {
      const { sources } = bundle.map;
      const matching = (pattern) => sources.filter((file) => pattern.test(file));
      assert.deepEqual(
        matching(/\/(react-native-web|react-dom)\/|\/mobile\/src\/.*\.web\.js$/),
        [],
      );
      assert.deepEqual(matching(/\/moment-timezone\/moment-timezone\.js$/), [
        inApp('node_modules/moment-timezone/moment-timezone.js'),
      ]);

      const bytecode = `${bundle.file}.hbc`;
      await run(hermesc, ['-emit-binary', '-O0', '-w', '-out', bytecode, bundle.file]);
      assert.equal(readFileSync(bytecode).toString('hex', 0, 8), HERMES_MAGIC);
    });

    test('starts, draws Sign in and loads every module', () => boot(bundle, device, 'Sign in'));

    test('starts in Spanish on a Spanish phone', () =>
      boot(bundle, { platform, locale: 'es-ES' }, 'Iniciar sesión'));

    test('fails if a module throws, even one that Sign in does not need', () =>
      assert.rejects(boot(withThrow(bundle, 'E_PICKER_CANCELLED'), device, 'Sign in'), {
        message: 'Planted',
      }));
  });
}
