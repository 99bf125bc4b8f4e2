import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/tokens';

/**
 * The frame of a screen: background, status bar, safe areas, margins and keyboard avoidance.
 *
 * The content scrolls, and stays `keyboardOffset` points clear of the keyboard. A screen that has its own
 * list sets `isScrollable` to false, and pads the list with `useBottomPadding`.
 */
export function Screen({
  header,
  footer,
  hasFooterDivider = false,
  isScrollable = true,
  keyboardOffset = spacing.xl,
  scrollRef,
  contentStyle,
  children,
}) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bottomStyle = { paddingBottom: useBottomPadding() };
  const frameStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.background,
  };
  const dividerStyle = hasFooterDivider && [
    styles.footerDivider,
    { borderColor: colors.border },
  ];
  return (
    <View style={[styles.fill, frameStyle]}>
      {isFocused && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={keyboardOffset}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View
            style={[
              styles.content,
              styles.scrollContent,
              footer ? styles.aboveFooter : bottomStyle,
              contentStyle,
            ]}
          >
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.content, styles.fill, contentStyle]}>
            {children}
          </View>
        </KeyboardAvoidingView>
      )}
      {footer && (
        <View style={[styles.content, bottomStyle, dividerStyle]}>
          {footer}
        </View>
      )}
    </View>
  );
}

/** Returns the space that the end of a screen's content keeps from the home indicator or the tab bar. */
export function useBottomPadding() {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return isAboveTabBar
    ? spacing.lg
    : Math.max(insets.bottom + spacing.xs, spacing.lg);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  scrollContent: { flexGrow: 1 },
  aboveFooter: { paddingBottom: spacing.sm },
  footerDivider: { paddingTop: spacing.md, borderTopWidth: 1 },
});
