import { Box, Button, FormHelperText, Stack, type ButtonProps } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useInput, useNotify } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { downloadFile, IMAGE_TYPES, uploadFile } from '../api/files';
import { FileButton } from '../components/FileButton';
import { Icon } from '../components/Icon';
import { ProtectedImage } from '../components/ProtectedImage';
import { t } from '../i18n';
import { LocalizedInput, PathErrors, useFormValue } from './inputs';
import { ItemActions, ListInput } from './ListInput';

const ATTACHMENT_TYPES = '.pdf,.doc,.docx,.xls,.xlsx,.ppt,.pptx';

/** Lets the editor hold its Save button back until every upload has its URL. */
export const UPLOAD_MUTATION_KEY = ['upload'];

interface UploadButtonProps extends Omit<ButtonProps, 'onSelect'> {
  accept: string;
  onUploaded: (url: string, fileName: string) => void;
}

export function UploadButton({ onUploaded, ...buttonProps }: UploadButtonProps) {
  const { mutate, isPending, error } = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: uploadFile,
    onSuccess: (url, file) => onUploaded(url, file.name),
  });
  return (
    <Box>
      <FileButton {...buttonProps} loading={isPending} onSelect={mutate} />
      {error && (
        <FormHelperText error role="alert">
          {error.message}
        </FormHelperText>
      )}
    </Box>
  );
}

export function PhotoInput({ source }: { source: string }) {
  const { field } = useInput({ source });
  const url = field.value as string;
  return (
    <Stack sx={{ gap: 1 }}>
      {url && <ProtectedImage url={url} alt={t('file.photo')} height={260} />}
      <PathErrors paths={[source]} />
      <UploadButton
        fullWidth
        accept={IMAGE_TYPES}
        onUploaded={uploadedUrl => field.onChange(uploadedUrl)}
      >
        {t('file.choose_photo')}
      </UploadButton>
      {url && (
        <Button color="error" onClick={() => field.onChange(null)}>
          {t('action.remove')}
        </Button>
      )}
    </Stack>
  );
}

export function ImageListInput({ source }: { source: string }) {
  const { setValue } = useFormContext();
  const urls = useFormValue<string[]>(source) ?? [];
  const setUrls = (nextUrls: string[]) => setValue(source, nextUrls, { shouldDirty: true });
  const removeImage = (index: number) => setUrls(urls.toSpliced(index, 1));
  const moveImage = (fromIndex: number, toIndex: number) =>
    setUrls(
      urls.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, ...urls.slice(fromIndex, fromIndex + 1)),
    );

  return (
    <Stack sx={{ gap: 1 }}>
      {urls.map((url, index) => (
        <Stack key={url}>
          <ProtectedImage
            url={url}
            alt={t('file.numbered_photo', { number: index + 1 })}
            height={145}
          />
          <ItemActions
            index={index}
            itemCount={urls.length}
            onMove={moveImage}
            onRemove={removeImage}
          />
        </Stack>
      ))}
      <PathErrors paths={[source, ...urls.map((_url, index) => `${source}.${index}`)]} />
      <UploadButton fullWidth accept={IMAGE_TYPES} onUploaded={url => setUrls([...urls, url])}>
        {t('file.add_image')}
      </UploadButton>
    </Stack>
  );
}

function AttachmentInputs({ path }: { path: string }) {
  const url = useFormValue<string>(`${path}.url`) ?? '';
  const notify = useNotify();
  const download = useMutation({
    mutationFn: downloadFile,
    onError: () => notify('file.download_failed', { type: 'error' }),
  });
  return (
    <>
      <LocalizedInput source={`${path}.name`} label={t('field.name')} isRequired />
      <PathErrors paths={[`${path}.url`]} />
      <Button
        size="small"
        startIcon={<Icon name="download-outline" size={18} />}
        loading={download.isPending}
        onClick={() => download.mutate(url)}
        sx={{ mt: -2, mb: 1 }}
      >
        {t('action.download')}
      </Button>
    </>
  );
}

export function AttachmentListInput({ source }: { source: string }) {
  return (
    <ListInput
      source={source}
      itemLabel={t('file.attachment')}
      renderItem={path => <AttachmentInputs path={path} />}
      renderAddButton={append => (
        <UploadButton
          accept={ATTACHMENT_TYPES}
          onUploaded={(url, fileName) =>
            append({ url, name: { sr: fileName.replace(/\.\w+$/, '') } })
          }
        >
          {t('file.add_attachment')}
        </UploadButton>
      )}
    />
  );
}
