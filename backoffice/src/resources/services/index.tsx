import type { Schemas } from '../../../../src/api/types';
import { Badge } from '../../components/Badge';
import { IconLabel } from '../../components/Icon';
import { RecordList, SelectFilter } from '../../components/RecordList';
import type { Column } from '../../components/RecordTable';
import { createEditorPages } from '../../forms/createEditorPages';
import { DEFAULT_SORT, useRecordChoices } from '../../forms/inputs';
import { localizeText, t, toChoices } from '../../i18n';
import { SERVICE_KIND_LABELS, SERVICE_STATUS_LABELS } from '../../i18n/serviceLabels';
import { buildServiceInput, type ServiceValues } from './serviceDefinition';
import { ServiceInputs } from './ServiceInputs';

const STATUS_TONES = { active: 'success', paused: 'warning', hidden: 'neutral' } as const;

function ServiceList() {
  const { choices: groups } = useRecordChoices<Schemas['StaffServiceGroup']>(
    'service-groups',
    group => group.title,
  );
  const columns: Column<ServiceValues>[] = [
    {
      label: t('field.name'),
      isWide: true,
      render: ({ icon, color, title }) => (
        <IconLabel name={icon} color={color} label={localizeText(title)} />
      ),
    },
    { label: t('field.kind'), render: service => localizeText(SERVICE_KIND_LABELS[service.kind]) },
    {
      label: t('services.group'),
      render: service => groups.find(({ id }) => id === service.group_id)?.name,
    },
    { label: t('field.sort'), render: service => service.sort },
    {
      label: t('field.status'),
      render: ({ status = 'active' }) => (
        <Badge tone={STATUS_TONES[status]} label={localizeText(SERVICE_STATUS_LABELS[status])} />
      ),
    },
  ];
  return (
    <RecordList
      columns={columns}
      filters={
        <>
          <SelectFilter
            source="kind"
            label={t('field.kind')}
            choices={toChoices(SERVICE_KIND_LABELS)}
          />
          <SelectFilter source="group_id" label={t('services.group')} choices={groups} />
        </>
      }
    />
  );
}

export const servicePages = {
  list: ServiceList,
  ...createEditorPages<ServiceValues>({
    Inputs: ServiceInputs,
    createTitle: t('services.create'),
    getTitle: service => localizeText(service.title),
    defaultValues: {
      kind: 'form',
      status: 'active',
      layout: 'row',
      icon: 'document-text',
      color: 'primary',
      sort: DEFAULT_SORT,
      config: { fields: [], result_fields: [] },
    },
    transform: buildServiceInput,
    canDelete: false,
  }),
};
