import { useIsFocused } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { hasBriefCrossing } from '../../../core/audio/calibration';
import { useCaptureSettings } from '../../../hooks/useCaptureSettings';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { useCaptureActions } from '../useCaptureActions';

/** Offers Automatic while the recent readings hold a sound that crossed the fixed level without firing. */
export function BriefSoundBanner({ isHidden }: { isHidden: boolean }): ReactElement | null {
  const { capture } = useServices();
  const { startCapture } = useCaptureActions();
  const [, updateSettings] = useSettings();
  const { triggerMode, threshold } = useCaptureSettings();
  const [isDismissed, setIsDismissed] = useState(false);
  const phase = useStore(capture.store, (state) => state.phase);
  const canShow = useIsFocused() && !isHidden && !isDismissed;
  const isEnabled = canShow && triggerMode === 'level' && (phase === 'idle' || phase === 'armed');
  const isShown = useStore(capture.recentReadings, (readings) => isEnabled && hasBriefCrossing(readings, threshold));

  function selectAutomatic(): void {
    updateSettings({ triggerMode: 'adaptive' });
    if (phase === 'idle') return;
    // A session keeps the trigger that it began with.
    capture.disarmTrigger();
    startCapture('arm');
  }

  if (!isShown) return null;
  return (
    <Banner
      icon={Zap}
      title="That sound was too brief to record"
      description="A fixed level needs a fifth of a second. Automatic also catches knocks and claps."
      actions={[{ label: phase === 'idle' ? 'Use Automatic' : 'Re-arm with Automatic', onPress: selectAutomatic }]}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
