import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

/** Runs Node in the checkout with its output shown, and throws if it fails. */
function node(args, options) {
  const { status } = spawnSync(process.execPath, args, { cwd: root, stdio: 'inherit', ...options });
  if (status !== 0) throw new Error(`Failed: ${args.slice(0, 3).join(' ')}`);
}

/** Runs the npm that started this script. */
export const npm = (args, options) => node([process.env.npm_execpath, ...args], options);
