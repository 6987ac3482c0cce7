import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconBadge({ icon, tone, size = 44, isRound = false }: IconBadgeProps) {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: isRound ? size / 2 : radius.input,
    backgroundColor: colors[`${tone}Tint`],
  };
  return (
    <View style={[styles.badge, shape]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
