import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const folder = fileURLToPath(new URL('../..', import.meta.url));
const GENERATED = /(^|\/)(build|Pods|\.cxx|\.gradle)\//;

export const inApp = (...parts) => path.resolve(folder, ...parts);

export const read = (...parts) => readFileSync(inApp(...parts), 'utf8');

export const readJson = (...parts) => JSON.parse(read(...parts));

/** Paths from the app's folder, without what a build on this computer may have left. */
export const filesIn = (under, ending) =>
  readdirSync(inApp(under), { recursive: true })
    .filter((file) => file.endsWith(ending) && !GENERATED.test(file))
    .map((file) => path.join(under, file));

/** The first group of every match. */
export const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

export async function run(command, args) {
  const { stdout } = await promisify(execFile)(command, args, { cwd: folder, maxBuffer: 2 ** 28 });
  return stdout;
}

export const runTool = (name, args) => run(inApp('node_modules/.bin', name), args);

export function scratchFolder() {
  const scratch = mkdtempSync(path.join(tmpdir(), 'native-check-'));
  process.on('exit', () => rmSync(scratch, { recursive: true }));
  return scratch;
}

export const samples = readJson('src/features/widget/samples.json');
