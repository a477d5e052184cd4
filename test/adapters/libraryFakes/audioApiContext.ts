// Models AudioContext.cpp of react-native-audio-api 0.13.
import { isInBackground, isIos } from '../platform';
import { activateIosSession, fakeAudio } from './audioApiState';

class OscillatorNode {
  frequency = { value: 440 };
  stopSec = Infinity;

  constructor(private readonly context: AudioContext) {}

  set onEnded(handler: (() => void) | null) {
    if (handler) this.context.endedHandlers.set(this, handler);
    else this.context.endedHandlers.delete(this);
  }

  connect() {}

  start() {
    this.context.playingOscillators.add(this);
  }

  stop(stopTimeSec: number) {
    if (!this.context.playingOscillators.has(this)) throw new Error('Cannot call stop without calling start first');
    this.stopSec = stopTimeSec;
  }
}

export class AudioContext {
  state: 'suspended' | 'running' = 'suspended';
  currentTime = 0;
  /** On iOS each start restarts the engine that the recorder uses too. */
  engineStartCount = 0;
  playingOscillators = new Set<OscillatorNode>();
  /** AudioEventHandlerRegistry.cpp keeps a handler after its event. */
  endedHandlers = new Map<OscillatorNode, () => void>();
  gainChanges: { value: number; timeSec: number }[] = [];

  constructor() {
    fakeAudio.contexts.push(this);
  }

  async resume() {
    if (this.state === 'running') return;
    this.engineStartCount++;
    this.state = 'running';
    if (!isIos) return;
    activateIosSession();
    if (isInBackground()) fakeAudio.stopSilently();
  }

  async suspend() {
    this.state = 'suspended';
  }

  createOscillator() {
    return new OscillatorNode(this);
  }

  createGain() {
    const scheduleChange = (value: number, timeSec: number) => this.gainChanges.push({ value, timeSec });
    return { gain: { setValueAtTime: scheduleChange, linearRampToValueAtTime: scheduleChange }, connect() {} };
  }

  advanceTime(durationSec: number) {
    if (this.state === 'running') this.currentTime += durationSec;
    for (const oscillator of this.playingOscillators) {
      if (oscillator.stopSec > this.currentTime) continue;
      this.playingOscillators.delete(oscillator);
      this.endedHandlers.get(oscillator)?.();
    }
  }
}
