import { useCallback, useMemo, useState } from 'react';
import type { Recording } from '../../core/library/recording';
import { useServices } from '../../hooks/useServices';

export interface Selection {
  /** `null` outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Only those that the list shows, so that no action touches a recording which a filter hides. */
  selectedRecordings: readonly Recording[];
  selectRecordings: (recordings: readonly Recording[]) => void;
  toggleRecording: (recordingId: string) => void;
  endSelection: () => void;
}

export function useSelection(listedRecordings: readonly Recording[]): Selection {
  const { haptics } = useServices().adapters;
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedRecordings = useMemo(
    () => (selectedIds ? listedRecordings.filter(({ id }) => selectedIds.has(id)) : []),
    [listedRecordings, selectedIds],
  );

  const toggleRecording = useCallback(
    (recordingId: string) => {
      haptics.playFeedback('selection');
      setSelectedIds((currentIds) => {
        const nextIds = new Set(currentIds);
        if (!nextIds.delete(recordingId)) nextIds.add(recordingId);
        return nextIds;
      });
    },
    [haptics],
  );

  return {
    selectedIds,
    selectedRecordings,
    toggleRecording,
    selectRecordings: (recordings) => setSelectedIds(new Set(recordings.map(({ id }) => id))),
    endSelection: () => setSelectedIds(null),
  };
}
