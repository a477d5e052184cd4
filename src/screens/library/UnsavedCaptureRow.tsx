import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import type { UnsavedCapture } from '../../core/capture/saving/saveQueue';
import { useRecordingTitle } from '../../hooks/useDateFormatter';
import { useTheme } from '../../theme/ThemeProvider';
import { ROW_THUMBNAIL_SIZE_PT, rowStyles } from './RecordingRow';

const STATUS_TEXTS: Record<UnsavedCapture['status'], string> = {
  capturing: 'Recording…',
  saving: 'Saving…',
  failed: 'Not saved yet. Sound Trigger tries again the next time it starts.',
};

/** A capture that is not in the library yet, so it cannot be opened or selected. */
export function UnsavedCaptureRow({ row, status }: UnsavedCapture): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={rowStyles.row}>
      <Thumbnail recording={row} size={ROW_THUMBNAIL_SIZE_PT} />
      <View style={rowStyles.details}>
        <Text weight="semibold">{useRecordingTitle(row)}</Text>
        <Text variant="caption" color="textSecondary">
          {STATUS_TEXTS[status]}
        </Text>
      </View>
      {status === 'failed' ? (
        <CircleAlert size={20} color={colors.danger} />
      ) : (
        <ActivityIndicator color={colors.accentText} />
      )}
    </View>
  );
}
