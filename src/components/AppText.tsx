import { Text, type TextProps } from 'react-native';
import { getMaxFontScale, typography, useTheme, type ColorName, type TextVariant } from '../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...rest }: AppTextProps) {
  const { colors } = useTheme();
  const font = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(font.fontSize)}
      style={[font, { color: colors[color], textAlign: align }, style]}
      {...rest}
    />
  );
}
