import { TextInput } from 'react-admin';
import type { Schemas } from '../../../src/api/types';
import { RESOURCE_NAMES } from '../api/access';
import { Badge } from '../components/Badge';
import { RecordList, SelectFilter } from '../components/RecordList';
import type { Column } from '../components/RecordTable';
import { localizeText, t } from '../i18n';
import { AUDIT_ACTION_LABELS } from '../i18n/enumLabels';
import { formatDateTime } from '../i18n/format';

const RESOURCE_CHOICES = [
  ...RESOURCE_NAMES.filter(name => name !== 'audit-events').map(name => ({
    id: name,
    name: t(`${name}.title`),
  })),
  { id: 'files', name: t('audit-events.files') },
  { id: 'violations', name: t('datasets.violation_photo') },
  { id: 'sessions', name: t('audit-events.sessions') },
];

const COLUMNS: Column<Schemas['AuditEvent']>[] = [
  { label: t('audit-events.time'), render: event => formatDateTime(event.occurred_at) },
  { label: t('audit-events.account'), render: event => event.account_email },
  {
    label: t('audit-events.action'),
    render: ({ action }) => (
      <Badge
        tone={action === 'delete' ? 'danger' : 'neutral'}
        label={localizeText(AUDIT_ACTION_LABELS[action])}
      />
    ),
  },
  {
    label: t('audit-events.area'),
    render: ({ resource }) => RESOURCE_CHOICES.find(({ id }) => id === resource)?.name ?? resource,
  },
  {
    label: t('audit-events.record'),
    isWide: true,
    render: event => event.action !== 'sign_in' && event.resource_id,
  },
];

export function AuditLog() {
  return (
    <RecordList
      columns={COLUMNS}
      hasSearch={false}
      filters={
        <>
          <TextInput
            source="account_email"
            type="search"
            label={t('audit-events.account_filter')}
            helperText={false}
            style={{ flex: '1 1 280px' }}
          />
          <SelectFilter
            source="resource"
            label={t('audit-events.area')}
            choices={RESOURCE_CHOICES}
          />
        </>
      }
    />
  );
}
