// The server is ES modules and needs real Node, so it runs beside Jest and takes orders over IPC.
import { startTestServer } from '../../../server/test/support/server.js';
import { createOrganization, PASSWORD } from '../../../server/test/support/world.js';

const server = await startTestServer();

const plain = ({ email, token, membershipId }) => ({
  email,
  token,
  membershipId,
  password: PASSWORD,
});

const orders = {
  sql: server.sql,
  async createOrganization(options) {
    const { id, organizer, shop, invite } = await createOrganization(server, options);
    const seller = await invite('seller');
    return { id, shopKey: shop.token, organizer: plain(organizer), seller: plain(seller) };
  },
};

process.on('message', async ({ name, args }) => process.send(await orders[name](...args)));
process.on('disconnect', () => server.close());
process.send({ url: server.url, operatorToken: server.operator.token });
