import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Checkbox } from '../../components/Checkbox';
import { Separator } from '../../components/Section';
import { TagDot } from '../../components/TagDot';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { Envelope } from '../../components/Waveform';
import type { Recording } from '../../core/library/recording';
import { selectTags } from '../../core/library/tag';
import { useRecordingTitle } from '../../hooks/useDateFormatter';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';

export const REVIEW_ROW_HEIGHT_PT = 66;

interface ReviewRowProps {
  recording: Recording;
  /** A button that plays or opens `recording`. */
  leading: ReactNode;
  description: string | undefined;
  /** The first and the last row of a section round the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  isSelected: boolean;
  onToggle: () => void;
}

export function ReviewRow({
  recording,
  leading,
  description,
  isFirst,
  isLast,
  isSelected,
  onToggle,
}: ReviewRowProps): ReactElement {
  const styles = useStyles();
  const isLandscape = useIsLandscape();
  const title = useRecordingTitle(recording);
  const libraryTags = useStore(useServices().library.store, (state) => state.tags);
  const tags = selectTags(libraryTags, recording.tagIds);
  const subtitle = [description, ...tags.map(({ name }) => name)].filter(Boolean).join(' · ');

  return (
    <View style={[styles.card, isFirst && styles.firstCard, isLast && styles.lastCard]}>
      <View style={styles.row}>
        {leading}
        <Touchable
          role="checkbox"
          label={subtitle ? `${title}, ${subtitle}` : title}
          aria-checked={isSelected}
          onPress={onToggle}
          style={styles.toggle}
        >
          <View style={styles.details}>
            <View style={styles.titleLine}>
              <Text weight="semibold">{title}</Text>
              {tags[0] && <TagDot tag={tags[0]} />}
            </View>
            {subtitle !== '' && (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            )}
            {recording.envelope !== '' && (
              <Envelope recording={recording} barCount={isLandscape ? 100 : 46} height={18} />
            )}
          </View>
          <Checkbox isChecked={isSelected} />
        </Touchable>
      </View>
      {!isLast && <Separator />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.surface },
  firstCard: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCard: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: REVIEW_ROW_HEIGHT_PT,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
  },
  details: { flex: 1, gap: 2 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
