import { View } from 'react-native';
import { Logo } from '../../components/Logo';
import { createStyles } from '../../theme';

/** Continues the system's launch screen while the phone's storage is read. */
export function LaunchScreen() {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <Logo height={96} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.bannerStart,
  },
}));
