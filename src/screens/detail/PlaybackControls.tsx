import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { getAdjustableProps } from '../../components/adjustableProps';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Envelope } from '../../components/Waveform';
import { formatDuration, formatTimer } from '../../core/format/quantities';
import { isSoundMissing, type Recording } from '../../core/library/recording';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import type { Playback } from './usePlayback';

const BAR_PITCH = 5;
const SCREEN_READER_STEP_COUNT = 10;

interface PlaybackControlsProps {
  recording: Recording;
  playback: Playback;
  isMuted: boolean;
  onToggleMute: () => void;
}

function Scrubber({ recording, playback }: Pick<PlaybackControlsProps, 'recording' | 'playback'>): ReactElement {
  const styles = useStyles();
  const [{ width }, handleLayout] = useLayoutSize();
  const leftEdgeRef = useRef(0);
  const { timeSec, durationSec, seekTo } = playback;
  const getOffset = (positionSec: number): number =>
    durationSec > 0 ? Math.min(1, positionSec / durationSec) * width : 0;

  function seekToTouch({ nativeEvent }: GestureResponderEvent): void {
    seekTo(((nativeEvent.pageX - leftEdgeRef.current) / width) * durationSec);
  }

  /** Returns true, which keeps Android's scroll view from taking over the drag. */
  function startDrag(event: GestureResponderEvent): boolean {
    // During a move, Android reports `locationX` within whichever view is under the finger.
    leftEdgeRef.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    seekToTouch(event);
    return true;
  }

  return (
    <View
      {...getAdjustableProps({
        label: 'Playback position',
        value: Math.round(timeSec),
        valueText: `${formatTimer(timeSec)} of ${formatTimer(durationSec)}`,
        range: { min: 0, max: Math.round(durationSec) },
        onStep: (direction) => seekTo(timeSec + (direction * durationSec) / SCREEN_READER_STEP_COUNT),
      })}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={seekToTouch}
      style={styles.scrubber}
    >
      {recording.trigger === 'sound' && <View style={[styles.preRoll, { width: getOffset(recording.preRollSec) }]} />}
      <Envelope
        recording={recording}
        barCount={Math.floor(width / BAR_PITCH)}
        height={TOUCH_TARGET_SIZE - SPACING.xs}
      />
      <View style={[styles.playhead, { transform: [{ translateX: getOffset(timeSec) }] }]} />
    </View>
  );
}

function describeStart(recording: Recording): string {
  const { trigger, preRollSec } = recording;
  if (isSoundMissing(recording)) return 'No sound was recorded';
  return trigger === 'sound' && preRollSec >= 0.5 ? `Starts ${formatDuration(preRollSec)} before the sound` : '';
}

export function PlaybackControls({ recording, playback, isMuted, onToggleMute }: PlaybackControlsProps): ReactElement {
  const styles = useStyles();
  const { isPlaying, timeSec, durationSec } = playback;
  return (
    <View>
      <View style={styles.controls}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          color="text"
          onPress={playback.togglePlayback}
        />
        <Scrubber recording={recording} playback={playback} />
        <IconButton
          icon={isMuted || isSoundMissing(recording) ? VolumeX : Volume2}
          label={isMuted ? 'Unmute' : 'Mute'}
          color="text"
          isDisabled={isSoundMissing(recording)}
          onPress={onToggleMute}
        />
      </View>
      <View style={styles.captions}>
        {[formatTimer(timeSec), describeStart(recording), formatTimer(durationSec)].map((caption, index) => (
          <Text
            key={index}
            variant="caption"
            color="textSecondary"
            isCentered
            isTabular
            style={index === 1 ? styles.startCaption : styles.timeCaption}
          >
            {caption}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.sm },
  scrubber: { flex: 1, height: TOUCH_TARGET_SIZE, justifyContent: 'center', pointerEvents: 'box-only' },
  preRoll: { position: 'absolute', top: 0, bottom: 0, borderRadius: SPACING.sm, backgroundColor: colors.fill },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1.5,
    width: 3,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
  captions: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.xs },
  startCaption: { flex: 1 },
  timeCaption: { flexShrink: 0 },
}));
