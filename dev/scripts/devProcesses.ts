import concurrently from 'concurrently';
import { sampleInputs } from '../fixtures/sampleInputs';
import { REPOSITORY_DIRECTORY } from '../paths';
import { formatLoopbackUrl, LOOPBACK_HOST } from '../stack/httpServer';
import { isResponding, waitUntil } from '../stack/polling';
import { PREVIEW_VITE_CONFIG } from '../stack/webBuilds';
import { PORTS } from './ports';

const STARTUP_TIMEOUT_MS = 180_000;

export const API_URL = formatLoopbackUrl(PORTS.api);

interface DevProcess {
  name: string;
  command: string;
  env?: Record<string, string>;
  /** Responds with a 2xx status once the process is ready. */
  readinessUrl: string;
}

/** A titled list of labels and values. */
type Summary = Record<string, Record<string, string>>;

export function defineViteProcess(name: string, config: string, url: string): DevProcess {
  const { port } = new URL(url);
  return {
    name,
    command: `vite --config ${config} --host ${LOOPBACK_HOST} --port ${port} --strictPort --logLevel warn`,
    env: { API_URL },
    readinessUrl: url,
  };
}

const PREVIEW_URL = formatLoopbackUrl(PORTS.preview);
const METRO_URL = formatLoopbackUrl(PORTS.metro);

export const appProcesses: DevProcess[] = [
  defineViteProcess('preview', PREVIEW_VITE_CONFIG, PREVIEW_URL),
  {
    name: 'metro',
    command: `react-native start --host ${LOOPBACK_HOST} --port ${PORTS.metro} --no-interactive`,
    readinessUrl: `${METRO_URL}/status`,
  },
];

export const appAddresses = { 'App preview': PREVIEW_URL, Metro: METRO_URL };

export const sampleInputSummary = {
  'Radar violation': `${sampleInputs.violation.ref}, plate ${sampleInputs.violation.plate}`,
  'Invalid ID card': sampleInputs.invalidDocument.doc_number,
  'Unlisted passport': sampleInputs.unlistedDocument.doc_number,
  'Is my document ready?': sampleInputs.documentApplication.application_number,
};

function printSummary(summary: Summary): void {
  for (const [title, rows] of Object.entries(summary)) {
    console.log(`\n${title}`);
    for (const [label, value] of Object.entries(rows)) console.log(`  ${label.padEnd(24)}${value}`);
  }
  console.log('\nPress Ctrl-C to stop.\n');
}

/**
 * Runs `processes` and prints `summary` once all of them are ready. A signal, or the exit of any
 * one process, stops them all and then ends this process.
 */
export async function runDevProcesses(processes: DevProcess[], summary: Summary): Promise<void> {
  const { result } = concurrently(processes, {
    cwd: REPOSITORY_DIRECTORY,
    killOthersOn: ['success', 'failure'],
    prefix: 'name',
    prefixColors: ['auto'],
    padPrefix: true,
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
  try {
    for (const { name, readinessUrl } of processes) {
      await waitUntil(`${name} responds`, () => isResponding(readinessUrl), STARTUP_TIMEOUT_MS);
    }
    printSummary(summary);
  } catch (error) {
    console.warn(String(error));
  }
}
