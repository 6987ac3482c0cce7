import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import { useTheme, type ColorName } from '../theme';

export type IconName = IoniconsIconName;

/** Maps an icon name from the server to a bundled icon; an unknown one gets the default. */
export function toIconName(name: string): IconName {
  return Object.hasOwn(glyphMap, name) ? (name as IconName) : 'apps';
}

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
