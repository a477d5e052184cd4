import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { preventLineBreaks } from '../../../core/format/preventLineBreaks';
import { Text } from '../../../components/Text';
import { getRemainingRecordingSec } from '../../../core/capture/limits/freeSpace';
import { getRecordingTime } from '../../../core/library/recording';
import { useCaptureSettings, useIsCaptureActive } from '../../../hooks/useCaptureSettings';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { useFreeSpaceBytes } from '../../../hooks/useFreeSpaceBytes';
import { useQuotaText } from '../../../hooks/useQuotaText';
import { useServices } from '../../../hooks/useServices';
import { useSessionRecordings } from '../../../hooks/useSessionRecordings';
import { describeCaptures, describeRemainingCapacity, describeSessionRecordings } from './summaryTexts';

/** Lite's count for the current mode. `null` in the full edition. */
function useModeQuotaText(): string | null {
  return useQuotaText(useCaptureSettings().mode === 'audio' ? 'audio' : 'video');
}

function Summary({ parts }: { parts: readonly (string | false | null | undefined)[] }): ReactElement {
  const { hasStopTime, stopMinuteOfDay } = useCaptureSettings();
  const formatter = useDateFormatter();
  const stopText = hasStopTime && `Stops at ${formatter.formatMinuteOfDay(stopMinuteOfDay)}`;
  return (
    <Text variant="caption" isCentered>
      {[...parts, stopText].flatMap((part) => (part ? preventLineBreaks(part) : [])).join(' · ')}
    </Text>
  );
}

/** Summarizes the stored settings in Idle, and the `activeSettings` during a manual recording. */
export function SettingsSummary(): ReactElement {
  const settings = useCaptureSettings();
  const isIdle = !useIsCaptureActive();
  const freeSpaceBytes = useFreeSpaceBytes();
  const capacityText =
    freeSpaceBytes !== null &&
    settings.mode !== 'photo' &&
    describeRemainingCapacity(getRemainingRecordingSec(freeSpaceBytes, settings));
  return (
    <Summary
      parts={[
        describeCaptures(settings),
        isIdle && (settings.autoRearm ? 'Re-arms' : 'Once'),
        useModeQuotaText() ?? capacityText,
        isIdle && settings.startDelayMinutes > 0 && `Starts after ${settings.startDelayMinutes} min`,
      ]}
    />
  );
}

/** Summarizes the saved and unsaved recordings of `sessionId`. */
export function SessionSummary({ sessionId }: { sessionId: string }): ReactElement {
  const formatter = useDateFormatter();
  const recordings = useSessionRecordings(sessionId);
  const unsavedCaptures = useStore(useServices().saveQueue.store).filter(
    ({ row }) => row.sessionId === sessionId && !recordings.some(({ id }) => id === row.id),
  );
  const [latestRecording] = recordings;
  return (
    <Summary
      parts={[
        describeSessionRecordings(recordings.length, unsavedCaptures),
        latestRecording && `Last at ${formatter.formatTime(getRecordingTime(latestRecording))}`,
        useModeQuotaText(),
      ]}
    />
  );
}
