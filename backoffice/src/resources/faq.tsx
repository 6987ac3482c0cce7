import type { Schemas } from '../../../src/api/types';
import { Section } from '../components/Page';
import { RecordList } from '../components/RecordList';
import type { Column } from '../components/RecordTable';
import { createEditorPages } from '../forms/createEditorPages';
import { DEFAULT_SORT, LocalizedInput, SortInput } from '../forms/inputs';
import { LocalizedRichTextInput } from '../forms/LocalizedRichTextInput';
import { localizeText, t } from '../i18n';

type FaqItem = Schemas['StaffFaqItem'];

const COLUMNS: Column<FaqItem>[] = [
  { label: t('faq.question'), isWide: true, render: item => localizeText(item.question) },
  { label: t('faq.topic'), render: item => localizeText(item.topic) },
  { label: t('field.sort'), render: item => item.sort },
];

function FaqInputs() {
  return (
    <Section title={t('editor.content')} hint={t('editor.languages_hint')}>
      <LocalizedInput source="topic" label={t('faq.topic')} hint={t('faq.topic_hint')} isRequired />
      <LocalizedInput source="question" label={t('faq.question')} isRequired multiline />
      <LocalizedRichTextInput source="answer_html" label={t('faq.answer')} />
      <SortInput />
    </Section>
  );
}

export const faqPages = {
  list: () => <RecordList columns={COLUMNS} />,
  ...createEditorPages<FaqItem>({
    Inputs: FaqInputs,
    createTitle: t('faq.create'),
    getTitle: item => localizeText(item.question),
    defaultValues: { sort: DEFAULT_SORT },
  }),
};
