import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../api/types';
import {
  REPORT_FORMAT_VERSION,
  type Report,
  type ReportValues,
  type ServiceDefinition,
} from '../stores/reportRecord';
import { normalizeText } from '../utils/text';

export interface DraftTemplate {
  kind: Report['kind'];
  service?: ServiceDefinition;
  linkedNoticeId?: string;
}

export function createDraft({ kind, service, linkedNoticeId = '' }: DraftTemplate): Report {
  return {
    formatVersion: REPORT_FORMAT_VERSION,
    localId: createUuid(),
    kind,
    service: service ?? null,
    values: {
      subkind: '',
      text: '',
      placeText: '',
      position: null,
      eventAt: '',
      photos: [],
      linkedNoticeId,
      unitId: '',
      contactName: '',
      contactPhone: '',
      contactEmail: '',
      answers: {},
    },
    editedAt: Date.now(),
    status: 'draft',
    reportPart: null,
    wasAttempted: false,
    retryCount: 0,
    nextAttemptAt: 0,
    deliveryError: null,
    receipt: null,
    review: null,
    readPoliceMessageCount: 0,
    replyDraft: '',
    unsentReplies: [],
  };
}

/** A linked notice or a chosen subkind alone is not worth a draft. */
export function hasContent(values: ReportValues): boolean {
  const { linkedNoticeId, subkind, photos, answers, ...fields } = values;
  return [...Object.values(fields), ...photos, ...Object.values(answers)].some(Boolean);
}

function toNullableText(text: string): string | null {
  return normalizeText(text) || null;
}

export function getContact(values: ReportValues): Schemas['Contact'] | null {
  const contact = {
    name: toNullableText(values.contactName),
    phone: toNullableText(values.contactPhone),
    email: toNullableText(values.contactEmail),
  };
  return Object.values(contact).some(Boolean) ? contact : null;
}

/**
 * `created_at` is the time of the last edit. Any edit, one to the photos included, thus changes the
 * part, and the server cannot mistake it for a repeat of a version that it already holds.
 */
export function buildReportPart(report: Report, answers?: Schemas['Answers']): string {
  const { localId, kind, service, values, editedAt } = report;
  const content = service
    ? { service_id: service.id, service_version: service.version, answers }
    : {
        subkind: values.subkind || null,
        text: normalizeText(values.text),
        place_text: toNullableText(values.placeText),
        ...values.position,
        event_at: values.eventAt || null,
        linked_notice_id: values.linkedNoticeId || null,
        unit_id: values.unitId || null,
        contact: getContact(values),
      };
  const submission: Schemas['ReportSubmission'] = {
    local_id: localId,
    kind,
    created_at: new Date(editedAt).toISOString(),
    ...content,
  };
  return JSON.stringify(submission);
}

export interface LabelledAnswer {
  field: Schemas['Field'];
  /** An option's label, the text, or the state of a switch. */
  value: string | boolean;
}

/** The non-empty answers of a `service` report. Once submitted, hidden fields are left out. */
export function listAnswers({ service, values, reportPart }: Report): LabelledAnswer[] {
  const answers = reportPart
    ? (JSON.parse(reportPart) as Schemas['ReportSubmission']).answers
    : values.answers;
  return (service?.config.fields ?? []).flatMap(field => {
    const answer = answers?.[field.name] ?? '';
    const optionLabel = field.options?.find(option => option.value === answer)?.label;
    const value = typeof answer === 'boolean' ? answer : (optionLabel ?? String(answer));
    return value === '' ? [] : [{ field, value }];
  });
}

/** Everything that the citizen typed, one value a line. */
export function formatTypedContent(report: Report): string {
  const { text, placeText, contactName, contactPhone, contactEmail } = report.values;
  const answerLines = listAnswers(report)
    .filter(({ value }) => value !== false)
    .map(({ field, value }) => (value === true ? field.label : `${field.label}: ${value}`));
  return [text, placeText, contactName, contactPhone, contactEmail, ...answerLines]
    .map(normalizeText)
    .filter(Boolean)
    .join('\n');
}
