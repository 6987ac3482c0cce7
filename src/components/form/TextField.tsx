import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { useIsLargeText } from '../../hooks/useTextWidth';
import {
  createStyles,
  getMaxFontScale,
  MIN_CONTROL_HEIGHT,
  radius,
  spacing,
  typography,
  useTheme,
} from '../../theme';
import { countCharacters } from '../../utils/text';
import { Icon, type IconName } from '../Icon';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';
import { useFormField, type FieldProps } from './useFormField';

const IDENTIFIER_KEYBOARD: TextInputProps = {
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
};

/** The keyboard, capitalization and autofill of each kind of text. */
const INPUT_PROPS = {
  text: { autoCapitalize: 'sentences' },
  multiline: { autoCapitalize: 'sentences', multiline: true, textAlignVertical: 'top' },
  name: { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
  identifier: IDENTIFIER_KEYBOARD,
  plate: IDENTIFIER_KEYBOARD,
  // The decimal keypad of iOS has no minus sign.
  number: { keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export type TextFieldType = keyof typeof INPUT_PROPS;

interface TextFieldProps<Values extends FieldValues> extends FieldProps<Values, string> {
  type?: TextFieldType;
  icon?: IconName;
  placeholder?: string;
  /** Shows a character count against this limit. Longer text is an error, and is never cut. */
  counterLimit?: number;
  /** The return key's label and action. Without it, the key closes the keyboard. */
  returnKey?: { type: 'next' | 'search' | 'send'; onPress: () => void };
}

export function TextField<Values extends FieldValues>(props: TextFieldProps<Values>) {
  const { label, hint, type = 'text', icon, placeholder, counterLimit, returnKey } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);
  const field = useFormField<Values, string, TextInput>(props);
  const value = field.value ?? '';
  const isPlate = type === 'plate';
  const font = isPlate ? typography.title : typography.input;

  return (
    <FieldFrame
      ref={field.frameRef}
      label={label}
      hint={hint}
      errorMessage={field.errorMessage}
      counter={counterLimit ? `${countCharacters(value)} / ${counterLimit}` : undefined}
    >
      <InputBox
        isFocused={isFocused}
        hasError={!!field.errorMessage}
        style={isPlate && styles.plateBox}
      >
        {isPlate && <View style={styles.plateBand} />}
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          ref={field.controlRef}
          aria-label={label}
          accessibilityHint={field.errorMessage ?? hint}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={getMaxFontScale(font.fontSize)}
          value={value}
          onChangeText={field.setValue}
          onFocus={() => {
            setIsFocused(true);
            field.revealField();
          }}
          onBlur={() => {
            setIsFocused(false);
            field.markTouched();
          }}
          enterKeyHint={returnKey?.type}
          submitBehavior={returnKey?.type === 'next' ? 'submit' : undefined}
          onSubmitEditing={returnKey?.onPress}
          style={[
            styles.input,
            type === 'multiline' && styles.multiline,
            type === 'identifier' && !isLargeText && styles.identifier,
            isPlate && styles.plate,
          ]}
          {...INPUT_PROPS[type]}
        />
      </InputBox>
    </FieldFrame>
  );
}

const useStyles = createStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_CONTROL_HEIGHT - 2,
    padding: 0,
    fontSize: typography.input.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 220,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: typography.input.lineHeight,
  },
  identifier: { letterSpacing: 1 },
  plateBox: {
    paddingHorizontal: 0,
    gap: 0,
    borderWidth: 2,
    borderColor: colors.signInk,
    backgroundColor: colors.signFace,
  },
  plateBand: {
    width: 34,
    alignSelf: 'stretch',
    borderTopLeftRadius: radius.input - 2,
    borderBottomLeftRadius: radius.input - 2,
    backgroundColor: colors.plateBand,
  },
  plate: {
    minHeight: 54,
    fontSize: typography.title.fontSize,
    fontWeight: typography.title.fontWeight,
    letterSpacing: 2,
    textAlign: 'center',
    color: colors.signInk,
  },
}));
