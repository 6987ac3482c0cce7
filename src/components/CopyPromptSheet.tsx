import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLinks } from '../hooks/useLinks';
import { useOverlay } from '../hooks/useRuntime';
import { spacing } from '../theme';
import { spellOut } from '../utils/text';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

function chooseTextVariant(text: string) {
  if (text.length <= 5) {
    return 'display';
  }
  return text.length <= 16 ? 'title' : 'heading';
}

export function CopyPromptSheet() {
  const { t } = useTranslation();
  const { copyText } = useLinks();
  const prompt = useOverlay(overlay => overlay.copyPrompt);
  const hideCopyPrompt = useOverlay(overlay => overlay.hideCopyPrompt);
  if (!prompt) {
    return null;
  }
  return (
    <BottomSheet
      title={prompt.title}
      explanation={prompt.explanation}
      onClose={hideCopyPrompt}
      footer={<Button variant="secondary" label={t('common.close')} onPress={hideCopyPrompt} />}
    >
      {prompt.values.map(({ text, copyLabel }) => (
        <Fragment key={copyLabel}>
          <AppText
            selectable
            variant={chooseTextVariant(text)}
            align="center"
            aria-label={/^[\d\s+/-]+$/.test(text) ? spellOut(text) : undefined}
            style={styles.value}
          >
            {text}
          </AppText>
          <Button
            icon="copy-outline"
            label={copyLabel}
            onPress={() => {
              hideCopyPrompt();
              copyText(text);
            }}
          />
        </Fragment>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  value: { marginVertical: spacing.sm },
});
