import { TextInput, useGetList } from 'react-admin';
import type { Schemas } from '../../../src/api/types';
import { Badge } from '../components/Badge';
import { IconLabel } from '../components/Icon';
import { Columns, Section } from '../components/Page';
import { RecordList } from '../components/RecordList';
import type { Column } from '../components/RecordTable';
import { AppearanceInputs } from '../forms/AppearanceInputs';
import { createEditorPages } from '../forms/createEditorPages';
import { DEFAULT_SORT, LocalizedInput, SortInput } from '../forms/inputs';
import { localizeText, t } from '../i18n';

type EmergencyNumber = Schemas['StaffEmergencyNumber'];

/** Marks the first number of the unfiltered list, which the app dials as the police. */
function PoliceBadge({ id }: { id: string }) {
  const { data } = useGetList<EmergencyNumber>('emergency-numbers', {
    pagination: { page: 1, perPage: 1 },
  });
  return data?.[0]?.id === id && <Badge tone="primary" label={t('emergency-numbers.police')} />;
}

const COLUMNS: Column<EmergencyNumber>[] = [
  {
    label: t('field.name'),
    isWide: true,
    render: ({ icon, color, label }) => (
      <IconLabel name={icon} color={color} label={localizeText(label)} />
    ),
  },
  { label: t('emergency-numbers.purpose'), render: entry => <PoliceBadge id={entry.id} /> },
  { label: t('field.phone'), render: entry => entry.number },
  { label: t('field.sort'), render: entry => entry.sort },
];

function EmergencyNumberInputs() {
  return (
    <Columns
      aside={
        <Section title={t('editor.appearance')}>
          <AppearanceInputs />
        </Section>
      }
    >
      <Section title={t('editor.content')} hint={t('editor.languages_hint')}>
        <LocalizedInput source="label" label={t('field.name')} isRequired />
        <TextInput source="number" type="tel" label={t('field.phone')} isRequired />
        <SortInput hint={t('emergency-numbers.sort_hint')} />
      </Section>
    </Columns>
  );
}

export const emergencyNumberPages = {
  list: () => <RecordList columns={COLUMNS} />,
  ...createEditorPages<EmergencyNumber>({
    Inputs: EmergencyNumberInputs,
    createTitle: t('emergency-numbers.create'),
    getTitle: entry => localizeText(entry.label),
    defaultValues: { icon: 'call', color: 'primary', sort: DEFAULT_SORT },
    // An absent order would be stored as 0, and make this the police number.
    transform: entry => ({ ...entry, sort: entry.sort ?? DEFAULT_SORT }),
    deleteText: t('emergency-numbers.delete_text'),
  }),
};
