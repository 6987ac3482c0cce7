import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LiveView } from '../../api/liveViews';
import { RowCard } from '../../components/Card';
import { QueryContent } from '../../components/QueryContent';
import { RadioRow } from '../../components/RadioRow';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonRows } from '../../components/Skeleton';
import { useLiveViews } from '../../hooks/useLiveViews';
import { radius, spacing } from '../../theme';
import { Camera } from './Camera';

/** Plays one camera at a time, so that several streams never compete for a mobile connection. */
function CameraSwitcher({ liveViews }: { liveViews: LiveView[] }) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = liveViews.find(({ id }) => id === selectedId) ?? liveViews[0];
  if (!selected) {
    return null;
  }
  return (
    <Camera key={selected.stream_url} liveView={selected}>
      {liveViews.length > 1 && (
        <View role="radiogroup" aria-label={t('liveView.title')}>
          <RowCard>
            {liveViews.map(({ id, title }) => (
              <RadioRow
                key={id}
                label={title}
                isSelected={id === selected.id}
                onPress={() => setSelectedId(id)}
                style={styles.option}
              />
            ))}
          </RowCard>
        </View>
      )}
    </Camera>
  );
}

export function LiveViewScreen() {
  const { t } = useTranslation();
  const skeleton = (
    <>
      <Skeleton height={200} borderRadius={radius.card} />
      <SkeletonRows rowCount={1} />
    </>
  );
  return (
    <Screen title={t('liveView.title')}>
      <QueryContent
        query={useLiveViews()}
        skeleton={skeleton}
        getEmptyState={({ items }) =>
          items.length === 0 && {
            icon: 'videocam-off',
            title: t('liveView.emptyTitle'),
            explanation: t('common.checkLater'),
            isRefreshable: true,
          }
        }
      >
        {({ items }) => <CameraSwitcher liveViews={items} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: spacing.lg },
});
