import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { saveDraft } from '../reports/reportActions';
import { createDraft, type DraftTemplate } from '../reports/reportContent';
import type { ReportValues } from '../stores/reportRecord';
import { useReportsStore } from './useReports';

/**
 * A form that continues the draft `localId`, or starts one from the template, and stores each edit.
 * The arguments are read once: give the calling component `localId` as its `key`.
 */
export function useReportDraft({ localId, ...template }: DraftTemplate & { localId?: string }) {
  const store = useReportsStore();
  const [initialReport] = useState(
    () => store.getState().reports[localId ?? ''] ?? createDraft(template),
  );
  const form = useForm<ReportValues>({ mode: 'onTouched', defaultValues: initialReport.values });

  useEffect(() => {
    // The form also notifies without a change, for example when a field mounts.
    let savedJson = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        const json = JSON.stringify(values);
        if (json !== savedJson) {
          savedJson = json;
          void saveDraft(store, initialReport, values);
        }
      },
    });
  }, [form, store, initialReport]);

  return { form, initialReport, service: initialReport.service };
}

export type ReportDraft = ReturnType<typeof useReportDraft>;
