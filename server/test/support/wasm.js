import { readFile } from 'node:fs/promises';
import { setFlagsFromString } from 'node:v8';

// A test ends before V8's optimizing of PGlite has paid for itself. Benchmarks keep it.
const isTest = process.env.NODE_TEST_CONTEXT || process.env.JEST_WORKER_ID;
export const WASM_FLAGS = isTest
  ? ['--wasm-tiering-budget=500000000', '--wasm-lazy-validation']
  : [];

WASM_FLAGS.forEach((flag) => setFlagsFromString(flag));

// While this is held, V8 gives each new database thread the code that earlier ones compiled.
const PGLITE = new URL('pglite.wasm', import.meta.resolve('@electric-sql/pglite'));
let compiled;
export const keepPgliteCompiled = () => (compiled ??= readFile(PGLITE).then(WebAssembly.compile));
