import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { inApp, readJson, run, runTool, scratchFolder } from './support/app.js';

const libraries = Object.keys(readJson('package.json').dependencies).filter(
  (name) => name !== 'react-native',
);
const inLibrary = (name, file) => existsSync(inApp('node_modules', name, file));
const native = libraries.filter(
  (name) => inLibrary(name, 'android/build.gradle') || inLibrary(name, 'android/build.gradle.kts'),
);

const autolinking = async (command, platform) =>
  JSON.parse(
    await runTool('expo-modules-autolinking', [command, '--json', '--platform', platform]),
  );

for (const [platform, expoPlatform] of [
  ['android', 'android'],
  ['ios', 'apple'],
]) {
  test(`autolinking finds every native library for ${platform}`, async () => {
    const { dependencies } = await autolinking('react-native-config', platform);
    const { modules } = await autolinking('resolve', expoPlatform);
    const linked = [
      ...Object.keys(dependencies).filter((name) => dependencies[name].platforms[platform]),
      ...modules.map((module) => module.packageName),
    ];
    assert.ok(linked.includes('code-scanner'));
    assert.ok(native.includes('expo-image') && native.includes('react-native-keychain'));
    assert.deepEqual(
      native.filter((name) => !linked.includes(name)),
      [],
    );
  });

  test(`codegen writes every library’s interface for ${platform}`, async () => {
    const output = scratchFolder();
    await run(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      ...['--path', '.', '--targetPlatform', platform, '--outputPath', output],
    ]);
    const written = readdirSync(output, { recursive: true }).join();
    const interfaces = native.flatMap((name) => {
      const { codegenConfig } = readJson('node_modules', name, 'package.json');
      return codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [];
    });
    assert.ok(interfaces.includes('RNKeychainSpec'));
    assert.deepEqual(
      interfaces.filter((name) => !written.includes(name)),
      [],
    );
  });
}
