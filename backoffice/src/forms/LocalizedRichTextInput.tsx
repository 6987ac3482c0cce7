import { RichTextInput } from 'ra-input-rich-text';
import { useMemo } from 'react';
import { t } from '../i18n';
import { colors } from '../theme';
import { moveTableCaptions, RICH_TEXT_EXTENSIONS } from './richTextExtensions';
import { RichTextToolbar } from './RichTextToolbar';

const EDITOR_STYLE = {
  '&:has(.Mui-error) .RaRichTextInput-editorContent .ProseMirror': { borderColor: colors.danger },
  '& .RaRichTextInput-editorContent .ProseMirror': {
    minHeight: 140,
    p: 2,
    overflowWrap: 'anywhere',
    borderColor: colors.inputBorder,
    '&, &:hover, &:focus': { bgcolor: 'background.paper' },
    '&:focus': { outline: `2px solid ${colors.primary}`, outlineOffset: -1 },
    '& > :first-of-type': { mt: 0 },
    '& h2': { fontSize: 19 },
    '& a': { color: 'primary.main' },
    '& img': { display: 'block', maxWidth: '100%', maxHeight: 320, my: 2, borderRadius: 1 },
    '& .ProseMirror-selectednode': { outline: `3px solid ${colors.primary}` },
    '& blockquote': { mx: 0, pl: 2, borderLeft: `3px solid ${colors.accent}` },
    '& figure': { mx: 0 },
    '& figcaption': { fontSize: 13, color: 'text.secondary' },
    '& mark': { color: colors.warning, bgcolor: colors.warningTint },
    '& table': { width: '100%', mb: 2, borderCollapse: 'collapse' },
    '& th, & td': { p: 1, border: 1, borderColor: 'divider', textAlign: 'left' },
  },
};

interface HtmlInputProps {
  source: string;
  label: string;
  lang: string;
  isRequired?: boolean;
}

function HtmlInput({ lang, label, ...props }: HtmlInputProps) {
  // RichTextInput recreates its editor whenever this object changes.
  const editorOptions = useMemo(
    () => ({
      extensions: RICH_TEXT_EXTENSIONS,
      editorProps: {
        attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label, lang },
      },
    }),
    [label, lang],
  );
  return (
    <RichTextInput
      {...props}
      label={label}
      format={moveTableCaptions}
      editorOptions={editorOptions}
      toolbar={<RichTextToolbar />}
      sx={EDITOR_STYLE}
    />
  );
}

export function LocalizedRichTextInput({ source, label }: { source: string; label: string }) {
  return (
    <>
      <HtmlInput
        source={`${source}.sr`}
        label={t('editor.serbian_label', { label })}
        lang="sr-Cyrl"
        isRequired
      />
      <HtmlInput source={`${source}.en`} label={t('editor.english_label', { label })} lang="en" />
    </>
  );
}
