import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { getRemainingRecordingSec } from '../../core/capture/limits/freeSpace';
import { formatCount, formatDuration } from '../../core/format/quantities';
import { getRecordingTime, type RecordingKind } from '../../core/library/recording';
import type { Settings } from '../../core/settings/settings';
import { startInterval } from '../../core/time/timers';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { useQuotaText } from '../../hooks/useQuotaText';
import { useSessionRecordings } from '../../hooks/useSessionRecordings';

const FREE_SPACE_INTERVAL_MS = 5000;

function useFreeSpaceBytes(): number | null {
  const { clock, files, logError } = useServices().adapters;
  const [freeSpaceBytes, setFreeSpaceBytes] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      function readFreeSpace(): void {
        files.getFreeSpaceBytes().then(setFreeSpaceBytes, (error: unknown) => logError('Reading free space', error));
      }
      readFreeSpace();
      return startInterval(clock, FREE_SPACE_INTERVAL_MS, readFreeSpace);
    }, [clock, files, logError]),
  );
  return freeSpaceBytes;
}

function describeRemainingCapacity(remainingSec: number): string {
  if (remainingSec < 1) return 'No room left';
  const unitSec = remainingSec >= 3600 ? 3600 : remainingSec >= 60 ? 60 : 1;
  return `Room for ${formatDuration(Math.floor(remainingSec / unitSec) * unitSec)}`;
}

function describeCaptures(settings: Settings, mode: RecordingKind): string {
  if (mode === 'photo') return 'Photos';
  return { fixed: `${formatDuration(settings.lengthSec)} clips`, untilQuiet: 'Until quiet', continuous: 'Continuous' }[
    settings.lengthMode
  ];
}

function Summary({ parts }: { parts: readonly (string | false | null | undefined)[] }): ReactElement {
  const { hasStopTime, stopMinuteOfDay } = useStore(useServices().settings.store);
  const formatter = useDateFormatter();
  const stopText = hasStopTime && `Stops at ${formatter.formatMinuteOfDay(stopMinuteOfDay)}`;
  return (
    <Text variant="caption" isCentered>
      {[...parts, stopText].filter(Boolean).join(' · ')}
    </Text>
  );
}

/** What arming would do. */
export function SettingsSummary({ mode }: { mode: RecordingKind }): ReactElement {
  const settings = useStore(useServices().settings.store);
  const freeSpaceBytes = useFreeSpaceBytes();
  const capacityText =
    freeSpaceBytes !== null &&
    mode === 'video' &&
    describeRemainingCapacity(getRemainingRecordingSec(freeSpaceBytes, settings));
  return (
    <Summary
      parts={[
        describeCaptures(settings, mode),
        settings.autoRearm ? 'Re-arms' : 'Once',
        useQuotaText('video') ?? capacityText,
        settings.startDelayMinutes > 0 && `Starts after ${settings.startDelayMinutes} min`,
      ]}
    />
  );
}

/** What the running session has caught. */
export function SessionSummary({ sessionId }: { sessionId: string }): ReactElement {
  const formatter = useDateFormatter();
  const recordings = useSessionRecordings(sessionId);
  const [latestRecording] = recordings;
  return (
    <Summary
      parts={[
        latestRecording ? formatCount(recordings.length, 'recording') : 'Nothing saved yet',
        latestRecording && `Last at ${formatter.formatTime(getRecordingTime(latestRecording))}`,
        useQuotaText('video'),
      ]}
    />
  );
}
