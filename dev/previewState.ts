import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Edition } from '../src/ports/adapters';
import { createSimulatedDevice, type DeviceInputs, type SimulatedDevice } from './standIns/simulatedDevice';

/**
 * - `unreadableIndex`: every read of the key-value store rejects.
 * - `failingWrites`: every write of the app rejects, to a file or to the key-value store.
 * - `slowFiles`: every file operation of the app, and the loading of its library, is delayed.
 * - `stalledFiles`: these stay pending until the fault is cleared.
 */
export type StorageFault = 'none' | 'unreadableIndex' | 'failingWrites' | 'slowFiles' | 'stalledFiles';

/** The conditions of the simulated phone. */
export interface PreviewState extends DeviceInputs {
  /** A build constant, so a change takes effect at the next reload. */
  edition: Edition;
  /** Replaces the URL that `npm run dev` supplies, at the next reload. With neither, the build has no server. */
  contactServerUrl?: string;
  /** Level of the generated microphone's noise floor, from 0 to 100. */
  backgroundLevel: number;
  freeSpaceBytes: number;
  storageFault: StorageFault;
  isOnline: boolean;
  /** The phone is locked, or another app is in front. */
  isInBackground: boolean;
  /** Interrupts the microphone. */
  isAlarmRinging: boolean;
  /** Interrupts the microphone and moves the app to the background. */
  isInCall: boolean;
  /** The camera's frames are nearly black unless the torch is on. */
  isSceneDark: boolean;
  isMicrophoneStalled: boolean;
  isCameraUnavailable: boolean;
}

export type PreviewStore = StoreApi<PreviewState>;

/** Returns the state, which survives a reload, and a simulated device that follows it. */
export function createPreviewState(): { store: PreviewStore; device: SimulatedDevice } {
  const device = createSimulatedDevice();
  const defaultState: PreviewState = {
    ...device.inputs.getState(),
    edition: 'lite',
    backgroundLevel: 30,
    freeSpaceBytes: 16e9,
    storageFault: 'none',
    isOnline: true,
    isInBackground: false,
    isAlarmRinging: false,
    isInCall: false,
    isSceneDark: false,
    isMicrophoneStalled: false,
    isCameraUnavailable: false,
  };
  const store = createStore<PreviewState>()(persist(() => defaultState, { name: 'previewState' }));

  function updateDevice(state: PreviewState): void {
    device.inputs.setState(state);
    device.adapters.isOnline.setState(state.isOnline);
    const visibility = state.isInBackground || state.isInCall ? 'background' : 'foreground';
    // As on a phone, this follows the interruption that the microphone's stand-in emits for the same call.
    queueMicrotask(() => device.adapters.appVisibility.setState(visibility));
  }
  updateDevice(store.getState());
  store.subscribe(updateDevice);
  // The device itself changes a permission when the app requests it.
  device.inputs.subscribe(({ permissions }) => {
    if (permissions !== store.getState().permissions) store.setState({ permissions });
  });

  return { store, device };
}
