import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, color, background = 'transparent', isDisabled, style } = props;
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
