import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const OFFLINE_VARIABLES = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** `projectDirectory` is absolute or relative to the repository. */
export function spawnExpo(
  projectDirectory: string,
  args: string[],
  output: 'inherit' | 'pipe',
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: resolve(REPOSITORY_DIRECTORY, projectDirectory),
    env: { ...process.env, ...OFFLINE_VARIABLES },
    stdio: ['ignore', output, output],
  });
}

/** Runs an Expo command to completion. Its output is reported only when it fails. */
export async function runExpo(projectDirectory: string, args: string[]): Promise<void> {
  const expo = spawnExpo(projectDirectory, args, 'pipe');
  const outputChunks: Buffer[] = [];
  for (const stream of [expo.stdout, expo.stderr]) {
    stream?.on('data', (chunk: Buffer) => outputChunks.push(chunk));
  }
  await once(expo, 'close');
  if (expo.exitCode === 0) return;
  const output = Buffer.concat(outputChunks).toString();
  throw new Error(`expo ${args.join(' ')} exited with code ${expo.exitCode}:\n${output}`);
}
