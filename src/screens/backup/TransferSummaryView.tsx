import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { TransferDirection } from '../../core/export/backup/backupService';
import type { TransferSummary } from '../../core/export/backup/outcome';
import { getRecordingTitle } from '../../core/format/recordingText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { describeChanges, describeDamagedManifests, describeSummary, isPartial } from './summaryTexts';
import { describeOmissions } from './transferTexts';

interface TransferSummaryViewProps {
  summary: TransferSummary;
  direction: TransferDirection;
}

export function TransferSummaryView({ summary, direction }: TransferSummaryViewProps): ReactElement {
  const { backup } = useServices();
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();
  const { omissions } = summary;
  const message = describeSummary(summary, direction);
  const changeLines = describeChanges(summary, direction);
  const omissionLines = describeOmissions(omissions, (recording) =>
    getRecordingTitle(recording, formatter, todayIndex),
  );
  useAnnouncement(message.title);

  return (
    <Screen footer={<Button label="Done" onPress={backup.dismissOutcome} />}>
      <View>
        <MessageView icon={isPartial(summary, direction) ? TriangleAlert : CircleCheck} {...message} />
      </View>
      {changeLines.length > 0 && (
        <Section>
          {changeLines.map((line) => (
            <Row key={line.label} {...line} />
          ))}
        </Section>
      )}
      {describeDamagedManifests(summary, direction).map((damageMessage, index) => (
        <Banner key={index} {...damageMessage} />
      ))}
      {omissionLines.length > 0 && (
        <Section title="Left out">
          {omissionLines.map((line) => (
            <Row key={line.label} {...line} />
          ))}
          {omissions.some(({ reason }) => reason === 'liteLimit') && (
            <Row label="See the full edition" onPress={() => navigation.navigate('Upgrade')} />
          )}
        </Section>
      )}
    </Screen>
  );
}
