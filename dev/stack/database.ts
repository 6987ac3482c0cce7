import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';
import { parse, toClientConfig } from 'pg-connection-string';

const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MS = 10_000;
/** Where Debian and macOS keep PostgreSQL's Unix socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const URL_PATTERN = /^(postgres(?:ql)?:\/\/[^/?]*)\/([^?]+)/;

export function getDatabaseName(databaseUrl: string): string {
  const name = URL_PATTERN.exec(databaseUrl)?.[2];
  if (!name) {
    throw new Error(
      'The PostgreSQL URL must name a database, as in postgres://user@host:5432/name.',
    );
  }
  return decodeURIComponent(name);
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  return databaseUrl.replace(URL_PATTERN, `$1/${encodeURIComponent(name)}`);
}

/** The URL of database `name` on the PostgreSQL server that the Go tests use too. */
export function getTestDatabaseUrl(name: string): string {
  return replaceDatabaseName(process.env.TEST_DATABASE_URL || 'postgres:///postgres', name);
}

/**
 * Connects with libpq's defaults, as the Go server does: the Unix socket and the operating system
 * user. node-pg alone would default to TCP, where an untouched cluster asks for a password.
 */
export async function connectToDatabase(databaseUrl: string): Promise<Client> {
  const config = toClientConfig(parse(databaseUrl, { useLibpqCompat: true }));
  const port = config.port ?? Number(process.env.PGPORT || 5432);
  const socketDirectory = SOCKET_DIRECTORIES.find(directory =>
    existsSync(`${directory}/.s.PGSQL.${port}`),
  );
  const client = new Client({
    ...config,
    host: config.host || process.env.PGHOST || socketDirectory,
    user: config.user || process.env.PGUSER || userInfo().username,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  return client;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = await connectToDatabase(databaseUrl);
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Queries the maintenance database of the PostgreSQL server that `databaseUrl` addresses. */
export function queryCluster<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  values?: unknown[],
): Promise<Row[]> {
  return queryDatabase<Row>(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), sql, values);
}

export async function createDatabase(databaseUrl: string, templateName = 'template0') {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const template = escapeIdentifier(templateName);
  await queryCluster(databaseUrl, `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await queryCluster(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
