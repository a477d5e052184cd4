import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { SPACING } from '../theme/tokens';
import { Button } from './Button';
import { MessageView } from './MessageView';
import { ProgressBar } from './ProgressBar';
import { Screen } from './Screen';

interface ProgressViewProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** From 0 to 1. */
  fraction: number;
  isCancelling: boolean;
  onCancel: () => void;
  /** Shown under the progress bar. */
  children?: ReactNode;
}

/** Replaces a screen's content during a task that the user can cancel. */
export function ProgressView({
  fraction,
  isCancelling,
  onCancel,
  children,
  ...message
}: ProgressViewProps): ReactElement {
  useAnnouncement(message.title);
  return (
    <Screen
      footer={
        <Button
          label={isCancelling ? 'Stopping…' : 'Cancel'}
          variant="secondary"
          isBusy={isCancelling}
          onPress={onCancel}
        />
      }
    >
      <MessageView {...message}>
        <View style={styles.progress}>
          <ProgressBar label={message.title} fraction={fraction} />
          {children}
        </View>
      </MessageView>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { width: 260, gap: SPACING.md } });
