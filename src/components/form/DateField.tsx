import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useDevice } from '../../hooks/useRuntime';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { useFormField, type FieldProps } from './useFormField';

interface DateFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  mode: 'date' | 'datetime';
  isPastOnly?: boolean;
  isClearable?: boolean;
}

/** The value is `YYYY-MM-DD` in `date` mode, an ISO timestamp in `datetime` mode, or empty. */
export function DateField<Values extends FieldValues>(props: DateFieldProps<Values>) {
  const { label, hint, mode, isPastOnly, isClearable } = props;
  const { t, i18n } = useTranslation();
  const { DatePicker } = useDevice();
  const { formatDate, formatRecentTime } = useDateFormatter();
  const [openedAt, setOpenedAt] = useState<Date | null>(null);
  const field = useFormField<Values, string, View>(props);
  const formatValue = mode === 'date' ? formatDate : formatRecentTime;

  return (
    <FieldFrame ref={field.frameRef} label={label} hint={hint} errorMessage={field.errorMessage}>
      <PickerButton
        ref={field.controlRef}
        icon="calendar-outline"
        label={label}
        valueText={field.value ? formatValue(field.value) : undefined}
        placeholder={t(mode === 'date' ? 'common.chooseDate' : 'common.chooseDateTime')}
        hasError={!!field.errorMessage}
        onPress={() => setOpenedAt(new Date())}
        onClear={isClearable ? () => field.setValue('') : undefined}
      />
      {openedAt && (
        <DatePicker
          mode={mode}
          initialValue={field.value ? parseISO(field.value) : openedAt}
          maximumDate={isPastOnly ? openedAt : undefined}
          languageTag={i18n.language}
          title={label}
          confirmLabel={t('common.confirm')}
          cancelLabel={t('common.cancel')}
          onConfirm={date => {
            setOpenedAt(null);
            field.setValue(mode === 'date' ? lightFormat(date, 'yyyy-MM-dd') : date.toISOString());
          }}
          onCancel={() => setOpenedAt(null)}
        />
      )}
    </FieldFrame>
  );
}
