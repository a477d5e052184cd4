import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { MAX_INCIDENT_TEXT_LENGTH } from '../../core/sessions/incident';
import type { IncidentKey } from '../../core/sessions/incidentService';
import { listRecentAnswers, type AnswerField } from '../../core/sessions/recentAnswers';
import { useFeedback } from '../../hooks/useFeedback';
import { useAllSessions } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import { ChipField } from './ChipField';

const MAX_RECENT_ANSWER_COUNT = 4;

const QUESTIONS = {
  room: {
    label: 'Where you heard it',
    title: 'Room',
    otherLabel: 'Other room',
    defaultAnswers: ['Bedroom', 'Living room'],
  },
  effect: {
    label: 'How it affected you',
    title: 'Effect',
    otherLabel: 'Other effect',
    defaultAnswers: ['Woke me up', 'Could not sleep', 'Could not concentrate'],
  },
};

interface AnswerChipsProps {
  incidentKey: IncidentKey;
  field: AnswerField;
  /** The stored answer. Empty if there is none. */
  answer: string;
}

/** Recent answers as chips, and a sheet for typing another. A tap on the selected chip clears the answer. */
export function AnswerChips({ incidentKey, field, answer }: AnswerChipsProps): ReactElement {
  const { incidents } = useServices();
  const feedback = useFeedback();
  const sessions = useAllSessions();
  const { label, title, otherLabel, defaultAnswers } = QUESTIONS[field];
  // The list only grows, so that a tap neither reorders nor removes the chips under the finger.
  const [offeredAnswers, setOfferedAnswers] = useState(() => [
    ...listRecentAnswers(sessions, field, defaultAnswers).slice(0, MAX_RECENT_ANSWER_COUNT),
    answer,
  ]);
  /** `null` while the sheet is closed. */
  const [draft, setDraft] = useState<string | null>(null);
  const chipLabels = [...new Set([...offeredAnswers, answer])].filter((text) => text !== '');

  function saveAnswer(text: string): void {
    const edit = incidents.editIncidents([incidentKey], { [field]: text }).then(() => {
      setOfferedAnswers((answers) => [...answers, text.trim()]);
      setDraft(null);
    });
    feedback.reportFailure(edit, 'Your answer could not be saved. Try again.');
  }

  return (
    <ChipField label={label}>
      {chipLabels.map((text) => (
        <Chip
          key={text}
          label={text}
          isSelected={text === answer}
          onPress={() => saveAnswer(text === answer ? '' : text)}
        />
      ))}
      <Chip icon={PenLine} label={otherLabel} onPress={() => setDraft(answer)} />
      {draft !== null && (
        <Sheet
          title={title}
          confirmAction={{ label: 'Save', onPress: () => saveAnswer(draft) }}
          hasUnsavedInput={draft !== answer}
          onClose={() => setDraft(null)}
        >
          <TextField
            label={label}
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={() => saveAnswer(draft)}
            maxLength={MAX_INCIDENT_TEXT_LENGTH}
            hint={`${draft.length} of ${MAX_INCIDENT_TEXT_LENGTH} characters`}
            returnKeyType="done"
            autoFocus
            selectTextOnFocus
          />
        </Sheet>
      )}
    </ChipField>
  );
}
