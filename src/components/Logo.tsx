import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme';

const WIDTH = 24;
const HEIGHT = 28;

export function Logo({ height }: { height: number }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={(height * WIDTH) / HEIGHT}
      height={height}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Path d="M12 0 0 4v9.5C0 20.5 5 25.6 12 28c7-2.4 12-7.5 12-14.5V4z" fill={colors.accent} />
      <Path d="M6.5 7.5h11V19h-3.2v-8.5H9.7V19H6.5z" fill={colors.onAccent} />
    </Svg>
  );
}
