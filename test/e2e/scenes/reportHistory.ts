import { subHours } from 'date-fns';
import {
  buildFailedReport,
  buildMessage,
  buildReport,
  buildReview,
  buildSentReport,
  REFERENCE,
} from '../../builders/reports';
import type { SceneDriver, Scenarios } from './sceneDriver';

const TEXTS = {
  crime: {
    sr: 'Разбијен је бочни прозор паркираног комбија и однесен алат.',
    en: 'The side window of a parked van was broken and tools were taken.',
  },
  corruption: {
    sr: 'Тендер за сервисирање возила додијељен је прије истека рока.',
    en: 'The tender for vehicle servicing was awarded before the deadline.',
  },
  question: {
    sr: 'Хвала. Знате ли број тендера или датум објаве?',
    en: "Thank you. Do you know the tender's number or its date?",
  },
  reply: { sr: 'Објављен је 2. децембра.', en: 'It was published on 2 December.' },
};

const getPastTime = (ageHours: number) => subHours(new Date(), ageHours);

function buildAnsweredReport({ localizeText }: SceneDriver) {
  const created_at = getPastTime(36).toISOString();
  return buildSentReport({
    kind: 'corruption',
    editedAt: getPastTime(84).getTime(),
    values: { subkind: 'procurement', text: localizeText(TEXTS.corruption) },
    review: {
      ...buildReview({
        messages: [buildMessage({ text: localizeText(TEXTS.question), created_at })],
      }),
      status_history: [
        { status: 'received', changed_at: getPastTime(84).toISOString() },
        { status: 'in_review', changed_at: getPastTime(62).toISOString() },
      ],
    },
  });
}

/** One report in each status that lasts, newest first. */
function buildHistory({ localizeText }: SceneDriver) {
  const values = { text: localizeText(TEXTS.crime) };
  const nextAttemptAt = getPastTime(-1).getTime();
  return [
    buildFailedReport({ values }),
    buildReport({ values, nextAttemptAt, deliveryError: { reason: 'rate_limited' } }),
    buildReport({ values, status: 'draft' }),
    buildSentReport({ values }),
    buildSentReport({ values, review: buildReview({ messages: [buildMessage()] }) }),
    buildSentReport({ values, review: buildReview() }),
    buildSentReport({ values, review: buildReview({ status: 'closed' }) }),
  ].map((report, index) => ({ ...report, editedAt: getPastTime(index * 9).getTime() }));
}

export const reportHistoryScenarios: Scenarios = {
  async 'no reports'({ t, launch, pressControl, markScene }) {
    await launch();
    await pressControl(t('home.myReports'));
    await markScene('reports-empty', t('reports.emptyTitle'));
    await launch({ reports: [{ localId: 'unreadable' }] });
    await pressControl(t('home.myReports'));
    await markScene('reports-unreadable', t('reports.unreadable'));
  },

  async 'report history'(driver) {
    const { t, page, goBack, pressControl, findText, scrollTo, markScene } = driver;
    driver.stub.addFault({ path: '/v1/report-status', status: 500 });
    await driver.launch({ reports: buildHistory(driver) });
    await markScene('reports-home-notice', t('reports.home_failed'));
    await scrollTo(findText(t('home.myReports')));
    await pressControl(t('home.myReports'));
    await markScene('reports-list', t('reports.queuedNotice'));
    await findText(t('reports.status_failed')).click();
    await markScene('report-failed', t('reports.unsentReport'));
    await pressControl(t('reports.delete'));
    await markScene('report-delete', page.getByRole('dialog'));
    await pressControl(t('common.cancel'));
    await goBack();
    await scrollTo(findText(t('reports.status_new_reply')));
    await markScene('reports-list-sent', t('reports.status_new_reply'));
    await scrollTo(findText(t('reports.status_closed')));
    await findText(t('reports.status_closed')).click();
    await markScene('report-closed-stale', t('reports.reviewStale'));
    await goBack();
    await goBack();
    await driver.openService('crime-report');
    await markScene('crime-earlier-draft', t('reportForm.earlierDraft'));
  },

  async 'reports that need an edit'({
    t,
    localizeText,
    launch,
    goBack,
    findText,
    scrollTo,
    markScene,
  }) {
    const text = localizeText(TEXTS.crime);
    const receipt = { reference: REFERENCE, confirmedAt: Date.now(), isEarlierVersion: true };
    const deliveryError = { reason: 'photo_missing' } as const;
    await launch({
      reports: [
        buildFailedReport({ values: { text, photos: ['missing.jpg'] }, deliveryError }),
        buildSentReport({ values: { text }, receipt, replyDraft: text }),
      ],
    });
    await findText(t('reports.home_failed')).click();
    await markScene('report-photo-missing', t('reports.photoMissingTitle'));
    await goBack();
    await scrollTo(findText(t('home.myReports')));
    await findText(t('home.myReports')).click();
    await scrollTo(findText(t('reports.status_unsent_reply')));
    await findText(t('reports.status_unsent_reply')).click();
    await markScene('report-earlier-version', t('reports.earlierVersionTitle'));
  },

  async 'police reply'(driver) {
    const { t, stub, localizeText, findText, markScene } = driver;
    const report = buildAnsweredReport(driver);
    stub.addFault({ path: '/v1/report-status', body: report.review });
    await driver.launch({ reports: [report] });
    await findText(t('reports.home_new_reply')).click();
    await markScene('report-reply', localizeText(TEXTS.question));
    stub.addFault({ path: '/v1/report-messages', status: 500 });
    await driver.enterText(t('reports.writeReply'), localizeText(TEXTS.reply));
    await driver.pressControl(t('reports.sendReply'));
    await markScene('report-reply-unsent', t('common.unreachableTitle'));
  },
};
