import { createContext, useCallback, useContext, useRef, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useDeviceState } from '../hooks/useRuntime';
import { GUTTER, spacing } from '../theme';

/** Scrolls `view` into the visible area, and keeps it there when the keyboard opens. */
type RevealView = (view: View | null) => void;

const RevealViewContext = createContext<RevealView>(() => undefined);

export function useRevealView(): RevealView {
  return useContext(RevealViewContext);
}

interface ScreenScrollViewProps {
  /** The result of `usePullToRefresh`. */
  pullToRefresh?: { refreshing: boolean; onRefresh: () => void };
  children: ReactNode;
}

/** The scrolling body of a `Screen`: the gutter, and a gap between its children. */
export function ScreenScrollView({ pullToRefresh, children }: ScreenScrollViewProps) {
  const isReducedMotion = useDeviceState(state => state.isReducedMotion);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const revealedViewRef = useRef<View | null>(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const revealView = useCallback<RevealView>(
    view => {
      revealedViewRef.current = view;
      if (!view || !contentRef.current) {
        return;
      }
      view.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        const offsetShowingBottom = top + height + spacing.lg - viewport.height;
        const offset = Math.min(top - spacing.sm, Math.max(viewport.top, offsetShowingBottom));
        if (offset !== viewport.top) {
          scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: !isReducedMotion });
        }
      });
    },
    [isReducedMotion],
  );

  return (
    <RevealViewContext value={revealView}>
      <ScrollView
        ref={scrollViewRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        refreshControl={pullToRefresh && <RefreshControl {...pullToRefresh} />}
        onScroll={({ nativeEvent }) => (viewportRef.current.top = nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => {
          const hasShrunk = nativeEvent.layout.height < viewportRef.current.height;
          viewportRef.current.height = nativeEvent.layout.height;
          if (hasShrunk) {
            revealView(revealedViewRef.current);
          }
        }}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </ScrollView>
    </RevealViewContext>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.xl },
});
