import { buildReport } from '../../test/builders/reports';
import { buildReportPart, createDraft, formatTypedContent, hasContent } from './reportContent';

const SERVICE = {
  id: 'lost-document',
  version: 3,
  title: 'Report a lost document',
  icon: 'document',
  color: 'violet',
  config: {
    fields: [
      { name: 'type', type: 'select', label: 'Type', options: [{ value: 'id', label: 'ID card' }] },
      { name: 'stolen', type: 'switch', label: 'It was stolen' },
      { name: 'number', type: 'identifier', label: 'Number' },
    ],
  },
};

const serviceDraft = buildReport({
  kind: 'service',
  status: 'draft',
  service: SERVICE,
  values: { text: '', answers: { type: 'id', stolen: true, number: 'hidden' } },
});

it('sends a service report with the version that it began with', () => {
  const actual = JSON.parse(buildReportPart(serviceDraft, { type: 'id' }));

  expect(actual).toMatchObject({
    service_id: 'lost-document',
    service_version: 3,
    answers: { type: 'id' },
  });
});

it('formats only the submitted answers, with their labels', () => {
  const reportPart = buildReportPart(serviceDraft, { type: 'id', stolen: true });

  expect(formatTypedContent({ ...serviceDraft, reportPart })).toBe('Type: ID card\nIt was stolen');
});

it('sends no contact for fields that hold only spaces', () => {
  const report = buildReport({ values: { contactName: '  ' } });

  expect(JSON.parse(buildReportPart(report)).contact).toBeNull();
});

it('counts a draft with only a subkind as empty', () => {
  const { values } = createDraft({ kind: 'feedback' });

  expect(hasContent({ ...values, subkind: 'complaint' })).toBe(false);
});
