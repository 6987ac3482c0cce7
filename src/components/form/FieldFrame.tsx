import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface FieldFrameProps {
  label?: string;
  hint?: string;
  errorMessage?: string;
  /** Shown at the end of the hint's line. */
  counter?: string;
  children: ReactNode;
  ref?: Ref<View>;
}

/** The label above a control, and its hint or announced error below. */
export function FieldFrame({ label, hint, errorMessage, counter, children, ref }: FieldFrameProps) {
  useAnnouncement(errorMessage && [label, errorMessage].filter(Boolean).join(': '));
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {!!label && <AppText variant="label">{label}</AppText>}
      {children}
      {!!(errorMessage || hint || counter) && (
        <View style={styles.footer}>
          {errorMessage ? (
            <View accessible role="alert" style={styles.error}>
              <Icon name="alert-circle" size={16} color="danger" />
              <AppText variant="caption" color="danger" style={styles.message}>
                {errorMessage}
              </AppText>
            </View>
          ) : (
            <AppText variant="caption" color="textSecondary" style={styles.message}>
              {hint}
            </AppText>
          )}
          {!!counter && (
            <AppText variant="caption" color="textSecondary">
              {counter}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm - 2 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  error: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  message: { flexShrink: 1 },
});
