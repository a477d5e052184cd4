import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { OptionRow, SwitchRow } from '../../components/Row';
import { Section } from '../../components/Section';
import type { DiaryOptions } from '../../core/export/diary/diaryService';
import { getPaperSize } from '../../core/export/diary/pdf/pageLayout';
import { useServices } from '../../hooks/useServices';

interface DiaryOptionsFormProps {
  options: DiaryOptions;
  hasCoordinates: boolean;
  onChange: (options: DiaryOptions) => void;
}

export function DiaryOptionsForm({ options, hasCoordinates, onChange }: DiaryOptionsFormProps): ReactElement {
  const { regionCode } = useStore(useServices().adapters.regionalSettings);
  return (
    <Section footnote="Your notes and tags are included. Recordings are listed by file name, not attached.">
      <OptionRow
        icon={FileText}
        label="PDF"
        description={`${getPaperSize(regionCode)} pages with charts and pictures`}
        isChecked={options.format === 'pdf'}
        onPress={() => onChange({ ...options, format: 'pdf' })}
      />
      <OptionRow
        icon={FileSpreadsheet}
        label="CSV"
        description="A table for Excel or Numbers"
        isChecked={options.format === 'csv'}
        onPress={() => onChange({ ...options, format: 'csv' })}
      />
      {hasCoordinates && (
        <SwitchRow
          icon={MapPin}
          label="Include coordinates"
          isOn={options.includesCoordinates}
          onChange={(includesCoordinates) => onChange({ ...options, includesCoordinates })}
        />
      )}
    </Section>
  );
}
