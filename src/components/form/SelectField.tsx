import { useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';
import { createSearch } from '../../utils/search';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { RadioRow } from '../RadioRow';
import { SearchField } from '../SearchField';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { useFormField, type FieldProps } from './useFormField';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

export interface SelectOption {
  value: string;
  label: string;
}

interface OptionSheetProps {
  title: string;
  options: SelectOption[];
  selectedValue: string | undefined;
  onSelect: (value: string) => void;
  onClose: () => void;
}

function OptionSheet({ title, options, selectedValue, onSelect, onClose }: OptionSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const searchOptions = useMemo(() => createSearch(options, option => option.label), [options]);
  const matches = searchOptions(query);
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('common.close')} onPress={onClose} />}
    >
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          label={t('common.search')}
          value={query}
          onChange={setQuery}
          style={styles.search}
        />
      )}
      <View role="radiogroup" aria-label={title}>
        {matches.map(({ value, label }) => (
          <RadioRow
            key={value}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <AppText color="textSecondary" align="center">
          {t('common.noResults')}
        </AppText>
      )}
    </BottomSheet>
  );
}

interface SelectFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  options: SelectOption[];
  isClearable?: boolean;
}

/** The value is an option's `value`, or an empty string. */
export function SelectField<Values extends FieldValues>(props: SelectFieldProps<Values>) {
  const { label, hint, options, isClearable } = props;
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const field = useFormField<Values, string, View>(props);
  return (
    <FieldFrame ref={field.frameRef} label={label} hint={hint} errorMessage={field.errorMessage}>
      <PickerButton
        ref={field.controlRef}
        label={label}
        valueText={options.find(option => option.value === field.value)?.label}
        placeholder={t('common.choose')}
        hasError={!!field.errorMessage}
        onPress={() => setIsOpen(true)}
        onClear={isClearable ? () => field.setValue('') : undefined}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={field.value}
          onSelect={value => {
            setIsOpen(false);
            field.setValue(value);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const useStyles = createStyles(colors => ({
  search: { marginTop: spacing.sm, backgroundColor: colors.background },
}));
