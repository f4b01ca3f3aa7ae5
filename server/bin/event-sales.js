#!/usr/bin/env node
import { readdirSync, readFileSync } from 'node:fs';
import { program } from 'commander';
import { settingNames } from '../src/settings.js';

const commands = new URL('../src/commands/', import.meta.url);
const manifest = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));

program
  .name(manifest.name)
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError('Add --help for usage.')
  .addHelpText(
    'after',
    `\nSettings are environment variables, described in docs/operating.md:\n  ${settingNames.join('\n  ')}`,
  );

// Every run loads all of these, so each imports the server or the database only when it acts.
for (const file of readdirSync(commands).filter((name) => name.endsWith('.js'))) {
  const { default: addCommand } = await import(new URL(file, commands));
  addCommand(program);
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(process.env.LOG_LEVEL === 'debug' ? error : error.message);
  process.exit(1);
}
