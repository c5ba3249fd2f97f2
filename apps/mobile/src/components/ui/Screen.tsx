import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glow } from './Glow';
import { ScrollBody } from './ScrollBody';
import { TopBar, type TopBarProps } from './TopBar';
import { colors, spacing } from '../../theme/theme';

/** The page colour and its two glows, for a screen that draws its own header. */
export function Page({ children }: { children: ReactNode }) {
  return (
    <View style={styles.page}>
      <View style={styles.topGlow}>
        <Glow color={colors.accent} opacity={0.14} corner="topRight" reach={1} />
      </View>
      <View style={styles.bottomGlow}>
        <Glow color={colors.info} opacity={0.08} corner="bottomLeft" reach={1} />
      </View>
      {children}
    </View>
  );
}

/** Holds a screen's main buttons above the home bar and the keyboard. */
export function BottomBar({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bottomBar, { paddingBottom: insets.bottom + spacing.md }]}>
      {children}
    </View>
  );
}

export type ScreenProps = TopBarProps & {
  children: ReactNode;
  /** False when the content scrolls itself (a list or map); it then gets no padding. */
  scroll?: boolean;
  /** Fixed below the top bar, with the gutter: chips, a search input, a step indicator. */
  toolbar?: ReactNode;
  /** Fixed at the bottom, in a BottomBar. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
};

/** The frame of every screen: page, safe areas, top bar, scrolling body and bottom bar. */
export function Screen({
  children,
  scroll = true,
  toolbar,
  footer,
  onRefresh,
  ...topBarProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Page>
      <View style={{ paddingTop: insets.top }}>
        <TopBar {...topBarProps} />
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      </View>
      {scroll ? (
        <ScrollBody onRefresh={onRefresh} footerHeight={footer ? footerHeight : 0}>
          {children}
        </ScrollBody>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <BottomBar>{footer}</BottomBar>
        </KeyboardStickyView>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  topGlow: { position: 'absolute', top: 0, left: 0, right: 0, height: 340 },
  bottomGlow: { position: 'absolute', bottom: 0, left: 0, right: 0, height: 420 },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  body: { flex: 1 },
  bottomBar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.sheet,
  },
});
