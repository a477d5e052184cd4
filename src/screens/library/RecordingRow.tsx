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
import {
  describeKindAndLength,
  describeOrigin,
  describePeak,
  formatShortPeak,
  getRowTexts,
} from '../../core/format/recordingText';
import { getRecordingTime, hasNote, isSoundMissing, type Recording } from '../../core/library/recording';
import { selectTags } from '../../core/library/tag';
import type { Settings } from '../../core/settings/settings';
import { useDateFormatter, useRecordingTitle } from '../../hooks/useDateFormatter';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useServices } from '../../hooks/useServices';
import { useSuggestedTag } from '../../hooks/useSuggestedTag';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

export const ROW_THUMBNAIL_SIZE_PT = 64;
export const RECORDING_ROW_HEIGHT_PT = ROW_THUMBNAIL_SIZE_PT + SPACING.md;
const MAX_DOT_COUNT = 4;
/** Leaves the width of a word to the title. */
const PEAK_MAX_FONT_SCALE = 1.3;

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
  const { id, kind, trigger, isWatched } = recording;
  const { colors, systemFontScale } = useTheme();
  const formatter = useDateFormatter();
  const dayAndTimeText = useRecordingTitle(recording);
  const isLandscape = useIsLandscape();
  const libraryTags = useStore(useServices().library.store, (state) => state.tags);
  const tags = selectTags(libraryTags, recording.tagIds);
  const suggestedTag = useSuggestedTag(id);

  const timeText = sortBy === 'date' ? formatter.formatTime(getRecordingTime(recording)) : dayAndTimeText;
  const { title, details } = getRowTexts(recording, tags, timeText);
  const statusTexts = [isSoundMissing(recording) && 'No sound', suggestedTag && `Sounds like ${suggestedTag.name}`];
  const hasSpaceForPeak = title === timeText && !suggestedTag && sortBy !== 'loudness';
  const subtitleParts = [
    ...details,
    (trigger !== 'sound' || hasSpaceForPeak) && describeOrigin(recording),
    ...statusTexts,
  ];
  const labelParts = [
    describeKindAndLength(recording),
    dayAndTimeText,
    sortBy === 'loudness' ? describePeak(recording) : describeOrigin(recording),
    ...statusTexts,
    ...tags.map((tag) => tag.name),
    hasNote(recording) && `has a note: ${title}`,
    !isWatched && 'unwatched',
  ];

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onPress(id)}
      onLongPress={() => onLongPress(id)}
      style={rowStyles.row}
    >
      {isSelected !== undefined && <Checkbox isChecked={isSelected} />}
      <Thumbnail
        recording={recording}
        size={ROW_THUMBNAIL_SIZE_PT}
        badgeIcon={kind === 'photo' ? ImageIcon : undefined}
      />
      <View style={rowStyles.details}>
        <View style={rowStyles.titleLine}>
          <Text weight="semibold" numberOfLines={systemFontScale > 1 ? 2 : 1}>
            {title}
          </Text>
          <View style={rowStyles.marks}>
            {hasNote(recording) && <StickyNote size={15} color={colors.textSecondary} />}
            {tags.slice(0, MAX_DOT_COUNT).map((tag) => (
              <TagDot key={tag.id} tag={tag} />
            ))}
            {sortBy === 'loudness' && (
              <Text
                variant="callout"
                weight="semibold"
                color="textSecondary"
                isTabular
                maxFontSizeMultiplier={PEAK_MAX_FONT_SCALE}
              >
                {formatShortPeak(recording)}
              </Text>
            )}
          </View>
        </View>
        <Text variant="caption" color="textSecondary">
          {!isWatched && (
            <Text variant="caption" weight="semibold" color="accentText">
              {'New  '}
            </Text>
          )}
          {subtitleParts.filter(Boolean).join(' · ')}
        </Text>
        {recording.envelope !== '' && <Envelope recording={recording} barCount={isLandscape ? 110 : 56} height={18} />}
      </View>
    </Touchable>
  );
});

export const rowStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md / 2 },
  details: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  marks: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
