import Moon from 'lucide-react-native/icons/moon';
import SettingsIcon from 'lucide-react-native/icons/settings';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { useHasMicrophone } from '../../components/MicrophoneProblem';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useCaptureSettings } from '../../hooks/useCaptureSettings';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { usePermission } from '../../hooks/usePermission';
import { useServices } from '../../hooks/useServices';
import { COLORS } from '../../theme/tokens';
import { CameraProblem } from './CameraProblem';
import { CaptureLayout } from './CaptureLayout';
import { ChipRow } from './ChipRow';
import { getControlStates, type DeviceStates } from './controlStates';
import { CountdownDigit } from './CountdownDigit';
import { MainButtons } from './MainButtons';
import { LevelMeter } from './meter/LevelMeter';
import { RecordingMeter } from './meter/RecordingMeter';
import { ModeToggle } from './ModeToggle';
import { CaptureNotices } from './notices/CaptureNotices';
import { SoundView } from './sound/SoundView';
import { TonightCard } from './sound/TonightCard';
import { StatusChip } from './status/StatusChip';
import { SessionSummary, SettingsSummary } from './status/SummaryLine';
import { useCaptureActions } from './useCaptureActions';

/** No API gives a display's corner radius. An outline is whole on every display whose radius is at most its own. */
const OUTLINE_RADIUS_PT = 62;

function useDeviceStates(): DeviceStates {
  const hasCameraFailed = useStore(useServices().capture.cameraStatus, (status) => status === 'failed');
  const { isGranted } = usePermission('camera');
  return {
    camera: !isGranted ? 'denied' : hasCameraFailed ? 'failed' : 'available',
    hasMicrophone: useHasMicrophone(),
  };
}

/** Renders on a change of state, never on a reading. */
export function CaptureControls(): ReactElement {
  const { capture, screenDimmer } = useServices();
  const { openScreen, confirmLeaving } = useCaptureActions();
  const isLandscape = useIsLandscape();
  const state = useStore(capture.store);
  const isDimmed = useStore(screenDimmer.isDimmed);
  const { mode } = useCaptureSettings();
  const controls = getControlStates(state, mode, useDeviceStates());

  function handleBack(): void {
    screenDimmer.wakeScreen();
    if (!isDimmed) void confirmLeaving().then((isConfirmed) => isConfirmed && capture.disarmTrigger());
  }
  // A Sound session goes on when Back leaves the app.
  useAndroidBack(isDimmed || (controls.isArmed && mode !== 'audio') ? handleBack : null);

  function renderCenter(): ReactNode {
    if (controls.center === 'countdown') return <CountdownDigit remainingSec={state.countdownRemainingSec} />;
    if (controls.center === 'cameraProblem') return <CameraProblem />;
    return controls.center === 'sound' && !isDimmed && <SoundView state={state} />;
  }

  function renderCard(): ReactNode {
    if (controls.card === 'recordingMeter') return <RecordingMeter state={state} />;
    if (controls.card === 'levelMeter') {
      return <LevelMeter onCalibrate={controls.isIdle ? () => openScreen('Calibrate') : undefined} />;
    }
    return controls.card === 'tonight' && state.sessionId !== null && <TonightCard sessionId={state.sessionId} />;
  }

  const settingsButton = controls.canOpenSettings && (
    <IconButton isOverMedia icon={SettingsIcon} label="Settings" onPress={() => openScreen('Settings')} />
  );
  const dimButton = controls.isArmed && (
    <IconButton isOverMedia icon={Moon} label="Dim the screen" onPress={screenDimmer.dimScreen} />
  );
  const flipButton = controls.canFlip && (
    <IconButton isOverMedia icon={SwitchCamera} label="Flip camera" onPress={capture.flipCamera} />
  );

  return (
    <>
      {controls.isRecording && <View style={styles.recordingOutline} />}
      <CaptureLayout
        isLandscape={isLandscape}
        leadingButton={settingsButton || dimButton}
        trailingButton={mode === 'audio' ? dimButton : flipButton}
        status={<StatusChip />}
        center={renderCenter()}
        notices={<CaptureNotices controls={controls} />}
        chips={<ChipRow controls={controls} />}
        card={!isDimmed && renderCard()}
        modeToggle={controls.isIdle && <ModeToggle mode={mode} />}
        mainButtons={<MainButtons controls={controls} isLandscape={isLandscape} />}
        summary={state.sessionId === null ? <SettingsSummary /> : <SessionSummary sessionId={state.sessionId} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  recordingOutline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 3,
    borderRadius: OUTLINE_RADIUS_PT,
    borderCurve: 'continuous',
    borderColor: COLORS.dark.danger,
  },
});
