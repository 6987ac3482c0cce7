import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SERVER_DIRECTORY } from '../paths';
import { runCommand } from './commands';
import { findFreePort, formatLoopbackUrl, LOOPBACK_HOST, type RunningServer } from './httpServer';
import { isResponding, waitUntil } from './polling';

const DEV_SECRET_KEY = 'development-only-secret-key-0123456789';

/** A server binary and the state that it serves. */
export interface Installation {
  binaryPath: string;
  databaseUrl: string;
  dataDirectory: string;
}

/** Environment variables of the server, such as `{ CHECKS_PER_HOUR: '2' }`. */
export type ServerSettings = Record<string, string>;

export interface ServerProcess extends RunningServer {
  getProcessId: () => number | undefined;
  /** Holds the stdout and stderr of every start. */
  logPath: string;
  /** Ends the process with SIGKILL, as a crash would. `stop` sends SIGTERM. */
  kill: () => Promise<void>;
  /** Stops the process if it runs, and starts it on the same port with `settings` added. */
  restart: (settings?: ServerSettings) => Promise<void>;
}

export function getBinaryPath(outputDirectory: string): string {
  return path.join(outputDirectory, 'pozornik');
}

export async function buildServerBinary(outputDirectory: string): Promise<string> {
  const binaryPath = getBinaryPath(outputDirectory);
  await runCommand('go', ['-C', SERVER_DIRECTORY, 'build', '-o', binaryPath, './cmd/pozornik']);
  return binaryPath;
}

export function getRequiredSettings({ databaseUrl, dataDirectory }: Installation): ServerSettings {
  return { DATABASE_URL: databaseUrl, DATA_DIR: dataDirectory, SECRET_KEY: DEV_SECRET_KEY };
}

/** Inherits only what reaching PostgreSQL needs, so that the shell's `SMTP_URL` sends no mail. */
function buildEnvironment(installation: Installation): NodeJS.ProcessEnv {
  const inherited = Object.entries(process.env).filter(([name]) => /^(PG.+|HOME|USER)$/.test(name));
  return { ...Object.fromEntries(inherited), ...getRequiredSettings(installation) };
}

/** Runs a subcommand, such as `import`, and returns its stdout. */
export function runServerCommand(installation: Installation, args: string[], input?: string) {
  return runCommand(installation.binaryPath, args, { env: buildEnvironment(installation), input });
}

/** Runs `pozornik serve` on a free port, logging to a file beside the data directory. */
export async function startServer(
  installation: Installation,
  settings: ServerSettings = {},
): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = formatLoopbackUrl(port);
  const logPath = `${installation.dataDirectory}.log`;
  const env = { ...buildEnvironment(installation), HTTP_ADDR: `${LOOPBACK_HOST}:${port}` };

  async function spawnServer(addedSettings?: ServerSettings) {
    Object.assign(env, addedSettings);
    const logDescriptor = openSync(logPath, 'a');
    const child = spawn(installation.binaryPath, ['serve'], {
      env,
      stdio: ['ignore', logDescriptor, logDescriptor],
    });
    closeSync(logDescriptor);
    const killChild = () => child.kill('SIGKILL');
    process.once('exit', killChild);
    child.once('exit', () => process.off('exit', killChild));
    await once(child, 'spawn');
    await waitUntil(`${url} is healthy`, () => {
      if (child.exitCode === null) return isResponding(`${url}/healthz`);
      const log = readFileSync(logPath, 'utf8');
      throw new Error(`pozornik serve exited with code ${child.exitCode}:\n${log}`);
    });
    return child;
  }

  mkdirSync(installation.dataDirectory, { recursive: true });
  let child = await spawnServer(settings);

  async function endProcess(signal: NodeJS.Signals) {
    if (child.kill(signal)) await once(child, 'exit');
  }

  return {
    url,
    logPath,
    getProcessId: () => child.pid,
    stop: () => endProcess('SIGTERM'),
    kill: () => endProcess('SIGKILL'),
    async restart(addedSettings) {
      await endProcess('SIGTERM');
      child = await spawnServer(addedSettings);
    },
  };
}
