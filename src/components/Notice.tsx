import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText, useTextWidth } from '../hooks/useTextWidth';
import { radius, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const MIN_ICON_AND_ACTION_WIDTH = 350;

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  text: string;
  /** Has the screen reader speak the notice when it appears. */
  isAlert?: boolean;
  /** Adds a button beside the text. */
  action?: { label: string; onPress: () => void };
  /** Makes the whole notice a button. */
  onPress?: () => void;
}

/** The icon gives its width to the text when that is scarce, so that long words stay whole. */
export function Notice({ tone, icon, title, text, isAlert, action, onPress }: NoticeProps) {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isNarrow = useTextWidth() < MIN_ICON_AND_ACTION_WIDTH;
  const hasIcon = action ? !isNarrow : !isLargeText;
  const spokenText = [title, text].filter(Boolean).join(' ');
  useAnnouncement(isAlert ? spokenText : undefined);

  const isStacked = isLargeText && !!action;
  const style = [
    styles.notice,
    isStacked && styles.stacked,
    { backgroundColor: colors[`${tone}Tint`] },
  ];
  const content = (
    <>
      {hasIcon && <Icon name={icon} size={title ? 22 : 18} color={tone} />}
      <View style={!isStacked && styles.text}>
        {!!title && (
          <AppText variant="labelStrong" color={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={tone}>
          {text}
        </AppText>
      </View>
      {action && <Button isCompact label={action.label} onPress={action.onPress} />}
      {onPress && <Icon name="chevron-forward" size={18} color={tone} />}
    </>
  );
  return onPress ? (
    <Touchable label={spokenText} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role={isAlert ? 'alert' : undefined} style={style}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md - 1,
    borderRadius: radius.input,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: spacing.sm },
  text: { flex: 1 },
});
