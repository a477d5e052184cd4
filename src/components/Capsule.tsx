import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { MEDIA_COLORS, RADIUS, SPACING } from '../theme/tokens';
import { Text } from './Text';

export type CapsuleTone = 'neutral' | 'accent' | 'recording';

interface CapsuleProps {
  label: string;
  icon?: LucideIcon;
  tone?: CapsuleTone;
}

/** A short status over an image. */
export function Capsule({ label, icon: Icon, tone = 'neutral' }: CapsuleProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = { neutral: MEDIA_COLORS.capsule, accent: colors.accent, recording: MEDIA_COLORS.recording }[
    tone
  ];
  const color = tone === 'accent' ? colors.onAccent : MEDIA_COLORS.white;
  const isRecording = tone === 'recording';
  return (
    <View style={[styles.capsule, { backgroundColor }]}>
      {Icon && <Icon size={isRecording ? 11 : 15} color={color} fill={isRecording ? color : 'none'} />}
      <Text variant="callout" weight="semibold" isTabular style={{ color }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    alignSelf: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.capsule,
  },
});
