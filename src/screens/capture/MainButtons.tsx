import AudioLines from 'lucide-react-native/icons/audio-lines';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { MEDIA_COLORS, RADIUS, SPACING } from '../../theme/tokens';
import type { ControlStates } from './controlStates';
import { useCaptureActions } from './useCaptureActions';

const SHUTTER_LABELS = { record: 'Record', photo: 'Take photo', stop: 'Stop' };

/** Library, Arm and Record, which keep their positions in every state. */
export function MainButtons({
  controls,
  isLandscape,
}: {
  controls: ControlStates;
  isLandscape: boolean;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { capture, launcher, library } = useServices();
  const { startCapture, openScreen } = useCaptureActions();
  const latestRecording = useStore(library.store, (state) => state.recordings[0]);
  const { isArmed, shutter } = controls;
  const armTextColor = controls.canArm ? 'onAccent' : 'text';
  // `startCapture` waits for the launch, which takes seconds with a large library.
  const isLaunching = useStore(launcher.store, (status) => status !== 'ready');
  const [hasPressedArm, setHasPressedArm] = useState(false);
  const ArmIcon = isLaunching && hasPressedArm ? ActivityIndicator : AudioLines;

  function armTrigger(): void {
    setHasPressedArm(true);
    startCapture('arm');
  }

  return (
    <View style={isLandscape ? styles.column : styles.row}>
      <Touchable label="Library" disabled={!controls.canOpenLibrary} onPress={() => openScreen('Library')}>
        <Thumbnail recording={latestRecording} emptyIcon={Images} style={styles.libraryButton} />
      </Touchable>
      <View style={styles.armBackground}>
        <Touchable
          label={isArmed ? 'Disarm' : 'Arm'}
          disabled={!isArmed && !controls.canArm}
          onPress={isArmed ? capture.disarmTrigger : armTrigger}
          style={[styles.armButton, controls.canArm && styles.readyButton, isArmed && styles.disarmButton]}
        >
          {!isArmed && <ArmIcon size={22} color={colors[armTextColor]} />}
          <Text variant="heading" weight="bold" color={isArmed ? 'accentText' : armTextColor}>
            {isArmed ? 'Disarm' : 'Arm'}
          </Text>
        </Touchable>
      </View>
      <Touchable
        label={SHUTTER_LABELS[shutter]}
        disabled={!controls.canPressShutter}
        onPress={shutter === 'stop' ? capture.stopCapture : () => startCapture('record')}
        style={styles.shutterRing}
      >
        <View style={styles[shutter]} />
      </Touchable>
    </View>
  );
}

const SIDE_BUTTON_SIZE_PT = 54;
const SHUTTER_DISC = { width: 42, height: 42, borderRadius: RADIUS.capsule };

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
  column: { flexDirection: 'column-reverse', alignItems: 'center', gap: 28 },
  libraryButton: {
    width: SIDE_BUTTON_SIZE_PT,
    height: SIDE_BUTTON_SIZE_PT,
    borderWidth: 2,
    borderColor: MEDIA_COLORS.white,
    backgroundColor: MEDIA_COLORS.capsule,
  },
  armButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    width: 152,
    minHeight: 60,
    borderRadius: RADIUS.capsule,
  },
  armBackground: { borderRadius: RADIUS.capsule, backgroundColor: MEDIA_COLORS.capsule },
  readyButton: { backgroundColor: colors.accent },
  disarmButton: { borderWidth: 2, borderColor: colors.accent },
  shutterRing: {
    width: SIDE_BUTTON_SIZE_PT,
    height: SIDE_BUTTON_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: MEDIA_COLORS.white,
    borderRadius: RADIUS.capsule,
    backgroundColor: MEDIA_COLORS.capsule,
  },
  record: { ...SHUTTER_DISC, backgroundColor: colors.danger },
  photo: { ...SHUTTER_DISC, backgroundColor: MEDIA_COLORS.white },
  stop: { width: 22, height: 22, borderRadius: 6, backgroundColor: colors.danger },
}));
