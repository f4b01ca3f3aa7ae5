import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '../../core/src/language.js';
import { captures, read } from './support/app.js';

const others = Object.keys(LANGUAGES).filter((code) => code !== 'en');
const project = read('ios/EventSales.xcodeproj/project.pbxproj');

test('Android has each of its own texts in every language', () => {
  const namesIn = (folder) =>
    captures(read(`android/app/src/main/res/${folder}/strings.xml`), /<string name="(\w+)">/g);
  for (const code of others) assert.deepEqual(namesIn(`values-${code}`), namesIn('values'));
});

test('iOS has its permission texts and its widget’s in every language', () => {
  const widget =
    read('ios/SalesWidget/SalesView.swift') + read('ios/SalesWidget/FollowedEventWidget.swift');
  const wanted = {
    'EventSales/InfoPlist.xcstrings': captures(
      read('ios/EventSales/Info.plist'),
      /(NS\w+UsageDescription)/g,
    ),
    'SalesWidget/Localizable.xcstrings': captures(
      widget,
      /(?:Text|DisplayName|description)\("(.+)"\)/g,
    ),
  };
  for (const [file, keys] of Object.entries(wanted)) {
    const { strings } = JSON.parse(read(`ios/${file}`));
    assert.deepEqual(Object.keys(strings).sort(), keys.sort());
    for (const { localizations } of Object.values(strings)) {
      for (const code of others) assert.ok(localizations[code].stringUnit.value);
    }
    assert.ok(project.includes(`${file.split('/')[1]} in Resources */,`), file);
  }
  const [regions] = captures(project, /knownRegions = \(([^)]+)/g);
  for (const code of others) assert.match(regions, new RegExp(`\\b${code},`));
});

test('Swift decodes exactly the words that the app gives the widget', () => {
  assert.deepEqual(
    captures(read('ios/SalesWidget/Wording.swift'), /^ {2}var (\w+) = /gm),
    captures(read('src/features/widget/wording.js'), /^ {2}(\w+): /gm),
  );
});
