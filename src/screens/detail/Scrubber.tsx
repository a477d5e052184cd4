import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { getAdjustableProps } from '../../components/adjustableProps';
import { SecondTapBlocker } from '../../components/SecondTapBlocker';
import { Envelope } from '../../components/Waveform';
import { formatTimer } from '../../core/format/quantities';
import type { Recording } from '../../core/library/recording';
import type { Player } from '../../core/playback/player';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme/ThemeProvider';

const BAR_PITCH_PT = 5;
const LARGE_BAR_PITCH_PT = 7;
const LARGE_WAVEFORM_MIN_HEIGHT_PT = 80;
/** The playhead is taller than the highest bar. */
const WAVEFORM_HEIGHT_FRACTION = 0.86;
const SCREEN_READER_STEP_COUNT = 10;

interface WaveformProps {
  recording: Recording;
  height: number;
}

/** The drawing of `Scrubber` without a playhead. */
export const ScrubberWaveform = memo(function ScrubberWaveform({ recording, height }: WaveformProps): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  const barPitch = height >= LARGE_WAVEFORM_MIN_HEIGHT_PT ? LARGE_BAR_PITCH_PT : BAR_PITCH_PT;
  return (
    <View onLayout={handleLayout} style={[useStyles().waveform, { height }]}>
      <Envelope
        recording={recording}
        barCount={Math.floor(width / barPitch)}
        height={height * WAVEFORM_HEIGHT_FRACTION}
      />
    </View>
  );
});

/** The only part that renders for every time update. */
function Playhead({ player, pointsPerSec }: { player: Player; pointsPerSec: number }): ReactElement {
  const timeSec = useStore(player.store, (state) => state.timeSec);
  return <View style={[useStyles().playhead, { transform: [{ translateX: timeSec * pointsPerSec }] }]} />;
}

/** The recording's waveform. A tap or a drag on it seeks. */
export function Scrubber({ recording, height, player }: WaveformProps & { player: Player }): ReactElement {
  const [{ width }, handleLayout] = useLayoutSize();
  const roundedTimeSec = useStore(player.store, ({ timeSec }) => Math.round(timeSec));
  const durationSec = recording.durationSec ?? 0;

  function seekToPointer({ x }: { x: number }): void {
    if (width > 0) player.seekTo((x / width) * durationSec);
  }

  function stepPosition(direction: number): void {
    player.seekTo(player.store.getState().timeSec + (direction * durationSec) / SCREEN_READER_STEP_COUNT);
  }

  // With `minDistance` 0 it activates before the page's scrolling and the swipe to the next recording, and cancels them.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => {
      player.setScrubbing(true);
      seekToPointer(event);
    })
    .onUpdate(seekToPointer)
    .onFinalize(() => player.setScrubbing(false));

  return (
    <SecondTapBlocker>
      <GestureDetector gesture={gesture}>
        <View
          {...getAdjustableProps({
            label: 'Playback position',
            value: roundedTimeSec,
            valueText: `${formatTimer(roundedTimeSec)} of ${formatTimer(durationSec)}`,
            range: { min: 0, max: Math.round(durationSec) },
            onStep: stepPosition,
          })}
          onLayout={handleLayout}
        >
          <ScrubberWaveform recording={recording} height={height} />
          <Playhead player={player} pointsPerSec={durationSec > 0 ? width / durationSec : 0} />
        </View>
      </GestureDetector>
    </SecondTapBlocker>
  );
}

const useStyles = createThemedStyles((colors) => ({
  waveform: { justifyContent: 'center' },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    borderRadius: 1,
    backgroundColor: colors.text,
  },
}));
