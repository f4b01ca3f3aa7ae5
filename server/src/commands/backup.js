import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { readBackup } from '../database/backup/file.js';
import { operatorCommand, requestServer } from '../operator-client.js';
import { showProgress } from '../progress.js';

async function* writingTo(handle, chunks) {
  for await (const chunk of chunks) {
    await handle.appendFile(chunk);
    yield chunk;
  }
}

const datedName = () => `event-sales-${new Date().toISOString().replace(/:|\.\d+/g, '')}.backup`;

async function backUp(file = datedName(), options) {
  if (existsSync(file)) throw new Error(`${file} already exists. Name a new file.`);
  if (!existsSync(path.dirname(file))) throw new Error(`There is no folder ${path.dirname(file)}.`);

  // The file gets its name only once all of it has been read back and is on disk.
  const partial = `${file}.${process.pid}.partial`;
  const handle = await open(partial, 'wx', 0o600);
  try {
    const { body } = await requestServer(options, 'GET', '/operator/backup');
    const { rowCount } = await readBackup(writingTo(handle, body), {
      onProgress: showProgress('Saving rows'),
    });
    await handle.sync();
    await rename(partial, file);
    console.log(`Saved ${rowCount.toLocaleString('en')} rows to ${file}`);
  } finally {
    await handle.close();
    await rm(partial, { force: true });
  }
}

export default (program) =>
  operatorCommand(program, 'backup')
    .description('save everything, images included, while the server runs')
    .argument('[file]', 'the file to create (default: a dated name in this folder)')
    .action(backUp);
