import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import type { RecordingKind } from '../../core/library/recording';
import { MEDIA_COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE_PT } from '../../theme/tokens';
import { useAppNavigation } from '../../navigation/routes';

const MODE_OPTIONS = [
  { value: 'video', label: 'Video' },
  { value: 'photo', label: 'Photo' },
  { value: 'audio', label: 'Sound' },
] as const;

export function ModeToggle({ mode }: { mode: RecordingKind }): ReactElement {
  const navigation = useAppNavigation();
  const { editionLimits } = useServices();
  const [, updateSettings] = useSettings();

  return (
    <View role="radiogroup" style={styles.track}>
      {MODE_OPTIONS.map(({ value, label }) => {
        const isSelected = value === mode;
        const isLocked = value === 'photo' && !editionLimits.canTakePhotos;
        return (
          <Touchable
            key={value}
            role="radio"
            label={isLocked ? `${label}, full edition only` : label}
            aria-checked={isSelected}
            onPress={() => (isLocked ? navigation.navigate('Upgrade') : updateSettings({ mode: value }))}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {isLocked && <Lock size={13} color={MEDIA_COLORS.white} />}
              <Text variant="callout" weight="semibold" color={isSelected ? 'background' : 'text'}>
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignSelf: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: MEDIA_COLORS.capsule,
  },
  target: { minHeight: TOUCH_TARGET_SIZE_PT, padding: SPACING.xs },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    borderRadius: RADIUS.capsule,
  },
  selectedSegment: { backgroundColor: MEDIA_COLORS.white },
});
