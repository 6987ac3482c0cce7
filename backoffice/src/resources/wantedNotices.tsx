import { DateInput, NumberInput, RadioButtonGroupInput } from 'react-admin';
import type { Schemas } from '../../../src/api/types';
import { Badge } from '../components/Badge';
import { Columns, Row, Section } from '../components/Page';
import { RecordList, SelectFilter } from '../components/RecordList';
import type { Column } from '../components/RecordTable';
import { createEditorPages } from '../forms/createEditorPages';
import { PhotoInput } from '../forms/fileInputs';
import { EnumInput, LocalizedInput } from '../forms/inputs';
import { localizeText, t, toChoices } from '../i18n';
import { NOTICE_KIND_LABELS, NOTICE_STATUS_LABELS } from '../i18n/enumLabels';
import { formatDate } from '../i18n/format';

type WantedNotice = Schemas['StaffWantedNotice'];

const COLUMNS: Column<WantedNotice>[] = [
  { label: t('field.full_name'), isWide: true, render: notice => localizeText(notice.full_name) },
  { label: t('wanted-notices.birth_year'), render: notice => notice.birth_year },
  { label: t('field.kind'), render: notice => localizeText(NOTICE_KIND_LABELS[notice.kind]) },
  {
    label: t('field.status'),
    render: ({ status }) => (
      <Badge
        tone={status === 'active' ? 'primary' : 'neutral'}
        label={localizeText(NOTICE_STATUS_LABELS[status])}
      />
    ),
  },
  { label: t('wanted-notices.issued_at'), render: notice => formatDate(notice.issued_at) },
];

function WantedNoticeList() {
  return (
    <RecordList
      columns={COLUMNS}
      filters={
        <>
          <SelectFilter
            source="kind"
            label={t('field.kind')}
            choices={toChoices(NOTICE_KIND_LABELS)}
          />
          <SelectFilter
            source="status"
            label={t('field.status')}
            choices={toChoices(NOTICE_STATUS_LABELS)}
          />
        </>
      }
    />
  );
}

function WantedNoticeInputs() {
  return (
    <Columns
      aside={
        <>
          <Section title={t('field.status')} hint={t('wanted-notices.status_hint')}>
            <RadioButtonGroupInput
              source="status"
              label={false}
              choices={toChoices(NOTICE_STATUS_LABELS)}
              helperText={false}
            />
          </Section>
          <Section title={t('file.photo')}>
            <PhotoInput source="photo_url" />
          </Section>
        </>
      }
    >
      <Section title={t('editor.content')} hint={t('editor.languages_hint')}>
        <LocalizedInput source="full_name" label={t('field.full_name')} isRequired />
        <Row minWidth={160}>
          <EnumInput source="kind" label={t('field.kind')} labels={NOTICE_KIND_LABELS} />
          <NumberInput source="birth_year" label={t('wanted-notices.birth_year')} />
          <DateInput source="issued_at" label={t('wanted-notices.issued_at')} isRequired />
        </Row>
        <LocalizedInput source="description" label={t('field.description')} isRequired multiline />
        <LocalizedInput source="last_seen_text" label={t('wanted-notices.last_seen')} multiline />
      </Section>
    </Columns>
  );
}

export const wantedNoticePages = {
  list: WantedNoticeList,
  ...createEditorPages<WantedNotice>({
    Inputs: WantedNoticeInputs,
    createTitle: t('wanted-notices.create'),
    getTitle: notice => localizeText(notice.full_name),
    defaultValues: { kind: 'missing', status: 'active' },
  }),
};
