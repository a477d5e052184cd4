import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Row, SwitchRow } from '../../components/Row';
import { formatDuration } from '../../core/format/quantities';
import { COOLDOWN_SEC_RANGE, COUNTDOWN_SEC_OPTIONS } from '../../core/settings/settings';
import { useSettings } from '../../hooks/useSettings';
import { useAppNavigation } from '../../navigation/routes';
import { CaptureSection } from './CaptureSection';
import { NumberPicker } from './NumberPicker';
import { ChoiceRow, SheetRow } from './SheetRow';

const COUNTDOWN_OPTIONS = COUNTDOWN_SEC_OPTIONS.map((value) => ({
  value,
  label: value === 0 ? 'Off' : formatDuration(value),
}));

export function TriggerSection(): ReactElement {
  const navigation = useAppNavigation();
  const [settings, updateSettings] = useSettings();
  return (
    <CaptureSection title="Trigger">
      <Row
        icon={AudioLines}
        label="Trigger level"
        value={settings.triggerMode === 'level' ? String(settings.threshold) : 'Automatic'}
        onPress={() => navigation.navigate('Calibrate')}
      />
      <ChoiceRow
        icon={Timer}
        label="Countdown"
        footnote="Time to step away after you tap Arm or Record."
        options={COUNTDOWN_OPTIONS}
        value={settings.countdownSec}
        onChange={(countdownSec) => updateSettings({ countdownSec })}
      />
      <SwitchRow
        icon={Bell}
        label="Countdown beeps"
        isOn={settings.countdownBeep}
        onChange={(countdownBeep) => updateSettings({ countdownBeep })}
      />
      <SwitchRow
        icon={Repeat}
        label="Re-arm automatically"
        isOn={settings.autoRearm}
        onChange={(autoRearm) => updateSettings({ autoRearm })}
      />
      {settings.autoRearm && (
        <SheetRow icon={Hourglass} label="Wait before re-arming" valueText={formatDuration(settings.rearmCooldownSec)}>
          <NumberPicker
            label="Wait"
            footnote="A sound in the last 5 s of the wait is still recorded. Earlier ones count only in the report."
            range={COOLDOWN_SEC_RANGE}
            presets={[0, 3, 10, 30, 60]}
            formatValue={formatDuration}
            value={settings.rearmCooldownSec}
            onChange={(rearmCooldownSec) => updateSettings({ rearmCooldownSec })}
          />
        </SheetRow>
      )}
    </CaptureSection>
  );
}
