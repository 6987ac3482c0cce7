import { Stack } from '@mui/material';
import { TextInput } from 'react-admin';
import type { Schemas } from '../../../src/api/types';
import { IconBadge } from '../components/Icon';
import { Columns, Section } from '../components/Page';
import { RecordList, type Column } from '../components/RecordList';
import { AppearanceInputs } from '../forms/AppearanceInputs';
import { createEditorPages } from '../forms/createEditorPages';
import { LocalizedInput, SortInput } from '../forms/inputs';
import { localize, t } from '../i18n';

type EmergencyNumber = Schemas['StaffEmergencyNumber'];

/** Above the usual values, so that a new number does not become the police number by default. */
const DEFAULT_SORT = 1000;

const COLUMNS: Column<EmergencyNumber>[] = [
  {
    label: t('field.name'),
    isWide: true,
    render: ({ icon, color, label }) => (
      <Stack component="span" direction="row" sx={{ alignItems: 'center', gap: 1.5 }}>
        <IconBadge name={icon} color={color} />
        {localize(label)}
      </Stack>
    ),
  },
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
    getTitle: entry => localize(entry.label),
    defaultValues: { icon: 'call', color: 'primary', sort: DEFAULT_SORT },
  }),
};
