import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { DOMParser } from '@xmldom/xmldom';
import { captures, filesIn, inApp, read, readJson } from './support/app.js';

const MAIN = 'android/app/src/main';
const resourceFiles = filesIn(`${MAIN}/res`, '.xml');
const kotlin = filesIn(MAIN, '.kt').map((file) => read(file));

const parse = (file) =>
  new DOMParser({
    errorHandler: (_level, message) => assert.fail(`${file}: ${message}`),
  }).parseFromString(read(file), 'text/xml');
const elements = (node, name) => Array.from(node.getElementsByTagName(name));
const attribute = (element, name) => element.getAttribute(`android:${name}`);

const manifest = parse(`${MAIN}/AndroidManifest.xml`);
const [application] = elements(manifest, 'application');

const resources = new Set(
  resourceFiles.flatMap((file) => {
    const [kind] = path.basename(path.dirname(file)).split('-');
    const document = parse(file);
    if (kind !== 'values') {
      return [`${kind}/${path.parse(file).name}`, ...captures(read(file), /"@\+(id\/\w+)"/g)];
    }
    return elements(document, '*')
      .filter((element) => element.parentNode === document.documentElement)
      .map((element) => `${element.tagName}/${element.getAttribute('name')}`);
  }),
);

test('every resource that the XML or the Kotlin names exists', () => {
  const xml = filesIn(MAIN, '.xml').map((file) => read(file));
  const named = [
    ...captures(xml.join(), /[">]@(\w+\/[\w.]+)/g),
    ...captures(xml.join(), /parent="(\w+)"/g).map((name) => `style/${name}`),
    ...captures(kotlin.join(), /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    // JavaScript names this one to Notifee.
    'drawable/ic_notification',
  ];
  assert.ok(named.includes('xml/sales_widget') && named.includes('id/revenue'));
  const fromAppCompat = (name) => name.includes('/abc_');
  assert.deepEqual(
    named.filter((name) => !resources.has(name) && !fromAppCompat(name)),
    [],
  );
});

test('every class that the manifest names or the Kotlin imports from the app exists', () => {
  const [namespace] = captures(read('android/app/build.gradle'), /namespace "(.+)"/g);
  const declared = kotlin.flatMap((source) =>
    captures(source, /^(?:data )?(?:class|interface) (\w+)/gm).map(
      (name) => `${captures(source, /^package (.+)/gm)}.${name}`,
    ),
  );
  const components = [
    application,
    ...['activity', 'receiver'].flatMap((kind) => elements(manifest, kind)),
  ];
  const named = [
    ...components.map((component) => namespace + attribute(component, 'name')),
    ...captures(kotlin.join('\n'), /^import (app\..+)/gm),
  ];
  assert.ok(named.includes(`${namespace}.widget.SalesWidgetProvider`));
  assert.deepEqual(
    named.filter((name) => name !== `${namespace}.R` && !declared.includes(name)),
    [],
  );
});

test('every class imported from React Native or Expo is in the installed version', () => {
  const sources = [
    'node_modules/react-native/ReactAndroid/src/main/java',
    'node_modules/expo/android/src/main/java',
  ].flatMap((folder) => filesIn(folder, ''));
  const classes = captures(kotlin.join('\n'), /^import ((?:com\.facebook|expo)[a-z.]+[A-Z]\w+)/gm);
  const isInstalled = (name) =>
    sources.some((file) => file.includes(`/${name.replaceAll('.', '/')}.`));
  // React Native's Gradle plugin writes these two at build time.
  assert.deepEqual(
    classes.filter((name) => !isInstalled(name)),
    ['com.facebook.react.PackageList', 'com.facebook.react.ReactNativeApplicationEntryPoint'],
  );
});

test('every folder that Gradle names exists', () => {
  const named = filesIn('android', '.gradle').flatMap((file) =>
    captures(read(file), /"(?:\$rootDir\/)?(\.\.\/[^"]+)"/g).map((relative) =>
      inApp(path.dirname(file), relative),
    ),
  );
  assert.ok(named.includes(inApp('assets/fonts')));
  assert.deepEqual(
    named.filter((folder) => !existsSync(folder)),
    [],
  );
});

test('the widget’s layouts use only views that a launcher can draw', () => {
  const views = filesIn(`${MAIN}/res/layout`, '.xml').flatMap((file) => elements(parse(file), '*'));
  assert.deepEqual(
    new Set(views.map((view) => view.tagName)),
    new Set(['FrameLayout', 'LinearLayout', 'TextView']),
  );
});

test('the activity starts the registered component and takes the app’s links', () => {
  assert.deepEqual(captures(kotlin.join(), /getMainComponentName\(\): String = "(\w+)"/g), [
    readJson('app.json').name,
  ]);
  assert.deepEqual(
    elements(manifest, 'data').map((data) => attribute(data, 'scheme')),
    ['eventsales'],
  );
});

test('nothing is backed up, and plain HTTP is left to debug builds', () => {
  assert.equal(attribute(application, 'allowBackup'), 'false');
  assert.equal(attribute(application, 'dataExtractionRules'), '@xml/data_extraction_rules');
  assert.equal(attribute(application, 'usesCleartextTraffic'), '${usesCleartextTraffic}');
});

test('a release allows plain HTTP to exactly the hosts that Sign in accepts it for', () => {
  const RELEASE = 'android/app/src/release';
  const [released] = elements(parse(`${RELEASE}/AndroidManifest.xml`), 'application');
  const rules = parse(
    `${RELEASE}/res/${attribute(released, 'networkSecurityConfig').slice(1)}.xml`,
  );
  const allowed = elements(rules, '*').filter(
    (rule) => rule.getAttribute('cleartextTrafficPermitted') === 'true',
  );
  const [accepted] = captures(read('src/features/auth/serverAddress.js'), /LOOPBACK = \[(.+)\]/g);
  assert.deepEqual(
    allowed.map((rule) => elements(rule, 'domain').map((domain) => domain.textContent)),
    [captures(accepted, /'(.+?)'/g)],
  );
});
