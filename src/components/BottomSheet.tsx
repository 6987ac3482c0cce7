import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, GUTTER, radius, spacing } from '../theme';
import { AppModal } from './AppModal';
import { AppText } from './AppText';
import { KeyboardPaddingView } from './KeyboardPaddingView';

interface BottomSheetProps {
  title: string;
  explanation?: string;
  onClose: () => void;
  /** Buttons that stay visible while the content scrolls. One of them must close the sheet. */
  footer: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted. */
export function BottomSheet({ title, explanation, onClose, footer, children }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <AppModal label={title} onClose={onClose}>
      <KeyboardPaddingView
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText role="heading" variant="subtitle" align="center">
              {title}
            </AppText>
            {!!explanation && (
              <AppText color="textSecondary" align="center">
                {explanation}
              </AppText>
            )}
            {children}
          </ScrollView>
          <View style={styles.footer}>{footer}</View>
        </View>
      </KeyboardPaddingView>
    </AppModal>
  );
}

const useStyles = createStyles(colors => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, paddingHorizontal: GUTTER },
  footer: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.lg },
}));
