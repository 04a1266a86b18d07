import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runAsAdministrator } from './database';
import { copySeedTemplate } from './seedTemplate';
import { startServerProcess, type RunningServer } from './serverProcess';

/** Starts a dev server with a database and a media directory of its own, which `stop` deletes. */
export async function startDevServer({ isSeeded }: { isSeeded: boolean }): Promise<RunningServer> {
  const storage = {
    databaseName: `komshu_e2e_${randomBytes(6).toString('hex')}`,
    mediaDirectory: await mkdtemp(path.join(tmpdir(), 'komshu-media-')),
  };
  if (isSeeded) await copySeedTemplate(storage);
  const server = await startServerProcess(storage, { isSeeded });

  async function stop(): Promise<void> {
    await server.stop();
    await runAsAdministrator((client) =>
      client.query(`DROP DATABASE ${storage.databaseName} WITH (FORCE)`),
    );
    await rm(storage.mediaDirectory, { recursive: true });
  }

  return { apiUrl: server.apiUrl, stop };
}
