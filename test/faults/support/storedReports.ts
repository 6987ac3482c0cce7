import { createHash } from 'node:crypto';
import { utimes } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { queryDatabase } from '../../../dev/stack/database';
import { waitUntil } from '../../../dev/stack/polling';
import type { Installation, ServerProcess } from '../../../dev/stack/serverProcess';
import { listFiles } from './files';

const PHOTO_AREA = 'report-photos';

export interface DeliveredReport {
  reference: string;
  localIdHash: string;
  text: string;
  /** As `WIDTHxHEIGHT`, in upload order. */
  photoSizes: string[];
}

type ReportRow = Omit<DeliveredReport, 'photoSizes'> & { photoNames: string[] };

export function hashLocalId(localId: string): string {
  return createHash('sha256').update(localId).digest('hex');
}

export function sortReports(reports: DeliveredReport[]): DeliveredReport[] {
  return reports.toSorted((first, second) => first.reference.localeCompare(second.reference));
}

function queryReports({ databaseUrl }: Installation): Promise<ReportRow[]> {
  return queryDatabase<ReportRow>(
    databaseUrl,
    `SELECT reference, encode(local_id_hash, 'hex') AS "localIdHash", text, photo_names AS "photoNames"
     FROM reports`,
  );
}

/** Decodes every pixel, so a missing or truncated file rejects. */
async function readPhotoSize({ dataDirectory }: Installation, name: string): Promise<string> {
  const image = sharp(path.join(dataDirectory, PHOTO_AREA, name));
  const { info } = await image.raw().toBuffer({ resolveWithObject: true });
  return `${info.width}x${info.height}`;
}

export async function readStoredReports(installation: Installation): Promise<DeliveredReport[]> {
  const readReport = async ({ photoNames, ...report }: ReportRow) => ({
    ...report,
    photoSizes: await Promise.all(photoNames.map(name => readPhotoSize(installation, name))),
  });
  return sortReports(await Promise.all((await queryReports(installation)).map(readReport)));
}

/** Returns the files in the data directory that belong to no report. */
export async function listOrphanFiles(installation: Installation): Promise<string[]> {
  const names = (await queryReports(installation)).flatMap(({ photoNames }) => photoNames);
  const photoPaths = new Set(names.map(name => path.join(PHOTO_AREA, name)));
  return (await listFiles(installation.dataDirectory)).filter(file => !photoPaths.has(file));
}

/** Backdates every file and pending photo, and runs the cleanup job, which starts with the server. */
export async function runOrphanCleanup(installation: Installation, server: ServerProcess) {
  const { databaseUrl, dataDirectory } = installation;
  await server.stop();
  await queryDatabase(databaseUrl, `UPDATE pending_report_photos SET created_at = 'epoch'`);
  for (const file of await listFiles(dataDirectory)) {
    await utimes(path.join(dataDirectory, file), 0, 0);
  }
  await server.restart();
  await waitUntil('no photo is pending and no temporary file remains', async () => {
    const pendingPhotos = await queryDatabase(databaseUrl, 'SELECT FROM pending_report_photos');
    const temporaryFiles = await listFiles(path.join(dataDirectory, 'tmp'));
    return pendingPhotos.length + temporaryFiles.length === 0;
  });
}
