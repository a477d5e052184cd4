import type { ReactElement } from 'react';
import { RecordingIncidentRow } from '../../components/incidents/RecordingIncidentRow';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { formatBytes, formatDb, formatTimer, formatUtcOffset } from '../../core/format/quantities';
import { describeOrigin } from '../../core/format/recordingText';
import { describeTrigger } from '../../core/format/sessionText';
import { getRecordingTime, hasLocation, type Recording } from '../../core/library/recording';
import { getDeviceTime, getLocalDayIndex } from '../../core/time/zonedTime';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useAppNavigation } from '../../navigation/routes';

function describeRecordingTrigger(recording: Recording): string {
  const { trigger, triggerLevel, thresholdAtCapture, sensitivityAtCapture } = recording;
  if (trigger !== 'sound') return describeOrigin(recording);
  if (thresholdAtCapture !== null) return `${triggerLevel} (set to ${thresholdAtCapture})`;
  // The adaptive trigger's scale is the dB of "Loudest", so `triggerLevel` is left out.
  return sensitivityAtCapture ? describeTrigger({ mode: 'adaptive', sensitivity: sensitivityAtCapture }) : 'Automatic';
}

/** A row from storage format 1 has a level and no decibels. */
function describeLoudest({ peakAboveBackgroundDb, peakLevel }: Recording): string | null {
  if (peakAboveBackgroundDb !== null) return `${formatDb(peakAboveBackgroundDb)} above the background`;
  return peakLevel === null ? null : `Level ${peakLevel}`;
}

export function RecordingMetadata({ recording }: { recording: Recording }): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const { id, trigger, durationSec, sizeBytes } = recording;
  const peakText = describeLoudest(recording);
  const time = getRecordingTime(recording);
  const isFromOtherZone = time.utcOffsetMinutes !== getDeviceTime(time.epochMs).utcOffsetMinutes;
  const dateText = `${formatter.formatDate(getLocalDayIndex(time), useTodayIndex())}, ${formatter.formatTimeWithSeconds(time)}`;

  return (
    <Section>
      {peakText !== null && <Row label="Loudest" value={peakText} />}
      {durationSec === null ? (
        <Row label="Size" value={formatBytes(sizeBytes)} />
      ) : (
        <Row label="Length" value={`${formatTimer(durationSec)} · ${formatBytes(sizeBytes)}`} />
      )}
      <Row label="Date" value={isFromOtherZone ? `${dateText} ${formatUtcOffset(time.utcOffsetMinutes)}` : dateText} />
      <Row label={trigger === 'sound' ? 'Trigger level' : 'Trigger'} value={describeRecordingTrigger(recording)} />
      {hasLocation(recording) ? (
        <Row
          label="Location"
          value={`${recording.lat.toFixed(3)}, ${recording.lon.toFixed(3)}`.replace(/-/g, '−')}
          onPress={() => navigation.push('Map', { recordingIds: [id] })}
        />
      ) : (
        <Row label="Location" value="No location" />
      )}
      <RecordingIncidentRow recording={recording} />
    </Section>
  );
}
