import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Passes the test's own `process.env`, which directs the script to the emulators. */
export function runNpmScript(scriptName: string, ...options: string[]) {
  return promisify(execFile)(
    'npm',
    ['run', '--silent', scriptName, '--', ...options],
    { env: process.env }
  );
}
