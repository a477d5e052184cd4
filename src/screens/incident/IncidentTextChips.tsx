import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { MAX_INCIDENT_TEXT_LENGTH } from '../../core/sessions/incident';
import type { IncidentKey } from '../../core/sessions/incidentService';
import { listRecentFieldValues, type IncidentTextField } from '../../core/sessions/recentFieldValues';
import { useFeedback } from '../../hooks/useFeedback';
import { useAllSessions } from '../../hooks/useReports';
import { useServices } from '../../hooks/useServices';
import { ChipField } from './ChipField';

const MAX_RECENT_VALUE_COUNT = 4;

const FIELD_TEXTS = {
  room: {
    label: 'Where you heard it',
    title: 'Room',
    otherLabel: 'Other room',
    defaultValues: ['Bedroom', 'Living room'],
  },
  effect: {
    label: 'How it affected you',
    title: 'Effect',
    otherLabel: 'Other effect',
    defaultValues: ['Woke me up', 'Could not sleep', 'Could not concentrate'],
  },
};

interface IncidentTextChipsProps {
  incidentKey: IncidentKey;
  field: IncidentTextField;
  /** The stored value of `field`. Empty if there is none. */
  value: string;
}

/** Recent values of `field` as chips, and a sheet for typing another. A tap on the selected chip clears `value`. */
export function IncidentTextChips({ incidentKey, field, value }: IncidentTextChipsProps): ReactElement {
  const { incidents } = useServices();
  const feedback = useFeedback();
  const sessions = useAllSessions();
  const { label, title, otherLabel, defaultValues } = FIELD_TEXTS[field];
  // The list only grows, so that a tap neither reorders nor removes a chip.
  const [suggestedValues, setSuggestedValues] = useState(() => [
    ...listRecentFieldValues(sessions, field, defaultValues).slice(0, MAX_RECENT_VALUE_COUNT),
    value,
  ]);
  /** `null` while the sheet is closed. */
  const [draft, setDraft] = useState<string | null>(null);
  const chipLabels = [...new Set([...suggestedValues, value])].filter((text) => text !== '');

  function saveValue(text: string): void {
    const edit = incidents.editIncidents([incidentKey], { [field]: text }).then(() => {
      setSuggestedValues((values) => [...values, text.trim()]);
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
          isSelected={text === value}
          onPress={() => saveValue(text === value ? '' : text)}
        />
      ))}
      <Chip icon={PenLine} label={otherLabel} onPress={() => setDraft(value)} />
      {draft !== null && (
        <Sheet
          title={title}
          confirmAction={{ label: 'Save', onPress: () => saveValue(draft) }}
          hasUnsavedInput={draft !== value}
          onClose={() => setDraft(null)}
        >
          <TextField
            label={label}
            value={draft}
            onChangeText={setDraft}
            onSubmitEditing={() => saveValue(draft)}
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
