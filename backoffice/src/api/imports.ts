import type { Schemas } from '../../../src/api/types';
import { t } from '../i18n';
import { ApiError } from './ApiError';
import { sendRequest } from './client';
import { NO_TIMEOUT } from './files';

export const IMPORT_ENCODINGS = ['unicode', 'windows-1250', 'windows-1251'] as const;
export const IMPORT_MODES = ['add', 'replace'] as const;

export interface ImportOptions {
  file?: File;
  mode: string;
  encoding: string;
}

/**
 * A browser cannot read a file that was saved again after it was chosen, which is what correcting
 * a refused CSV does. Its upload would fail like a lost connection.
 */
async function requireReadableFile(file?: File): Promise<void> {
  await file
    ?.slice(0, 1)
    .arrayBuffer()
    .catch(() => {
      throw new ApiError({ code: 'file_changed', message: t('datasets.file_changed') });
    });
}

export async function importDataset(
  name: string,
  { file, mode, encoding }: ImportOptions,
  { force, onProgress }: { force: boolean; onProgress: (percent: number) => void },
): Promise<Schemas['ImportResult']> {
  await requireReadableFile(file);
  return sendRequest({
    method: 'POST',
    url: `/datasets/${name}/imports`,
    params: {
      replace: mode === 'replace',
      force,
      encoding: encoding === 'unicode' ? undefined : encoding,
    },
    headers: { 'Content-Type': 'text/csv' },
    data: file,
    timeout: NO_TIMEOUT,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.floor(progress * 100)),
  });
}
