import { Client } from 'pg';

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/komshu';

/** The address of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `action` on a connection that may create and drop databases. */
export async function runAsAdministrator(
  action: (client: Client) => Promise<unknown>,
): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    await action(client);
  } finally {
    await client.end();
  }
}
