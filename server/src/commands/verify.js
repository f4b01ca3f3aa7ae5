import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { operatorCommand, requestServer } from '../operator-client.js';
import { showProgress } from '../progress.js';

function describe({ event, table, key, figure, stored, expected }) {
  const row = Object.entries(key).map(([name, value]) => `${name} ${JSON.stringify(value)}`);
  return (
    `${JSON.stringify(event.name)} (${event.id}): ${table}.${figure} is ${stored}, ` +
    `but the sales give ${expected}, at ${row.join(', ')}`
  );
}

async function verify(options) {
  const { body } = await requestServer(options, 'GET', '/operator/verification');
  const report = showProgress('Checks');
  const found = [];
  try {
    for await (const line of createInterface({ input: Readable.fromWeb(body) })) {
      const { done, total, differences } = JSON.parse(line);
      report(done, total);
      found.push(...differences);
    }
  } catch (cause) {
    throw new Error('The server stopped answering before the check was over.', { cause });
  }
  console.log(found.map(describe).join('\n') || 'Every figure equals the sales behind it.');
  if (found.length > 0) process.exitCode = 1;
}

export default (program) =>
  operatorCommand(program, 'verify')
    .description('recompute every figure from the sales, and name any that differs')
    .action(verify);
