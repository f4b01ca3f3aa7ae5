import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parse } from '@bacons/xcode/json';
import plist from '@expo/plist';
import { captures, filesIn, inApp, read, readJson, run } from './support/app.js';

const projectText = read('ios/EventSales.xcodeproj/project.pbxproj');
const { objects, rootObject } = parse(projectText);
const project = objects[rootObject];
const resolve = (ids) => ids.map((id) => objects[id]);
const [app, widget] = resolve(project.targets);

/** Each source file's path from the app's folder. Build products and CocoaPods' files are left out. */
const paths = new Map();
(function walk(item, parent) {
  if (item.sourceTree !== '<group>' || /^(Pods|ExpoModulesProviders)$/.test(item.name ?? item.path))
    return;
  const here = path.join(parent, item.path ?? '');
  if (item.children) resolve(item.children).forEach((child) => walk(child, here));
  else paths.set(item, here);
})(objects[project.mainGroup], 'ios');

const phaseOf = (target, isa) => resolve(target.buildPhases).find((phase) => phase.isa === isa);
const filesOf = (phase) => resolve(phase.files).map(({ fileRef }) => objects[fileRef]);
const built = (target, isa) =>
  filesOf(phaseOf(target, isa)).flatMap((file) => paths.get(file) ?? []);
const settingsOf = (target) =>
  resolve(objects[target.buildConfigurationList].buildConfigurations).map((c) => c.buildSettings);
const readPlist = (file) => structuredClone(plist.default.parse(read('ios', file)));
const infoOf = (target) => readPlist(settingsOf(target)[0].INFOPLIST_FILE);

test('the project and its scheme refer only to objects and files that exist', () => {
  const scheme = read('ios/EventSales.xcodeproj/xcshareddata/xcschemes/EventSales.xcscheme');
  const ids = captures(projectText + scheme, /\b([0-9A-F]{24})\b/g);
  assert.deepEqual(
    ids.filter((id) => !objects[id]),
    [],
  );

  const scripts = captures(projectText, /\$SRCROOT\/([\w.-]+)/g).map((name) => `ios/${name}`);
  const images = filesIn('ios', 'Contents.json').flatMap((file) =>
    (readJson(file).images ?? []).map(({ filename }) => path.join(path.dirname(file), filename)),
  );
  const { UIColorName, UIImageName } = infoOf(app).UILaunchScreen;
  const launch = [`${UIColorName}.colorset`, `${UIImageName}.imageset`].map(
    (name) => `ios/EventSales/Images.xcassets/${name}`,
  );
  const named = [...paths.values(), ...scripts, ...images, ...launch];
  assert.deepEqual(
    named.filter((file) => !existsSync(inApp(file))),
    [],
  );
});

test('the app builds the widget extension first and embeds it', () => {
  assert.equal(widget.productType, 'com.apple.product-type.app-extension');
  assert.equal(
    infoOf(widget).NSExtension.NSExtensionPointIdentifier,
    'com.apple.widgetkit-extension',
  );
  assert.deepEqual(
    resolve(app.dependencies).map(({ target }) => objects[target]),
    [widget],
  );

  const embed = phaseOf(app, 'PBXCopyFilesBuildPhase');
  const PLUG_INS_FOLDER = 13;
  assert.equal(embed.dstSubfolderSpec, PLUG_INS_FOLDER);
  assert.deepEqual(filesOf(embed), [objects[widget.productReference]]);
  // Embedding after a script that reads Info.plist is a dependency cycle to Xcode.
  const phases = resolve(app.buildPhases);
  assert.ok(
    phases.indexOf(embed) < phases.findIndex(({ name }) => name?.startsWith('Allow local')),
  );

  const [{ PRODUCT_BUNDLE_IDENTIFIER: appId }] = settingsOf(app);
  for (const settings of settingsOf(widget)) {
    assert.equal(settings.PRODUCT_BUNDLE_IDENTIFIER, `${appId}.widget`);
  }
});

for (const target of [app, widget]) {
  test(`${target.name} compiles its own sources and the shared ones`, () => {
    const sources = [`ios/${target.name}`, 'ios/Shared'].flatMap((folder) => [
      ...filesIn(folder, '.swift'),
      ...filesIn(folder, '.m'),
    ]);
    assert.deepEqual(built(target, 'PBXSourcesBuildPhase').sort(), sources.sort());
  });

  test(`${target.name} is in the App Group that its code looks up`, () => {
    for (const settings of settingsOf(target)) {
      assert.deepEqual(readPlist(settings.CODE_SIGN_ENTITLEMENTS), {
        'com.apple.security.application-groups': [infoOf(target).AppGroup],
      });
    }
  });

  test(`${target.name} ships every font that it registers`, () => {
    const iconFonts = filesIn('node_modules/@react-native-vector-icons', '.ttf');
    const fonts = [...built(target, 'PBXResourcesBuildPhase'), ...(target === app ? iconFonts : [])]
      .filter((file) => file.endsWith('.ttf'))
      .map((file) => path.basename(file));
    assert.deepEqual(infoOf(target).UIAppFonts.sort(), fonts.sort());
  });

  test(`${target.name} allows only HTTPS in a release`, () => {
    assert.deepEqual(infoOf(target).NSAppTransportSecurity, { NSAllowsArbitraryLoads: false });
  });
}

test('the widget draws with fonts that it has', () => {
  const used = captures(read('ios/SalesWidget/SalesView.swift'), /Font\.custom\("(.+?)"/g);
  assert.deepEqual(used.map((name) => `${name}.ttf`).sort(), infoOf(widget).UIAppFonts.sort());
});

test('the app starts the registered component in Expo’s scene, and takes its links', () => {
  const info = infoOf(app);
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.ok(
    read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift').includes(
      `@objc(${scene.UISceneDelegateClassName})`,
    ),
  );
  assert.deepEqual(
    captures(read('ios/EventSales/AppDelegate.swift'), /reactNativeFactoryModuleName = "(\w+)"/g),
    [readJson('app.json').name],
  );
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['eventsales']);
  assert.match(info.NSPhotoLibraryUsageDescription, /\w/);
});

test('the app ships a privacy manifest that declares no tracking', () => {
  const file = 'EventSales/PrivacyInfo.xcprivacy';
  assert.ok(built(app, 'PBXResourcesBuildPhase').includes(`ios/${file}`));
  const privacy = readPlist(file);
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyTrackingDomains, []);
  for (const collected of privacy.NSPrivacyCollectedDataTypes) {
    assert.equal(collected.NSPrivacyCollectedDataTypeTracking, false);
  }
});

test('only a release has its JavaScript built in', async () => {
  const skipsBundling = async (configuration) => {
    const environment = await run('env', [
      ...[`CONFIGURATION=${configuration}`, `PODFILE_DIR=${inApp('ios')}`],
      ...['bash', 'node_modules/react-native/scripts/xcode/with-environment.sh', 'printenv'],
    ]);
    return /^SKIP_BUNDLING=./m.test(environment);
  };
  assert.equal(await skipsBundling('Debug'), true);
  assert.equal(await skipsBundling('Release'), false);
});
