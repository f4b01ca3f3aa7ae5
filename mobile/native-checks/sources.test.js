import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { Language, Parser } from 'web-tree-sitter';
import { captures, filesIn, read, run, samples } from './support/app.js';

await Parser.init();

async function parserFor(language) {
  const grammar = createRequire(import.meta.url).resolve(
    `tree-sitter-wasms/out/tree-sitter-${language}.wasm`,
  );
  return new Parser().setLanguage(await Language.load(grammar));
}

function faults(node) {
  if (node.isError || node.isMissing) return [`line ${node.startPosition.row + 1}: ${node.text}`];
  return node.children.filter((child) => child.hasError).flatMap(faults);
}

for (const [language, files] of [
  ['swift', [...filesIn('ios', '.swift'), ...filesIn('modules', '.swift')]],
  ['kotlin', [...filesIn('android', '.kt'), ...filesIn('modules', '.kt')]],
  ['ruby', ['Gemfile', 'ios/Podfile', ...filesIn('modules', '.podspec')]],
]) {
  test(`the ${language} files parse`, async () => {
    const parser = await parserFor(language);
    const faultsIn = (source) => faults(parser.parse(source).rootNode);
    assert.notDeepEqual(faultsIn(`${read(files[0])}\n)(`), []);
    for (const file of files) {
      // The grammar predates Swift 6's access levels on imports.
      assert.deepEqual(faultsIn(read(file).replace(/^internal import/m, 'import')), [], file);
    }
  });
}

test('Swift decodes exactly the samples’ fields, each as its type', () => {
  const declared = [
    ...read('ios/SalesWidget/Summary.swift').matchAll(/^ {2}(?:let|var) (\w+): (\w+)\??$/gm),
  ];
  const swiftType = (value) => {
    if (typeof value !== 'string') return Number.isInteger(value) ? 'Int' : 'Bool';
    return /^\d{4}-\d\d-\d\dT/.test(value) ? 'Date' : 'String';
  };
  for (const { snapshot } of samples) {
    assert.deepEqual(
      Object.fromEntries(declared.map(([, name, type]) => [name, type])),
      Object.fromEntries(Object.entries(snapshot).map(([name, value]) => [name, swiftType(value)])),
    );
  }
});

test('Objective-C exports exactly the methods that the Swift bridge has', () => {
  const exported = captures(
    read('ios/EventSales/SalesWidgetExports.m'),
    /RCT_EXTERN_METHOD\((.+)\)/g,
  );
  assert.notDeepEqual(exported, []);
  assert.deepEqual(
    exported.map((signature) => captures(signature, /(\w+:)/g).join('')),
    captures(read('ios/EventSales/SalesWidgetModule.swift'), /@objc\((\S+:)\)/g),
  );
});

test('no signing key is committed', async () => {
  const keys = ['jks', 'keystore', 'mobileprovision', 'p12', 'p8'].map((ending) => `*.${ending}`);
  assert.equal(await run('git', ['ls-files', ...keys]), '');
});

test('JavaScript calls exactly the methods that each platform’s bridge has', () => {
  const service = read('src/services/widget.js');
  const calledIn = (source) => new Set(captures(source, /SalesWidget\.(\w+)\(/g));
  const without = (platform) =>
    service.replace(new RegExp(`^ {2}${platform}: \\{.*?^ {2}\\},`, 'ms'), '');
  const kotlin = read('android/app/src/main/java/app/eventsales/widget/SalesWidgetModule.kt');
  assert.deepEqual(
    calledIn(without('android')),
    new Set(captures(read('ios/EventSales/SalesWidgetExports.m'), /RCT_EXTERN_METHOD\((\w+)/g)),
  );
  assert.deepEqual(
    calledIn(without('ios').replace(/^const keychainEntry.*?^\}\);/ms, '')),
    new Set(captures(kotlin, /@ReactMethod\s+fun (\w+)/g)),
  );
});
