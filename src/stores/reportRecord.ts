import * as v from 'valibot';
import { reportStatusSchema } from '../api/reports';
import type { Schemas } from '../api/types';

export const REPORT_FORMAT_VERSION = 1;

/** What the citizen entered, as typed. Each kind of form uses its own subset. */
const valuesSchema = v.object({
  subkind: v.picklist(['', 'officer_conduct', 'procurement', 'other', 'praise', 'complaint']),
  text: v.string(),
  placeText: v.string(),
  /** Null unless the location switch is on. */
  position: v.nullable(v.object({ lat: v.number(), lon: v.number() })),
  eventAt: v.string(),
  /** File names in `PhotoStorage`. A sent report keeps the names, but not the files. */
  photos: v.array(v.string()),
  linkedNoticeId: v.string(),
  unitId: v.string(),
  contactName: v.string(),
  contactPhone: v.string(),
  contactEmail: v.string(),
  answers: v.record(v.string(), v.optional(v.union([v.string(), v.boolean()]))),
});

export type ServiceDefinition = Pick<
  Schemas['FormService'],
  'id' | 'version' | 'title' | 'icon' | 'color' | 'config'
>;

const serviceShape = v.object({
  id: v.string(),
  version: v.number(),
  title: v.string(),
  config: v.object({ fields: v.array(v.object({ name: v.string(), label: v.string() })) }),
});

/** Why the last attempt did not deliver the report. */
const deliveryErrorSchema = v.object({
  reason: v.picklist(['unreachable', 'rate_limited', 'unconfirmed', 'photo_missing', 'rejected']),
  serverMessage: v.optional(v.string()),
});

/** Times are epoch milliseconds. */
export const reportSchema = v.object({
  formatVersion: v.literal(REPORT_FORMAT_VERSION),
  /** The idempotency key, and the secret that reads the report's status. */
  localId: v.pipe(v.string(), v.uuid()),
  kind: v.picklist(['crime', 'corruption', 'feedback', 'service']),
  /** The definition that a `service` report began with. */
  service: v.nullable(v.custom<ServiceDefinition>(input => v.is(serviceShape, input))),
  values: valuesSchema,
  editedAt: v.number(),
  status: v.picklist(['draft', 'queued', 'sending', 'sent', 'failed']),

  /** Serialized once at Submit, since the server compares a repeated part byte for byte. */
  reportPart: v.nullable(v.string()),
  /** True once any request has started, after which the police may hold the report. */
  wasAttempted: v.boolean(),
  retryCount: v.number(),
  nextAttemptAt: v.number(),
  deliveryError: v.nullable(deliveryErrorSchema),

  receipt: v.nullable(
    v.object({
      reference: v.string(),
      confirmedAt: v.number(),
      /** The police hold a version from before the last edit, so `values` was not delivered. */
      isEarlierVersion: v.boolean(),
    }),
  ),
  /** The last answer of `/report-status`, kept for offline reading. */
  review: v.nullable(reportStatusSchema),
  readPoliceMessageCount: v.number(),
  replyDraft: v.string(),
  /** The text of each is final: its `id` may already be known to the server. */
  unsentReplies: v.array(v.object({ id: v.string(), text: v.string() })),
});

export type Report = v.InferOutput<typeof reportSchema>;
export type ReportValues = Report['values'];
export type DeliveryError = v.InferOutput<typeof deliveryErrorSchema>;
export type UnsentReply = Report['unsentReplies'][number];

/** The photo files that `report` still needs. */
export function listPhotoFiles(report: Report | undefined): string[] {
  return report && report.status !== 'sent' ? report.values.photos : [];
}
