import { useCallback, useMemo, useState } from 'react';
import type { Action } from '../../components/Button';
import type { Recording } from '../../core/library/recording';
import { useServices } from '../../hooks/useServices';

export interface Selection {
  selectedIds: ReadonlySet<string>;
  /** Only members of `listedRecordings`, so that no action touches a recording which a filter hides. */
  selectedRecordings: readonly Recording[];
  setSelected: (recordings: readonly Recording[], isSelected: boolean) => void;
  toggleRecording: (recordingId: string) => void;
  clearSelection: () => void;
}

export function useSelection(listedRecordings: readonly Recording[], initialState: 'all' | 'none'): Selection {
  const { haptics } = useServices().adapters;
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(
    () => new Set(initialState === 'all' ? listedRecordings.map(({ id }) => id) : []),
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

  return useMemo(
    () => ({
      selectedIds,
      selectedRecordings: listedRecordings.filter(({ id }) => selectedIds.has(id)),
      toggleRecording,
      setSelected(recordings, isSelected) {
        const nextIds = new Set(selectedIds);
        for (const { id } of recordings) {
          if (isSelected) nextIds.add(id);
          else nextIds.delete(id);
        }
        setSelectedIds(nextIds);
      },
      clearSelection: () => setSelectedIds(new Set()),
    }),
    [listedRecordings, selectedIds, toggleRecording],
  );
}

/** Selects all of `recordings`, or deselects them if all are selected. */
export function createGroupSelectionAction(selection: Selection, recordings: readonly Recording[]): Action {
  const isAllSelected = recordings.every(({ id }) => selection.selectedIds.has(id));
  return {
    label: isAllSelected ? 'Deselect' : 'Select',
    onPress: () => selection.setSelected(recordings, !isAllSelected),
  };
}

/** Clears `selection`, or selects all of `listedRecordings` if it is empty. */
export function createListSelectionAction(selection: Selection, listedRecordings: readonly Recording[]): Action {
  if (selection.selectedRecordings.length > 0) return { label: 'Clear', onPress: selection.clearSelection };
  return { label: 'Select all', onPress: () => selection.setSelected(listedRecordings, true) };
}
