import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileText from 'lucide-react-native/icons/file-text';
import FolderOutput from 'lucide-react-native/icons/folder-output';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import TagIcon from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { formatBytes, formatCount } from '../../core/format/quantities';
import { sumSizeBytes } from '../../core/library/recording';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useQuotaText } from '../../hooks/useQuotaText';
import type { ScreenProps } from '../../navigation/routes';
import { OvernightSection } from './OvernightSection';
import { CameraSection, RecordingSection } from './RecordingSections';
import { ChoiceRow } from './SheetRow';
import { TriggerSection } from './TriggerSection';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { adapters, library } = useServices();
  const { isLoaded, recordings, tags } = useStore(library.store);
  const [{ appearance }, updateSettings] = useSettings();
  const videoQuotaText = useQuotaText('video');
  const audioQuotaText = useQuotaText('audio');

  return (
    <Screen largeTitle="Settings">
      <TriggerSection />
      <RecordingSection />
      <CameraSection />
      <OvernightSection />
      <Section title="Library">
        <Row
          icon={TagIcon}
          label="Tags"
          value={isLoaded ? String(tags.length) : '…'}
          onPress={() => navigation.navigate('Tags')}
        />
        <Row icon={FileText} label="Noise diary" onPress={() => navigation.navigate('Diary')} />
        <Row icon={FolderOutput} label="Export and import" onPress={() => navigation.navigate('Backup')} />
        <Row
          icon={HardDrive}
          label="Space used"
          value={isLoaded ? formatBytes(sumSizeBytes(recordings)) : '…'}
          description={isLoaded ? formatCount(recordings.length, 'recording') : undefined}
          onPress={() => navigation.navigate('StorageUsage')}
        />
      </Section>
      <Section title="General" footnote={`Sound Trigger ${adapters.buildConfig.appVersion}`}>
        <ChoiceRow
          icon={SunMoon}
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => updateSettings({ appearance: value })}
        />
        <Row icon={ShieldCheck} label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <Row icon={Mail} label="Contact developer" onPress={() => navigation.navigate('Contact')} />
        {videoQuotaText === null ? (
          <Row icon={BadgeCheck} label="Edition" value="Full" />
        ) : (
          <Row
            icon={BadgeCheck}
            label="Edition"
            value="Lite"
            description={`${videoQuotaText} · ${audioQuotaText}`}
            onPress={() => navigation.navigate('Upgrade')}
          />
        )}
      </Section>
    </Screen>
  );
}
