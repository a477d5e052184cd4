import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Chip } from '../../components/Chip';
import { TagSheet } from '../../components/TagSheet';
import type { IncidentReport } from '../../core/sessions/sessionReport';
import { useServices } from '../../hooks/useServices';
import { ChipField } from './ChipField';

interface TypeFieldProps {
  incident: IncidentReport;
  /** `null` withdraws the user's choice, so that the recordings' tags give the type again. */
  onChange: (chosenTagId: string | null) => void;
}

export function TypeField({ incident, onChange }: TypeFieldProps): ReactElement {
  const tags = useStore(useServices().library.store, (state) => state.tags);
  const [isAdding, setIsAdding] = useState(false);
  const isFromRecordings = incident.type !== null && incident.type.id !== incident.chosenTagId;

  return (
    <ChipField label={isFromRecordings ? 'Type of noise, from its recordings’ tags' : 'Type of noise'}>
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          tag={tag}
          label={tag.name}
          isSelected={tag.id === incident.type?.id}
          onPress={() => onChange(tag.id === incident.chosenTagId ? null : tag.id)}
        />
      ))}
      <Chip icon={Plus} label="New tag" onPress={() => setIsAdding(true)} />
      {isAdding && <TagSheet onSave={({ id }) => onChange(id)} onClose={() => setIsAdding(false)} />}
    </ChipField>
  );
}
