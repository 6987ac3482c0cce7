import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme';

interface GradientFillProps {
  from: ColorName;
  to: ColorName;
  /** Stacked views with a horizontal gradient join without a seam. The default is diagonal. */
  isHorizontal?: boolean;
}

/** Fills its parent with a gradient, behind the parent's other children. */
export function GradientFill({ from, to, isHorizontal }: GradientFillProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2={isHorizontal ? 0 : 1}>
            <Stop offset="0" stopColor={colors[from]} />
            <Stop offset="1" stopColor={colors[to]} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
