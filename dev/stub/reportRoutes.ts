import { randomInt, randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import express, { Router, type Request } from 'express';
import multer from 'multer';
import type { Schemas } from '../../src/api/types';
import { sendError } from './errors';
import { sendLocalized, type Unlocalized } from './localization';

const MAX_PHOTO_COUNT = 3;

const SAMPLE_POLICE_REPLY = {
  sr: 'Хвала на пријави. Можете ли нам рећи у колико сати се то тачно догодило?',
  en: 'Thank you for your report. Can you tell us exactly what time it happened?',
};

export interface StoredReport {
  submission: Schemas['ReportSubmission'];
  photos: Buffer[];
  status: Unlocalized<Schemas['ReportStatus']>;
}

/** Every report is in review and has a police reply at once, so that both states can be seen. */
function buildReportStatus(now: Date): StoredReport['status'] {
  const timestamp = now.toISOString();
  return {
    reference: `R-${now.getFullYear()}-${randomInt(100_000, 1_000_000)}`,
    review_status: 'in_review',
    status_history: [
      { status: 'received', changed_at: timestamp },
      { status: 'in_review', changed_at: timestamp },
    ],
    messages: [
      { id: randomUUID(), author: 'police', text: SAMPLE_POLICE_REPLY, created_at: timestamp },
    ],
  };
}

/** A client sends the `report` part either as a text field or as a JSON file. */
function readParts(request: Request): Omit<StoredReport, 'status'> {
  const files = request.files as Partial<Record<string, Express.Multer.File[]>>;
  const { report = files.report?.[0]?.buffer.toString() } = request.body as { report?: string };
  return {
    submission: JSON.parse(report ?? '') as Schemas['ReportSubmission'],
    photos: files.photos?.map(file => file.buffer) ?? [],
  };
}

/** `reports` is keyed by `local_id`. */
export function createReportRoutes(reports: Map<string, StoredReport>): Router {
  const router = Router();
  const parseMultipart = multer().fields([
    { name: 'report', maxCount: 1 },
    { name: 'photos', maxCount: MAX_PHOTO_COUNT },
  ]);

  function findAuthorizedReport(request: Request): StoredReport | undefined {
    return reports.get(request.get('Authorization')?.replace('Bearer ', '') ?? '');
  }

  router.post('/reports', parseMultipart, (request, response) => {
    const { submission, photos } = readParts(request);
    const existing = reports.get(submission.local_id);
    if (existing && !isDeepStrictEqual(existing.submission, submission)) {
      return sendError(response, 409);
    }
    const report = existing ?? { submission, photos, status: buildReportStatus(new Date()) };
    reports.set(submission.local_id, report);
    response.status(existing ? 200 : 201).json({ reference: report.status.reference });
  });

  router.get('/report-status', (request, response) => {
    const report = findAuthorizedReport(request);
    return report ? sendLocalized(response, report.status) : sendError(response, 404);
  });

  router.post('/report-messages', express.json(), (request, response) => {
    const report = findAuthorizedReport(request);
    if (!report) return sendError(response, 404);
    const { id, text } = request.body as Schemas['MessageInput'];
    const { messages } = report.status;
    if (!messages.some(message => message.id === id)) {
      messages.push({ id, author: 'citizen', text, created_at: new Date().toISOString() });
      response.status(201);
    }
    sendLocalized(response, report.status);
  });

  return router;
}
