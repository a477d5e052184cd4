import Moon from 'lucide-react-native/icons/moon';
import SettingsIcon from 'lucide-react-native/icons/settings';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../../components/IconButton';
import { MicrophoneProblem, useHasMicrophone } from '../../components/MicrophoneProblem';
import { applyEditionLimits } from '../../core/edition';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useServices } from '../../hooks/useServices';
import { COLORS } from '../../theme/tokens';
import { CameraProblem } from './CameraProblem';
import { CaptureLayout } from './CaptureLayout';
import { CaptureNotice } from './CaptureNotice';
import { getControlStates } from './controlStates';
import { CountdownDigit } from './CountdownDigit';
import { LevelMeter } from './LevelMeter';
import { MainButtons } from './MainButtons';
import { ModeToggle } from './ModeToggle';
import { RecordingMeter } from './RecordingMeter';
import { StatusChip } from './StatusChip';
import { SessionSummary, SettingsSummary } from './SummaryLine';
import { useCaptureActions } from './useCaptureActions';

export function CaptureControls(): ReactElement {
  const { capture, screenDimmer, permissionService, settings, editionLimits } = useServices();
  const { openScreen, confirmLeaving } = useCaptureActions();
  const isLandscape = useIsLandscape();
  const state = useStore(capture.store);
  const isDimmed = useStore(screenDimmer.isDimmed);
  const permissions = useStore(permissionService.store);
  const mode = useStore(settings.store, (currentSettings) => applyEditionLimits(currentSettings, editionLimits).mode);
  const hasCameraFailed = useStore(capture.cameraStatus, (status) => status === 'failed');
  const hasCamera = mode === 'audio' || (permissions.camera === 'granted' && !hasCameraFailed);
  const hasMicrophone = useHasMicrophone();
  const controls = getControlStates(state, mode, { hasCamera, hasMicrophone });

  function handleBack(): void {
    screenDimmer.wakeScreen();
    if (!isDimmed) void confirmLeaving().then((isConfirmed) => isConfirmed && capture.disarmTrigger());
  }
  useAndroidBack(controls.isArmed ? handleBack : null);

  function renderMeter(): ReactElement {
    if (!hasMicrophone) return <MicrophoneProblem hasAction={controls.isIdle} />;
    if (controls.isRecordingVideo) return <RecordingMeter state={state} />;
    return <LevelMeter onCalibrate={controls.isIdle ? () => openScreen('Calibrate') : undefined} />;
  }

  return (
    <>
      {controls.isRecordingVideo && <View style={styles.recordingFrame} />}
      <CaptureLayout
        isLandscape={isLandscape}
        leadingButton={
          controls.isIdle ? (
            <IconButton isOverMedia icon={SettingsIcon} label="Settings" onPress={() => openScreen('Settings')} />
          ) : (
            controls.isArmed && (
              <IconButton isOverMedia icon={Moon} label="Dim the screen" onPress={screenDimmer.dimScreen} />
            )
          )
        }
        flipButton={
          controls.canFlip && (
            <IconButton isOverMedia icon={SwitchCamera} label="Flip camera" onPress={capture.flipCamera} />
          )
        }
        status={<StatusChip />}
        center={
          hasCamera ? (
            state.phase === 'countdown' && <CountdownDigit remainingSec={state.countdownRemainingSec} />
          ) : (
            <CameraProblem />
          )
        }
        notice={<CaptureNotice isIdle={controls.isIdle} canArm={controls.canArm} />}
        meter={hasCamera && !isDimmed && renderMeter()}
        modeToggle={controls.isIdle && hasCamera && <ModeToggle mode={mode} />}
        mainButtons={<MainButtons controls={controls} isLandscape={isLandscape} />}
        summary={
          state.sessionId === null ? <SettingsSummary mode={mode} /> : <SessionSummary sessionId={state.sessionId} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  recordingFrame: { ...StyleSheet.absoluteFill, borderWidth: 3, borderColor: COLORS.dark.danger },
});
