// npm leaves package-lock.json out of a package, and takes npm-shrinkwrap.json in its place.
// That file exists only while packing, since in a checkout it would override the lock.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { root } from './run.js';

const shrinkwrap = path.join(root, 'npm-shrinkwrap.json');

// Whatever a shrinkwrap lists gets installed, so the development tools are left out.
function write() {
  const lock = JSON.parse(readFileSync(path.join(root, 'package-lock.json')));
  const packages = Object.fromEntries(Object.entries(lock.packages).filter(([, { dev }]) => !dev));
  delete packages[''].devDependencies;
  writeFileSync(shrinkwrap, `${JSON.stringify({ ...lock, packages }, null, 2)}\n`);
}

const steps = { write, remove: () => rmSync(shrinkwrap) };
steps[process.argv[2]]();
