import './emulatorEnvironment';

import { execSync, spawn, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';

import { LOOPBACK_HOST, PROJECT_ID } from '../config';
import { startMockServer, writeFunctionsEnvironment } from './mockServer';

const ALL_INTERFACES = '0.0.0.0';

interface BackendOptions {
  /** This computer's address on the local network. Without it, servers bind to loopback. */
  lanHost?: string;
  stdio?: StdioOptions;
}

async function writeLanConfig(): Promise<string> {
  const configPath = 'firebase.lan.json';
  const config = await readFile('firebase.json', 'utf8');
  await writeFile(configPath, config.replaceAll(LOOPBACK_HOST, ALL_INTERFACES));
  return configPath;
}

/**
 * Runs the shell `command` with the mock server and the seeded emulators, and
 * resolves to its exit code. The mock server runs until this process exits.
 */
export async function runCommandWithBackend(
  command: string,
  { lanHost, stdio = 'inherit' }: BackendOptions = {}
): Promise<number> {
  await startMockServer(lanHost ? ALL_INTERFACES : LOOPBACK_HOST);
  await writeFunctionsEnvironment(lanHost ?? LOOPBACK_HOST);
  execSync('npm run --silent build --workspace functions', { stdio });

  const configPath = lanHost ? await writeLanConfig() : 'firebase.json';
  const emulators = spawn(
    'firebase',
    [
      'emulators:exec',
      `--project=${PROJECT_ID}`,
      `--config=${configPath}`,
      '--only=auth,firestore,functions',
      '--log-verbosity=QUIET',
      `tsx dev/server/seed.ts && ${command}`,
    ],
    { stdio }
  );
  // Ctrl+C also reaches the CLI, which needs time to stop the emulators.
  process.on('SIGINT', () => undefined);
  process.on('SIGTERM', () => emulators.kill('SIGTERM'));

  const [exitCode] = await once(emulators, 'exit');
  return exitCode ?? 1;
}
