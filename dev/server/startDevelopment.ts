// Usage: npm run dev [-- --lan]
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { lanNetwork } from 'lan-network';

import { runCommandWithBackend } from './backend';

async function startDevelopment(): Promise<number> {
  const { lan } = parseArgs({ options: { lan: { type: 'boolean' } } }).values;
  const lanHost = lan ? (await lanNetwork()).address : undefined;

  // A phone's development build takes its Maps key from the root's .env.
  if (existsSync('.env')) process.loadEnvFile('.env');

  // The watcher exits when this process closes its standard input.
  spawn('npm run --silent build --workspace functions -- --watch', {
    shell: true,
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  return runCommandWithBackend(
    `npm start --workspace dev -- ${lan ? '--lan' : '--localhost'}`,
    { lanHost }
  );
}

void startDevelopment().then(process.exit);
