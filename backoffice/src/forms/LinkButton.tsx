import { Button, Popover, Stack, TextField, ToggleButton } from '@mui/material';
import { useTiptapEditor } from 'ra-input-rich-text';
import { useState, type SyntheticEvent } from 'react';
import { Icon } from '../components/Icon';
import { t } from '../i18n';
import { LINK_PATTERN } from './richTextExtensions';

/** Adds, changes or removes the link at the rich-text editor's selection. */
export function LinkButton() {
  const editor = useTiptapEditor();
  const [anchor, setAnchor] = useState<HTMLElement | null>(null);
  const [href, setHref] = useState('');
  const isValid = href === '' || LINK_PATTERN.test(href);

  function applyLink(event: SyntheticEvent) {
    event.preventDefault();
    // React bubbles the event out of the popover's portal, where it would save the record.
    event.stopPropagation();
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
          component="form"
          onSubmit={applyLink}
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
          <Button variant="contained" disabled={!isValid} type="submit" sx={{ flexShrink: 0 }}>
            {t('action.apply')}
          </Button>
        </Stack>
      </Popover>
    </>
  );
}
