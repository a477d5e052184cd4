import Moon from 'lucide-react-native/icons/moon';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';

/** Offers Sound mode and the torch if the latest recording has `isDark`, and was made after this component mounted. */
export function DarkImageBanner({ isHidden }: { isHidden: boolean }): ReactElement | null {
  const { adapters, library } = useServices();
  const [{ mode, lightWhileRecording }, updateSettings] = useSettings();
  const [mountEpochMs] = useState(() => adapters.clock.getEpochMs());
  const [isDismissed, setIsDismissed] = useState(false);
  const recording = useStore(library.store, (state) => state.recordings[0]);

  if (isHidden || isDismissed || mode === 'audio' || lightWhileRecording) return null;
  if (!recording || recording.kind === 'audio' || !recording.isDark) return null;
  if (Date.parse(recording.createdAt) < mountEpochMs) return null;

  const soundAction = { label: 'Use Sound mode', onPress: () => updateSettings({ mode: 'audio' }) };
  const torchAction = { label: 'Use the light', onPress: () => updateSettings({ lightWhileRecording: true }) };
  return (
    <Banner
      icon={Moon}
      title={`Your last ${recording.kind} is too dark to see`}
      description="Sound mode needs no light, and works with the phone locked."
      actions={recording.camera === 'rear' ? [soundAction, torchAction] : [soundAction]}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
