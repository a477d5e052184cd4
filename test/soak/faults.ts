import type { StopReason } from '../../src/core/sessions/session';
import type { CaptureDriver } from '../harness/captureDriver';
import type { TestPhone } from '../harness/testPhone';
import type { Random } from './random';

/**
 * Damage that no app could prevent, which the oracle therefore tolerates.
 * - `missedSound`: a sound that follows the fault may not be heard.
 * - `lostVideo`: the camera may leave no playable file. The user must still be told.
 * - `lostSound`: the saved file may lack the sound.
 * - `deferredCleanup`: temporary files may stay until the next launch.
 */
export type Damage = 'missedSound' | 'lostVideo' | 'lostSound' | 'deferredCleanup';

export interface SoakFault {
  name: string;
  toleratedDamage?: Damage[];
  /** The only reason for which the session may end. */
  stopReason?: StopReason;
  /** The least time for which it lasts. */
  durationMs?: number;
  injectFault(app: CaptureDriver, random: Random): void;
}

/** Runs `callback` before one of the next storage calls. A capture makes about 30. */
function interceptRandomStep(phone: TestPhone, random: Random, callback: () => void) {
  let remainingCount = random.getInteger(0, 30);
  phone.interceptStorage(() => {
    if (remainingCount-- === 0) callback();
  });
}

export const DEVICE_FAULTS: SoakFault[] = [
  {
    name: 'user disarms',
    stopReason: 'user',
    toleratedDamage: ['missedSound'],
    injectFault: (app) => app.capture.disarmTrigger(),
  },
  { name: 'user flips the camera', injectFault: (app) => app.capture.flipCamera() },
  {
    name: 'phone rotates',
    injectFault: ({ phone }, random) =>
      phone.device.inputs.setState({
        attitude: random.pickItem(['portrait', 'landscapeLeft', 'landscapeRight', 'flat']),
      }),
  },
  {
    name: 'call',
    stopReason: 'call',
    toleratedDamage: ['missedSound'],
    injectFault: ({ phone }) => phone.microphone.beginInterruption(),
  },
  {
    name: 'backgrounding',
    stopReason: 'background',
    toleratedDamage: ['missedSound', 'lostVideo'],
    durationMs: 20_000,
    injectFault: ({ phone }) => phone.setVisibility('background'),
  },
  {
    name: 'storage runs low',
    stopReason: 'storage',
    toleratedDamage: ['missedSound'],
    injectFault: ({ phone }) => (phone.files.disk.freeSpaceBytes = 90_000_000),
  },
  {
    name: 'battery runs low',
    stopReason: 'battery',
    toleratedDamage: ['missedSound'],
    durationMs: 20_000,
    injectFault: ({ phone }) =>
      phone.device.inputs.setState({ batteryStatus: { levelPercent: 5, isPluggedIn: false } }),
  },
  {
    name: 'I/O error',
    stopReason: 'saveFailed',
    toleratedDamage: ['deferredCleanup'],
    injectFault: ({ phone }, random) =>
      interceptRandomStep(phone, random, () => {
        throw new Error('Injected I/O error');
      }),
  },
  { name: 'no location fix', injectFault: ({ phone }) => phone.device.inputs.setState({ currentFix: null }) },
  {
    name: 'jitter in buffer delivery',
    injectFault: ({ phone }, random) => (phone.microphone.latencies.getDeliveryMs = () => random.getInteger(0, 300)),
  },
  {
    name: 'callback drops buffers',
    toleratedDamage: ['missedSound'],
    injectFault: ({ phone }, random) => phone.microphone.dropBuffers('callback', random.getInteger(1, 10)),
  },
  { name: 'file drops buffers', injectFault: ({ phone }) => phone.microphone.dropBuffers('file', 2) },
  {
    name: 'microphone stalls',
    toleratedDamage: ['missedSound'],
    injectFault: ({ phone }, random) => phone.microphone.stallInput(random.pickItem(['noBuffers', 'zeros'])),
  },
  {
    name: 'microphone dies',
    stopReason: 'microphoneFailed',
    toleratedDamage: ['missedSound'],
    durationMs: 20_000,
    injectFault: ({ phone }, random) => phone.microphone.stallInput(random.pickItem(['noBuffers', 'zeros']), Infinity),
  },
  {
    name: 'microphone fails to start',
    injectFault: ({ phone }, random) => phone.microphone.injectFault('start', random.pickItem(['reject', 'hang'])),
  },
  {
    name: 'microphone fails to stop',
    toleratedDamage: ['lostSound'],
    injectFault: ({ phone }, random) => phone.microphone.injectFault('stop', random.pickItem(['reject', 'hang'])),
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
    toleratedDamage: ['lostVideo', 'lostSound'],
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
    toleratedDamage: ['lostVideo', 'lostSound', 'deferredCleanup'],
    injectFault({ phone }) {
      phone.camera.injectFault('stopRecording', 'hang');
      phone.camera.injectFault('takePhoto', 'hang');
    },
  },
  {
    name: 'camera dies',
    stopReason: 'cameraFailed',
    toleratedDamage: ['missedSound', 'lostVideo'],
    durationMs: 35_000,
    injectFault(app, random) {
      app.phone.camera.injectFault('open', random.pickItem(['reject', 'hang']), Infinity);
      app.capture.flipCamera();
    },
  },
];

const KILL_EFFECTS = {
  stopReason: 'processKilled',
  toleratedDamage: ['missedSound', 'lostVideo', 'lostSound'],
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
export function prepareFaultReset(phone: TestPhone, random: Random) {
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
    microphone.endInterruption({ isReported: random.drawChance(0.5) });
    files.disk.freeSpaceBytes = freeSpaceBytes;
    device.inputs.setState({ batteryStatus, currentFix });
    phone.setVisibility('foreground');
  };
}
