import assert from 'node:assert/strict';
import { openDatabase } from '../../src/database/index.js';
import { loadSettings } from '../../src/settings.js';
import { scratchDatabase } from './database.js';
import { runCommand, spawnServer } from './process.js';
import { serverAt } from './server.js';

/**
 * A scratch database for real processes, all removed when test `t` ends. `start()` gives a server
 * that world.js can use, with `stop(signal)`, `command(...args)` and `verify()`.
 */
export async function scratchDeployment(t, options) {
  const scratch = await scratchDatabase(options);
  const { env } = scratch;
  const { operatorToken } = loadSettings(env);
  const processes = [];
  t.after(async () => {
    await Promise.all(processes.map((server) => server.stop('SIGKILL')));
    await scratch.remove();
  });

  return {
    env,
    async start(extraEnv) {
      const server = await spawnServer({ ...env, ...extraEnv });
      processes.push(server);
      const command = (...args) => runCommand([...args, '--server', server.url], env);
      async function verify() {
        const { code, stdout, stderr } = await command('verify');
        assert.equal(code, 0, stdout + stderr);
      }
      return { ...server, ...serverAt(server.url, operatorToken), command, verify };
    },
    /** Runs `work({query})` as the owner. An embedded database's server must be stopped. */
    async inspect(work) {
      const database = await openDatabase(loadSettings(env));
      return database.asOwner(work).finally(database.close);
    },
  };
}
