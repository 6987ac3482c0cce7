import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '../../../../src/api/types';
import { sendRequest } from '../../api/client';

export type Report = Schemas['StaffReport'];

export function buildReportUrl(reference: string): string {
  return `/reports/${encodeURIComponent(reference)}`;
}

/** Each read is an audit event, so a report is read once per visit and again only on request. */
export function useReport(reference: string) {
  return useQuery({
    queryKey: ['report', reference],
    queryFn: () => sendRequest<Report>({ url: buildReportUrl(reference) }),
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Returns a function that applies a saved change to the open report without reading it again. */
export function useReportUpdater(reference: string) {
  const queryClient = useQueryClient();
  return (getChanges: (report: Report) => Partial<Report>) => {
    queryClient.setQueryData<Report>(
      ['report', reference],
      report => report && { ...report, ...getChanges(report) },
    );
    queryClient.removeQueries({ queryKey: ['reports'] });
  };
}
