import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthorityName } from './AuthorityName';
import { Button } from './Button';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

interface CheckResultProps {
  title: string;
  onCheckAnother: () => void;
  children: ReactNode;
}

/** The screen of a check's or a lookup's result, signed by the authority. */
export function CheckResult({ title, onCheckAnother, children }: CheckResultProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={title}
      footer={
        <Button variant="secondary" label={t('checks.checkAnother')} onPress={onCheckAnother} />
      }
    >
      <ScreenScrollView>
        {children}
        <AuthorityName />
      </ScreenScrollView>
    </Screen>
  );
}
