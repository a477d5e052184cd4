import type { LucideIcon } from 'lucide-react-native';
import FolderDown from 'lucide-react-native/icons/folder-down';
import FolderUp from 'lucide-react-native/icons/folder-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LoadingView } from '../../components/MessageView';
import { Screen } from '../../components/Screen';
import { StopListeningBanner } from '../../components/StopListeningBanner';
import { Text } from '../../components/Text';
import { getRemainingCount, type EditionLimits, type QuotaCounts } from '../../core/edition';
import { EXPORT_DIRECTORY_NAME } from '../../core/export/backup/exportDirectory';
import { formatBytes, formatCount } from '../../core/format/quantities';
import { sumSizeBytes } from '../../core/library/recording';
import { useIsCaptureActive } from '../../hooks/useCaptureSettings';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';

interface CardHeadingProps {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

function CardHeading({ icon: Icon, title, subtitle }: CardHeadingProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.heading}>
      <View style={styles.iconTile}>
        <Icon size={24} color={colors.accentText} />
      </View>
      <View style={styles.titles}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

function describeRemainingCapacity(limits: EditionLimits, counts: QuotaCounts): string {
  const videoCount = getRemainingCount(limits, counts, 'video');
  const audioCount = getRemainingCount(limits, counts, 'audio');
  if (videoCount === Infinity) return 'From Lite or another phone';
  return `Lite has room for ${formatCount(videoCount, 'video')} and ${formatCount(audioCount, 'sound')}`;
}

export function TransferChoices(): ReactElement {
  const styles = useStyles();
  const { backup, library, sessions, editionLimits, quota } = useServices();
  const { isLoaded, recordings } = useStore(library.store);
  const sessionCount = useStore(sessions.store, (state) => state.sessions.length);
  const capacityText = describeRemainingCapacity(editionLimits, useStore(quota));
  // On Android, hashing a file blocks the native calls of a capture.
  const isListening = useIsCaptureActive();
  if (!isLoaded) return <LoadingView label="Opening your library" />;

  const isEmpty = recordings.length + sessionCount === 0;
  const contentText = `${formatCount(recordings.length, 'recording')} · ${formatBytes(sumSizeBytes(recordings))}`;
  return (
    <Screen>
      {isListening && <StopListeningBanner taskText="Copying files" />}
      <Card>
        <CardHeading icon={FolderUp} title="Export" subtitle={isEmpty ? 'Nothing to export yet' : contentText} />
        <Text variant="callout">
          Copy your recordings, notes, tags and sessions to a folder. Exporting there again adds what’s new.
        </Text>
        <Button
          label="Export library"
          variant={isEmpty ? 'secondary' : 'primary'}
          isDisabled={isEmpty || isListening}
          onPress={() => void backup.runTransfer('export')}
        />
      </Card>
      <Card>
        <CardHeading icon={FolderDown} title="Import" subtitle={capacityText} />
        <Text variant="callout">
          Choose a “{EXPORT_DIRECTORY_NAME}” folder to add its recordings. Where a note or tag differs, the later edit
          is kept.
        </Text>
        <Button
          label="Import library"
          variant={isEmpty ? 'primary' : 'secondary'}
          isDisabled={isListening}
          onPress={() => void backup.runTransfer('import')}
        />
      </Card>
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        Your phone’s own backups don’t include recordings. An export isn’t encrypted, and it includes where each
        recording was made.
      </Text>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  iconTile: { padding: SPACING.md, borderRadius: RADIUS.control, backgroundColor: colors.fill },
  titles: { flex: 1 },
  footnote: { paddingHorizontal: SPACING.lg },
}));
