import { callServer, operatorCommand } from '../operator-client.js';

async function createOrganization(name, options) {
  const { organizer: organizerEmail, timezone, currency } = options;
  const body = { name, organizerEmail, timezone, currency };
  const { id, invitationLink } = await callServer(options, 'POST', '/operator/organizations', body);
  console.log(`Created ${name} (${id}).`);
  console.log(`${organizerEmail} joins with this link, which works once:\n${invitationLink}`);
}

export default (program) =>
  operatorCommand(program, 'create-organization')
    .description('create an organization and print the invitation for its organizer')
    .argument('<name>', "the organization's name")
    .requiredOption('--organizer <email>', 'who will run it')
    .requiredOption('--timezone <zone>', 'where its months begin and end, such as Europe/Madrid')
    .option('--currency <code>', 'an ISO 4217 code', 'EUR')
    .action(createOrganization);
