import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RequestError } from '../api/requestError';
import type { Check } from '../hooks/useCheck';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { describeRequestError } from './describeRequestError';
import { Notice } from './Notice';
import { Outcome } from './Outcome';
import { Screen } from './Screen';
import { ScreenScrollView, useRevealView } from './ScreenScrollView';

/** What a 404 says, for a check in which that means "no match". */
interface NotFoundText {
  title: string;
  explanation?: string | null;
}

interface CheckFailureProps {
  error: RequestError;
  notFound?: NotFoundText;
  onRetry: () => void;
}

function CheckFailure({ error, notFound, onRetry }: CheckFailureProps) {
  const { t } = useTranslation();
  const revealView = useRevealView();
  const viewRef = useRef<View>(null);
  return (
    <View ref={viewRef} onLayout={() => revealView(viewRef.current)}>
      {error.kind === 'not_found' && notFound ? (
        <Outcome
          icon="search"
          title={notFound.title}
          explanation={notFound.explanation ?? t('checks.notFoundHint')}
        />
      ) : (
        <Outcome
          {...describeRequestError(error, t)}
          tone={error.kind === 'rate_limited' ? 'warning' : 'neutral'}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            variant: 'secondary',
            onPress: onRetry,
          }}
        />
      )}
    </View>
  );
}

interface CheckFormProps {
  title: string;
  heading?: string;
  explanation?: string | null;
  notFound?: NotFoundText;
  /** The result of `useCheck`. */
  check: Check;
  /** The fields. They stay below a failure, so that a typing mistake can be corrected. */
  children: ReactNode;
}

/** The screen of a check or a lookup. */
export function CheckForm(props: CheckFormProps) {
  const { title, heading, explanation, notFound, check, children } = props;
  const { t } = useTranslation();
  const submitButton = (
    <Button icon="search" label={t('checks.check')} isBusy={check.isBusy} onPress={check.submit} />
  );
  return (
    <Screen title={title} footer={submitButton}>
      <ScreenScrollView>
        {check.error ? (
          <CheckFailure error={check.error} notFound={notFound} onRetry={check.submit} />
        ) : (
          <View style={styles.introduction}>
            {!!heading && (
              <AppText role="heading" variant="title">
                {heading}
              </AppText>
            )}
            {!!explanation && <AppText color="textSecondary">{explanation}</AppText>}
          </View>
        )}
        {children}
        <Notice tone="primary" icon="lock-closed" text={t('checks.notSaved')} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingVertical: spacing.xs },
});
