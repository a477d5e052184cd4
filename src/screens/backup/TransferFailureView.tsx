import CirclePause from 'lucide-react-native/icons/circle-pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import type { TransferDirection } from '../../core/export/backup/backupService';
import type { TransferFailure } from '../../core/export/backup/outcome';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { describeFailure } from './transferTexts';

interface TransferFailureViewProps {
  failure: TransferFailure;
  direction: TransferDirection;
}

export function TransferFailureView({ failure, direction }: TransferFailureViewProps): ReactElement {
  const { backup } = useServices();
  const message = describeFailure(failure, direction);
  const icon = failure.type === 'cancelled' ? CirclePause : TriangleAlert;
  useAnnouncement(message.title);

  return (
    <Screen>
      <MessageView icon={icon} {...message}>
        <Button label="Choose folder" onPress={() => void backup.runTransfer(direction)} />
        <Button label="Not now" variant="plain" onPress={backup.dismissOutcome} />
      </MessageView>
    </Screen>
  );
}
