import { FormHelperText } from '@mui/material';
import {
  NumberInput,
  SelectInput,
  TextInput,
  useGetList,
  type RaRecord,
  type SelectInputProps,
} from 'react-admin';
import { get, useFormState, useWatch } from 'react-hook-form';
import type { LocalizedText } from '../../../src/api/types';
import { Row } from '../components/Page';
import { localizeText, t, toChoices } from '../i18n';

/** The current value at `path`, which the caller types. */
export function useFormValue<Value>(path: string): Value | undefined {
  return (useWatch({ name: path }) as Value | null) ?? undefined;
}

interface LocalizedInputProps {
  source: string;
  label: string;
  hint?: string;
  isRequired?: boolean;
  multiline?: boolean;
}

export function LocalizedInput({
  source,
  label,
  hint,
  isRequired,
  multiline,
}: LocalizedInputProps) {
  const serbianText = useFormValue<string>(`${source}.sr`) ?? '';
  const isLatin = /\p{Ll}{3}/u.test(serbianText) && !/\p{Script=Cyrillic}/u.test(serbianText);
  const sizeProps = multiline ? { multiline, minRows: 2 } : {};
  return (
    <Row>
      <TextInput
        source={`${source}.sr`}
        label={t('editor.serbian_label', { label })}
        isRequired={isRequired}
        helperText={isLatin ? t('editor.use_cyrillic') : hint}
        slotProps={{ htmlInput: { lang: 'sr-Cyrl' } }}
        {...sizeProps}
      />
      <TextInput
        source={`${source}.en`}
        label={t('editor.english_label', { label })}
        slotProps={{ htmlInput: { lang: 'en' } }}
        {...sizeProps}
      />
    </Row>
  );
}

type EnumInputProps = SelectInputProps & { labels: Record<string, LocalizedText> };

export function EnumInput({ labels, ...props }: EnumInputProps) {
  return (
    <SelectInput
      margin="none"
      choices={toChoices(labels)}
      translateChoice={false}
      isRequired
      {...props}
    />
  );
}

/** The largest page that the server returns. */
const MAX_PAGE_SIZE = 500;

/** Every record of a short resource, as the `choices` of a react-admin input. */
export function useRecordChoices<Item extends RaRecord<string>>(
  resource: string,
  getText: (record: Item) => LocalizedText,
  filter?: object,
) {
  const {
    data = [],
    isPending,
    error,
  } = useGetList<Item>(resource, { filter, pagination: { page: 1, perPage: MAX_PAGE_SIZE } });
  return {
    choices: data.map(record => ({ id: record.id, name: localizeText(getText(record)) })),
    isPending,
    error,
  };
}

type RecordSelectInputProps<Item> = Omit<SelectInputProps, 'filter'> & {
  reference: string;
  filter?: object;
  getText: (record: Item) => LocalizedText;
};

export function RecordSelectInput<Item extends RaRecord<string>>({
  reference,
  filter,
  getText,
  ...props
}: RecordSelectInputProps<Item>) {
  const { choices, isPending, error } = useRecordChoices(reference, getText, filter);
  return (
    <SelectInput
      {...props}
      margin="none"
      choices={choices}
      isPending={isPending}
      translateChoice={false}
      helperText={error?.message}
    />
  );
}

/** Above the usual values, so that a new record comes last. The server's own default is 0. */
export const DEFAULT_SORT = 1000;

export function SortInput({ hint = t('field.sort_hint') }: { hint?: string }) {
  return (
    <NumberInput source="sort" label={t('field.sort')} helperText={hint} sx={{ maxWidth: 320 }} />
  );
}

/** Shows the server's errors for `paths` that have no input of their own. */
export function PathErrors({ paths }: { paths: string[] }) {
  const { errors } = useFormState();
  return paths.map(path => {
    const message: unknown = get(errors, `${path}.message`);
    return (
      typeof message === 'string' && (
        <FormHelperText key={path} error aria-invalid tabIndex={-1} sx={{ mb: 1, outline: 0 }}>
          {message}
        </FormHelperText>
      )
    );
  });
}
