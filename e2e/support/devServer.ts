import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import getPort from 'get-port';
import { Client, escapeIdentifier } from 'pg';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const DEMO_PHOTO_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@vendure/create/assets/images',
);
const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/komshu';
export const SERVER_START_TIMEOUT_MS = 300_000;

export type DevServer = { apiUrl: string; stop: () => Promise<void> };

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function dropDatabase(databaseName: string): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  await client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
  await client.end();
}

function checkHealth(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the dev server on a free port, with a database and a media directory that `stop` deletes. */
export async function startDevServer({ isSeeded }: { isSeeded: boolean }): Promise<DevServer> {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  const databaseName = `komshu_e2e_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'komshu-media-'));

  const seedArguments = isSeeded ? ['--demo-photos', DEMO_PHOTO_DIRECTORY] : [];
  const server = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev', ...seedArguments], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: buildDatabaseUrl(databaseName),
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: String(port),
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(server, 'exit');
  let errorOutput = '';
  server.stderr.on('data', (chunk) => (errorOutput += chunk));

  async function stop(): Promise<void> {
    server.kill('SIGKILL');
    await exited;
    await dropDatabase(databaseName);
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  await expect
    .poll(async () => server.exitCode !== null || (await checkHealth(apiUrl)), {
      timeout: SERVER_START_TIMEOUT_MS,
    })
    .toBe(true);
  if (server.exitCode !== null) {
    await stop().catch(() => {});
    throw new Error(`The dev server exited with code=${server.exitCode}:\n${errorOutput}`);
  }
  return { apiUrl, stop };
}
