import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { EmergencyNumber } from '../../api/emergencyNumbers';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useEmergencyNumbers } from '../../hooks/useEmergencyNumbers';
import { useLinks } from '../../hooks/useLinks';
import { spacing } from '../../theme';
import { spellOut } from '../../utils/text';
import { EmergencyRow, PoliceCard } from './EmergencyCards';

export function EmergencyScreen() {
  const { t } = useTranslation();
  const { dialNumber } = useLinks();
  const [police, ...others] = useEmergencyNumbers();

  const getCardProps = (entry: EmergencyNumber) => ({
    entry,
    label: t('emergency.call', { label: entry.label, number: spellOut(entry.number) }),
    onPress: () => dialNumber(entry.number),
  });

  return (
    <Screen isTab title={t('emergency.title')}>
      <ScreenScrollView>
        <PoliceCard {...getCardProps(police)} />
        {others.map((entry, index) => (
          <EmergencyRow key={index} {...getCardProps(entry)} />
        ))}
        <View style={styles.note}>
          <Icon name="cloud-offline-outline" size={16} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.noteText}>
            {t('emergency.worksOffline')}
          </AppText>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  noteText: { flexShrink: 1 },
});
