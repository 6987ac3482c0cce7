import { Stack, ToggleButton } from '@mui/material';
import { useEditorState } from '@tiptap/react';
import {
  ClearButtons,
  FormatButtons,
  ListButtons,
  QuoteButtons,
  useTiptapEditor,
} from 'ra-input-rich-text';
import { IMAGE_TYPES } from '../api/files';
import { Icon } from '../components/Icon';
import { t } from '../i18n';
import { UploadButton } from './fileInputs';
import { LinkButton } from './LinkButton';

export function RichTextToolbar() {
  const editor = useTiptapEditor();
  const isHeading = useEditorState({
    editor,
    selector: state => state.editor?.isActive('heading'),
  });
  return (
    <Stack
      direction="row"
      sx={{
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 0.75,
        my: 1,
        '& .MuiToggleButton-root': { height: 32, minWidth: 32, fontSize: 16, p: 0.75 },
      }}
    >
      <ToggleButton
        value="heading"
        title={t('rich_text.heading')}
        selected={isHeading ?? false}
        onClick={() => editor.chain().focus().toggleHeading({ level: 2 }).run()}
      >
        <Icon name="text" size={16} />
      </ToggleButton>
      <FormatButtons size="small" />
      <ListButtons size="small" />
      <QuoteButtons size="small" />
      <LinkButton />
      <ClearButtons size="small" />
      <UploadButton
        variant="text"
        size="small"
        startIcon={<Icon name="image-outline" size={18} />}
        accept={IMAGE_TYPES}
        onUploaded={src => editor.chain().focus().setImage({ src }).run()}
      >
        {t('rich_text.image')}
      </UploadButton>
    </Stack>
  );
}
