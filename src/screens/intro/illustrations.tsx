import Circle from 'lucide-react-native/icons/circle';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Capsule } from '../../components/Capsule';
import { Card } from '../../components/Card';
import { LevelBars, type LevelBar } from '../../components/LevelBars';
import { TagDot } from '../../components/TagDot';
import { Text } from '../../components/Text';
import { TAG_COLORS } from '../../core/library/tag';
import { createThemedStyles, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { NightScene } from './NightScene';

export interface IllustrationProps {
  height: number;
}

const THRESHOLD = 62;
const SOUND_LEVELS = [14, 19, 12, 21, 17, 23, 15, 19, 14, 25, 100, 87, 70, 52, 38, 27, 21, 17, 19, 13];
const CLIP_LEVELS = [...SOUND_LEVELS.slice(3), ...SOUND_LEVELS.slice(0, 9), 68, 44, 28, 18, 14];

function createBars(levels: readonly number[]): LevelBar[] {
  return levels.map((level) => ({ heightPercent: level, isHighlighted: level >= THRESHOLD }));
}

export function TriggerIllustration({ height }: IllustrationProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      <Capsule label="Recording" icon={Circle} tone="recording" />
      <View>
        <LevelBars
          bars={createBars(SOUND_LEVELS)}
          height={height * 0.75}
          alignment="bottom"
          thresholdPercent={THRESHOLD}
        />
        <Text variant="caption" weight="semibold" color="accentText" style={styles.thresholdLabel}>
          Stands out
        </Text>
      </View>
    </View>
  );
}

export function RecordingIllustration({ height }: IllustrationProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <View style={[styles.image, { height: height * 0.68 }]}>
        <NightScene subject="dog" />
      </View>
      <View style={[styles.line, styles.scrubber]}>
        <Play size={20} color={colors.text} fill={colors.text} />
        <View style={styles.flexible}>
          <View style={styles.preRoll} />
          <LevelBars bars={createBars(CLIP_LEVELS)} height={40} alignment="center" />
        </View>
      </View>
    </Card>
  );
}

const LIBRARY_ROWS = [
  { subject: 'dog', label: 'Barking', color: TAG_COLORS.purple, levels: CLIP_LEVELS },
  {
    subject: 'bird',
    label: 'Garden',
    color: TAG_COLORS.green,
    levels: [...CLIP_LEVELS.slice(4), ...CLIP_LEVELS.slice(0, 4)],
  },
  {
    subject: 'house',
    label: 'Next door',
    color: TAG_COLORS.blue,
    levels: [...CLIP_LEVELS.slice(5, 16), ...SOUND_LEVELS],
  },
] as const;
const LIBRARY_ROW_HEIGHT_PT = 88;

export function LibraryIllustration({ height }: IllustrationProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.stack}>
      {LIBRARY_ROWS.slice(0, Math.ceil(height / LIBRARY_ROW_HEIGHT_PT)).map(({ subject, label, color, levels }) => (
        <Card key={label} style={[styles.card, styles.line]}>
          <View style={[styles.image, styles.thumbnail]}>
            <NightScene subject={subject} />
          </View>
          <View style={[styles.flexible, styles.details]}>
            <View style={styles.labelLine}>
              <TagDot tag={{ color }} />
              <Text variant="callout" weight="semibold" style={styles.flexible}>
                {label}
              </Text>
              <MapPin size={16} color={colors.textSecondary} />
            </View>
            <LevelBars bars={createBars(levels)} height={24} alignment="center" />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { gap: SPACING.md },
  thresholdLabel: { position: 'absolute', bottom: `${THRESHOLD + 3}%` },
  card: { padding: SPACING.sm },
  image: { overflow: 'hidden', borderRadius: RADIUS.control },
  thumbnail: { width: 92, height: 64 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  labelLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  scrubber: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  details: { gap: SPACING.xs, paddingRight: SPACING.sm },
  flexible: { flex: 1 },
  preRoll: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -2,
    width: '23%',
    borderRadius: SPACING.sm,
    backgroundColor: colors.fill,
  },
}));
