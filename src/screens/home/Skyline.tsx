import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { BannerFill } from './BannerFill';

const HEIGHT = 110;
const HILLS = 'M0 70 46 52l38 12 58-26 52 22 54-18 62 20 80-24v72H0z';
const BUILDINGS =
  'M176 110V74h16V62h20v48zm40 0V56l9-9 9 9v12h14v42zm36 0V38h-3l10-20 10 20h-3v72zm18 0V60a15 15 0 0 1 30 0v50zm34 0V26h28v84zm32 0V52h22v58zm26 0V38h28v72z';

/** Fills the banner. */
export function Skyline() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BannerFill />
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
