import { Button, type ButtonProps } from '@mui/material';
import { useRef } from 'react';
import { Icon } from './Icon';

interface FileButtonProps extends Omit<ButtonProps, 'onSelect'> {
  accept: string;
  onSelect: (file: File) => void;
}

export function FileButton({ accept, onSelect, ...buttonProps }: FileButtonProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button
        variant="outlined"
        startIcon={<Icon name="cloud-upload-outline" />}
        onClick={() => inputRef.current?.click()}
        {...buttonProps}
      />
      <input
        ref={inputRef}
        hidden
        type="file"
        accept={accept}
        onChange={({ target }) => {
          const file = target.files?.[0];
          // Without this, choosing the same file again fires no event.
          target.value = '';
          if (file) {
            onSelect(file);
          }
        }}
      />
    </>
  );
}
