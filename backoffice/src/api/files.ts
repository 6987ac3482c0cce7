import type { Schemas } from '../../../src/api/types';
import { sendRequest } from './client';

export const IMAGE_TYPES = 'image/jpeg,image/png';

/** Transfers have no total timeout, since their duration depends on the file size. */
export const NO_TIMEOUT = 0;

export async function uploadFile(file: File): Promise<string> {
  const data = new FormData();
  data.append('file', file);
  const storedFile = await sendRequest<Schemas['StoredFile']>({
    method: 'POST',
    url: '/files',
    data,
    timeout: NO_TIMEOUT,
  });
  return storedFile.url;
}

/**
 * Returns a file as a data URL. `url` is a report photo's or an uploaded file's; the latter is read
 * from the staff route, because it is not public until published content refers to it.
 */
export async function fetchFileAsDataUrl(url: string): Promise<string> {
  const blob = await sendRequest<Blob>({
    url: url.replace(/^\/v1(\/staff)?/, ''),
    allowAbsoluteUrls: false,
    responseType: 'blob',
    timeout: NO_TIMEOUT,
  });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error(`read file "${url}": ${reader.error?.message}`));
    reader.readAsDataURL(blob);
  });
}

export async function downloadFile(url: string) {
  const link = document.createElement('a');
  link.href = await fetchFileAsDataUrl(url);
  link.download = url.slice(url.lastIndexOf('/') + 1);
  link.click();
}
