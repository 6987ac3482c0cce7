import { engines } from '../../package.json';
import { findExecutable, runCommand } from './commands';
import { queryCluster } from './database';

const MIN_NODE_VERSION = engines.node.replace('>=', '');
const MIN_GO_VERSION = '1.26';
const MIN_POSTGRES_VERSION = '15';

const CREATE_ROLE_REMEDY = 'On Debian, run: sudo -u postgres createuser --createdb "$USER"';
const START_REMEDY =
  'Start it ("sudo service postgresql start" on Debian, "brew services start postgresql" on macOS), or set DATABASE_URL (for tests, TEST_DATABASE_URL).';
const REMEDIES_BY_SQL_STATE: Record<string, string> = {
  '28000': CREATE_ROLE_REMEDY,
  '28P01': 'Correct the user and password in the PostgreSQL URL.',
  '42501': `On Debian, run: sudo -u postgres psql -c "ALTER ROLE \\"$USER\\" CREATEDB"`,
};

/** `versionText` is any text whose first number is the version, such as `go1.26.8`. */
export function checkVersion(program: string, versionText: string, minimum: string): void {
  const version = /\d+(\.\d+)*/.exec(versionText)?.[0] ?? '0';
  if (version.localeCompare(minimum, 'en', { numeric: true }) < 0) {
    throw new Error(`${program} ${version} is too old: install ${program} ${minimum} or later.`);
  }
}

export function checkNode(): void {
  checkVersion('Node', process.version, MIN_NODE_VERSION);
}

export async function checkGo(): Promise<void> {
  if (!findExecutable(['go'])) {
    throw new Error(
      `Go is not on PATH: install Go ${MIN_GO_VERSION} or later (https://go.dev/dl).`,
    );
  }
  checkVersion('Go', await runCommand('go', ['env', 'GOVERSION']), MIN_GO_VERSION);
}

/** Rethrows a node-pg error as one line that ends with its remedy. */
export function throwWithPostgresRemedy(cause: Error & { code?: string }): never {
  const remedy = REMEDIES_BY_SQL_STATE[cause.code ?? ''] ?? START_REMEDY;
  throw new Error(`Cannot use PostgreSQL (${cause.message || cause.code}). ${remedy}`, { cause });
}

export async function checkPostgres(databaseUrl: string): Promise<void> {
  const [row] = await queryCluster<{ server_version: string }>(
    databaseUrl,
    'SHOW server_version',
  ).catch(throwWithPostgresRemedy);
  checkVersion('PostgreSQL', row?.server_version ?? '', MIN_POSTGRES_VERSION);
}
