// Runs test files one after another in this process, which so loads and warms up the server once.
import { readdirSync, readFileSync, unlinkSync } from 'node:fs';
import path from 'node:path';
import { after, describe } from 'node:test';
import { pathToFileURL } from 'node:url';

const queue = process.env.TEST_QUEUE;

// Of the workers that try to delete an entry, one succeeds.
function take(entry) {
  try {
    const file = readFileSync(entry, 'utf8');
    unlinkSync(entry);
    return file;
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
  }
}

const runFile = (file) =>
  new Promise((resolve) => {
    describe(file, () => import(pathToFileURL(file)).finally(() => after(() => resolve())));
  });

for (const name of readdirSync(queue).sort((a, b) => a - b)) {
  const file = take(path.join(queue, name));
  if (file) await runFile(file);
}
