import Aperture from 'lucide-react-native/icons/aperture';
import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import Flashlight from 'lucide-react-native/icons/flashlight';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { Row, SwitchRow } from '../../components/Row';
import { formatBytes, formatDuration } from '../../core/format/quantities';
import { PRE_ROLL_SEC_OPTIONS } from '../../core/settings/settings';
import { usePermission } from '../../hooks/usePermission';
import { useSettings } from '../../hooks/useSettings';
import { VIDEO_BITS_PER_SEC } from '../../ports/camera';
import { CaptureSection } from './CaptureSection';
import { LengthRow } from './LengthRow';
import { ChoiceRow } from './SheetRow';

const PRE_ROLL_OPTIONS = PRE_ROLL_SEC_OPTIONS.map((value) => ({ value, label: formatDuration(value) }));
const QUALITY_OPTIONS = (['720p', '1080p'] as const).map((value) => ({
  value,
  label: value,
  description: `About ${formatBytes((VIDEO_BITS_PER_SEC[value] / 8) * 60)} a minute`,
}));
const CAMERA_OPTIONS = [
  { value: 'rear', label: 'Rear' },
  { value: 'front', label: 'Front' },
] as const;

export function RecordingSection(): ReactElement {
  const [settings, updateSettings] = useSettings();
  const { isGranted, grantAction } = usePermission('location');
  return (
    <CaptureSection
      title="Recording"
      footnote="Each recording includes the sound that started it. Without video before the sound, a video’s first seconds show a still picture."
    >
      <LengthRow />
      <ChoiceRow
        icon={History}
        label="Before the sound"
        footnote="How far each recording reaches back before the sound that started it."
        options={PRE_ROLL_OPTIONS}
        value={settings.preRollSec}
        onChange={(preRollSec) => updateSettings({ preRollSec })}
      />
      <SwitchRow
        icon={Film}
        label="Video before the sound"
        description="In Video mode. Uses more battery."
        isOn={settings.preRollVideo}
        onChange={(preRollVideo) => updateSettings({ preRollVideo })}
      />
      <SwitchRow
        icon={MapPin}
        label="Save location"
        isOn={settings.saveLocation}
        onChange={(saveLocation) => updateSettings({ saveLocation })}
      />
      {settings.saveLocation && !isGranted && (
        <Row
          icon={MapPinOff}
          label="Location access is off"
          description="None is saved. Tap to allow it."
          onPress={grantAction.onPress}
        />
      )}
    </CaptureSection>
  );
}

export function CameraSection(): ReactElement {
  const [settings, updateSettings] = useSettings();
  return (
    <CaptureSection title="Camera" footnote="For Video and Photo. Sound mode does not use the camera.">
      <ChoiceRow
        icon={Camera}
        label="Default camera"
        options={CAMERA_OPTIONS}
        value={settings.camera}
        onChange={(camera) => updateSettings({ camera })}
      />
      <ChoiceRow
        icon={Aperture}
        label="Video quality"
        options={QUALITY_OPTIONS}
        value={settings.videoQuality}
        onChange={(videoQuality) => updateSettings({ videoQuality })}
      />
      <SwitchRow
        icon={Zap}
        label="Flash signal"
        description="One blink at the start. Needs the rear camera."
        isOn={settings.flashSignal}
        onChange={(flashSignal) => updateSettings({ flashSignal })}
      />
      <SwitchRow
        icon={Flashlight}
        label="Light while recording"
        description="For a picture in the dark. Needs the rear camera."
        isOn={settings.lightWhileRecording}
        onChange={(lightWhileRecording) => updateSettings({ lightWhileRecording })}
      />
    </CaptureSection>
  );
}
