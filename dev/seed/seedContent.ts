import type { AxiosInstance } from 'axios';
import type { Schemas } from '../../src/api/types';
import * as content from '../fixtures/content';
import { buildLiveViews } from '../fixtures/liveViews';
import { services } from '../fixtures/services';
import { ignoreStatus, readAsset } from './apiClient';

const FILE_URL_PATTERN = /\/v1\/files\/([\w.-]+)/g;

interface StaffRecord {
  id: string;
}

async function uploadAsset(staffApi: AxiosInstance, fileName: string): Promise<string> {
  const form = new FormData();
  form.append('file', await readAsset(fileName));
  const { data } = await staffApi.post<Schemas['StoredFile']>('/files', form);
  return data.url;
}

/** Uploads each asset that `records` refer to, and returns them with the stored files' URLs. */
async function uploadAssets(staffApi: AxiosInstance, records: StaffRecord[]) {
  const json = JSON.stringify(records);
  const storedUrls = new Map<string, string>();
  for (const [url, fileName = ''] of json.matchAll(FILE_URL_PATTERN)) {
    if (!storedUrls.has(url)) storedUrls.set(url, await uploadAsset(staffApi, fileName));
  }
  const replacedJson = json.replace(FILE_URL_PATTERN, url => storedUrls.get(url) ?? url);
  return JSON.parse(replacedJson) as StaffRecord[];
}

/** Replacing, rather than skipping, also restores the files of a deleted data directory. */
async function createOrReplaceRecord(staffApi: AxiosInstance, path: string, record: StaffRecord) {
  const recordPath = `${path}/${record.id}`;
  const existing = await ignoreStatus(404, staffApi.get<Schemas['Revised']>(recordPath));
  await (existing
    ? staffApi.put(recordPath, { ...record, revision: existing.data.revision })
    : staffApi.post(path, record));
}

export async function seedContent(staffApi: AxiosInstance, cameraUrl: string): Promise<void> {
  const directorates = content.units.filter(unit => unit.type === 'directorate');
  const stations = content.units.filter(unit => unit.type === 'station');
  const recordsByPath: Record<string, StaffRecord[]> = {
    '/services': services,
    '/articles': content.articles,
    '/wanted-notices': content.wantedNotices,
    // A station refers to its directorate.
    '/units': [...directorates, ...stations],
    '/faq': content.faqItems,
    '/media-contacts': content.mediaContacts,
    '/emergency-numbers': content.emergencyNumbers,
    '/live-views': buildLiveViews(cameraUrl),
  };
  for (const [path, records] of Object.entries(recordsByPath)) {
    for (const record of await uploadAssets(staffApi, records)) {
      await createOrReplaceRecord(staffApi, path, record);
    }
  }
}
