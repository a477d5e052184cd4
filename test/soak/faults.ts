import type { StopReason } from '../../src/core/sessions/session';
import type { Settings } from '../../src/core/settings/settings';
import { MINUTE_MS } from '../../src/core/time/units';
import type { CaptureDriver } from '../harness/captureDriver';
import type { TestPhone } from '../harness/testPhone';
import type { Random } from './random';

/**
 * Damage that no app could prevent, which the checks therefore tolerate.
 * - `lostVideo`: the camera's file or the soundtrack may be missing or short, so the sound may be an audio recording.
 * - `timingError`: the app cannot know exactly when a buffer was captured.
 * - `lostSound`: the recordings may lack input that the callback delivered.
 * - `deferredCleanup`: temporary files may stay until the next launch.
 */
export type Damage = 'lostVideo' | 'timingError' | 'lostSound' | 'deferredCleanup';

export interface SoakFault {
  name: string;
  /** Defaults to all. */
  modes?: Settings['mode'][];
  toleratedDamage?: Damage[];
  /** True if `toleratedDamage` also holds for the next video, whose recorder file starts at this clip's end. */
  affectsNextRecorderFile?: boolean;
  /** The only reason for which the session may end. */
  getStopReason?: (settings: Settings) => StopReason | undefined;
  /** Defaults to the rest of the clip. */
  durationMs?: number;
  /** True if no recording may have the input of the fault's duration, and the report must call it a gap. */
  isInputPrivate?: boolean;
  /** May return a function that ends the fault, for what `prepareFaultReset` does not undo. */
  injectFault(app: CaptureDriver, random: Random): unknown;
}

/** Runs `callback` before one of the next storage calls. The journal's many writes count in one draw of five. */
function interceptRandomStep(phone: TestPhone, random: Random, callback: () => void) {
  const countsWrites = random.getBoolean(0.2);
  let remainingCount = random.getInteger(0, 25);
  phone.interceptStorage((methodName) => {
    if ((countsWrites || methodName !== 'writeBytes') && remainingCount-- === 0) callback();
  });
}

function interruptMicrophone({ phone }: CaptureDriver, random: Random) {
  phone.microphone.beginInterruption();
  return () => phone.microphone.endInterruption({ isReported: random.getBoolean(0.8) });
}

const SYSTEM_FAULTS: SoakFault[] = [
  { name: 'user disarms', getStopReason: () => 'user', injectFault: (app) => app.capture.disarmTrigger() },
  {
    name: 'user plays a recording',
    modes: ['audio'],
    isInputPrivate: true,
    durationMs: 3000,
    injectFault: (app) => app.capture.pauseForPlayback(),
  },
  {
    name: 'clock is set',
    injectFault: ({ phone: { clock } }, random) =>
      clock.setEpochMs(clock.getEpochMs() + random.pickItem([3, -10]) * MINUTE_MS),
  },
  {
    name: 'backgrounding',
    getStopReason: ({ mode }) => (mode === 'audio' ? undefined : 'background'),
    toleratedDamage: ['lostVideo'],
    durationMs: 20_000,
    injectFault: ({ phone }) => phone.setVisibility('background'),
  },
  {
    name: 'storage runs low',
    toleratedDamage: ['lostSound'],
    injectFault: ({ phone }) => (phone.files.disk.freeSpaceBytes = 90_000_000),
  },
  {
    name: 'battery runs low',
    getStopReason: () => 'battery',
    durationMs: 20_000,
    injectFault: ({ phone }) =>
      phone.device.inputs.setState({ batteryStatus: { levelPercent: 5, isPluggedIn: false } }),
  },
  {
    name: 'I/O error',
    toleratedDamage: ['deferredCleanup'],
    injectFault: ({ phone }, random) =>
      interceptRandomStep(phone, random, () => {
        throw new Error('Injected I/O error');
      }),
  },
  { name: 'no location fix', injectFault: ({ phone }) => phone.device.inputs.setState({ currentFix: null }) },
];

