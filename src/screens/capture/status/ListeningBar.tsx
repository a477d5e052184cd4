import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useContentInsets } from '../../../hooks/useContentInsets';
import { useServices } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigation/routes';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { COLORS, SPACING, TOUCH_TARGET_SIZE_PT } from '../../../theme/tokens';
import { useCaptureStatus, useConditionTitle } from './useCaptureStatus';

const MAX_FONT_SCALE = 1.3;
const COLOR_NAMES = { neutral: 'text', accent: 'accentText', recording: 'dangerText' } as const;

function ListeningBar(): ReactElement {
  const navigation = useAppNavigation();
  const { paddingHorizontal } = useContentInsets();
  const paddingBottom = Math.max(0, useSafeAreaInsets().bottom - SPACING.md);
  const { name, suffix = '', icon: Icon, tone } = useCaptureStatus();
  const conditionTitle = useConditionTitle();
  const title = tone === 'accent' ? 'Listening' : name;
  const color = COLORS.dark[COLOR_NAMES[tone]];

  return (
    <ThemeProvider colorScheme="dark" maxFontScale={MAX_FONT_SCALE}>
      <View style={[styles.bar, { paddingBottom }]}>
        <Touchable
          label={`${title}, back to Capture`}
          accessibilityHint={conditionTitle ?? undefined}
          onPress={() => navigation.popTo('Capture')}
          style={[styles.button, { paddingHorizontal }]}
        >
          <View style={styles.icon}>
            <Icon size={tone === 'recording' ? 11 : 17} color={color} fill={tone === 'recording' ? color : 'none'} />
          </View>
          <Text variant="callout" color="textSecondary" numberOfLines={1} isTabular style={styles.text}>
            <Text variant="callout" weight="semibold" color={COLOR_NAMES[tone]}>
              {title}
            </Text>
            {conditionTitle ? ` · ${conditionTitle}` : suffix}
          </Text>
          <ChevronRight size={18} color={COLORS.dark.textSecondary} />
        </Touchable>
      </View>
    </ThemeProvider>
  );
}

/** Shows the bar under a screen while Sound mode has the microphone. The bar then takes over the bottom inset. */
export function ListeningBarLayout({ children }: { children: ReactNode }): ReactElement {
  const hasBar = useStore(useServices().capture.store, ({ activeSettings }) => activeSettings?.mode === 'audio');
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => (hasBar ? { ...insets, bottom: 0 } : insets), [hasBar, insets]);
  return (
    <>
      <SafeAreaInsetsContext value={screenInsets}>
        <View style={styles.screen}>{children}</View>
      </SafeAreaInsetsContext>
      {hasBar && <ListeningBar />}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  bar: { borderTopWidth: 1, borderColor: COLORS.dark.separator, backgroundColor: COLORS.dark.background },
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: TOUCH_TARGET_SIZE_PT },
  icon: { width: 18, alignItems: 'center' },
  text: { flex: 1 },
});
