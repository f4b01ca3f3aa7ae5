import { existsSync } from 'node:fs';
import { restoreBackup } from '../database/backup/restore.js';
import { showProgress } from '../progress.js';
import { loadSettings } from '../settings.js';

async function restore(file) {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const settings = loadSettings(process.env);
  const { rowCount, createdAt } = await restoreBackup(file, settings, {
    onChecking: showProgress('Checking rows'),
    onLoading: showProgress('Loading rows'),
  });
  const target = settings.databaseUrl ? 'PostgreSQL' : settings.dataDir;
  console.log(`Restored ${rowCount.toLocaleString('en')} rows from ${createdAt} into ${target}`);
}

export default (program) =>
  program
    .command('restore')
    .description('load a backup into an empty database, with the server stopped')
    .argument('<file>', 'a file made by the backup command')
    .addHelpText('after', '\nIt goes to DATABASE_URL if that is set, and else to DATA_DIR.')
    .action(restore);
