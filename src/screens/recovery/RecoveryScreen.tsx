import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { FullOutcome } from '../../components/Outcome';
import { Screen } from '../../components/Screen';
import { UrgentCallNotice } from '../../components/UrgentCallNotice';
import { Button } from '../../components/Button';

function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <FullOutcome
        icon="construct"
        title={t('common.crashTitle')}
        explanation={t('common.crashHint')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: () => resetErrorBoundary() }}
      >
        <UrgentCallNotice />
        <Button
          variant="secondary"
          label={t('common.emergencyNumbers')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Emergency' }, { pop: true })}
        />
      </FullOutcome>
    </Screen>
  );
}

/** A navigator's `screenLayout`: a render error replaces only the screen that threw it. */
export function renderRecoverableScreen({ children }: { children: ReactNode }) {
  return <ErrorBoundary FallbackComponent={RecoveryScreen}>{children}</ErrorBoundary>;
}
