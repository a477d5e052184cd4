import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../src/ports/adapters';
import type { AppVisibility, BatteryStatus, Gravity, Orientation } from '../../src/ports/device';
import type { LocationFix } from '../../src/ports/location';
import type { PermissionName, PermissionStatus } from '../../src/ports/permissions';

export type Attitude = Orientation | 'flat';

const GRAVITY_BY_ATTITUDE: Record<Attitude, Gravity> = {
  portrait: { x: 0, y: -1, z: 0 },
  landscapeLeft: { x: -1, y: 0, z: 0 },
  landscapeRight: { x: 1, y: 0, z: 0 },
  flat: { x: 0, y: 0, z: -1 },
};

/** What the phone and its user supply. */
export interface DeviceInputs {
  permissions: Record<PermissionName, PermissionStatus>;
  /** The status with which a permission dialog resolves. */
  permissionResponse: PermissionStatus;
  attitude: Attitude;
  batteryStatus: BatteryStatus | null;
  lastKnownFix: LocationFix | null;
  /** With `null`, a request for the current fix never settles. */
  currentFix: LocationFix | null;
}

/** What the app has done to the phone. */
export interface DeviceOutputs {
  lockedOrientation: Orientation | null;
  isKeptAwake: boolean;
  isDimmed: boolean;
  hapticCount: number;
  systemSettingsOpenCount: number;
  openedUrl: string | null;
}

export interface SimulatedDevice {
  inputs: StoreApi<DeviceInputs>;
  outputs: StoreApi<DeviceOutputs>;
  adapters: Pick<
    Adapters,
    'permissions' | 'location' | 'motionSensor' | 'display' | 'battery' | 'haptics' | 'openUrl'
  > & {
    appVisibility: StoreApi<AppVisibility>;
    isOnline: StoreApi<boolean>;
  };
}

export function createPermissionStatuses(status: PermissionStatus): DeviceInputs['permissions'] {
  return { camera: status, microphone: status, location: status, photos: status, notifications: status };
}

const DEFAULT_INPUTS: DeviceInputs = {
  permissions: createPermissionStatuses('requestable'),
  permissionResponse: 'granted',
  attitude: 'portrait',
  batteryStatus: { levelPercent: 80, isPluggedIn: true },
  lastKnownFix: null,
  currentFix: { lat: 51.752, lon: -1.258, accuracyM: 12 },
};

/** The stand-ins that the preview and the tests share: permissions, sensors, display and connectivity. */
export function createSimulatedDevice(overrides: Partial<DeviceInputs> = {}): SimulatedDevice {
  const inputs = createStore<DeviceInputs>(() => ({ ...DEFAULT_INPUTS, ...overrides }));
  const outputs = createStore<DeviceOutputs>(() => ({
    lockedOrientation: null,
    isKeptAwake: false,
    isDimmed: false,
    hapticCount: 0,
    systemSettingsOpenCount: 0,
    openedUrl: null,
  }));

  const appVisibility = createStore<AppVisibility>(() => 'foreground');

  function assertLocationPermission(): void {
    if (appVisibility.getState() === 'background') throw new Error('Location permission covers only the foreground');
    if (inputs.getState().permissions.location !== 'granted') throw new Error('Location permission is not granted');
  }

  return {
    inputs,
    outputs,
    adapters: {
      appVisibility,
      isOnline: createStore<boolean>(() => true),
      permissions: {
        getStatus: async (name) => inputs.getState().permissions[name],
        async requestPermission(name) {
          const { permissions, permissionResponse } = inputs.getState();
          if (permissions[name] !== 'requestable') return permissions[name];
          inputs.setState({ permissions: { ...permissions, [name]: permissionResponse } });
          return permissionResponse;
        },
        openSystemSettings: async () =>
          outputs.setState((state) => ({ systemSettingsOpenCount: state.systemSettingsOpenCount + 1 })),
      },
      location: {
        async getLastKnownFix() {
          assertLocationPermission();
          return inputs.getState().lastKnownFix;
        },
        async getCurrentFix() {
          assertLocationPermission();
          return inputs.getState().currentFix ?? new Promise<never>(() => {});
        },
      },
      motionSensor: {
        subscribeToGravity(listener) {
          listener(GRAVITY_BY_ATTITUDE[inputs.getState().attitude]);
          return inputs.subscribe(({ attitude }) => listener(GRAVITY_BY_ATTITUDE[attitude]));
        },
      },
      display: {
        lockOrientation: async (lockedOrientation) => outputs.setState({ lockedOrientation }),
        setKeepAwake: async (isKeptAwake) => outputs.setState({ isKeptAwake }),
        setDimmed: async (isDimmed) => outputs.setState({ isDimmed }),
        setAppearance: () => {},
      },
      battery: { getStatus: async () => inputs.getState().batteryStatus },
      haptics: { playFeedback: () => outputs.setState((state) => ({ hapticCount: state.hapticCount + 1 })) },
      openUrl: async (openedUrl) => outputs.setState({ openedUrl }),
    },
  };
}
