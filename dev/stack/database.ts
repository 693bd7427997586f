import { randomBytes } from 'node:crypto';
import os from 'node:os';
import { Client, defaults, escapeIdentifier, type QueryResultRow } from 'pg';

import { SetupError } from './errors';

const CONNECT_TIMEOUT_MS = 10_000;
const LOCAL_SERVER_URL = 'postgresql://127.0.0.1:5432';

// pg reads the USER variable, which may be unset; the server's driver asks the operating system.
defaults.user = os.userInfo().username;

/** DATABASE_URL, or the database `hoistwise_dev` on this machine. */
export function getDevelopmentDatabaseUrl(): string {
  return process.env.DATABASE_URL || `${LOCAL_SERVER_URL}/hoistwise_dev`;
}

/** A unique database name on the TEST_DATABASE_URL server, or on this machine. */
export function createTemporaryDatabaseUrl(): string {
  const databaseName = `hoistwise_temporary_${randomBytes(6).toString('hex')}`;
  return replaceDatabaseName(process.env.TEST_DATABASE_URL || LOCAL_SERVER_URL, databaseName);
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    throw new SetupError(
      `Could not connect to PostgreSQL at ${client.host}:${client.port} as "${client.user}": ` +
        `${String(error)}\n\n` +
        'Install and start PostgreSQL 15 or later. To use another server or role (it must be ' +
        'allowed to create databases), set DATABASE_URL, or TEST_DATABASE_URL for tests:\n\n' +
        '  export DATABASE_URL=postgresql://USER:PASSWORD@127.0.0.1:5432/hoistwise_dev',
    );
  }
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = await connectClient(databaseUrl);
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const name = getDatabaseName(databaseUrl);
  const rows = await queryDatabase(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (rows.length > 0) return;
  await queryDatabase(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await queryDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE IF EXISTS ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
