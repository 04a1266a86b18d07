// Seeding takes about a minute, and Playwright starts a new worker for each project and after each
// failed test. The seed therefore runs once, into a template that every worker copies.
import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Client } from 'pg';

import { runAsAdministrator } from './database';
import { PROJECT_DIRECTORY, startServerProcess, type ServerStorage } from './serverProcess';

const TEMPLATE: ServerStorage = {
  databaseName: 'komshu_e2e_template',
  mediaDirectory: path.join(PROJECT_DIRECTORY, 'node_modules/.cache/komshu-seed-media'),
};
const SOURCE_PATTERNS = [
  'server/dev/{seed,demo_catalog}/*.{py,toml}',
  'server/src/komshu/migrations/versions/*.py',
];

/** Changes with the seed, with the schema, and daily, because seeded offers and meetups age. */
function computeSeedVersion(): string {
  const hash = createHash('sha256').update(new Date().toDateString());
  for (const file of globSync(SOURCE_PATTERNS, { cwd: PROJECT_DIRECTORY }).sort()) {
    hash.update(readFileSync(path.join(PROJECT_DIRECTORY, file)));
  }
  return hash.digest('hex');
}

async function isTemplateCurrent(client: Client, version: string): Promise<boolean> {
  const { rows } = await client.query(
    "SELECT shobj_description(oid, 'pg_database') AS version FROM pg_database WHERE datname = $1",
    [TEMPLATE.databaseName],
  );
  return rows[0]?.version === version && existsSync(TEMPLATE.mediaDirectory);
}

async function buildTemplate(client: Client, version: string): Promise<void> {
  await client.query(`DROP DATABASE IF EXISTS ${TEMPLATE.databaseName} WITH (FORCE)`);
  await rm(TEMPLATE.mediaDirectory, { recursive: true, force: true });
  const server = await startServerProcess(TEMPLATE, { isSeeded: true });
  await server.stop();
  await client.query(`COMMENT ON DATABASE ${TEMPLATE.databaseName} IS '${version}'`);
}

export function copySeedTemplate({ databaseName, mediaDirectory }: ServerStorage): Promise<void> {
  return runAsAdministrator(async (client) => {
    // Other workers wait here until this connection closes.
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [TEMPLATE.databaseName]);
    const version = computeSeedVersion();
    if (!(await isTemplateCurrent(client, version))) await buildTemplate(client, version);

    await client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${TEMPLATE.databaseName}`);
    await cp(TEMPLATE.mediaDirectory, mediaDirectory, { recursive: true });
  });
}
