import { formatMoney } from '#core/money';
import { callServer, operatorCommand, printable } from '../operator-client.js';

const lineOf = (statement) =>
  [
    statement.id,
    statement.month,
    statement.status.padEnd('invoiced'.length),
    formatMoney(statement.netCents, statement).padStart(16),
    printable(statement.organizationName),
  ].join('  ');

async function list(options) {
  const filter = new URLSearchParams();
  if (options.organization) filter.set('organizationId', options.organization);
  if (options.status) filter.set('status', options.status);
  for (;;) {
    const { items, next } = await callServer(options, 'GET', `/operator/statements?${filter}`);
    console.log(items.map(lineOf).join('\n') || 'No statements.');
    if (!next) return;
    filter.set('cursor', next);
  }
}

async function mark(id, status, options) {
  const path = `/operator/statements/${encodeURIComponent(id)}`;
  console.log(lineOf(await callServer(options, 'PATCH', path, { status })));
}

export default (program) => {
  const statements = program.command('statements').description('list and mark monthly statements');
  operatorCommand(statements, 'list')
    .description('print the id, month, status, net payout and organization of each, newest first')
    .option('--organization <id>', "only this organization's")
    .option('--status <status>', 'only those that are open, invoiced or paid')
    .action(list);
  operatorCommand(statements, 'mark')
    .description('move a statement on; once invoiced, its figures never change')
    .argument('<id>', 'from `statements list`')
    .argument('<status>', 'invoiced, and later paid')
    .action(mark);
};
