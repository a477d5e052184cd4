import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useCollapsedTitle } from '../hooks/useCollapsedTitle';
import { useContentInsets } from '../hooks/useContentInsets';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { Scrim } from './Scrim';
import { Text } from './Text';

/** Content above a `ScreenFooter` needs this bottom padding, so that its end can scroll clear of the fade. */
export const FOOTER_FADE_HEIGHT_PT = SPACING.md;
/** A footer does not scroll, so larger text would leave little height for the content. */
const FOOTER_MAX_FONT_SCALE = 1.4;
const FOOTER_FADE_STOPS = [
  { offset: 0, stopOpacity: 0 },
  { offset: 1, stopOpacity: 1 },
];

/** Leaves `title` to the header in landscape; see `useCollapsedTitle`. */
export function LargeTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactElement | null {
  const isLandscape = useIsLandscape();
  if (isLandscape && subtitle === undefined) return null;
  return (
    <View style={styles.titles}>
      {!isLandscape && (
        <Text variant="title" role="heading">
          {title}
        </Text>
      )}
      {subtitle !== undefined && (
        <Text variant="callout" color="textSecondary" isCentered={isLandscape}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/** Main actions, which stay at the bottom. The content above them fades out. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const { colors, colorScheme } = useTheme();
  return (
    <View style={[styles.footer, useContentInsets()]}>
      <View style={styles.fade}>
        <Scrim stops={FOOTER_FADE_STOPS} color={colors.background} />
      </View>
      <ThemeProvider colorScheme={colorScheme} maxFontScale={FOOTER_MAX_FONT_SCALE}>
        {children}
      </ThemeProvider>
    </View>
  );
}

interface ScreenLayoutProps {
  largeTitle?: string;
  subtitle?: string;
  /** Shown in the header once the top of the content has scrolled away. Defaults to `largeTitle`. */
  collapsedTitle?: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen under a header. It clears the safe area and the keyboard. */
export function Screen({
  largeTitle,
  subtitle,
  collapsedTitle = largeTitle,
  footer,
  children,
}: ScreenLayoutProps): ReactElement {
  const navigation = useNavigation();
  const insets = useContentInsets();
  const [headerTitle, scrollProps] = useCollapsedTitle(collapsedTitle ?? '');

  useLayoutEffect(() => {
    if (collapsedTitle !== undefined) navigation.setOptions({ headerTitle });
  }, [navigation, collapsedTitle, headerTitle]);

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, insets, footer !== undefined && styles.contentAboveFooter]}
      >
        {largeTitle !== undefined && <LargeTitle title={largeTitle} subtitle={subtitle} />}
        {children}
      </KeyboardAwareScrollView>
      {footer !== undefined && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs },
  contentAboveFooter: { paddingBottom: FOOTER_FADE_HEIGHT_PT },
  titles: { gap: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.xs },
  fade: {
    position: 'absolute',
    top: -FOOTER_FADE_HEIGHT_PT,
    left: 0,
    right: 0,
    height: FOOTER_FADE_HEIGHT_PT,
    pointerEvents: 'none',
  },
});
