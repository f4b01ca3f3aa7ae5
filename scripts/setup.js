// Brings the named parts of a checkout up to date: `server`, `mobile` and `web`.
// It runs before anything is installed, so it uses only Node's own modules.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { npm, root } from './run.js';

const mobile = path.join(root, 'mobile');
const NOT_IN_WEB_BUILD = /^(\..*|node_modules|dist|android|ios|native-checks|.*\.test\.js)$/;
// Progress goes to stderr, because `npm pack` prints its result on stdout.
const toStderr = { stdio: ['ignore', 2, 2] };
// The npm that runs this script passes its own flags down, and these must not be inherited.
const inPlace = (folder) => ['--prefix', folder, '--global=false', '--dry-run=false'];

const packagesIn = (file) => (existsSync(file) ? JSON.parse(readFileSync(file)).packages : {});

function install(folder) {
  const wanted = packagesIn(path.join(folder, 'package-lock.json'));
  const installed = packagesIn(path.join(folder, 'node_modules/.package-lock.json'));
  const current = Object.entries(wanted)
    .filter(([place]) => place.startsWith('node_modules/'))
    .every(([place, { version, optional }]) =>
      installed[place] ? installed[place].version === version : optional,
    );
  if (current) return;
  console.error(`Installing packages in ${folder}`);
  const flags = ['--include=dev', '--ignore-scripts', '--no-audit', '--no-fund'];
  npm(['ci', ...flags, ...inPlace(folder)], toStderr);
}

const sourcesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_IN_WEB_BUILD.test(name))
    .flatMap((entry) => {
      const place = path.join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(place) : place;
    });

function buildWeb() {
  const hash = createHash('sha256');
  for (const file of [mobile, path.join(root, 'core/src')].flatMap(sourcesIn).sort()) {
    hash.update(path.relative(root, file)).update(readFileSync(file));
  }
  const sources = hash.digest('hex');
  const stamp = path.join(mobile, 'dist/.sources');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === sources) return;
  install(mobile);
  console.error('Building the web app');
  npm(['run', 'build:web', ...inPlace(mobile)], toStderr);
  writeFileSync(stamp, sources);
}

const parts = { server: () => install(root), mobile: () => install(mobile), web: buildWeb };
for (const name of process.argv.slice(2)) parts[name]();
