import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/Screen';
import { useRecordingActions } from '../../components/useRecordingActions';
import { formatBytes, formatCount } from '../../core/format/quantities';
import { describeLength } from '../../core/format/recordingText';
import { listCleanupCandidates } from '../../core/library/storageUsage';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { createListSelectionAction, useSelection } from '../library/useSelection';
import { OpenButton } from './OpenButton';
import { ReviewList } from './ReviewList';

/** A recording that gets a tag or a note in Detail leaves this list, and with it the selection. */
export function CleanupScreen({ route }: ScreenProps<'Cleanup'>): ReactElement {
  const { minAgeDays } = route.params;
  const { adapters, library } = useServices();
  const allRecordings = useStore(library.store, (state) => state.recordings);
  const recordings = useMemo(
    () => listCleanupCandidates(allRecordings, minAgeDays, adapters.clock.getEpochMs()),
    [allRecordings, minAgeDays, adapters],
  );
  const sections = useMemo(() => [{ recordings }], [recordings]);
  const selection = useSelection(recordings, 'all');
  const { selectedRecordings } = selection;
  const deleteAction = useRecordingActions(selectedRecordings, { promptsForExclusion: false }).delete;

  useGoBackWhen(recordings.length === 0);

  return (
    <View style={styles.screen}>
      <ReviewList
        title={`Older than ${minAgeDays} days`}
        subtitle="These have no tag or note. Untick any that you want to keep."
        sections={sections}
        selection={selection}
        headerAction={createListSelectionAction(selection, recordings)}
        renderLeading={(recording) => <OpenButton recording={recording} listedRecordings={recordings} />}
        describeRecording={(recording) => `${describeLength(recording)} · ${formatBytes(recording.sizeBytes)}`}
      />
      <ScreenFooter>
        <Button
          variant="danger"
          icon={Trash}
          label={deleteAction.isDisabled ? 'Delete' : `Delete ${formatCount(selectedRecordings.length, 'recording')}`}
          isDisabled={deleteAction.isDisabled}
          onPress={deleteAction.onPress}
        />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
