import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';

/** Puts the embedded database that a release made into `dataDir`. */
export function unpackFolder(release, dataDir) {
  mkdirSync(dataDir, { recursive: true });
  rmSync(`${dataDir}/database`, { recursive: true, force: true });
  const packed = readFileSync(new URL(`${release}.folder.tar.br`, import.meta.url));
  execFileSync('tar', ['xpf', '-'], { cwd: dataDir, input: brotliDecompressSync(packed) });
}
