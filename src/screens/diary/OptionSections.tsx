import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { OptionRow, Row, SwitchRow } from '../../components/Row';
import { Section } from '../../components/Section';
import type { DiaryOptions, DocumentFormat } from '../../core/export/diary/diaryDocuments';
import { findCoordinates, findCoverRecording, type DiaryEntry } from '../../core/export/diary/diaryEntry';
import { getPaperSize } from '../../core/export/diary/pdf/pageLayout';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';

export type DiaryFormat = DocumentFormat | 'zip';

interface FormatSectionProps {
  format: DiaryFormat;
  onChange: (format: DiaryFormat) => void;
}

export function FormatSection({ format, onChange }: FormatSectionProps): ReactElement {
  const { adapters, editionLimits } = useServices();
  const navigation = useAppNavigation();
  const { regionCode } = useStore(adapters.regionalSettings);
  return (
    <Section title="Share as">
      <OptionRow
        icon={FileText}
        label="PDF"
        description={`${getPaperSize(regionCode)} pages, ready to sign`}
        isChecked={format === 'pdf'}
        onPress={() => onChange('pdf')}
      />
      <OptionRow
        icon={FileSpreadsheet}
        label="CSV"
        description="A table for Excel or Numbers"
        isChecked={format === 'csv'}
        onPress={() => onChange('csv')}
      />
      {editionLimits.canShareMultiple ? (
        <OptionRow
          icon={FileArchive}
          label="Diary and clips"
          description="One ZIP with both, and the recordings"
          isChecked={format === 'zip'}
          onPress={() => onChange('zip')}
        />
      ) : (
        <Row
          icon={Lock}
          label="Diary and clips"
          description="One ZIP, in the full edition"
          onPress={() => navigation.navigate('Upgrade')}
        />
      )}
    </Section>
  );
}

interface ContentSectionProps {
  format: DiaryFormat;
  entries: readonly DiaryEntry[];
  options: DiaryOptions;
  onChange: (options: DiaryOptions) => void;
}

export function ContentSection({ format, entries, options, onChange }: ContentSectionProps): ReactElement | null {
  const navigation = useAppNavigation();
  const details = useStore(useServices().personalDetails.store);
  const hasPdf = format !== 'csv';
  const hasCoordinates = entries.some(({ recordings }) => findCoordinates(recordings) !== null);
  if (!hasPdf && !hasCoordinates) return null;
  return (
    <Section title="Contents" footnote="Your notes and tags are always included.">
      {hasPdf && (
        <Row
          icon={UserRound}
          label="Names and addresses"
          value={Object.values(details).some((text) => text.trim() !== '') ? 'Added' : 'None'}
          onPress={() => navigation.navigate('DiaryDetails')}
        />
      )}
      {hasPdf && entries.some(findCoverRecording) && (
        <SwitchRow
          icon={ImageIcon}
          label="Include pictures"
          description="In the PDF. They may show your home."
          isOn={options.includesImages}
          onChange={(includesImages) => onChange({ ...options, includesImages })}
        />
      )}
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
