import type { LucideIcon } from 'lucide-react-native';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';
import { LevelBars, type LevelBar } from './LevelBars';

const MARK_SIZE_PT = 88;

function createBars(heightPercents: readonly number[]): LevelBar[] {
  return heightPercents.map((heightPercent) => ({ heightPercent, isHighlighted: false }));
}

const LEFT_BARS = createBars([10, 26, 22, 44, 30, 64, 46, 82, 56]);
const RIGHT_BARS = createBars([92, 54, 74, 40, 54, 26, 34, 16, 14]);

/** The amber tile between two waveforms, as on the app's icon. */
export function BrandMark({ icon: Icon = Video }: { icon?: LucideIcon }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.mark}>
      <View style={styles.waveform}>
        <LevelBars bars={LEFT_BARS} height={MARK_SIZE_PT} alignment="center" />
      </View>
      <View style={styles.tile}>
        <Icon size={42} color={colors.onAccent} />
      </View>
      <View style={styles.waveform}>
        <LevelBars bars={RIGHT_BARS} height={MARK_SIZE_PT} alignment="center" />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { flexDirection: 'row', alignSelf: 'center', gap: SPACING.xs },
  waveform: { width: 84 },
  tile: {
    width: MARK_SIZE_PT,
    height: MARK_SIZE_PT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    backgroundColor: colors.accent,
  },
}));
