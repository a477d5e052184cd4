import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useFeedback, type DialogOptions } from '../../hooks/useFeedback';
import { TextField } from '../../components/TextField';
import { formatInteger } from '../../core/format/quantities';
import { MAX_NOTE_LENGTH, type Recording } from '../../core/library/recording';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';

/** The character count appears from this length on. */
const COUNTER_MIN_LENGTH = 1800;

const FAILURE_DIALOG: DialogOptions = {
  icon: CircleAlert,
  title: 'Your note could not be saved',
  message: 'Check that your phone has free space.',
  confirmLabel: 'Try again',
};

/** Saves when the field or the screen loses focus, when the app goes to the background, and when it unmounts. */
export function NoteField({ recording }: { recording: Recording }): ReactElement {
  const { adapters, recordings } = useServices();
  const navigation = useAppNavigation();
  const feedback = useFeedback();
  const [unsavedNote, setUnsavedNote] = useState<string | null>(null);
  const note = unsavedNote ?? recording.note;

  async function saveNote(): Promise<void> {
    if (unsavedNote === null) return;
    try {
      await recordings.setNote(recording.id, unsavedNote);
      setUnsavedNote((currentNote) => (currentNote === unsavedNote ? null : currentNote));
    } catch (error) {
      adapters.logError(`Saving the note of ${recording.id}`, error);
      if (await feedback.showDialog(FAILURE_DIALOG)) await saveNote();
    }
  }

  const saveLatestNote = useEffectEvent(() => void saveNote());
  useEffect(() => {
    const unsubscribe = adapters.appVisibility.subscribe(() => saveLatestNote());
    return () => {
      unsubscribe();
      saveLatestNote();
    };
  }, [adapters]);

  useEffect(() => navigation.addListener('blur', () => saveLatestNote()), [navigation]);

  return (
    <TextField
      label="Note"
      isLabelHidden
      placeholder="Add a note"
      multiline
      scrollEnabled={false}
      maxLength={MAX_NOTE_LENGTH}
      value={note}
      onChangeText={setUnsavedNote}
      onBlur={() => void saveNote()}
      hint={
        note.length >= COUNTER_MIN_LENGTH
          ? `${formatInteger(note.length)} of ${formatInteger(MAX_NOTE_LENGTH)} characters`
          : undefined
      }
    />
  );
}
