import fc from 'fast-check';
import { buildReport, buildReview, getParts, listStoredReports } from '../../test/builders/reports';
import {
  buildErrorReply,
  type FakeReply,
  type FakeRequest,
} from '../../test/fakes/startFakeServer';
import { createEnvironment } from '../../test/renderApp';
import { startReportRuntime } from '../../test/startReportRuntime';
import { editReport, retryReport, saveDraft, submitDraft } from './reportActions';

/** Whether the server commits under each fault, and what the app then receives instead of the reply. */
const FAULTS: Record<string, { commits: boolean; reply?: FakeReply }> = {
  none: { commits: true },
  droppedRequest: { commits: false, reply: 'drop' },
  droppedReply: { commits: true, reply: 'drop' },
  stalledRequest: { commits: false, reply: 'hang' },
  stalledReply: { commits: true, reply: 'hang' },
  serverError: { commits: false, reply: buildErrorReply(500, 'internal') },
  loginPage: { commits: false, reply: { body: '<html>' } },
  rateLimit: { commits: false, reply: { status: 429, headers: { 'retry-after': '60' } } },
};

const MAX_FAULT_COUNT = 12;

const EVENTS = [
  'submit',
  'toggleNetwork',
  'toggleForeground',
  'toggleStorage',
  'relaunch',
  'wait',
  'retry',
  'edit',
];

/** A server that is idempotent on `local_id`, and meets each request with the next fault. */
function createFaultyEnvironment(faultNames: string[]) {
  const environment = createEnvironment();
  const rows = new Map<string, { part: string; reference: string; photoCount: number }>();

  function commitReport(request: FakeRequest): FakeReply {
    const [part] = getParts(request, 'report');
    const localId = JSON.parse(part).local_id;
    const photoCount = getParts(request, 'photos').length;
    const row = rows.get(localId) ?? {
      part,
      reference: `R-2027-${100000 + rows.size}`,
      photoCount,
    };
    rows.set(localId, row);
    return row.part === part
      ? { body: { reference: row.reference } }
      : buildErrorReply(409, 'report_conflict');
  }

  environment.server.setReply('POST /reports', request => {
    const { commits, reply } = FAULTS[faultNames.shift() ?? 'none'];
    const committedReply = commits ? commitReport(request) : 'drop';
    return reply ?? committedReply;
  });
  environment.server.setReply('GET /report-status', ({ headers }) => {
    const { reference } = rows.get(String(headers.Authorization).replace('Bearer ', ''));
    return { body: { ...buildReview(), reference } };
  });
  return { ...environment, rows };
}

/** Plays `events`, removes every fault, and returns the last submitted text of each report. */
async function runScenario(environment, events: string[]) {
  const { device } = environment;
  const submittedTexts = new Map<string, string>();
  let runtime = await startReportRuntime(environment);
  const listReports = (status: string) =>
    Object.values(runtime.reportsStore.getState().reports).filter(
      report => report.status === status,
    );

  async function submitText(draft, text: string) {
    await saveDraft(runtime.reportsStore, draft, { ...draft.values, text });
    if (await submitDraft(runtime.reportsStore, draft)) {
      submittedTexts.set(draft.localId, text);
    }
  }

  const handlers = {
    submit: async () => {
      const photos = [await device.photoStorage.savePhoto('picked.jpg', {})];
      await submitText(buildReport({ status: 'draft', values: { photos } }), 'first version');
    },
    toggleNetwork: async () => device.network.setOnline(!(await device.network.isOnline())),
    toggleForeground: () => device.lifecycle.setForeground(!device.lifecycle.isForeground()),
    toggleStorage: () => (device.storage.isFull = !device.storage.isFull),
    relaunch: async () => {
      runtime.stop();
      // Unlike a killed process, a stopped runtime still finishes its pending promises.
      await jest.advanceTimersByTimeAsync(0);
      runtime = await startReportRuntime(environment);
    },
    wait: () => jest.advanceTimersByTimeAsync(31_000),
    retry: () =>
      Promise.all(
        listReports('failed').map(report => retryReport(runtime.reportsStore, report.localId)),
      ),
    edit: async () => {
      for (const report of listReports('failed')) {
        await editReport(runtime.reportsStore, report.localId);
        await submitText(report, `${report.values.text}, edited`);
      }
    },
  };

  for (const event of events) {
    await handlers[event]();
    await jest.advanceTimersByTimeAsync(1);
  }

  device.storage.isFull = false;
  device.network.setOnline(true);
  device.lifecycle.setForeground(true);
  await handlers.relaunch();
  for (let round = 0; round <= MAX_FAULT_COUNT; round++) {
    await handlers.retry();
    await jest.advanceTimersByTimeAsync(301_000);
  }
  runtime.stop();
  jest.clearAllTimers();
  return submittedTexts;
}

it('delivers each submitted report once and loses no text, whatever fails', async () => {
  const faultNames = fc.array(fc.constantFrom(...Object.keys(FAULTS)), {
    size: 'medium',
    maxLength: MAX_FAULT_COUNT,
  });
  const events = fc.array(fc.constantFrom(...EVENTS, 'submit', 'wait', 'edit'), {
    size: 'medium',
    maxLength: 40,
  });

  await fc.assert(
    fc.asyncProperty(faultNames, events, async (faults, scenario) => {
      const environment = createFaultyEnvironment([...faults]);

      const submittedTexts = await runScenario(environment, scenario);

      const sentReports = listStoredReports(environment.device).filter(
        ({ status }) => status === 'sent',
      );
      expect(environment.rows.size).toBe(submittedTexts.size);
      expect(sentReports).toHaveLength(submittedTexts.size);
      for (const { localId, receipt, replyDraft } of sentReports) {
        const row = environment.rows.get(localId);
        expect(row).toMatchObject({ reference: receipt.reference, photoCount: 1 });
        // The reply draft is empty unless the server holds an earlier version.
        expect(replyDraft || JSON.parse(row.part).text).toBe(submittedTexts.get(localId));
      }
    }),
    { seed: 20270110, numRuns: 200 },
  );
});
