import { TextInput } from 'react-admin';
import type { Schemas } from '../../../src/api/types';
import { Row, Section } from '../components/Page';
import { RecordList } from '../components/RecordList';
import type { Column } from '../components/RecordTable';
import { createEditorPages } from '../forms/createEditorPages';
import { DEFAULT_SORT, LocalizedInput, SortInput } from '../forms/inputs';
import { localizeText, t } from '../i18n';

type MediaContact = Schemas['StaffMediaContact'];

const COLUMNS: Column<MediaContact>[] = [
  { label: t('media-contacts.role'), isWide: true, render: contact => localizeText(contact.role) },
  {
    label: t('media-contacts.person'),
    isWide: true,
    render: contact => localizeText(contact.person_title),
  },
  { label: t('field.phone'), render: contact => contact.phone },
  { label: t('field.email'), render: contact => contact.email },
];

function MediaContactInputs() {
  return (
    <Section title={t('editor.content')} hint={t('editor.languages_hint')}>
      <LocalizedInput source="role" label={t('media-contacts.role')} isRequired />
      <LocalizedInput source="person_title" label={t('media-contacts.person')} isRequired />
      <Row>
        <TextInput
          source="phone"
          type="tel"
          label={t('field.phone')}
          helperText={t('media-contacts.channel_hint')}
        />
        <TextInput source="email" type="email" label={t('field.email')} />
      </Row>
      <SortInput />
    </Section>
  );
}

export const mediaContactPages = {
  list: () => <RecordList columns={COLUMNS} />,
  ...createEditorPages<MediaContact>({
    Inputs: MediaContactInputs,
    createTitle: t('media-contacts.create'),
    getTitle: contact => localizeText(contact.role),
    defaultValues: { sort: DEFAULT_SORT },
  }),
};
