import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useContentInsets } from '../hooks/useContentInsets';
import { SPACING, TEXT_VARIANTS } from '../theme/tokens';
import { Text } from './Text';

interface ScreenLayoutProps {
  /** Shown above the content, and in the header once it has scrolled away. */
  largeTitle?: string;
  subtitle?: string;
  /** Main actions, which stay at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen under a header. It clears the safe area and the keyboard. */
export function Screen({ largeTitle, subtitle, footer, children }: ScreenLayoutProps): ReactElement {
  const navigation = useNavigation();
  const insets = useContentInsets();
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  useLayoutEffect(() => {
    if (largeTitle) navigation.setOptions({ headerTitle: isTitleHidden ? largeTitle : '' });
  }, [navigation, largeTitle, isTitleHidden]);

  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={SPACING.xxl}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsTitleHidden(nativeEvent.contentOffset.y > TEXT_VARIANTS.title.lineHeight)}
        contentContainerStyle={[styles.content, insets, footer !== undefined && styles.contentAboveFooter]}
      >
        {largeTitle !== undefined && (
          <View style={styles.titles}>
            <Text variant="title" role="heading">
              {largeTitle}
            </Text>
            {subtitle !== undefined && (
              <Text variant="callout" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </View>
        )}
        {children}
      </KeyboardAwareScrollView>
      {footer !== undefined && <View style={[styles.footer, insets]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.lg, paddingTop: SPACING.xs },
  contentAboveFooter: { paddingBottom: SPACING.sm },
  titles: { gap: SPACING.xs },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
