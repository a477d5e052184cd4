import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { KIND_ICONS } from '../../components/Thumbnail';
import { formatBytes, formatCount } from '../../core/format/quantities';
import { sumSizeBytes, type Recording, type RecordingKind } from '../../core/library/recording';
import { getUsageByKind } from '../../core/library/storageUsage';
import { TAG_COLORS } from '../../core/library/tag';
import { useFreeSpaceBytes } from '../../hooks/useFreeSpaceBytes';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING, SPLIT_ROW } from '../../theme/tokens';

const KIND_STYLES: Record<RecordingKind, { noun: string; color: string }> = {
  video: { noun: 'video', color: TAG_COLORS.blue },
  audio: { noun: 'sound recording', color: TAG_COLORS.purple },
  photo: { noun: 'photo', color: TAG_COLORS.green },
};

export function UsageCard({ recordings }: { recordings: readonly Recording[] }): ReactElement {
  const styles = useStyles();
  const usages = getUsageByKind(recordings);
  const usedBytes = sumSizeBytes(recordings);
  const freeSpaceBytes = useFreeSpaceBytes();

  return (
    <Section>
      <View accessible style={styles.summary}>
        <View style={styles.totals}>
          <Text variant="title">{formatBytes(usedBytes)}</Text>
          {freeSpaceBytes !== null && (
            <Text variant="callout" color="textSecondary">
              {`${formatBytes(freeSpaceBytes)} free on this phone`}
            </Text>
          )}
        </View>
        <View style={[styles.bar, usedBytes === 0 && styles.emptyBar]}>
          {usages
            .filter(({ sizeBytes }) => sizeBytes > 0)
            .map(({ kind, sizeBytes }) => (
              <View
                key={kind}
                style={[styles.segment, { flexGrow: sizeBytes / usedBytes, backgroundColor: KIND_STYLES[kind].color }]}
              />
            ))}
        </View>
      </View>
      {usages.map(({ kind, recordingCount, sizeBytes }) => {
        const Icon = KIND_ICONS[kind];
        const { noun, color } = KIND_STYLES[kind];
        return (
          <Row
            key={kind}
            leading={<Icon size={20} color={color} />}
            label={formatCount(recordingCount, noun)}
            value={formatBytes(sizeBytes)}
          />
        );
      })}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: { gap: SPACING.md, padding: SPACING.lg },
  totals: { ...SPLIT_ROW, alignItems: 'baseline' },
  bar: { flexDirection: 'row', gap: 2, height: 20, overflow: 'hidden', borderRadius: 6 },
  emptyBar: { backgroundColor: colors.fill },
  segment: { minWidth: SPACING.xs },
}));
