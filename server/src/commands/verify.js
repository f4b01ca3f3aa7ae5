import { operatorCommand, requestServer } from '../operator-client.js';
import { readSteps } from '../operator-steps.js';

function describe({ event, table, key, figure, stored, expected }) {
  const row = Object.entries(key).map(([name, value]) => `${name} ${JSON.stringify(value)}`);
  return (
    `${JSON.stringify(event.name)} (${event.id}): ${table}.${figure} is ${stored}, ` +
    `but the sales give ${expected}, at ${row.join(', ')}`
  );
}

async function verify(options) {
  const answer = await requestServer(options, 'GET', '/operator/verification');
  const found = (await readSteps(answer, 'Checks')).flatMap(({ differences }) => differences);
  console.log(found.map(describe).join('\n') || 'Every figure equals the sales behind it.');
  if (found.length > 0) process.exitCode = 1;
}

export default (program) =>
  operatorCommand(program, 'verify')
    .description('recompute every figure from the sales, and name any that differs')
    .action(verify);
