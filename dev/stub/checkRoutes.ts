import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import express, { Router, type RequestHandler } from 'express';
import type { Schemas } from '../../src/api/types';
import { normalizeIdentifier } from '../../src/utils/identifiers';
import { getDatasetPath } from '../fixtures/datasets';
import { sendError } from './errors';
import { sendLocalized } from './localization';
import { services } from './registry';

type Row = Record<string, string>;

const LIST_UPDATED_AT = new Date().toISOString();

/** Finds the row of `dataset` whose columns equal every value of `key`, as identifiers. */
function findRow(dataset: string, key: Record<string, unknown>): Row | undefined {
  const rows = parse<Row>(readFileSync(getDatasetPath(dataset)), { columns: true });
  return rows.find(row =>
    Object.entries(key).every(
      ([column, value]) =>
        typeof value === 'string' &&
        normalizeIdentifier(value) === normalizeIdentifier(row[column] ?? ''),
    ),
  );
}

function parseOptionalNumber(cell: string | undefined): number | null {
  return cell ? Number(cell) : null;
}

const checkViolation: RequestHandler = (request, response) => {
  const { ref, plate } = request.body as Schemas['ViolationCheckRequest'];
  const row = findRow('violations', { ref, plate });
  if (!row) return sendError(response, 404);
  sendLocalized<Schemas['Violation']>(response, {
    ref: row.ref ?? ref,
    plate: row.plate ?? plate,
    occurred_at: row.occurred_at ?? '',
    location_text: { sr: row.location_text ?? '' },
    speed_kmh: Number(row.speed_kmh),
    limit_kmh: Number(row.limit_kmh),
    photo_url: row.photo ? `/v1/violation-photos/${row.photo}?expires=0&signature=stub` : null,
    fine_amount: parseOptionalNumber(row.fine_amount),
    penalty_points: parseOptionalNumber(row.penalty_points),
  });
};

const checkDocument: RequestHandler = (request, response) => {
  const { doc_type, doc_number } = request.body as Schemas['DocumentCheckRequest'];
  const row = findRow('invalid-documents', { doc_type, doc_number });
  sendLocalized<Schemas['DocumentCheckResult']>(response, {
    doc_type,
    doc_number,
    invalid: row !== undefined,
    invalid_since: row?.invalid_since ?? null,
    list_updated_at: LIST_UPDATED_AT,
  });
};

const lookUpRow: RequestHandler = (request, response) => {
  const service = services.find(({ id }) => id === request.params.id);
  if (service?.kind !== 'lookup') return sendError(response, 404);
  const { answers } = request.body as Schemas['LookupRequest'];
  const key = Object.fromEntries(service.config.fields.map(({ name }) => [name, answers[name]]));
  const row = findRow(service.id, key);
  if (!row) return sendError(response, 404);
  sendLocalized<Schemas['LookupResult']>(response, {
    result_values: service.config.result_fields.map(({ name, label }) => ({
      label,
      value: { sr: row[name] ?? '' },
    })),
    list_updated_at: LIST_UPDATED_AT,
  });
};

export function createCheckRoutes(): Router {
  return Router()
    .post('/checks/violation', express.json(), checkViolation)
    .post('/checks/document', express.json(), checkDocument)
    .post('/services/:id/lookup', express.json(), lookUpRow);
}
