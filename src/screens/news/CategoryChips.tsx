import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { ARTICLE_CATEGORIES, type ArticleCategory } from '../../api/articles';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useDeviceState } from '../../hooks/useRuntime';
import { createStyles, GUTTER, radius, spacing } from '../../theme';

interface CategoryChipsProps {
  selectedCategory: ArticleCategory;
  onSelectCategory: (category: ArticleCategory) => void;
  onOpenMediaContacts: () => void;
}

export function CategoryChips(props: CategoryChipsProps) {
  const { selectedCategory, onSelectCategory, onOpenMediaContacts } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { width: windowWidth } = useWindowDimensions();
  const isReducedMotion = useDeviceState(state => state.isReducedMotion);
  const scrollViewRef = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<Partial<Record<ArticleCategory, LayoutRectangle>>>({});
  const selectedLayout = layouts[selectedCategory];

  useEffect(() => {
    if (selectedLayout) {
      const centeredOffset = selectedLayout.x + (selectedLayout.width - windowWidth) / 2;
      const x = Math.max(0, Math.min(centeredOffset, selectedLayout.x - GUTTER));
      scrollViewRef.current?.scrollTo({ x, animated: !isReducedMotion });
    }
  }, [selectedLayout, windowWidth, isReducedMotion]);

  return (
    <View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {ARTICLE_CATEGORIES.map(category => {
          const label = t(`news.category_${category}`);
          const isSelected = category === selectedCategory;
          return (
            <Touchable
              key={category}
              role="radio"
              label={label}
              aria-checked={isSelected}
              onPress={() => onSelectCategory(category)}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayouts(known => ({ ...known, [category]: layout }))
              }
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              <AppText variant="label" color={isSelected ? 'background' : 'text'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
        <Touchable
          label={t('news.mediaContacts')}
          onPress={onOpenMediaContacts}
          style={styles.chip}
        >
          <AppText variant="label">{t('news.mediaContacts')}</AppText>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </Touchable>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  chips: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingBottom: spacing.md },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text },
}));
