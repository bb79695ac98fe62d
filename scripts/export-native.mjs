import { runExpo } from './run-expo.mjs';

// Compiling to Hermes bytecode catches imports and syntax that only a browser accepts.
process.exitCode = await runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  'dist/native',
]);
