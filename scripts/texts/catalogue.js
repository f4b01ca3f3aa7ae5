import { isPluralElement, isSelectElement, parse, TYPE } from '@formatjs/icu-messageformat-parser';
import { shapeOf } from './server.js';

function namesIn(elements) {
  return elements.flatMap((element) => {
    if (element.type === TYPE.literal || element.type === TYPE.pound) return [];
    const hasOptions = isPluralElement(element) || isSelectElement(element);
    const options = hasOptions ? Object.values(element.options) : [];
    return [element.value, ...options.flatMap(({ value }) => namesIn(value))];
  });
}

/** The names of the values that a text takes, in order; null if it is no valid message. */
function placeholdersOf(text) {
  try {
    return [...new Set(namesIn(parse(text, { ignoreTag: true })))].sort();
  } catch {
    return null;
  }
}

/** What is wrong between the texts that the code `uses` and one language's `entries` for them. */
export function catalogueProblems(uses, entries, language) {
  const problems = [];
  const report = ({ place, text }, problem) => problems.push({ place, problem, text });
  const used = new Set(uses.map(({ text, shape }) => shape ?? text));
  const shapes = new Set(entries.map(({ text }) => shapeOf(text)));
  const known = new Map();

  for (const entry of entries) {
    const other = known.get(entry.text);
    if (other && other.wording !== entry.wording)
      report(entry, `worded otherwise in ${other.place}`);
    known.set(entry.text, entry);
    if (!used.has(entry.text) && !used.has(shapeOf(entry.text))) report(entry, 'unused');
    const given = entry.wording && placeholdersOf(entry.wording);
    if (!given) report(entry, 'not a valid message');
    else if (`${given}` !== `${placeholdersOf(entry.text)}`) report(entry, 'other placeholders');
  }
  for (const { place, shape } of uses) {
    if (shape && !shapes.has(shape)) report({ place, text: shape }, `missing in ${language}`);
  }
  for (const use of uses.filter(({ text }) => text)) {
    const wanted = placeholdersOf(use.text);
    if (!wanted) report(use, 'not a valid message');
    else if (use.values && `${use.values.toSorted()}` !== `${wanted}`) report(use, 'other values');
    if (!known.has(use.text)) report(use, `missing in ${language}`);
  }
  return problems;
}
