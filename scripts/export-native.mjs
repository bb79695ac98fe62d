import { runExpo } from './run-expo.mjs';

// Compiling to Hermes bytecode catches imports and syntax that only a browser accepts.
// `--source-maps` moves the debug information out of the bytecode, into a file beside it.
process.exitCode = await runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--source-maps',
  '--output-dir',
  'dist/native',
]);
