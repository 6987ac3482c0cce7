import type { DataProvider, Identifier } from 'react-admin';
import { sendRequest } from './client';
import { removeEmptyValues } from './removeEmptyValues';

/** react-admin's callers choose the record type; `never` is assignable to each of them. */
type AnyRecord = never;

interface Page {
  items: { id?: Identifier; reference?: string }[];
  total: number;
}

function buildRecordUrl(resource: string, id: Identifier): string {
  return `/${resource}/${encodeURIComponent(id)}`;
}

async function requestRecord(method: string, url: string, data?: object) {
  return { data: await sendRequest<AnyRecord>({ method, url, data }) };
}

function rejectUnsupportedCall(resource: string): Promise<never> {
  return Promise.reject(new Error(`resource "${resource}" has no bulk operations`));
}

export const dataProvider: DataProvider = {
  async getList(resource, { pagination, filter }) {
    const { items, total } = await sendRequest<Page>({
      url: `/${resource}`,
      params: {
        ...removeEmptyValues(filter as object),
        page: pagination?.page,
        size: pagination?.perPage,
      },
    });
    // A report is identified by its reference.
    return { data: items.map(item => ({ id: item.reference, ...item }) as AnyRecord), total };
  },
  getOne: (resource, { id }) => requestRecord('GET', buildRecordUrl(resource, id)),
  create: (resource, { data }) => requestRecord('POST', `/${resource}`, data),
  update: (resource, { id, data }) =>
    requestRecord('PUT', buildRecordUrl(resource, id as Identifier), data),
  async delete(resource, { id, previousData }) {
    await sendRequest({ method: 'DELETE', url: buildRecordUrl(resource, id) });
    return { data: previousData as AnyRecord };
  },
  getMany: rejectUnsupportedCall,
  getManyReference: rejectUnsupportedCall,
  updateMany: rejectUnsupportedCall,
  deleteMany: rejectUnsupportedCall,
};
