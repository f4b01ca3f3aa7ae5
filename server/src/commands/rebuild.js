import { operatorCommand, requestServer } from '../operator-client.js';
import { readSteps } from '../operator-steps.js';

const describe = ({ event, mended }) =>
  `${JSON.stringify(event.name)} (${event.id}): mended ${mended.join(', ')}`;

async function rebuild(options) {
  const steps = await readSteps(
    await requestServer(options, 'POST', '/operator/rebuilds'),
    'Events',
  );
  const changed = steps.filter(({ mended }) => mended.length > 0);
  console.log(changed.map(describe).join('\n') || 'Every figure was right already.');
}

export default (program) =>
  operatorCommand(program, 'rebuild')
    .description('recompute every figure from the sales, and mend any that differs')
    .action(rebuild);
