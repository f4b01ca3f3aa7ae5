// npm leaves package-lock.json out of a package, and takes npm-shrinkwrap.json in its place.
// That file exists only while packing, since in a checkout it would override the lock.
import { copyFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { root } from './run.js';

const shrinkwrap = path.join(root, 'npm-shrinkwrap.json');
const steps = {
  write: () => copyFileSync(path.join(root, 'package-lock.json'), shrinkwrap),
  remove: () => rmSync(shrinkwrap),
};
steps[process.argv[2]]();
