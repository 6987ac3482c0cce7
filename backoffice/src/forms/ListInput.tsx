import { Box, Button, IconButton, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { set, useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { Icon } from '../components/Icon';
import { t } from '../i18n';
import { PathErrors } from './inputs';

interface ItemActionsProps {
  index: number;
  itemCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number) => void;
}

export function ItemActions({ index, itemCount, onMove, onRemove }: ItemActionsProps) {
  return (
    <Stack direction="row" sx={{ ml: 'auto' }}>
      <IconButton
        title={t('action.move_up')}
        disabled={index === 0}
        onClick={() => onMove(index, index - 1)}
      >
        <Icon name="arrow-up" size={18} />
      </IconButton>
      <IconButton
        title={t('action.move_down')}
        disabled={index === itemCount - 1}
        onClick={() => onMove(index, index + 1)}
      >
        <Icon name="arrow-down" size={18} />
      </IconButton>
      <IconButton title={t('action.remove')} color="error" onClick={() => onRemove(index)}>
        <Icon name="trash-outline" size={18} />
      </IconButton>
    </Stack>
  );
}

/**
 * react-hook-form fills an absent value from the default at the same path, so after a change of
 * indexes an item would inherit another item's text. Each change first drops the list's defaults.
 */
function useList(source: string) {
  const { resetDefaultValues } = useFormContext();
  const formState = useFormState();
  const { fields, append, move, remove } = useFieldArray({ name: source });

  function dropDefaultsBefore<Args extends unknown[]>(change: (...args: Args) => void) {
    return (...args: Args) => {
      const defaultValues = structuredClone({ ...formState.defaultValues });
      // No item equals this one, so the list counts as unsaved even when it becomes empty.
      set(defaultValues, source, [{ isChanged: true }]);
      resetDefaultValues(defaultValues, { keepDirty: true });
      change(...args);
    };
  }

  return {
    fields,
    append: dropDefaultsBefore(append),
    move: dropDefaultsBefore(move),
    remove: dropDefaultsBefore(remove),
  };
}

interface ListInputProps {
  source: string;
  /** Followed by the item's number in its heading. */
  itemLabel: string;
  renderItem: (itemPath: string, index: number) => ReactNode;
  /** Puts the actions beside the inputs, without a heading. */
  isCompact?: boolean;
  renderAddButton: (append: (item: object) => void) => ReactNode;
}

/** An ordered list of objects, each in a labelled group. */
export function ListInput({
  source,
  itemLabel,
  isCompact,
  renderItem,
  renderAddButton,
}: ListInputProps) {
  const { fields, append, move, remove } = useList(source);
  const ItemFrame = isCompact ? CompactItemFrame : CardItemFrame;
  return (
    <Box>
      {fields.map(({ id }, index) => (
        <ItemFrame
          key={id}
          title={`${itemLabel} ${index + 1}`}
          actions={
            <ItemActions index={index} itemCount={fields.length} onMove={move} onRemove={remove} />
          }
        >
          {renderItem(`${source}.${index}`, index)}
        </ItemFrame>
      ))}
      <PathErrors paths={[source]} />
      {renderAddButton(append)}
    </Box>
  );
}

interface ItemFrameProps {
  title: string;
  actions: ReactNode;
  children: ReactNode;
}

function CardItemFrame({ title, actions, children }: ItemFrameProps) {
  return (
    <Box
      role="group"
      aria-label={title}
      sx={{ mb: 1.5, border: 1, borderColor: 'divider', borderRadius: 1.5, overflow: 'hidden' }}
    >
      <Stack
        direction="row"
        sx={{ alignItems: 'center', pl: 2, pr: 1, py: 0.25, bgcolor: 'background.default' }}
      >
        <Typography variant="h3">{title}</Typography>
        {actions}
      </Stack>
      <Box sx={{ px: 2, pt: 2, pb: 0.5 }}>{children}</Box>
    </Box>
  );
}

function CompactItemFrame({ title, actions, children }: ItemFrameProps) {
  return (
    <Stack
      direction="row"
      role="group"
      aria-label={title}
      sx={{ alignItems: 'start', gap: 0.5, pl: 1.5, borderLeft: 3, borderColor: 'divider' }}
    >
      <Box sx={{ flex: 1 }}>{children}</Box>
      {actions}
    </Stack>
  );
}

export function AddItemButton({ label, onClick }: { label: string; onClick: () => void }) {
  return (
    <Button variant="outlined" startIcon={<Icon name="add" />} onClick={onClick} sx={{ mb: 1 }}>
      {label}
    </Button>
  );
}
