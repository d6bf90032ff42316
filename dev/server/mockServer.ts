import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';

import cors from 'cors';
import express from 'express';

import { PORTS } from '../config';
import { MOCK_SERVICES } from './mocks';

export async function startMockServer(bindHost: string): Promise<void> {
  const app = express().use(cors());
  for (const { path, router } of MOCK_SERVICES) app.use(path, router);
  await once(app.listen(PORTS.mockServer, bindHost), 'listening');
}

function formatDotenv(variableSets: Record<string, string>[]): string {
  return variableSets
    .flatMap((variables) => Object.entries(variables))
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

/** Writes the two ignored files that only the Functions emulator reads. */
export async function writeFunctionsEnvironment(
  publicHost: string
): Promise<void> {
  const variables = MOCK_SERVICES.map(
    (service) => service.getEnvironment?.(publicHost) ?? {}
  );
  const secrets = MOCK_SERVICES.map((service) => service.secrets ?? {});
  await writeFile('functions/.env.local', formatDotenv(variables));
  await writeFile('functions/.secret.local', formatDotenv(secrets));
}
