import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { InputBox } from '../../../components/form/InputBox';
import { IconButton } from '../../../components/IconButton';
import { useRuntime } from '../../../hooks/useRuntime';
import { REPLY_LIMITS } from '../../../reports/reportLimits';
import { saveReplyDraft, submitReply } from '../../../reports/reportReplies';
import type { Report } from '../../../stores/reportRecord';
import {
  createStyles,
  getMaxFontScale,
  MIN_CONTROL_HEIGHT,
  spacing,
  typography,
  useTheme,
} from '../../../theme';
import { countCharacters } from '../../../utils/text';

export function ReplyComposer({ report: { localId, replyDraft, review } }: { report: Report }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const [isFocused, setIsFocused] = useState(false);
  const length = countCharacters(replyDraft);
  const isTooLong = length > REPLY_LIMITS.max;
  const canSend = length >= REPLY_LIMITS.min && !isTooLong;

  return (
    <FieldFrame
      hint={review?.review_status === 'closed' ? t('reports.replyReopens') : undefined}
      errorMessage={isTooLong ? t('fieldErrors.too_long', REPLY_LIMITS) : undefined}
      counter={isTooLong ? `${length} / ${REPLY_LIMITS.max}` : undefined}
    >
      <View style={styles.row}>
        <InputBox isFocused={isFocused} hasError={isTooLong} style={styles.box}>
          <TextInput
            multiline
            aria-label={t('reports.writeReply')}
            placeholder={t('reports.writeReply')}
            placeholderTextColor={colors.textSecondary}
            maxFontSizeMultiplier={getMaxFontScale(typography.heading.fontSize)}
            value={replyDraft}
            onChangeText={text => saveReplyDraft(runtime.reportsStore, localId, text)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </InputBox>
        <IconButton
          icon="send"
          label={t('reports.sendReply')}
          color={canSend ? 'onPrimary' : 'neutral'}
          background={canSend ? 'primary' : 'neutralTint'}
          isDisabled={!canSend}
          onPress={() => void submitReply(runtime, localId)}
          style={styles.send}
        />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md - 2 },
  box: { flex: 1 },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    maxHeight: 130,
    paddingHorizontal: 0,
    paddingTop: spacing.md + 2,
    paddingBottom: spacing.md + 2,
    color: colors.text,
  },
  send: { width: MIN_CONTROL_HEIGHT, height: MIN_CONTROL_HEIGHT },
}));
