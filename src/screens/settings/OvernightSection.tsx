import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BedDouble from 'lucide-react-native/icons/bed-double';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { DateTimeRow } from '../../components/DateTimeRow';
import { Row, SwitchRow } from '../../components/Row';
import { Section } from '../../components/Section';
import { DIM_DELAY_SEC } from '../../core/capture/devices/screenDimmer';
import { START_DELAY_MINUTES_RANGE } from '../../core/settings/settings';
import { MINUTE_MS } from '../../core/time/units';
import { getMinuteOfDay } from '../../core/time/zonedTime';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { usePermission } from '../../hooks/usePermission';
import { useSettings } from '../../hooks/useSettings';
import { CaptureSection } from './CaptureSection';
import { NumberPicker } from './NumberPicker';
import { SheetRow } from './SheetRow';

function formatDelay(minutes: number): string {
  return minutes === 0 ? 'Off' : `${minutes} min`;
}

export function OvernightSection(): ReactElement {
  const formatter = useDateFormatter();
  const [{ startDelayMinutes, hasStopTime, stopMinuteOfDay, dimScreen, mode }, updateSettings] = useSettings();
  const notifications = usePermission('notifications');
  const stopTimeText = hasStopTime ? formatter.formatMinuteOfDay(stopMinuteOfDay) : 'Off';

  return (
    <CaptureSection
      title="Overnight"
      footnote="Plug in a charger. Sound mode keeps listening with the phone locked. For Video and Photo, leave the app open."
    >
      <SheetRow icon={BedDouble} label="Start delay" valueText={formatDelay(startDelayMinutes)}>
        <NumberPicker
          label="Delay"
          footnote="Time to leave the room or fall asleep after you tap Arm. It replaces the countdown, so nothing beeps."
          range={START_DELAY_MINUTES_RANGE}
          presets={[0, 10, 30, 60]}
          formatValue={formatDelay}
          value={startDelayMinutes}
          onChange={(value) => updateSettings({ startDelayMinutes: value })}
        />
      </SheetRow>
      <SheetRow icon={AlarmClock} label="Stop time" valueText={stopTimeText}>
        <Section footnote="The trigger disarms by itself, so your morning is not recorded.">
          <SwitchRow
            label="Stop at a set time"
            isOn={hasStopTime}
            onChange={(isOn) => updateSettings({ hasStopTime: isOn })}
          />
          {hasStopTime && (
            <DateTimeRow
              mode="time"
              label="Time"
              wallClockMs={stopMinuteOfDay * MINUTE_MS}
              valueLabel={stopTimeText}
              onChange={(wallClockMs) => updateSettings({ stopMinuteOfDay: getMinuteOfDay(wallClockMs) })}
            />
          )}
        </Section>
      </SheetRow>
      <SwitchRow
        icon={Moon}
        label="Dim the screen"
        description={`After ${DIM_DELAY_SEC} s armed without a touch, in Video and Photo.`}
        isOn={dimScreen}
        onChange={(value) => updateSettings({ dimScreen: value })}
      />
      {mode === 'audio' && !notifications.isGranted && (
        <Row
          icon={BellOff}
          label="Notifications are off"
          description="Nothing tells you if listening stops. Tap to allow them."
          onPress={notifications.grantAction.onPress}
        />
      )}
    </CaptureSection>
  );
}
