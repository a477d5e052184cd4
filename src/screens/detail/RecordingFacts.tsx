import AudioLines from 'lucide-react-native/icons/audio-lines';
import Calendar from 'lucide-react-native/icons/calendar';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Timer from 'lucide-react-native/icons/timer';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { formatBytes, formatTimer, formatUtcOffset } from '../../core/format/quantities';
import { describeOrigin } from '../../core/format/recordingText';
import { getRecordingTime, type Recording } from '../../core/library/recording';
import { getDeviceTime, getLocalDayIndex } from '../../core/time/zonedTime';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';

function describeTriggerLevel(recording: Recording): string {
  const { trigger, triggerLevel, thresholdAtCapture } = recording;
  if (trigger !== 'sound') return describeOrigin(recording);
  return thresholdAtCapture === null
    ? `${triggerLevel || 'Faint'} (automatic)`
    : `${triggerLevel} (set to ${thresholdAtCapture})`;
}

export function RecordingFacts({
  recording,
  onShowMap,
}: {
  recording: Recording;
  onShowMap: () => void;
}): ReactElement {
  const formatter = useDateFormatter();
  const { durationSec, sizeBytes, peakLevel, lat, lon } = recording;
  const time = getRecordingTime(recording);
  const isFromOtherZone = time.utcOffsetMinutes !== getDeviceTime(time.epochMs).utcOffsetMinutes;
  const dateText = `${formatter.formatDate(getLocalDayIndex(time), useTodayIndex())}, ${formatter.formatTimeWithSeconds(time)}`;

  return (
    <Section>
      <Row
        icon={Calendar}
        label="Date"
        value={isFromOtherZone ? `${dateText} ${formatUtcOffset(time.utcOffsetMinutes)}` : dateText}
      />
      {durationSec === null ? (
        <Row icon={HardDrive} label="Size" value={formatBytes(sizeBytes)} />
      ) : (
        <Row icon={Timer} label="Length" value={`${formatTimer(durationSec)} · ${formatBytes(sizeBytes)}`} />
      )}
      <Row
        icon={AudioLines}
        label={recording.trigger === 'sound' ? 'Trigger level' : 'Trigger'}
        value={describeTriggerLevel(recording)}
      />
      {peakLevel !== null && <Row icon={Gauge} label="Peak level" value={String(peakLevel)} />}
      {lat === null || lon === null ? (
        <Row icon={MapPin} label="Location" value="No location" />
      ) : (
        <Row
          icon={MapPin}
          label="Location"
          value={`${lat.toFixed(3)}, ${lon.toFixed(3)}`.replace(/-/g, '−')}
          onPress={onShowMap}
        />
      )}
    </Section>
  );
}
