import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { clamp } from '../../core/clamp';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { MEDIA_COLORS, RADIUS, SPACING, TRANSITION_MS } from '../../theme/tokens';
import { Text } from '../Text';

/** At a font scale of 1. */
const MAX_WIDTH_PT = 340;

interface DialogProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  onCancel: () => void;
  children: ReactNode;
}

/** An overlay and not a `Modal`, because iOS cannot present the share sheet while a modal opens or closes. */
export function Dialog({ title, message, icon: Icon, isDestructive, onCancel, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const { colors, systemFontScale, maxFontScale } = useTheme();
  useAndroidBack(onCancel);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={styles.backdrop}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
        <View
          role="alertdialog"
          collapsable={false}
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, { maxWidth: MAX_WIDTH_PT * clamp(systemFontScale, 1, maxFontScale) }]}
        >
          <View style={styles.texts}>
            {Icon && <Icon size={32} strokeWidth={1.75} color={isDestructive ? colors.danger : colors.accentText} />}
            <Text variant="heading" role="heading" isCentered>
              {title}
            </Text>
            <Text variant="callout" color="textSecondary" isCentered>
              {message}
            </Text>
          </View>
          <View style={styles.actions}>{children}</View>
        </View>
      </ScrollView>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: MEDIA_COLORS.backdrop },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
  dialog: {
    width: '100%',
    gap: 20,
    padding: SPACING.xl,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  texts: { alignItems: 'center', gap: SPACING.sm },
  actions: { gap: SPACING.sm },
}));
