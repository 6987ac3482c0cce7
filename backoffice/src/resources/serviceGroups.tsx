import type { Schemas } from '../../../src/api/types';
import { Section } from '../components/Page';
import { RecordList } from '../components/RecordList';
import type { Column } from '../components/RecordTable';
import { createEditorPages } from '../forms/createEditorPages';
import { DEFAULT_SORT, LocalizedInput, SortInput } from '../forms/inputs';
import { localizeText, t } from '../i18n';

type ServiceGroup = Schemas['StaffServiceGroup'];

const COLUMNS: Column<ServiceGroup>[] = [
  { label: t('field.name'), isWide: true, render: group => localizeText(group.title) },
  { label: t('field.sort'), render: group => group.sort },
];

function ServiceGroupInputs() {
  return (
    <Section title={t('editor.content')} hint={t('editor.languages_hint')}>
      <LocalizedInput source="title" label={t('field.name')} isRequired />
      <SortInput />
    </Section>
  );
}

export const serviceGroupPages = {
  list: () => <RecordList columns={COLUMNS} />,
  ...createEditorPages<ServiceGroup>({
    Inputs: ServiceGroupInputs,
    createTitle: t('service-groups.create'),
    getTitle: group => localizeText(group.title),
    defaultValues: { sort: DEFAULT_SORT },
  }),
};
