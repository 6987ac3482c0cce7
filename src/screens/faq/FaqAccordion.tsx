import { Fragment, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FaqItem } from '../../api/faq';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { RichText } from '../../components/RichText';
import { useRevealView } from '../../components/ScreenScrollView';
import { SectionTitle } from '../../components/SectionTitle';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';

/** Calls `onShow` once it is laid out. Closing it releases the scroll view's revealed row. */
function FaqAnswer({ html, onShow }: { html: string; onShow: () => void }) {
  const revealView = useRevealView();
  useEffect(() => () => revealView(null), [revealView]);
  return (
    <View onLayout={onShow} style={styles.answer}>
      <RichText html={html} />
    </View>
  );
}

interface FaqRowProps {
  item: FaqItem;
  isExpanded: boolean;
  onPress: () => void;
}

function FaqRow({ item, isExpanded, onPress }: FaqRowProps) {
  const rowRef = useRef<View>(null);
  const revealView = useRevealView();
  return (
    <View ref={rowRef} collapsable={false}>
      <Touchable
        label={item.question}
        aria-expanded={isExpanded}
        onPress={onPress}
        style={styles.question}
      >
        <AppText
          variant="bodyMedium"
          color={isExpanded ? 'primary' : 'text'}
          style={styles.questionText}
        >
          {item.question}
        </AppText>
        <Icon
          name={isExpanded ? 'chevron-up' : 'chevron-down'}
          size={18}
          color={isExpanded ? 'primary' : 'textSecondary'}
        />
      </Touchable>
      {isExpanded && (
        <FaqAnswer html={item.answer_html} onShow={() => revealView(rowRef.current)} />
      )}
    </View>
  );
}

interface FaqAccordionProps {
  items: FaqItem[];
  expandedItemId: string | undefined;
  /** Receives undefined when the expanded item is collapsed. */
  onExpand: (itemId: string | undefined) => void;
}

/** Groups `items` by topic, in the order in which each topic first appears. */
export function FaqAccordion({ items, expandedItemId, onExpand }: FaqAccordionProps) {
  const topics = [...new Set(items.map(item => item.topic))];
  return topics.map(topic => (
    <Fragment key={topic}>
      <SectionTitle title={topic} />
      <RowCard>
        {items
          .filter(item => item.topic === topic)
          .map(item => (
            <FaqRow
              key={item.id}
              item={item}
              isExpanded={item.id === expandedItemId}
              onPress={() => onExpand(item.id === expandedItemId ? undefined : item.id)}
            />
          ))}
      </RowCard>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  question: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
  questionText: { flex: 1 },
  answer: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
