import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { Agent } from 'node:https';
import path from 'node:path';
import { findExecutable, runCommand } from '../../../dev/stack/commands';
import { findFreePort, LOOPBACK_HOST, type RunningServer } from '../../../dev/stack/httpServer';
import { waitUntil } from '../../../dev/stack/polling';
import { replaceDirectoryWithFile } from './files';
import { DEPLOY_DIRECTORY } from './runResources';

/** Like Debian's, it logs everything that the included site does not turn off. */
const MAIN_CONFIGURATION = `
  daemon off;
  master_process off;
  pid nginx.pid;
  error_log logs/error.log info;
  events {}
  http {
    access_log logs/access.log;
    client_body_temp_path temporary;
    proxy_temp_path temporary;
    fastcgi_temp_path temporary;
    scgi_temp_path temporary;
    uwsgi_temp_path temporary;
    include pozornik.conf;
  }`;

export interface NginxProcess extends RunningServer {
  logDirectory: string;
  /** Trusts the certificate, and connects from `clientAddress`, which is in 127.0.0.0/8. */
  createAgent: (clientAddress?: string) => Agent;
}

function findNginx(): string {
  const executablePath = findExecutable(['nginx', '/usr/sbin/nginx']);
  if (!executablePath) throw new Error('nginx was not found on PATH or in /usr/sbin: install it.');
  return executablePath;
}

/** Writes the two files that the configuration names, and returns the certificate. */
async function createCertificate(directory: string): Promise<Buffer> {
  const certificatePath = path.join(directory, 'fullchain.pem');
  await runCommand('openssl', [
    ...['req', '-x509', '-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256', '-nodes'],
    ...['-subj', '/CN=pozornik.example', '-addext', `subjectAltName=IP:${LOOPBACK_HOST}`],
    ...['-keyout', path.join(directory, 'privkey.pem'), '-out', certificatePath],
  ]);
  return readFile(certificatePath);
}

async function readShippedConfiguration(substitutions: Record<string, string>): Promise<string> {
  let configuration = await readFile(path.join(DEPLOY_DIRECTORY, 'nginx.conf'), 'utf8');
  for (const [original, replacement] of Object.entries(substitutions)) {
    if (!configuration.includes(original)) {
      throw new Error(`server/deploy/nginx.conf does not contain "${original}".`);
    }
    configuration = configuration.replaceAll(original, replacement);
  }
  return configuration;
}

/**
 * Runs server/deploy/nginx.conf with only its paths and ports replaced. Temporary files cannot be
 * created, so a request fails if nginx tries to put a body on disk.
 */
export async function startNginx(
  directory: string,
  firstReplicaUrl: string,
  secondReplicaUrl: string,
): Promise<NginxProcess> {
  const logDirectory = path.join(directory, 'logs');
  const errorLogPath = path.join(logDirectory, 'error.log');
  const certificate = await createCertificate(directory);
  const host = `${LOOPBACK_HOST}:${await findFreePort()}`;
  const siteConfiguration = await readShippedConfiguration({
    'listen 443 ': `listen ${host} `,
    'listen [::]:443 ': `listen ${LOOPBACK_HOST}:${await findFreePort()} `,
    '127.0.0.1:8080 ': `${new URL(firstReplicaUrl).host} `,
    '127.0.0.1:8081 ': `${new URL(secondReplicaUrl).host} `,
    '/etc/pozornik/tls': directory,
    '/var/log/nginx': logDirectory,
  });
  await mkdir(logDirectory);
  await writeFile(path.join(directory, 'pozornik.conf'), siteConfiguration);
  await writeFile(path.join(directory, 'nginx.conf'), MAIN_CONFIGURATION);

  const args = ['-p', directory, '-c', 'nginx.conf', '-e', errorLogPath];
  const child = spawn(findNginx(), args, { stdio: 'ignore' });
  await waitUntil('nginx listens', () => {
    if (child.exitCode === null) return existsSync(path.join(directory, 'nginx.pid'));
    const log = readFileSync(errorLogPath, 'utf8');
    throw new Error(`nginx exited with code ${child.exitCode}:\n${log}`);
  });
  await replaceDirectoryWithFile(path.join(directory, 'temporary'));

  return {
    url: `https://${host}`,
    logDirectory,
    createAgent: localAddress => new Agent({ ca: certificate, localAddress }),
    async stop() {
      if (child.kill('SIGTERM')) await once(child, 'exit');
    },
  };
}
