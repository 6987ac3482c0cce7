import { NumberInput, TextInput } from 'react-admin';
import type { Schemas } from '../../../src/api/types';
import { Badge } from '../components/Badge';
import { Columns, Row, Section } from '../components/Page';
import { RecordList, SelectFilter } from '../components/RecordList';
import type { Column } from '../components/RecordTable';
import { createEditorPages } from '../forms/createEditorPages';
import { EnumInput, LocalizedInput, RecordSelectInput, useFormValue } from '../forms/inputs';
import { localizeText, t, toChoices } from '../i18n';
import { UNIT_TYPE_LABELS } from '../i18n/enumLabels';

type PoliceUnit = Schemas['StaffPoliceUnit'];

const COLUMNS: Column<PoliceUnit>[] = [
  { label: t('field.name'), isWide: true, render: unit => localizeText(unit.name) },
  {
    label: t('field.kind'),
    render: ({ type }) => (
      <Badge
        tone={type === 'directorate' ? 'primary' : 'neutral'}
        label={localizeText(UNIT_TYPE_LABELS[type])}
      />
    ),
  },
  { label: t('units.address'), isWide: true, render: unit => localizeText(unit.address) },
  { label: t('field.phone'), render: unit => unit.phone },
];

function UnitList() {
  return (
    <RecordList
      columns={COLUMNS}
      filters={
        <SelectFilter source="type" label={t('field.kind')} choices={toChoices(UNIT_TYPE_LABELS)} />
      }
    />
  );
}

function UnitInputs() {
  const isStation = useFormValue<Schemas['UnitType']>('type') === 'station';
  return (
    <Columns>
      <Section title={t('editor.content')} hint={t('editor.languages_hint')}>
        <LocalizedInput source="name" label={t('field.name')} isRequired />
        <Row>
          <EnumInput source="type" label={t('field.kind')} labels={UNIT_TYPE_LABELS} />
          {isStation && (
            <RecordSelectInput<PoliceUnit>
              source="parent_id"
              label={t('units.parent')}
              reference="units"
              filter={{ type: 'directorate' }}
              getText={unit => unit.name}
            />
          )}
          <TextInput source="phone" type="tel" label={t('field.phone')} isRequired />
        </Row>
        <LocalizedInput source="hours" label={t('units.hours')} />
      </Section>
      <Section title={t('units.location')} hint={t('units.location_hint')}>
        <LocalizedInput source="address" label={t('units.address')} isRequired />
        <Row>
          <NumberInput source="lat" label={t('units.latitude')} isRequired />
          <NumberInput source="lon" label={t('units.longitude')} isRequired />
        </Row>
      </Section>
    </Columns>
  );
}

export const unitPages = {
  list: UnitList,
  ...createEditorPages<PoliceUnit>({
    Inputs: UnitInputs,
    createTitle: t('units.create'),
    getTitle: unit => localizeText(unit.name),
    defaultValues: { type: 'station' },
    transform: unit => (unit.type === 'station' ? unit : { ...unit, parent_id: undefined }),
  }),
};
