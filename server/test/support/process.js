import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { WASM_FLAGS } from './wasm.js';

const BIN = fileURLToPath(new URL('../../bin/event-sales.js', import.meta.url));

/**
 * Starts the real command with only the settings given, on a free port unless they name one.
 * `output()` is all it has printed; `ended` resolves to `{code, signal, stdout, stderr}`.
 */
export function spawnCommand(args, env, { bin = BIN } = {}) {
  const child = spawn(process.execPath, [...WASM_FLAGS, bin, ...args], {
    env: { PORT: '0', LOG_LEVEL: 'warn', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const printed = { stdout: '', stderr: '' };
  for (const name of Object.keys(printed)) {
    child[name].setEncoding('utf8').on('data', (text) => (printed[name] += text));
  }
  const output = () => printed.stdout + printed.stderr;

  const abandon = () => child.kill('SIGKILL');
  process.once('exit', abandon);
  const ended = once(child, 'close').then(([code, signal]) => {
    process.off('exit', abandon);
    return { code, signal, ...printed };
  });

  return {
    pid: child.pid,
    output,
    ended,
    /** Resolves to the match once the standard output matches `pattern`. */
    async printed(pattern) {
      while (!pattern.test(printed.stdout)) {
        const [text] = await Promise.race([once(child.stdout, 'data'), ended.then(() => [])]);
        if (!text) throw new Error(`The command ended without printing ${pattern}:\n${output()}`);
      }
      return printed.stdout.match(pattern);
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

/** Runs a command to its end. */
export const runCommand = (args, env) => spawnCommand(args, env).ended;

/** Starts `event-sales serve`, and resolves once it listens, with its `url` added. */
export async function spawnServer(env, options) {
  const server = spawnCommand(['serve'], env, options);
  const [, url] = await server.printed(/listening on (\S+)\n/);
  return { ...server, url };
}
