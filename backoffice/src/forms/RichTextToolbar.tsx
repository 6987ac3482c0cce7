import { Button, Popover, Stack, TextField, ToggleButton } from '@mui/material';
import { useEditorState } from '@tiptap/react';
import {
  ClearButtons,
  FormatButtons,
  ListButtons,
  QuoteButtons,
  useTiptapEditor,
} from 'ra-input-rich-text';
import { useState } from 'react';
import { IMAGE_TYPES } from '../api/files';
import { Icon } from '../components/Icon';
import { t } from '../i18n';
import { UploadButton } from './fileInputs';
import { LINK_PATTERN } from './richTextExtensions';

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

function LinkButton() {
  const editor = useTiptapEditor();
  const [anchor, setAnchor] = useState<HTMLElement | null>(null);
  const [href, setHref] = useState('');
  const isValid = href === '' || LINK_PATTERN.test(href);

  function applyLink() {
    const chain = editor.chain().focus().extendMarkRange('link');
    if (href === '') {
      chain.unsetLink();
    } else if (editor.state.selection.empty && !editor.isActive('link')) {
      chain.insertContent({ type: 'text', text: href, marks: [{ type: 'link', attrs: { href } }] });
    } else {
      chain.setLink({ href });
    }
    chain.run();
    setAnchor(null);
  }

  return (
    <>
      <ToggleButton
        value="link"
        title={t('rich_text.link')}
        onClick={event => {
          setHref(String(editor.getAttributes('link').href ?? ''));
          setAnchor(event.currentTarget);
        }}
      >
        <Icon name="link" size={16} />
      </ToggleButton>
      <Popover
        open={Boolean(anchor)}
        anchorEl={anchor}
        onClose={() => setAnchor(null)}
        disableRestoreFocus
        anchorOrigin={{ vertical: 'bottom', horizontal: 'left' }}
      >
        <Stack
          direction="row"
          sx={{ alignItems: 'start', gap: 1, p: 2, width: 440, maxWidth: '100%' }}
        >
          <TextField
            autoFocus
            label={t('rich_text.link')}
            value={href}
            error={!isValid}
            helperText={t('rich_text.link_hint')}
            onChange={event => setHref(event.target.value.trim())}
          />
          <Button
            variant="contained"
            disabled={!isValid}
            onClick={applyLink}
            sx={{ flexShrink: 0 }}
          >
            {t('action.apply')}
          </Button>
        </Stack>
      </Popover>
    </>
  );
}
