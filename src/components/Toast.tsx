import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOverlay } from '../hooks/useRuntime';
import { createStyles, GUTTER, radius, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 4000;

/** Sits at the top, where neither the keyboard nor a pinned button covers it. */
export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useOverlay(overlay => overlay.toast);
  const hideToast = useOverlay(overlay => overlay.hideToast);
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  return (
    <View role="alert" style={[styles.toast, { top: insets.top + spacing.sm }]}>
      <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="background" />
      <AppText variant="label" color="background" style={styles.text}>
        {toast.text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md + 2,
    borderRadius: radius.button,
    backgroundColor: colors.text,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  text: { flex: 1 },
}));
