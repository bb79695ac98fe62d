import { runExpo } from './run-expo.mjs';

// PREVIEW_DIRECTORY, relative to dev/, lets several exports exist side by side.
const outputDirectory = process.env.PREVIEW_DIRECTORY ?? 'dist/preview';

process.exitCode = await runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
  cwd: 'dev',
});
