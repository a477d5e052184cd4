import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoteField } from '../../components/NoteField';
import type { Recording } from '../../core/library/recording';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';
import { RecordingMetadata } from './RecordingMetadata';
import { SuggestionCard } from './SuggestionCard';
import { TagChips } from './TagChips';

interface RecordingDetailsProps {
  /** Give the component the recording's id as `key`. */
  recording: Recording;
  /** For the sheet over an image, of which only the first two rows show at first. The tags then take one line. */
  isCompact?: boolean;
  onAddTag: () => void;
  onNoteFocus: () => void;
}

/** The tags, the suggested tag, the note and the metadata. */
export function RecordingDetails({ recording, isCompact, onAddTag, onNoteFocus }: RecordingDetailsProps): ReactElement {
  const { recordings } = useServices();
  return (
    <View style={isCompact ? styles.compactRows : styles.rows}>
      {/* Above the suggestion, so that the chips keep their position when a tap on one removes the suggestion. */}
      <TagChips recording={recording} isSingleLine={isCompact} onAddTag={onAddTag} />
      <SuggestionCard recordingId={recording.id} />
      <NoteField
        note={recording.note}
        onSave={(note) => recordings.setNote(recording.id, note)}
        onFocus={onNoteFocus}
      />
      <RecordingMetadata recording={recording} />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.md }, compactRows: { gap: SPACING.xs } });
