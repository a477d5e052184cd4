import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { formatInteger } from '../core/format/quantities';
import { MAX_NOTE_LENGTH } from '../core/library/recording';
import { startInterval } from '../core/time/timers';
import { useFeedback, type DialogOptions } from '../hooks/useFeedback';
import { useServices } from '../hooks/useServices';
import { TextField } from './TextField';

/** The longest time for which typed text is not stored. */
const NOTE_SAVE_INTERVAL_MS = 300;
/** The character count appears from this length on. */
const COUNTER_MIN_LENGTH = 1800;

const FAILURE_DIALOG: DialogOptions = {
  icon: CircleAlert,
  title: 'Your note could not be saved',
  message: 'Check that your phone has free space.',
  confirmLabel: 'Try again',
};

interface NoteFieldProps {
  /** The stored note. Give the field the `key` of the row that it belongs to. */
  note: string;
  /** Receives the text without surrounding white space. */
  onSave: (note: string) => Promise<void>;
  label?: string;
  placeholder?: string;
  onFocus?: () => void;
}

/** Saves during typing, and at once on blur, on unmount and when the app's visibility changes. */
export function NoteField({
  note,
  onSave,
  label = 'Note',
  placeholder = 'Add a note',
  onFocus,
}: NoteFieldProps): ReactElement {
  const { appVisibility, clock, logError } = useServices().adapters;
  const feedback = useFeedback();
  const [draft, setDraft] = useState<string | null>(null);
  const [failedDraft, setFailedDraft] = useState<string | null>(null);
  const text = draft ?? note;
  const isUnsaved = text.trim() !== note.trim();
  const needsSave = isUnsaved && text !== failedDraft;

  /** Resolves with false if the write fails. */
  async function saveDraft(): Promise<boolean> {
    try {
      if (isUnsaved) await onSave(text.trim());
      setFailedDraft(null);
      return true;
    } catch (error) {
      logError(`Saving a note of ${text.length} characters`, error);
      setFailedDraft(text);
      return false;
    }
  }

  /** The field may be gone when the write fails, so the failure is a dialog. */
  async function finishEditing(): Promise<void> {
    while (!(await saveDraft())) {
      if (!(await feedback.showDialog(FAILURE_DIALOG))) return;
    }
    setDraft((latestDraft) => (latestDraft === text ? null : latestDraft));
  }

  const saveLatestDraft = useEffectEvent(() => void saveDraft());
  const handleUnmount = useEffectEvent(() => void finishEditing());
  useEffect(() => {
    if (needsSave) return startInterval(clock, NOTE_SAVE_INTERVAL_MS, () => saveLatestDraft());
  }, [clock, needsSave]);
  useEffect(() => appVisibility.subscribe(() => saveLatestDraft()), [appVisibility]);
  useEffect(() => () => handleUnmount(), []);

  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={placeholder}
      multiline
      scrollEnabled={false}
      maxLength={MAX_NOTE_LENGTH}
      value={text}
      onChangeText={setDraft}
      onFocus={onFocus}
      onBlur={() => void finishEditing()}
      error={isUnsaved && failedDraft !== null ? 'Not saved. Check that your phone has free space.' : undefined}
      hint={
        text.length >= COUNTER_MIN_LENGTH
          ? `${formatInteger(text.length)} of ${formatInteger(MAX_NOTE_LENGTH)} characters`
          : undefined
      }
    />
  );
}
