import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { MAX_CONTENT_WIDTH_PT, RADIUS, SPACING, TRANSITION_MS } from '../../theme/tokens';
import { Text } from '../Text';
import { useFeedback } from '../../hooks/useFeedback';

export function Toast(): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const toast = useStore(useFeedback().store, (state) => state.toast);
  if (!toast) return null;

  const Icon = toast.kind === 'success' ? CircleCheck : CircleAlert;
  return (
    <View style={[styles.container, { top: top + SPACING.sm }]}>
      <Animated.View role="status" entering={FadeIn.duration(TRANSITION_MS)} style={styles.toast}>
        <Icon size={20} color={colors.background} />
        <Text variant="callout" weight="medium" color="background">
          {toast.message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: MAX_CONTENT_WIDTH_PT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.text,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
}));
