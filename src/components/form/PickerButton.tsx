import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type View } from 'react-native';
import { MIN_CONTROL_HEIGHT, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';
import { InputBox } from './InputBox';

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  hasError: boolean;
  onPress: () => void;
  /** Adds a button that clears the value. */
  onClear?: () => void;
  ref?: Ref<View>;
}

/** Looks like an input, and opens a picker. */
export function PickerButton(props: PickerButtonProps) {
  const { label, valueText, placeholder, icon, hasError, onPress, onClear, ref } = props;
  const { t } = useTranslation();
  const canClear = onClear && valueText;
  return (
    <InputBox hasError={hasError}>
      <Touchable
        ref={ref}
        label={`${label}: ${valueText ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.button}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <AppText variant="input" color={valueText ? 'text' : 'textSecondary'} style={styles.value}>
          {valueText ?? placeholder}
        </AppText>
        {!icon && !canClear && <Icon name="chevron-down" size={18} color="textSecondary" />}
      </Touchable>
      {!!canClear && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={`${t('common.clear')}: ${label}`}
          onPress={onClear}
          style={styles.clear}
        />
      )}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    minHeight: MIN_CONTROL_HEIGHT - 2,
    paddingVertical: spacing.xs,
  },
  value: { flex: 1 },
  clear: { marginHorizontal: -spacing.sm - 2 },
});