const MICROPHONE_FAULTS: SoakFault[] = [
  { name: 'alarm', durationMs: 1000, injectFault: interruptMicrophone },
  { name: 'call', durationMs: 40_000, injectFault: interruptMicrophone },
  {
    name: 'jitter in buffer delivery',
    toleratedDamage: ['timingError'],
    injectFault({ phone }, random) {
      phone.microphone.latencies.getDeliveryMs = () => random.getInteger(0, 300);
    },
  },
  {
    name: 'callback drops buffers',
    toleratedDamage: ['timingError'],
    injectFault: ({ phone }, random) => phone.microphone.dropBuffers('callback', random.getInteger(1, 10)),
  },
  {
    name: 'file drops buffers',
    modes: ['video'],
    toleratedDamage: ['timingError', 'lostSound'],
    affectsNextRecorderFile: true,
    injectFault: ({ phone }) => phone.microphone.dropBuffers('file', 2),
  },
  {
    name: 'microphone stalls',
    toleratedDamage: ['timingError'],
    injectFault: ({ phone }, random) => phone.microphone.stallInput('noBuffers', random.getInteger(0, 2)),
  },
  {
    name: 'microphone fails to start',
    injectFault: ({ phone }, random) => phone.microphone.injectFault('start', random.pickItem(['reject', 'hang'])),
  },
  {
    name: 'microphone fails to stop',
    toleratedDamage: ['lostVideo'],
    injectFault: ({ phone }, random) => phone.microphone.injectFault('stop', random.pickItem(['reject', 'hang'])),
  },
];

const CAMERA_FAULTS: SoakFault[] = [
  { name: 'user flips the camera', injectFault: (app) => app.capture.flipCamera() },
  {
    name: 'phone rotates',
    injectFault: ({ phone }, random) =>
      phone.device.inputs.setState({
        attitude: random.pickItem(['portrait', 'landscapeLeft', 'landscapeRight', 'flat']),
      }),
  },
  {
    name: 'camera starts late',
    injectFault: ({ phone }, random) => (phone.camera.latencies.firstFrameMs = random.getInteger(500, 2000)),
  },
  {
    name: 'camera stops late or reports no path',
    injectFault: ({ phone }, random) =>
      phone.camera.injectFault('stopRecording', random.pickItem(['reject', { delayMs: 3000 }])),
  },
  {
    name: 'system ends the recording',
    toleratedDamage: ['lostVideo'],
    injectFault: ({ phone }, random) => phone.camera.endRecording(random.pickItem([undefined, 'reject'])),
  },
  {
    name: 'capture is rejected',
    toleratedDamage: ['lostVideo'],
    injectFault({ phone }) {
      phone.camera.injectFault('recordVideo', 'reject');
      phone.camera.injectFault('takePhoto', 'reject');
    },
  },
  {
    name: 'capture never settles',
    toleratedDamage: ['lostVideo'],
    injectFault({ phone }) {
      phone.camera.injectFault('stopRecording', 'hang');
      phone.camera.injectFault('takePhoto', 'hang');
    },
  },
  {
    name: 'camera cannot open',
    toleratedDamage: ['lostVideo'],
    durationMs: 35_000,
    injectFault(app, random) {
      app.phone.camera.injectFault('open', random.pickItem(['reject', 'hang']), Infinity);
      app.capture.flipCamera();
    },
  },
];

export const DEVICE_FAULTS: SoakFault[] = [
  ...SYSTEM_FAULTS,
  ...MICROPHONE_FAULTS,
  ...CAMERA_FAULTS.map((fault): SoakFault => ({ ...fault, modes: ['video', 'photo'] })),
];

const KILL_EFFECTS = {
  getStopReason: () => 'processKilled',
  toleratedDamage: ['lostVideo'],
} satisfies Partial<SoakFault>;

export const KILL_FAULTS: SoakFault[] = [
  { name: 'process kill', ...KILL_EFFECTS, injectFault: ({ phone }) => phone.killProcess() },
  {
    name: 'process kill at a storage call',
    ...KILL_EFFECTS,
    injectFault: ({ phone }, random) => interceptRandomStep(phone, random, () => phone.killProcess()),
  },
];

/** Returns a function that undoes every fault injected since this call. */
export function prepareFaultReset(phone: TestPhone) {
  const { camera, microphone, device, files } = phone;
  const { batteryStatus, currentFix } = device.inputs.getState();
  const { freeSpaceBytes } = files.disk;
  const { firstFrameMs } = camera.latencies;
  const { getDeliveryMs } = microphone.latencies;

  return () => {
    phone.interceptStorage(null);
    camera.clearFaults();
    camera.latencies.firstFrameMs = firstFrameMs;
    microphone.clearFaults();
    microphone.latencies.getDeliveryMs = getDeliveryMs;
    files.disk.freeSpaceBytes = freeSpaceBytes;
    device.inputs.setState({ batteryStatus, currentFix });
    phone.setVisibility('foreground');
  };
}
