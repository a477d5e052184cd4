import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import History from 'lucide-react-native/icons/history';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { Row, SwitchRow } from '../../components/Row';
import { Section } from '../../components/Section';
import { formatBytes, formatDuration } from '../../core/format/quantities';
import { PRE_ROLL_SEC_OPTIONS } from '../../core/settings/settings';
import { usePermission } from '../../hooks/usePermission';
import { useSettings } from '../../hooks/useSettings';
import { VIDEO_BITS_PER_SEC } from '../../ports/camera';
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
  return (
    <Section
      title="Recording"
      footnote="Each recording includes the sound that started it. Without video before the sound, its first seconds show a still picture."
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
        description="Uses more battery."
        isOn={settings.preRollVideo}
        onChange={(preRollVideo) => updateSettings({ preRollVideo })}
      />
    </Section>
  );
}

export function CameraSection(): ReactElement {
  const [settings, updateSettings] = useSettings();
  const { isGranted, grantAction } = usePermission('location');
  return (
    <Section title="Camera">
      <ChoiceRow
        icon={Camera}
        label="Default camera"
        options={CAMERA_OPTIONS}
        value={settings.camera}
        onChange={(camera) => updateSettings({ camera })}
      />
      <ChoiceRow
        icon={Sparkles}
        label="Video quality"
        options={QUALITY_OPTIONS}
        value={settings.videoQuality}
        onChange={(videoQuality) => updateSettings({ videoQuality })}
      />
      <SwitchRow
        icon={Zap}
        label="Flash signal"
        isOn={settings.flashSignal}
        onChange={(flashSignal) => updateSettings({ flashSignal })}
      />
      <SwitchRow
        icon={MapPin}
        label="Save location"
        isOn={settings.saveLocation}
        onChange={(saveLocation) => updateSettings({ saveLocation })}
      />
      {settings.saveLocation && !isGranted && (
        <Row icon={MapPinOff} description="Location access is off, so none is saved." {...grantAction} />
      )}
    </Section>
  );
}
