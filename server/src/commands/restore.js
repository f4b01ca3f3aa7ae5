import { existsSync } from 'node:fs';
import { showProgress } from '../progress.js';
import { loadSettings } from '../settings.js';

const NEXT_STEPS = `
Everyone is signed out, and unused invitations and links have ended.
Shop keys are paused until an organizer resumes each one in the app.
Passwords, roles and deactivations are as they were in the backup, so ask organizers to check Team.`;

async function restore(file, { keepAccess }) {
  if (!existsSync(file)) throw new Error(`There is no file ${file}.`);
  const settings = loadSettings(process.env);
  const { restoreBackup } = await import('../database/backup/restore.js');
  const { rowCount, createdAt } = await restoreBackup(file, settings, {
    keepAccess,
    onChecking: showProgress('Checking rows'),
    onLoading: showProgress('Loading rows'),
  });
  const target = settings.databaseUrl ? 'PostgreSQL' : settings.dataDir;
  console.log(`Restored ${rowCount.toLocaleString('en')} rows from ${createdAt} into ${target}`);
  if (!keepAccess) console.log(NEXT_STEPS);
}

export default (program) =>
  program
    .command('restore')
    .description('load a backup into an empty database, with the server stopped')
    .argument('<file>', 'a file made by the backup command')
    .option('--keep-access', 'for a planned move: sessions, links and shop keys go on working')
    .addHelpText('after', '\nIt goes to DATABASE_URL if that is set, and else to DATA_DIR.')
    .action(restore);
