import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createStyles } from '../../hooks/useTheme';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Gradient } from '../primitives/Gradient';
import { BottomInsetContext } from './BottomInsetContext';
import { Header } from './Header';
import { Hero, type HeroProps } from './Hero';
import { KeyboardOffsetContext } from './KeyboardOffsetContext';

/** Leaves room for a field's error. */
const KEYBOARD_CLEARANCE = 48;

export interface ScreenProps {
  /** Without a title, the screen has no header. */
  title?: string;
  subtitle?: string;
  /** Controls at the end of the header. Over a hero, icon buttons use the `onGradient` variant. */
  actions?: ReactNode;
  /** Puts the header on the gradient, above these figures. */
  hero?: HeroProps;
  /** Segments, search and filters, pinned under the header. */
  toolbar?: ReactNode;
  /** Pinned to the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Pass false when the child scrolls by itself, as `PagedList` does. The child then gets no padding. */
  isScrollable?: boolean;
  /** The space to keep visible between a focused input and the keyboard or footer. */
  keyboardClearance?: number;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { title, subtitle, actions, hero, toolbar, footer, isScrollable = true, onRefresh, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  // A pinned hero would leave no room for search results above the keyboard.
  const isHeroCollapsed = useKeyboardState((keyboard) => hero !== undefined && keyboard.isVisible);
  const refreshControlProps = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const keyboardOffset = (footer ? footerHeight : 0) + (props.keyboardClearance ?? KEYBOARD_CLEARANCE);
  const plainVariant = isTab ? 'tab' : 'stack';
  const top = (
    <View style={{ paddingTop: insets.top }}>
      <OfflineBanner />
      {title !== undefined && (
        <Header title={title} subtitle={subtitle} actions={actions} variant={hero ? 'onGradient' : plainVariant} />
      )}
      {hero && !isHeroCollapsed && <Hero {...hero} />}
    </View>
  );

  return (
    <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {hero && isFocused && <StatusBar style="light" />}
      {hero ? <Gradient style={styles.hero}>{top}</Gradient> : top}
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          enabled={isFocused}
          // A hardware keyboard can then scroll content that holds no control.
          tabIndex={0}
          bottomOffset={keyboardOffset}
          keyboardShouldPersistTaps="handled"
          refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
          style={styles.body}
          contentContainerStyle={[styles.content, { paddingBottom: contentInset + spacing.xl }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, { paddingBottom: contentInset }]}>
          <BottomInsetContext value={contentInset}>
            <KeyboardOffsetContext value={keyboardOffset}>{children}</KeyboardOffsetContext>
          </BottomInsetContext>
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  hero: { marginBottom: 14, borderBottomStartRadius: radius.hero, borderBottomEndRadius: radius.hero },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
