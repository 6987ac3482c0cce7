import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createStyles, spacing, TAB_LABEL_MAX_FONT_SCALE } from '../theme';
import type { TabParamList } from './types';

const TAB_ICONS = {
  Home: 'home',
  News: 'newspaper',
  Units: 'location',
  Emergency: 'call',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const label = t(`common.tab${name}`);
        const icon = TAB_ICONS[name];
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            style={styles.tab}
            onPress={() => {
              // Lists listen for this event to scroll to the top.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name, route.params);
            }}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                color={isSelected ? 'onAccent' : 'textSecondary'}
              />
            </View>
            <AppText
              variant="badge"
              color={isSelected ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={TAB_LABEL_MAX_FONT_SCALE}
              style={!isSelected && styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  pill: { width: 58, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  selectedPill: { backgroundColor: colors.accent },
  label: { fontWeight: '500' },
}));
