import { useNavigation, CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon, toIconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../hooks/useTextWidth';
import { getServiceRoute, type Service } from '../../registry/service';
import { createStyles, radius, spacing, toTone, type TextVariant } from '../../theme';
import { COMPACT_ICON_SIZE, type CellShape } from './serviceGrid';

const APPEARANCES: Record<CellShape, { iconSize: number; titleVariant: TextVariant }> = {
  tile: { iconSize: 52, titleVariant: 'tile' },
  card: { iconSize: 44, titleVariant: 'bodyStrong' },
  compact: { iconSize: COMPACT_ICON_SIZE, titleVariant: 'label' },
  row: { iconSize: 44, titleVariant: 'bodyStrong' },
};

function useStatusLabel(service: Service): string | undefined {
  const { t } = useTranslation();
  if (service.isPaused) {
    return t('home.paused');
  }
  return service.kind === 'unsupported' ? t('home.needsUpdate') : undefined;
}

export function ServiceCell({ service, shape }: { service: Service; shape: CellShape }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const statusLabel = useStatusLabel(service);
  const { iconSize, titleVariant } = APPEARANCES[shape];
  const isTile = shape === 'tile';
  const isRow = shape === 'row';

  function openService() {
    const { name, params } = getServiceRoute(service);
    navigation.dispatch(CommonActions.navigate(name, params));
  }

  return (
    <Touchable
      label={[service.title, service.description, statusLabel].filter(Boolean).join(', ')}
      onPress={openService}
      style={styles[shape]}
    >
      {!(isRow && isLargeText) && (
        <IconBadge
          icon={toIconName(service.icon)}
          tone={statusLabel ? 'neutral' : toTone(service.color)}
          size={iconSize}
          isRound={isTile}
        />
      )}
      <View style={[styles.text, isRow && styles.rowText, isTile && styles.tileText]}>
        <AppText variant={titleVariant} align={isTile ? 'center' : undefined}>
          {service.title}
        </AppText>
        {!isTile && !!service.description && (
          <AppText variant="caption" color="textSecondary">
            {service.description}
          </AppText>
        )}
        {!!statusLabel && (
          <View style={styles.status}>
            <Badge label={statusLabel} tone={service.isPaused ? 'warning' : 'neutral'} />
          </View>
        )}
      </View>
      {isRow && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  tile: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: 2 },
  card: {
    flex: 1,
    gap: spacing.sm + 2,
    padding: spacing.md + 2,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  compact: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md + 2 },
  text: { flexShrink: 1 },
  rowText: { flex: 1 },
  tileText: { alignItems: 'center' },
  status: { flexDirection: 'row', marginTop: spacing.xs },
}));
