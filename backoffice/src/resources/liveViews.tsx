import { NumberInput, TextInput } from 'react-admin';
import type { Schemas } from '../../../src/api/types';
import { Row, Section } from '../components/Page';
import { RecordList } from '../components/RecordList';
import type { Column } from '../components/RecordTable';
import { createEditorPages } from '../forms/createEditorPages';
import { DEFAULT_SORT, EnumInput, LocalizedInput, SortInput, useFormValue } from '../forms/inputs';
import { localizeText, t } from '../i18n';
import { LIVE_VIEW_KIND_LABELS } from '../i18n/enumLabels';

type LiveView = Schemas['StaffLiveView'];

const COLUMNS: Column<LiveView>[] = [
  { label: t('field.name'), isWide: true, render: view => localizeText(view.title) },
  { label: t('field.kind'), render: view => localizeText(LIVE_VIEW_KIND_LABELS[view.kind]) },
  { label: t('field.url'), isWide: true, render: view => view.stream_url },
];

function LiveViewInputs() {
  const isImage = useFormValue<Schemas['LiveViewKind']>('kind') === 'jpeg_refresh';
  return (
    <Section title={t('editor.content')} hint={t('editor.languages_hint')}>
      <LocalizedInput source="title" label={t('field.name')} isRequired />
      <TextInput
        source="stream_url"
        type="url"
        label={t('field.url')}
        helperText={t('field.url_hint')}
        isRequired
      />
      <Row>
        <EnumInput source="kind" label={t('field.kind')} labels={LIVE_VIEW_KIND_LABELS} />
        {isImage && <NumberInput source="refresh_s" label={t('live-views.refresh')} />}
      </Row>
      <SortInput />
    </Section>
  );
}

export const liveViewPages = {
  list: () => <RecordList columns={COLUMNS} />,
  ...createEditorPages<LiveView>({
    Inputs: LiveViewInputs,
    createTitle: t('live-views.create'),
    getTitle: view => localizeText(view.title),
    defaultValues: { kind: 'jpeg_refresh', refresh_s: 10, sort: DEFAULT_SORT },
    transform: view => (view.kind === 'jpeg_refresh' ? view : { ...view, refresh_s: undefined }),
  }),
};
