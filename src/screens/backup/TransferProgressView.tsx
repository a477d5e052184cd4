import FolderDown from 'lucide-react-native/icons/folder-down';
import FolderUp from 'lucide-react-native/icons/folder-up';
import type { ReactElement } from 'react';
import { ProgressView } from '../../components/ProgressView';
import { Text } from '../../components/Text';
import type { TransferDirection } from '../../core/export/backup/backupService';
import type { TransferProgress } from '../../core/export/backup/transfer';
import { formatCount, formatInteger } from '../../core/format/quantities';
import { useServices } from '../../hooks/useServices';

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
  return (
    <ProgressView
      {...HEADINGS[direction]}
      description="Keep the app open until it’s done."
      fraction={progress.completedBytes / Math.max(1, progress.totalBytes)}
      isCancelling={status === 'cancelling'}
      onCancel={backup.cancelTransfer}
    >
      <Text variant="callout" weight="medium" isCentered isTabular>
        {describeProgress(progress)}
      </Text>
    </ProgressView>
  );
}
