import { callServer, operatorCommand } from '../operator-client.js';

export default (program) =>
  operatorCommand(program, 'reset-link')
    .description("print a link that resets a person's password, once, within 24 hours")
    .argument('<email>', "the account's email")
    .action(async (email, options) => {
      const { link } = await callServer(options, 'POST', '/operator/reset-links', { email });
      console.log(link);
    });
