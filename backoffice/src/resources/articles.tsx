import { DateTimeInput, RadioButtonGroupInput } from 'react-admin';
import type { Schemas } from '../../../src/api/types';
import { Badge } from '../components/Badge';
import { Columns, Section } from '../components/Page';
import { RecordList, SelectFilter } from '../components/RecordList';
import type { Column } from '../components/RecordTable';
import { createEditorPages } from '../forms/createEditorPages';
import { AttachmentListInput, ImageListInput } from '../forms/fileInputs';
import { EnumInput, LocalizedInput } from '../forms/inputs';
import { LocalizedRichTextInput } from '../forms/LocalizedRichTextInput';
import { localizeText, t, toChoices } from '../i18n';
import { ARTICLE_STATUS_LABELS, CATEGORY_LABELS } from '../i18n/enumLabels';
import { formatDateTime } from '../i18n/format';

type Article = Schemas['StaffArticle'];

function renderStatus({ status, published_at }: Article) {
  if (status === 'published' && published_at && new Date(published_at) > new Date()) {
    return <Badge tone="violet" label={t('articles.scheduled')} />;
  }
  return (
    <Badge
      tone={status === 'published' ? 'success' : 'warning'}
      label={localizeText(ARTICLE_STATUS_LABELS[status])}
    />
  );
}

const COLUMNS: Column<Article>[] = [
  { label: t('field.title'), isWide: true, render: article => localizeText(article.title) },
  {
    label: t('field.category'),
    render: article => localizeText(CATEGORY_LABELS[article.category]),
  },
  { label: t('field.status'), render: renderStatus },
  {
    label: t('articles.published_at'),
    render: article => article.published_at && formatDateTime(article.published_at),
  },
];

function ArticleList() {
  return (
    <RecordList
      columns={COLUMNS}
      filters={
        <>
          <SelectFilter
            source="category"
            label={t('field.category')}
            choices={toChoices(CATEGORY_LABELS)}
          />
          <SelectFilter
            source="status"
            label={t('field.status')}
            choices={toChoices(ARTICLE_STATUS_LABELS)}
          />
        </>
      }
    />
  );
}

function parseLocalTime(localTime: string): string | null {
  return localTime ? new Date(localTime).toJSON() : null;
}

function ArticleInputs() {
  return (
    <Columns
      aside={
        <>
          <Section title={t('articles.publication')}>
            <RadioButtonGroupInput
              source="status"
              label={false}
              choices={toChoices(ARTICLE_STATUS_LABELS)}
              helperText={false}
              sx={{ mt: -1, mb: 2 }}
            />
            <EnumInput source="category" label={t('field.category')} labels={CATEGORY_LABELS} />
            <DateTimeInput
              source="published_at"
              label={t('articles.published_at')}
              helperText={t('articles.published_at_hint')}
              parse={parseLocalTime}
            />
          </Section>
          <Section title={t('articles.images')} hint={t('articles.images_hint')}>
            <ImageListInput source="image_urls" />
          </Section>
        </>
      }
    >
      <Section title={t('editor.content')} hint={t('editor.languages_hint')}>
        <LocalizedInput source="title" label={t('field.title')} isRequired multiline />
        <LocalizedRichTextInput source="body_html" label={t('field.text')} />
      </Section>
      <Section title={t('articles.attachments')} hint={t('articles.attachments_hint')}>
        <AttachmentListInput source="attachments" />
      </Section>
    </Columns>
  );
}

export const articlePages = {
  list: ArticleList,
  ...createEditorPages<Article>({
    Inputs: ArticleInputs,
    createTitle: t('articles.create'),
    getTitle: article => localizeText(article.title),
    defaultValues: { status: 'draft', category: 'news', image_urls: [], attachments: [] },
  }),
};
