import { setFlagsFromString } from 'node:v8';

// A test ends before V8's optimizing of PGlite has paid for itself. Benchmarks keep it.
const isTest = process.env.NODE_TEST_CONTEXT || process.env.JEST_WORKER_ID;
export const WASM_FLAGS = isTest ? ['--wasm-tiering-budget=500000000'] : [];

WASM_FLAGS.forEach((flag) => setFlagsFromString(flag));
