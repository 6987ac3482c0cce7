import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useTextWidth';
import { GUTTER, spacing, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

export interface OutcomeProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  explanation?: string | null;
  action?: Omit<ButtonProps, 'style'>;
  /** A result that the user asked for has a larger title than an empty or error state. */
  isResult?: boolean;
}

/** The one layout of empty, error, not-found and success states. */
export function Outcome(props: OutcomeProps) {
  const { icon, tone = 'neutral', title, explanation, action, isResult } = props;
  const isLargeText = useIsLargeText();
  useAnnouncement(title);
  return (
    <View style={[styles.outcome, isLargeText && styles.dense]}>
      <IconBadge icon={icon} tone={tone} size={isLargeText ? 64 : 96} isRound />
      <AppText
        role="heading"
        variant={isResult ? 'title' : 'subtitle'}
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      {!!explanation && (
        <AppText color="textSecondary" align="center">
          {explanation}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

/** An `Outcome` that fills the rest of the screen, and scrolls when it does not fit. */
export function FullOutcome({ children, ...outcome }: OutcomeProps & { children?: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={styles.fullContent}
      keyboardShouldPersistTaps="handled"
    >
      <Outcome {...outcome} />
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  outcome: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  dense: { paddingTop: spacing.sm, paddingHorizontal: 0 },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md, minWidth: 160, maxWidth: '100%' },
  fullContent: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.xxl * 2,
  },
});
