import { v4 as createUuid } from 'uuid';
import { postReportMessage } from '../api/reports';
import type { RequestError } from '../api/requestError';
import type { UnsentReply } from '../stores/reportRecord';
import type { ReportsState, ReportsStore } from '../stores/reportsStore';
import { normalizeText } from '../utils/text';
import { mergeReview, type ReviewDependencies } from './reportReview';

function setReplyAttempt(
  store: ReportsStore,
  replyId: string,
  attempt: ReportsState['replyAttempts'][string],
) {
  store.setState(({ replyAttempts }) => ({
    replyAttempts: { ...replyAttempts, [replyId]: attempt },
  }));
}

/** Safe to repeat, since the server is idempotent on the reply's id. Never rejects. */
export async function sendReply(
  dependencies: ReviewDependencies,
  localId: string,
  reply: UnsentReply,
): Promise<void> {
  const { reportsStore, apiClient } = dependencies;
  setReplyAttempt(reportsStore, reply.id, 'sending');
  try {
    const review = await postReportMessage(apiClient, localId, reply);
    await reportsStore.getState().updateReport(localId, report => mergeReview(report, review));
  } catch (error) {
    setReplyAttempt(reportsStore, reply.id, error as RequestError);
  }
}

export function saveReplyDraft(store: ReportsStore, localId: string, replyDraft: string): void {
  void store.getState().updateReport(localId, () => ({ replyDraft }));
}

/** Gives the reply draft its id, stores it as an unsent reply, and then sends it. */
export async function submitReply(dependencies: ReviewDependencies, localId: string) {
  const { reports, updateReport } = dependencies.reportsStore.getState();
  const reply = { id: createUuid(), text: normalizeText(reports[localId]?.replyDraft ?? '') };
  if (reply.text === '') {
    return;
  }
  setReplyAttempt(dependencies.reportsStore, reply.id, 'sending');
  await updateReport(localId, ({ unsentReplies }) => ({
    replyDraft: '',
    unsentReplies: [...unsentReplies, reply],
  }));
  await sendReply(dependencies, localId, reply);
}

/** Moves an unsent reply back into the reply draft, before any text that is already there. */
export function editReply(store: ReportsStore, localId: string, reply: UnsentReply): void {
  void store.getState().updateReport(localId, ({ unsentReplies, replyDraft }) => ({
    unsentReplies: unsentReplies.filter(({ id }) => id !== reply.id),
    replyDraft: [reply.text, replyDraft].filter(Boolean).join('\n'),
  }));
}
