import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { LiveView } from '../../api/liveViews';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Notice } from '../../components/Notice';
import { FullOutcome } from '../../components/Outcome';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { createStyles, radius, spacing, useTheme } from '../../theme';
import { HlsPlayer } from './HlsPlayer';
import { JpegPlayer } from './JpegPlayer';

/** How long after a frame is due the camera counts as failed; a stalled stream raises no error. */
export const FRAME_TIMEOUT_MS = 20_000;

export function Camera({ liveView, children }: { liveView: LiveView; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatTime, formatTimeWithSeconds } = useDateFormatter();
  const [lastFrameAt, setLastFrameAt] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  // The player is unmounted out of focus, which stops all of its traffic.
  const isPlaying = useIsScreenActive() && !hasFailed;
  const isJpeg = liveView.kind === 'jpeg_refresh';
  const Player = isJpeg ? JpegPlayer : HlsPlayer;
  const timeoutMs = FRAME_TIMEOUT_MS + (isJpeg ? liveView.refresh_s * 1000 : 0);

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    const timer = setTimeout(() => setHasFailed(true), timeoutMs);
    return () => clearTimeout(timer);
  }, [isPlaying, lastFrameAt, timeoutMs]);

  if (hasFailed) {
    return (
      <FullOutcome
        icon="videocam-off"
        title={t('liveView.unavailable')}
        explanation={
          lastFrameAt
            ? t('liveView.unavailableSinceHint', { time: formatTime(lastFrameAt) })
            : t('liveView.unavailableHint')
        }
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => setHasFailed(false) }}
      >
        {children}
      </FullOutcome>
    );
  }
  return (
    <ScreenScrollView>
      <View style={styles.card}>
        <View style={styles.picture}>
          <ActivityIndicator aria-hidden color={colors.onDark} style={StyleSheet.absoluteFill} />
          {isPlaying && (
            <Player
              liveView={liveView}
              onFrame={() => setLastFrameAt(Date.now())}
              onError={() => setHasFailed(true)}
            />
          )}
        </View>
        <View style={styles.caption}>
          {lastFrameAt !== null && <Badge tone="danger" icon="radio" label={t('liveView.live')} />}
          <AppText variant="heading">{liveView.title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {lastFrameAt
              ? t('liveView.refreshedAt', { time: formatTimeWithSeconds(lastFrameAt) })
              : t('liveView.connecting')}
          </AppText>
        </View>
      </View>
      <Notice tone="primary" icon="people" text={t('liveView.explanation')} />
      {children}
    </ScreenScrollView>
  );
}

const useStyles = createStyles(colors => ({
  card: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.surface },
  picture: { aspectRatio: 16 / 9, backgroundColor: colors.photoBackground },
  caption: { alignItems: 'flex-start', gap: spacing.xs, padding: spacing.lg },
}));
