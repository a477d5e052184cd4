import { AppState, Platform } from 'react-native';
import { AudioContext, type OscillatorNode } from 'react-native-audio-api';
import { BEEP_DURATION_MS, type Beeper } from '../ports/microphone';
import { logError } from './logError';

const FREQUENCY_HZ = 880;
const PEAK_GAIN = 0.5;
/** A tone that starts or ends abruptly clicks. */
const FADE_DURATION_SEC = 0.01;
/**
 * A running context uses battery, but on iOS react-native-audio-api interrupts the microphone to resume one. So it runs
 * from one beep of a countdown to the next, and is suspended this long after the last.
 */
const SUSPEND_DELAY_SEC = 1.5;

export function createBeeper(): Beeper {
  let sharedContext: AudioContext | null = null;
  // react-native-audio-api unregisters `onEnded` when its node is garbage collected.
  let latestTone: OscillatorNode | null = null;

  async function playTone(): Promise<void> {
    const context = (sharedContext ??= new AudioContext());
    await context.resume();
    if (latestTone) latestTone.onEnded = null;
    latestTone = scheduleTone(context);
    // Unlike a timer, this event also arrives in the background on Android. The native registry keeps the handler after
    // the event, so one that referenced its own node would leak that node.
    latestTone.onEnded = () => {
      context.suspend().catch((error: unknown) => logError('Suspending the audio context failed', error));
    };
  }

  return {
    playBeep() {
      // A beep restarts the engine that the microphone shares, and iOS can refuse that restart in the background.
      if (Platform.OS === 'ios' && AppState.currentState === 'background') return;
      playTone().catch((error: unknown) => logError('Playing a beep failed', error));
    },
  };
}

/** The oscillator is audible for `BEEP_DURATION_MS` and ends after `SUSPEND_DELAY_SEC`. */
function scheduleTone(context: AudioContext): OscillatorNode {
  const startSec = context.currentTime;
  const endSec = startSec + BEEP_DURATION_MS / 1000;

  const envelope = context.createGain();
  envelope.gain.setValueAtTime(0, startSec);
  envelope.gain.linearRampToValueAtTime(PEAK_GAIN, startSec + FADE_DURATION_SEC);
  envelope.gain.linearRampToValueAtTime(PEAK_GAIN, endSec - FADE_DURATION_SEC);
  envelope.gain.linearRampToValueAtTime(0, endSec);
  envelope.connect(context.destination);

  const oscillator = context.createOscillator();
  oscillator.frequency.value = FREQUENCY_HZ;
  oscillator.connect(envelope);
  oscillator.start(startSec);
  oscillator.stop(startSec + SUSPEND_DELAY_SEC);
  return oscillator;
}
