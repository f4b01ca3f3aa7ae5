import { loadSettings } from '../settings.js';

async function serve() {
  const settings = loadSettings(process.env);
  const { closeOnSignal, startServer } = await import('../serve.js');
  const { app, address, close } = await startServer(settings);
  closeOnSignal(close);

  const lines = [
    `Event Sales is listening on ${address}`,
    `  App:  ${app.publicUrl()}/app/`,
    `  Data: ${settings.databaseUrl ? 'PostgreSQL' : settings.dataDir}`,
  ];
  const link = await app.firstRunLink();
  if (link) lines.push('', 'Create the first organization with this link, which works once:', link);
  console.log(lines.join('\n'));
}

export default (program) =>
  program.command('serve').description('serve the API, the socket and the web app').action(serve);
