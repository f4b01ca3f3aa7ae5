// Checks the texts of the code against every catalogue. Words on the command line narrow the
// report to the places that contain one: `node scripts/texts.js features/team app/team`.
import { readdirSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { LANGUAGES } from '#core/language';
import { catalogueProblems } from './texts/catalogue.js';
import { readServerTexts, readSqlTexts } from './texts/server.js';
import { readTexts } from './texts/source.js';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const filesIn = (folder, ending = '.js') =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(ending))
    .map((name) => `${folder}/${name.replaceAll('\\', '/')}`);

async function entriesIn(files) {
  const entries = [];
  for (const place of files) {
    const { default: catalogue } = await import(pathToFileURL(place));
    for (const [text, wording] of Object.entries(catalogue)) entries.push({ place, text, wording });
  }
  return entries;
}

const core = filesIn('core/src')
  .filter((file) => !/catalogues|language\.js/.test(file))
  .map(readTexts);
// The operator's commands and logs, and the API's own description, are in English alone.
const IN_ENGLISH = /operator|openapi|broken-requests|schemas|synonyms|statuses/;
const server = ['features', 'http', 'images', 'live', 'spreadsheets']
  .flatMap((folder) => filesIn(`server/src/${folder}`))
  .filter((file) => !IN_ENGLISH.test(file));
const sides = {
  app: [...core, ...[...filesIn('mobile/src'), 'mobile/web/standIns.js'].map(readTexts)],
  server: [
    ...core,
    readTexts('server/src/mail/messages.js'),
    ...server.map(readServerTexts),
    ...filesIn('server/schema', '.sql').map(readSqlTexts),
  ],
};

const problems = [];
for (const [side, files] of Object.entries(sides)) {
  for (const { bare, misuses } of files) {
    problems.push(...bare.map((found) => ({ ...found, problem: 'bypasses t()' })));
    problems.push(...misuses.map((found) => ({ ...found, problem: 'misuse' })));
  }
  const uses = files.flatMap((file) => file.uses);
  for (const language of Object.keys(LANGUAGES).filter((code) => code !== 'en')) {
    const folder = `core/src/catalogues/${language}`;
    const entries = await entriesIn([`${folder}/core.js`, ...filesIn(`${folder}/${side}`)]);
    // An area counts only if the language's index takes it in.
    const shipped = new Set((await entriesIn([`${folder}/${side}.js`])).map(({ text }) => text));
    const counted = entries.filter(({ text }) => shipped.has(text));
    problems.push(...catalogueProblems(uses, counted, language));
  }
}

const wanted = process.argv.slice(2);
const lines = problems
  .filter(({ place }) => !wanted.length || wanted.some((word) => place.includes(word)))
  .map(({ place, problem, text }) => `${place}  ${problem}: ${JSON.stringify(text)}`);
for (const line of new Set(lines)) console.error(line);
process.exitCode = lines.length ? 1 : 0;
