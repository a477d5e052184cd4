import ImageIcon from 'lucide-react-native/icons/image';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Checkbox } from '../../components/Checkbox';
import { TagDot } from '../../components/TagDot';
import { Text } from '../../components/Text';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { Envelope } from '../../components/Waveform';
import { formatDuration, formatTimer } from '../../core/format/quantities';
import { describeOrigin } from '../../core/format/recordingText';
import { getRecordingTime, isSoundMissing, type Recording } from '../../core/library/recording';
import { selectTags } from '../../core/library/tag';
import type { Settings } from '../../core/settings/settings';
import { useDateFormatter, useRecordingTitle } from '../../hooks/useDateFormatter';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme/ThemeProvider';
import { MEDIA_COLORS, RADIUS, SPACING } from '../../theme/tokens';

const THUMBNAIL_HEIGHT = 68;
export const RECORDING_ROW_HEIGHT = THUMBNAIL_HEIGHT + SPACING.md;
const MAX_DOT_COUNT = 4;

interface RecordingRowProps {
  recording: Recording;
  sortBy: Settings['sortBy'];
  /** `undefined` outside selection mode. */
  isSelected: boolean | undefined;
  onPress: (recordingId: string) => void;
  onLongPress: (recordingId: string) => void;
}

export const RecordingRow = memo(function RecordingRow({
  recording,
  sortBy,
  isSelected,
  onPress,
  onLongPress,
}: RecordingRowProps): ReactElement {
  const { colors } = useTheme();
  const formatter = useDateFormatter();
  const fullTitle = useRecordingTitle(recording);
  const isLandscape = useIsLandscape();
  const tags = selectTags(
    useStore(useServices().library.store, (state) => state.tags),
    recording.tagIds,
  );
  const { id, kind, durationSec, peakLevel, note, isWatched } = recording;
  const originText = sortBy === 'loudness' && peakLevel !== null ? `Peak ${peakLevel}` : describeOrigin(recording);
  const subtitle = isSoundMissing(recording) ? `${originText} · No sound` : originText;
  const labelParts = [
    kind === 'photo' ? 'Photo' : `Video, ${formatDuration(durationSec ?? 0)}`,
    fullTitle,
    subtitle,
    ...tags.map((tag) => tag.name),
    note !== '' && 'has a note',
    !isWatched && 'unwatched',
  ];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress(id)}
      onLongPress={() => onLongPress(id)}
      style={styles.row}
    >
      {isSelected !== undefined && <Checkbox isChecked={isSelected} />}
      <Thumbnail recording={recording} style={styles.thumbnail}>
        <View style={styles.badge}>
          {kind === 'photo' ? (
            <ImageIcon size={13} color={MEDIA_COLORS.white} />
          ) : (
            <Text variant="caption" weight="semibold" isTabular maxFontSizeMultiplier={1.4} style={styles.badgeText}>
              {formatTimer(durationSec ?? 0)}
            </Text>
          )}
        </View>
      </Thumbnail>
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <Text weight="semibold">
            {sortBy === 'date' ? formatter.formatTime(getRecordingTime(recording)) : fullTitle}
          </Text>
          <View style={styles.marks}>
            {note !== '' && <StickyNote size={15} color={colors.textSecondary} />}
            {tags.slice(0, MAX_DOT_COUNT).map((tag) => (
              <TagDot key={tag.id} tag={tag} />
            ))}
          </View>
        </View>
        <Text variant="caption" color="textSecondary">
          {!isWatched && (
            <Text variant="caption" weight="semibold" color="accentText">
              {'New  '}
            </Text>
          )}
          {subtitle}
        </Text>
        {recording.envelope !== '' && <Envelope recording={recording} barCount={isLandscape ? 80 : 40} height={22} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md / 2 },
  thumbnail: { width: 98, height: THUMBNAIL_HEIGHT },
  badge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.capsule,
    backgroundColor: MEDIA_COLORS.capsule,
  },
  badgeText: { color: MEDIA_COLORS.white },
  details: { flex: 1, gap: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  marks: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
