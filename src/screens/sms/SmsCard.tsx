import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { toIconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Notice } from '../../components/Notice';
import { useIsLargeText } from '../../hooks/useTextWidth';
import type { ServiceOfKind } from '../../registry/service';
import { spacing, toTone } from '../../theme';
import { SmsForm } from './SmsForm';

export function SmsCard({ service }: { service: ServiceOfKind<'sms'> }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const tone = service.isPaused ? 'neutral' : toTone(service.color);
  return (
    <Card role="group" aria-label={service.title}>
      <View style={styles.header}>
        {!isLargeText && <IconBadge icon={toIconName(service.icon)} tone={tone} />}
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            {service.title}
          </AppText>
          {!!service.description && (
            <AppText variant="caption" color="textSecondary">
              {service.description}
            </AppText>
          )}
        </View>
      </View>
      {service.isPaused ? (
        <Notice
          tone="warning"
          icon="pause-circle"
          title={t('services.pausedTitle')}
          text={service.statusMessage ?? t('services.pausedHint')}
        />
      ) : (
        <SmsForm config={service.config} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
