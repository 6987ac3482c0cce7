import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme';

const HEIGHT = 110;
const HILLS = 'M0 70 46 52l38 12 58-26 52 22 54-18 62 20 80-24v72H0z';
const BUILDINGS =
  'M176 110V74h16V62h20v48zm40 0V56l9-9 9 9v12h14v42zm36 0V38h-3l10-20 10 20h-3v72zm18 0V60a15 15 0 0 1 30 0v50zm34 0V26h28v84zm32 0V52h22v58zm26 0V38h28v72z';

/** Fills the banner. Its top edge has the color of the pinned bar, so the two read as one. */
export function Skyline() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.bannerStart} />
            <Stop offset="1" stopColor={colors.bannerEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 390 ${HEIGHT}`}
        preserveAspectRatio="none"
        style={styles.town}
      >
        <Path d={HILLS} fill={colors.onDark} opacity={0.04} />
        <Path d={BUILDINGS} fill={colors.onDark} opacity={0.08} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  town: { position: 'absolute', bottom: 0 },
});
