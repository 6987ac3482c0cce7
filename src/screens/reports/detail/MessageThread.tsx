import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { describeRequestError } from '../../../components/describeRequestError';
import { Logo } from '../../../components/Logo';
import { useRevealView } from '../../../components/ScreenScrollView';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useReports } from '../../../hooks/useReports';
import { useRuntime } from '../../../hooks/useRuntime';
import { editReply, sendReply } from '../../../reports/reportReplies';
import { hasNewReply } from '../../../reports/reportReview';
import type { Report, UnsentReply } from '../../../stores/reportRecord';
import { createStyles, radius, spacing } from '../../../theme';

interface BubbleProps {
  author: Schemas['ReportMessage']['author'];
  caption: string;
  isError?: boolean;
  text: string;
  /** Scrolls the bubble into view whenever it is laid out. */
  isRevealed: boolean;
  children?: ReactNode;
}

function Bubble({ author, caption, isError, text, isRevealed, children }: BubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const revealView = useRevealView();
  const viewRef = useRef<View>(null);
  const isPolice = author === 'police';
  return (
    <View
      ref={viewRef}
      onLayout={() => isRevealed && revealView(viewRef.current)}
      style={[styles.bubble, isPolice ? styles.police : styles.citizen]}
    >
      <View accessible style={styles.byline}>
        {isPolice && <Logo height={16} />}
        <AppText variant="badge">{t(isPolice ? 'reports.police' : 'reports.you')}</AppText>
        <AppText variant="caption" color={isError ? 'danger' : 'textSecondary'}>
          {caption}
        </AppText>
      </View>
      <AppText selectable>{text}</AppText>
      {children}
    </View>
  );
}

function UnsentBubble({ localId, reply }: { localId: string; reply: UnsentReply }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const runtime = useRuntime();
  const attempt = useReports(state => state.replyAttempts[reply.id]);
  const isSending = attempt === 'sending';
  const failure = attempt && !isSending ? describeRequestError(attempt, t) : undefined;
  useAnnouncement(failure && `${t('reports.replyNotSent')}: ${failure.title}`);
  return (
    <Bubble
      isRevealed
      author="citizen"
      caption={t(isSending ? 'reports.replySending' : 'reports.replyNotSent')}
      isError={!isSending}
      text={reply.text}
    >
      {failure && (
        <AppText variant="caption" color="danger">
          {failure.title}
          {'\n'}
          {failure.explanation}
        </AppText>
      )}
      {!isSending && (
        <View style={styles.actions}>
          <Button
            isCompact
            icon="refresh"
            label={t('common.retry')}
            onPress={() => void sendReply(runtime, localId, reply)}
          />
          <Button
            isCompact
            variant="plain"
            label={t('reports.edit')}
            onPress={() => editReply(runtime.reportsStore, localId, reply)}
          />
        </View>
      )}
    </Bubble>
  );
}

interface MessageThreadProps {
  report: Report;
  messages: Schemas['ReportMessage'][];
}

export function MessageThread({ report, messages }: MessageThreadProps) {
  const { t } = useTranslation();
  const { formatRecentTime } = useDateFormatter();
  // An unread reply, and any message that arrives later, is scrolled into view.
  const [firstRevealedIndex] = useState(messages.length - Number(hasNewReply(report)));
  if (messages.length + report.unsentReplies.length === 0) {
    return <AppText color="textSecondary">{t('reports.noMessages')}</AppText>;
  }
  return (
    <>
      {messages.map(({ id, author, text, created_at }, index) => (
        <Bubble
          key={id}
          author={author}
          caption={formatRecentTime(created_at)}
          text={text}
          isRevealed={index >= firstRevealedIndex}
        />
      ))}
      {report.unsentReplies.map(reply => (
        <UnsentBubble key={reply.id} localId={report.localId} reply={reply} />
      ))}
    </>
  );
}

const useStyles = createStyles(colors => ({
  bubble: { maxWidth: '90%', gap: spacing.xs, padding: spacing.md + 2, borderRadius: radius.card },
  police: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surface,
  },
  citizen: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primaryTint,
  },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm - 2,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
}));
