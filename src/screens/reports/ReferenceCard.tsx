import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { useLinks } from '../../hooks/useLinks';
import { spellOut } from '../../utils/text';

export function ReferenceCard({ reference }: { reference: string }) {
  const { t } = useTranslation();
  const { copyText } = useLinks();
  return (
    <Card style={styles.card}>
      <View accessible aria-label={`${t('reports.reference')}, ${spellOut(reference)}`}>
        <AppText variant="caption" color="textSecondary">
          {t('reports.reference')}
        </AppText>
        <AppText variant="title">{reference}</AppText>
      </View>
      <IconButton
        icon="copy-outline"
        color="primary"
        background="primaryTint"
        label={t('reports.copyReference')}
        onPress={() => copyText(reference)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
