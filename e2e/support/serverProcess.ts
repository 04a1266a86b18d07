import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { expect } from '@playwright/test';
import getPort from 'get-port';

import { buildDatabaseUrl } from './database';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_START_TIMEOUT_MS = 600_000;

const DEMO_PHOTO_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@vendure/create/assets/images',
);

export type RunningServer = { apiUrl: string; stop: () => Promise<void> };

export type ServerStorage = { databaseName: string; mediaDirectory: string };

function checkHealth(apiUrl: string): Promise<boolean> {
  return fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

/** Starts the dev server on a free port. It creates, migrates and, if `isSeeded`, seeds a missing database. */
export async function startServerProcess(
  { databaseName, mediaDirectory }: ServerStorage,
  { isSeeded }: { isSeeded: boolean },
): Promise<RunningServer> {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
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

  await expect
    .poll(async () => server.exitCode !== null || (await checkHealth(apiUrl)), {
      timeout: SERVER_START_TIMEOUT_MS,
    })
    .toBe(true);
  if (server.exitCode !== null) {
    throw new Error(`The dev server exited with code=${server.exitCode}:\n${errorOutput}`);
  }

  async function stop(): Promise<void> {
    server.kill('SIGKILL');
    await exited;
  }

  return { apiUrl, stop };
}
