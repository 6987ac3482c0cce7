import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { FullOutcome } from '../../components/Outcome';
import { Screen } from '../../components/Screen';
import { useOpenExternally } from '../../hooks/useOpenLink';
import { useDeviceState, useRuntime } from '../../hooks/useRuntime';
import type { StackScreenProps } from '../../navigation/types';
import { classifyLink } from '../../utils/classifyLink';
import { WebPage } from './WebPage';

export function BrowserScreen({ route }: StackScreenProps<'Browser'>) {
  const { t } = useTranslation();
  const { apiUrl } = useRuntime().config;
  const openExternally = useOpenExternally();
  const isOnline = useDeviceState(state => state.isOnline);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const target = classifyLink(route.params.url, apiUrl);

  if (target.kind !== 'page' && target.kind !== 'document') {
    return (
      <Screen title={route.params.title ?? ''}>
        <FullOutcome icon="ban" title={t('browser.linkRefused')} />
      </Screen>
    );
  }
  const title = route.params.title ?? target.host;
  const externalButton = (
    <IconButton
      icon="open-outline"
      label={t('browser.openExternally')}
      onPress={() => openExternally(target.url)}
    />
  );
  // A loaded page stays readable offline; one that was still loading starts over on reconnect.
  const isPageShown = status === 'loaded' || (status === 'loading' && isOnline);
  return (
    <Screen title={title} headerAction={externalButton}>
      {isPageShown ? (
        <WebPage
          url={target.url}
          label={title}
          isLoading={status === 'loading'}
          onLoad={() => setStatus(current => (current === 'failed' ? current : 'loaded'))}
          onError={() => setStatus('failed')}
        />
      ) : (
        <FullOutcome
          icon={isOnline ? 'globe' : 'cloud-offline'}
          title={t(isOnline ? 'browser.loadFailed' : 'common.offlineTitle')}
          explanation={t(isOnline ? 'common.unreachableHint' : 'common.offlineHint')}
          action={{
            label: t('common.retry'),
            icon: 'refresh',
            onPress: () => setStatus('loading'),
          }}
        />
      )}
    </Screen>
  );
}
