import { createStore } from 'zustand/vanilla';
import { createPermissionStatuses, createSimulatedDevice, type DeviceInputs } from '../../dev/standIns/simulatedDevice';
import { createZipWriter } from '../../dev/standIns/zipWriter';
import { createServices } from '../../src/core/createServices';
import type { Settings } from '../../src/core/settings/settings';
import { createSettingsService } from '../../src/core/settings/settingsService';
import { FORMAT_VERSION_WRITE } from '../../src/core/storage/migrations/migrateDatabase';
import type { Adapters, BuildConfig, Edition } from '../../src/ports/adapters';
import type { AppVisibility, RegionalSettings } from '../../src/ports/device';
import type { NativeViews } from '../../src/ports/views';
import { createFakeBackgroundListening } from '../fakes/fakeBackgroundListening';
import { createFakeCamera } from '../fakes/fakeCamera';
import { createFakeClock } from '../fakes/fakeClock';
import type { FakeHardware, Platform } from '../fakes/fakeHardware';
import { createFakeMicrophone } from '../fakes/fakeMicrophone';
import { createFakeAcousticScene } from '../fakes/fakeAcousticScene';
import { createFakeSystemServices } from '../fakes/fakeSystemServices';
import { createMemoryFileStore } from '../fakes/memoryFileStore';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import { createAppProcess, type StorageInterceptor } from './appProcess';
import { createStorageSeeder } from './storageSeeder';

/** Long enough for the camera to open, the microphone to restart or a stopped clip to be saved. */
export const SETTLE_MS = 1000;

export interface TestPhoneOptions {
  /** Defaults to `full`. */
  edition?: Edition;
  /** Defaults to `ios`. */
  platform?: Platform;
  /** Each defaults to `granted`. */
  permissions?: Partial<DeviceInputs['permissions']>;
  /** Stored before launch. Without it, storage is empty, as after an install. */
  settings?: Partial<Settings>;
  deviceInputs?: Partial<Omit<DeviceInputs, 'permissions'>>;
  buildConfig?: Partial<BuildConfig>;
  regionalSettings?: Partial<RegionalSettings>;
  /** Defaults to true. */
  hasContactServer?: boolean;
  startEpochMs?: number;
  views?: NativeViews;
}

const BUILD_CONFIG = {
  appVersion: '1.0.0',
  storeUrl: 'https://store.example/sound-trigger',
  contactAddress: 'developer@example.com',
};
const REGIONAL_SETTINGS: RegionalSettings = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  uses24HourClock: true,
  timeZone: 'Europe/London',
};
const EmptyView = () => null;
const EMPTY_VIEWS = { CameraPreview: EmptyView, MediaPlayer: EmptyView, MapView: EmptyView, DateTimePicker: EmptyView };

/** A whole phone in memory, on a fake clock. It needs neither React Native nor Jest. */
export function createTestPhone(options: TestPhoneOptions = {}) {
  const { edition = 'full', platform = 'ios', hasContactServer = true, views = EMPTY_VIEWS } = options;
  const clock = createFakeClock(options.startEpochMs);
  const files = createMemoryFileStore(clock.getEpochMs);
  const keyValueStore = createMemoryKeyValueStore();
  const device = createSimulatedDevice({
    ...options.deviceInputs,
    permissions: { ...createPermissionStatuses('granted'), ...options.permissions },
  });
  const { appVisibility } = device.adapters;
  const hardware: FakeHardware = { platform, clock, files, appVisibility, contractViolations: [] };
  const acousticScene = createFakeAcousticScene(clock);
  const camera = createFakeCamera(hardware);
  const backgroundListening = createFakeBackgroundListening(hardware);
  const microphone = createFakeMicrophone(hardware, acousticScene, backgroundListening);
  const systemServices = createFakeSystemServices(files, acousticScene);
  const loggedErrors: { context: string; error: unknown }[] = [];
  let idCount = 0;

  const deviceAdapters: Adapters = {
    ...device.adapters,
    ...systemServices,
    buildConfig: { edition, ...BUILD_CONFIG, ...options.buildConfig },
    clock,
    files,
    keyValueStore,
    views,
    zipWriter: createZipWriter(files),
    camera: camera.port,
    microphone: microphone.port,
    backgroundListening: backgroundListening.port,
    contactClient: hasContactServer ? systemServices.contactClient : null,
    regionalSettings: createStore(() => ({ ...REGIONAL_SETTINGS, ...options.regionalSettings })),
    createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}`,
    logError: (context, error) => loggedErrors.push({ context, error }),
  };
  let storageInterceptor: StorageInterceptor | null = null;
  let appProcess = startProcess();

  function startProcess() {
    return createAppProcess(deviceAdapters, platform, (...call) => storageInterceptor?.(...call));
  }

  if (options.settings) {
    void keyValueStore.writeBatch([FORMAT_VERSION_WRITE]);
    void createSettingsService(deviceAdapters).updateSettings(options.settings);
  }

  return {
    /** Those of the current process. `killProcess` replaces them. */
    get adapters() {
      return appProcess.adapters;
    },
    platform,
    clock,
    files,
    keyValueStore,
    device,
    acousticScene,
    camera,
    microphone,
    backgroundListening,
    ...systemServices,
    loggedErrors,
    contractViolations: hardware.contractViolations,
    ...createStorageSeeder(files, keyValueStore),
    advanceBy: clock.advanceBy,
    /** Advances the clock to the end of the sound. */
    async makeSound(level = 80, durationMs = 300) {
      const sound = acousticScene.startSound(level, durationMs);
      await clock.advanceBy(durationMs);
      return sound;
    },
    setVisibility: (visibility: AppVisibility) => appVisibility.setState(visibility),
    setPermissions(changes: Partial<DeviceInputs['permissions']>) {
      device.inputs.setState(({ permissions }) => ({ permissions: { ...permissions, ...changes } }));
    },
    interceptStorage(interceptor: StorageInterceptor | null) {
      storageInterceptor = interceptor;
    },
    /** Starts the core without screens, focuses Capture and advances the clock by `SETTLE_MS`. */
    async launchApp() {
      const services = createServices(appProcess.adapters);
      void services.launcher.launchApp();
      services.capture.setFocusedScreen('capture');
      await clock.advanceBy(SETTLE_MS);
      return services;
    },
    /** The system releases the devices. Storage survives. */
    killProcess() {
      appProcess.killProcess();
      camera.port.close();
      microphone.abandonRun();
      backgroundListening.stopService();
      device.outputs.setState({ lockedOrientation: null, isKeptAwake: false, isDimmed: false });
      appProcess = startProcess();
    },
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;
