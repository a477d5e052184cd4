import FolderDown from 'lucide-react-native/icons/folder-down';
import FolderUp from 'lucide-react-native/icons/folder-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { TransferDirection } from '../../core/export/backup/backupService';
import type { TransferProgress } from '../../core/export/backup/transfer';
import { formatCount, formatInteger } from '../../core/format/quantities';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';

const HEADINGS = {
  export: { title: 'Exporting your library', icon: FolderUp },
  import: { title: 'Importing recordings', icon: FolderDown },
};

interface TransferProgressViewProps {
  status: 'running' | 'cancelling';
  direction: TransferDirection;
  progress: TransferProgress;
}

function describeProgress({ phase, completedCount, totalCount }: TransferProgress): string {
  return {
    checking: 'Checking files…',
    copying: `${formatInteger(completedCount)} of ${formatCount(totalCount, 'recording')}`,
    finishing: 'Finishing…',
  }[phase];
}

export function TransferProgressView({ status, direction, progress }: TransferProgressViewProps): ReactElement {
  const { backup } = useServices();
  const { title, icon } = HEADINGS[direction];
  const isCancelling = status === 'cancelling';
  useAnnouncement(title);

  return (
    <Screen
      footer={
        <Button
          label={isCancelling ? 'Stopping…' : 'Cancel'}
          variant="secondary"
          isBusy={isCancelling}
          onPress={backup.cancelTransfer}
        />
      }
    >
      <MessageView icon={icon} title={title} description="Keep the app open until it’s done.">
        <View style={styles.progress}>
          <ProgressBar label={title} fraction={progress.completedBytes / Math.max(1, progress.totalBytes)} />
          <Text variant="callout" weight="medium" isCentered isTabular>
            {describeProgress(progress)}
          </Text>
        </View>
      </MessageView>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { width: 260, gap: SPACING.md } });
