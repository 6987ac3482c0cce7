import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

const HILLS = 'M0 66 46 46l38 14 58-28 52 24 54-20 62 22 80-26v78H0z';
const BUILDINGS =
  'M176 110V70h16V58h20v52zm40 0V52l9-9 9 9v12h14v46zm36 0V34h-3l10-20 10 20h-3v76zm18 0V56a15 15 0 0 1 30 0v54zm34 0V22h28v88zm32 0V48h22v62zm26 0V34h28v76z';
const LIT_WINDOWS =
  'M257 40h4v7h-4zm53-11h4v5h-4zm12 10h4v5h-4zm-12 20h4v5h-4zm32-4h4v5h-4zm27-14h4v5h-4zm10 20h4v5h-4z';

/** Fills the banner. Its top edge has the color of the pinned bar, so the two read as one. */
export function Skyline() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 110" preserveAspectRatio="xMaxYMax slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.1" stopColor={colors.bannerStart} />
            <Stop offset="1" stopColor={colors.bannerEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="390" height="110" fill={`url(#${gradientId})`} />
        <G fill={colors.onDark}>
          <Path d={HILLS} opacity={0.04} />
          <Path d={BUILDINGS} opacity={0.08} />
        </G>
        <Path d={LIT_WINDOWS} fill={colors.accent} opacity={0.3} />
      </Svg>
    </View>
  );
}
