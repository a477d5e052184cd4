import type { Settings } from '../src/core/settings/settings';
import type { FileStore } from '../src/ports/files';
import type { KeyValueStore } from '../src/ports/keyValueStore';
import type { PermissionName, PermissionStatus } from '../src/ports/permissions';
import type { PreviewState, PreviewStore } from './previewState';
import type { SampleLibrarySize } from './sampleLibrary/nightPlans';
import type { CameraControls } from './standIns/camera';
import type { MicrophoneControls } from './standIns/microphone';
import { createPermissionStatuses, type SimulatedDevice } from './standIns/simulatedDevice';

/** The state in which the app starts, after its storage has been erased. `{}` is a fresh install of Lite. */
export interface PreviewSetup {
  state?: Partial<PreviewState>;
  settings?: Partial<Settings>;
  sampleLibrary?: SampleLibrarySize;
}

/** What the panel, the browser tests and the screenshots do to the simulated phone. */
export interface PreviewControls extends CameraControls, MicrophoneControls {
  store: PreviewStore;
  deviceOutputs: SimulatedDevice['outputs'];
  files: FileStore;
  keyValueStore: KeyValueStore;
  /** What the directory picker returns. It survives `resetApp`. */
  pickedDirectory: FileStore;
  /** Leaves the app, changes a permission in system settings, and returns. */
  setPermission(name: PermissionName, status: PermissionStatus): void;
  /** Replaces the content of a `FileStore` path with bytes that no decoder accepts. */
  corruptFile(path: string): Promise<void>;
  /** Erases the app's storage and reloads the page. */
  resetApp(setup: PreviewSetup): void;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

/** Dispatched on the parent window when `window.preview` has been set. */
export const PREVIEW_READY_EVENT = 'previewready';

export const SETUP_PARAMETER = 'setup';

export function createSetupUrl(setup: PreviewSetup): string {
  return `/?${new URLSearchParams({ [SETUP_PARAMETER]: JSON.stringify(setup) })}`;
}

/** Returns `setup` for a user who has finished the introduction and granted every permission. */
export function skipIntro(setup: PreviewSetup): PreviewSetup {
  return {
    ...setup,
    state: {
      permissions: createPermissionStatuses('granted'),
      ...setup.state,
    },
    settings: { introSeen: true, ...setup.settings },
  };
}
