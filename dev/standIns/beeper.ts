import { BEEP_DURATION_MS, type Beeper } from '../../src/ports/microphone';

export function createBeeper(): Beeper {
  let context: AudioContext | undefined;
  return {
    playBeep() {
      // A browser suspends an AudioContext that was created before the first click.
      context ??= new AudioContext();
      const oscillator = new OscillatorNode(context, { frequency: 880 });
      oscillator.connect(new GainNode(context, { gain: 0.15 })).connect(context.destination);
      oscillator.start();
      oscillator.stop(context.currentTime + BEEP_DURATION_MS / 1000);
    },
  };
}
