import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI without its online features, and resolves to its exit code. */
export function runExpo(cliArguments, { cwd } = {}) {
  const env = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    // Headless mode skips the DevTools download and Bonjour, but also hides the QR code.
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    ...process.env,
  };
  const child = spawn(process.execPath, [cliPath, ...cliArguments], { cwd, env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  return new Promise((resolve) => child.on('exit', (exitCode) => resolve(exitCode ?? 1)));
}
