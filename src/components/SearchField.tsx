import { useTranslation } from 'react-i18next';
import { TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../hooks/useTextWidth';
import { createStyles, getMaxFontScale, radius, spacing, typography, useTheme } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, value, onChange, style }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.pill, style]}>
      <Icon name="search" size={20} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? t('common.search') : label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={getMaxFontScale(typography.body.fontSize)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
