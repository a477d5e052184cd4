import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { clamp } from '../../core/clamp';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFitsTwoColumns } from '../../hooks/useFitsTwoColumns';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useScaledWindowSize } from '../../hooks/useScaledWindowSize';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { PermissionName } from '../../ports/permissions';
import { createThemedStyles, ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { EQUAL_COLUMN, RADIUS, SPACING, TRANSITION_MS } from '../../theme/tokens';
import {
  LibraryIllustration,
  RecordingIllustration,
  TriggerIllustration,
  type IllustrationProps,
} from './illustrations';

const ILLUSTRATION_HEIGHT_RANGE = { min: 130, max: 300 };
/** The height that the texts and the footer need under the illustration. */
const TEXT_AND_FOOTER_HEIGHT_PT = 460;
/** Breaks each title into two lines, at a font scale of 1. */
const MAX_TITLE_WIDTH_PT = 280;
const COLUMN_ILLUSTRATION_HEIGHT_PT = 176;

interface IntroPage {
  Illustration: ComponentType<IllustrationProps>;
  title: string;
  description: string;
  permission: PermissionName;
  permissionHint: string;
}

const PAGES: readonly IntroPage[] = [
  {
    Illustration: TriggerIllustration,
    title: 'It listens, so you don’t have to wait',
    description:
      'Tap Arm. It learns how your room sounds, and records whatever stands out. What it hears stays on this phone.',
    permission: 'microphone',
    permissionHint: 'Next, your phone asks for the microphone.',
  },
  {
    Illustration: RecordingIllustration,
    title: 'The clip starts before the sound',
    description:
      'So the first bark or knock is in it. Film with the app open, or record sound only with your phone locked.',
    permission: 'camera',
    permissionHint: 'Next, your phone asks for the camera.',
  },
  {
    Illustration: LibraryIllustration,
    title: 'Wake up to the whole story',
    description: 'See the night on one chart. Tag your clips, find them on a map, and turn them into a noise diary.',
    permission: 'location',
    permissionHint: 'Next, your phone asks for location (optional).',
  },
];

export function IntroScreen(): ReactElement {
  const styles = useStyles();
  const { adapters, permissionService } = useServices();
  const [, updateSettings] = useSettings();
  const [pageIndex, setPageIndex] = useState(0);
  const { top } = useSafeAreaInsets();
  const { height } = useScaledWindowSize();
  const { colorScheme, systemFontScale } = useTheme();
  const hasTwoColumns = useFitsTwoColumns();
  const hasIllustration = !useIsLandscape() || hasTwoColumns;
  const { Illustration, title, description, permission, permissionHint } = PAGES[pageIndex]!;
  const isLastPage = pageIndex === PAGES.length - 1;
  const { min, max } = ILLUSTRATION_HEIGHT_RANGE;
  const stackedHeight = clamp(height - TEXT_AND_FOOTER_HEIGHT_PT, min, max);
  useAnnouncement(title);
  useAndroidBack(pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : null);

  /** Requests `permission`, then advances whether or not it was granted. */
  async function completePage(): Promise<void> {
    await permissionService
      .requestPermission(permission)
      .catch((error: unknown) => adapters.logError(`Requesting the ${permission} permission`, error));
    if (isLastPage) updateSettings({ introSeen: true });
    else setPageIndex(pageIndex + 1);
  }

  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <Screen
        footer={
          <>
            <View accessible aria-label={`Page ${pageIndex + 1} of ${PAGES.length}`} style={styles.dots}>
              {PAGES.map((page, index) => (
                <View key={page.permission} style={[styles.dot, index === pageIndex && styles.currentDot]} />
              ))}
            </View>
            <Button label={isLastPage ? 'Done' : 'Continue'} onPress={() => void completePage()} />
            <Text variant="caption" color="textSecondary" isCentered style={styles.hint}>
              {permissionHint}
            </Text>
          </>
        }
      >
        <Animated.View
          key={pageIndex}
          entering={FadeIn.duration(TRANSITION_MS)}
          style={[styles.page, hasTwoColumns && styles.twoColumnPage]}
        >
          {hasIllustration && (
            <View
              aria-hidden
              style={hasTwoColumns ? styles.column : [styles.illustration, { minHeight: stackedHeight }]}
            >
              <ThemeProvider colorScheme={colorScheme} maxFontScale={1}>
                <Illustration height={hasTwoColumns ? COLUMN_ILLUSTRATION_HEIGHT_PT : stackedHeight} />
              </ThemeProvider>
            </View>
          )}
          <View style={[styles.texts, hasTwoColumns && styles.column]}>
            <Text variant="title" role="heading" style={{ maxWidth: MAX_TITLE_WIDTH_PT * systemFontScale }}>
              {title}
            </Text>
            <Text color="textSecondary">{description}</Text>
          </View>
        </Animated.View>
      </Screen>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  page: { flexGrow: 1, justifyContent: 'space-evenly', gap: SPACING.lg, paddingHorizontal: SPACING.sm },
  twoColumnPage: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxl },
  column: EQUAL_COLUMN,
  illustration: { justifyContent: 'center' },
  texts: { gap: SPACING.md },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.sm, marginBottom: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.capsule, backgroundColor: colors.chartBar },
  currentDot: { width: 24, backgroundColor: colors.accent },
  hint: { marginTop: SPACING.xs },
}));
