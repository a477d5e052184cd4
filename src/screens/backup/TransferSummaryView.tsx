import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MessageView } from '../../components/MessageView';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Statistics, type Statistic } from '../../components/Statistics';
import { EXPORT_DIRECTORY_NAME } from '../../core/export/backup/exportDirectory';
import type { ExportSummary, ImportSummary } from '../../core/export/backup/outcome';
import { formatBytes, formatCount, formatInteger } from '../../core/format/quantities';
import { getRecordingTitle } from '../../core/format/recordingText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDateFormatter, useTodayIndex } from '../../hooks/useDateFormatter';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import { describeOmissions, type Message } from './transferTexts';

type Summary = ExportSummary | ImportSummary;

function describeExport({ retainedCount, omissions }: ExportSummary): Message {
  const retainedText =
    retainedCount > 0 ? ` It also keeps ${formatCount(retainedCount, 'recording')} from an earlier export.` : '';
  return {
    title: omissions.length > 0 ? 'Exported, with some left out' : 'Library exported',
    description: `Look for “${EXPORT_DIRECTORY_NAME}” in the place you chose.${retainedText}`,
  };
}

function isEmptyImport(summary: Summary): boolean {
  return summary.type === 'imported' && summary.recordingCount + summary.sessionCount + summary.tagCount === 0;
}

function describeImport(summary: ImportSummary): Message {
  const { existingCount, omissions } = summary;
  const existingText = existingCount > 0 ? ` You already had ${formatCount(existingCount, 'recording')}.` : '';
  if (isEmptyImport(summary)) {
    return omissions.length > 0
      ? { title: 'Nothing was imported', description: `Your library has not changed.${existingText}` }
      : { title: 'Nothing new to import', description: 'Everything in this export is already in your library.' };
  }
  return {
    title: omissions.length > 0 ? 'Imported, with some left out' : 'Library imported',
    description: `Here is what was added to your library.${existingText}`,
  };
}

function createStatistics(summary: Summary): Statistic[] {
  return [
    { label: 'Recordings', value: formatInteger(summary.recordingCount) },
    { label: 'Sessions', value: formatInteger(summary.sessionCount) },
    summary.type === 'exported'
      ? { label: 'Size', value: formatBytes(summary.sizeBytes) }
      : { label: 'Tags', value: formatInteger(summary.tagCount) },
  ];
}

export function TransferSummaryView({ summary }: { summary: Summary }): ReactElement {
  const { backup } = useServices();
  const navigation = useAppNavigation();
  const formatter = useDateFormatter();
  const todayIndex = useTodayIndex();
  const { omissions } = summary;
  const message = summary.type === 'exported' ? describeExport(summary) : describeImport(summary);
  const icon = omissions.length > 0 ? TriangleAlert : CircleCheck;
  useAnnouncement(message.title);

  return (
    <Screen footer={<Button label="Done" onPress={backup.dismissOutcome} />}>
      <View style={styles.result}>
        <View>
          <MessageView icon={icon} {...message} />
        </View>
        {!isEmptyImport(summary) && (
          <Card>
            <Statistics statistics={createStatistics(summary)} isCentered />
          </Card>
        )}
      </View>
      {summary.type === 'imported' && summary.isManifestOutdated && (
        <Banner
          title="An earlier export was used"
          description="The latest export to that folder is damaged or didn’t finish. Export again to bring the newest recordings."
        />
      )}
      {omissions.length > 0 && (
        <Section title="Left out">
          {describeOmissions(omissions, (recording) => getRecordingTitle(recording, formatter, todayIndex)).map(
            (line) => (
              <Row key={line.label} {...line} />
            ),
          )}
          {omissions.some(({ reason }) => reason === 'liteLimit') && (
            <Row label="See the full edition" onPress={() => navigation.navigate('Upgrade')} />
          )}
        </Section>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ result: { flexGrow: 1, justifyContent: 'center' } });
