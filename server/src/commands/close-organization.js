import { callServer, operatorCommand, printable } from '../operator-client.js';

const lineOf = ({ id, name, organizerEmails }) =>
  `  ${id}  ${printable(name)} (${printable(organizerEmails.join(', '))})`;

async function findOpen(options, idOrName) {
  const { items } = await callServer(options, 'GET', '/operator/organizations');
  const wanted = idOrName.trim().toLowerCase();
  const isWanted = ({ id, name }) => wanted === id || wanted === name.toLowerCase();
  const open = items.filter(({ closedAt }) => !closedAt);
  const matches = open.filter(isWanted);
  if (matches.length === 1) return matches[0];

  const refusal = (words, list = []) => new Error([words, ...list.map(lineOf)].join('\n'));
  if (matches.length > 1) throw refusal('Several have that name. Give the id of one:', matches);
  if (items.some(isWanted)) throw refusal('That organization is closed already.');
  throw refusal('No organization has that id or name.', open);
}

async function closeOrganization(idOrName, options) {
  const organization = await findOpen(options, idOrName);
  if (!options.yes) {
    throw new Error(
      [
        'Nothing has changed. Add --yes to close this organization for good:',
        lineOf(organization),
        `  Members who lose access: ${organization.members}`,
        `  Events whose sales close: ${organization.eventsOnSale}`,
      ].join('\n'),
    );
  }
  await callServer(options, 'POST', `/operator/organizations/${organization.id}/close`);
  console.log(`Closed ${printable(organization.name)}. Its sales and statements stay.`);
}

export default (program) =>
  operatorCommand(program, 'close-organization')
    .description("end an organization's sales, shop keys and memberships, for good")
    .argument('<organization>', 'its name or id')
    .option('--yes', 'close it; without this, only say what would happen')
    .action(closeOrganization);
