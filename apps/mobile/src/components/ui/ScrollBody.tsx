import { createContext, type ReactNode, use, useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRefreshControl } from './useRefreshControl';
import { spacing } from '../../theme/theme';

const ScrollIntoViewContext = createContext<((view: View) => void) | null>(null);

/** Returns a function that scrolls the enclosing Screen to a view, or null outside of one. */
export function useScrollIntoView() {
  return use(ScrollIntoViewContext);
}

type ScrollBodyProps = {
  children: ReactNode;
  footerHeight: number;
  onRefresh?: () => Promise<unknown>;
};

/** Scrolling content that keeps the focused input above the keyboard and the bottom bar. */
export function ScrollBody({ children, footerHeight, onRefresh }: ScrollBodyProps) {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = spacing.xxl + (footerHeight > 0 ? 0 : insets.bottom);

  const scrollIntoView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - spacing.lg) }),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={footerHeight + spacing.xxxl}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, { paddingBottom }]}>
        <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
