import { deleteDB } from 'idb';
import { createStore } from 'zustand/vanilla';
import { version as appVersion } from '../package.json';
import { createContactClient } from '../src/adapters/contactClient';
import { logError } from '../src/adapters/logError';
import { createSettingsService } from '../src/core/settings/settingsService';
import { FORMAT_VERSION_WRITE } from '../src/core/storage/migrations/migrateDatabase';
import type { Adapters } from '../src/ports/adapters';
import type { RegionalSettings } from '../src/ports/device';
import { createSetupUrl, type PreviewControls, type PreviewSetup } from './previewControls';
import { createPreviewState } from './previewState';
import { writeSampleLibrary } from './sampleLibrary/writeSampleLibrary';
import { createBeeper } from './standIns/beeper';
import { openBlobStore } from './standIns/blobStore';
import { createCameraStandIn } from './standIns/camera';
import { DateTimePicker } from './standIns/DateTimePicker';
import { createDownloadAdapters } from './standIns/downloads';
import { createFileStore } from './standIns/fileStore';
import { openKeyValueStore } from './standIns/keyValueStore';
import { MapView } from './standIns/MapView';
import { MediaPlayer } from './standIns/MediaPlayer';
import { createMicrophoneStandIn } from './standIns/microphone';
import { createPreviewClock } from './standIns/previewClock';
import { createThumbnailer } from './standIns/thumbnailer';
import { createZipWriter } from './standIns/zipWriter';

const FILES_DATABASE = 'files';
const INDEX_DATABASE = 'index';
const PICKED_DIRECTORY_DATABASE = 'pickedDirectory';

function readRegionalSettings(): RegionalSettings {
  const { locale, hour12, timeZone } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    languageTag: locale,
    regionCode: new Intl.Locale(locale).region ?? null,
    uses24HourClock: !hour12,
    timeZone,
  };
}

async function eraseStorage(): Promise<void> {
  localStorage.clear();
  await Promise.all([deleteDB(FILES_DATABASE), deleteDB(INDEX_DATABASE)]);
}

/** Creates a stand-in for every port. With a `setup` of `null`, the app continues with what it has stored. */
export async function createPreview(
  setup: PreviewSetup | null,
): Promise<{ adapters: Adapters; controls: PreviewControls }> {
  if (setup) await eraseStorage();
  const clock = createPreviewClock();
  const { store, device } = createPreviewState();
  const blobs = await openBlobStore(FILES_DATABASE);
  const files = createFileStore(blobs, store);
  const keyValueStore = await openKeyValueStore(INDEX_DATABASE, store);
  const pickedDirectory = createFileStore(await openBlobStore(PICKED_DIRECTORY_DATABASE), store);

  if (setup) {
    const tableDependencies = { keyValueStore, clock, logError };
    await keyValueStore.writeBatch([FORMAT_VERSION_WRITE]);
    if (setup.settings) await createSettingsService(tableDependencies).updateSettings(setup.settings);
    if (setup.sampleLibrary) await writeSampleLibrary(tableDependencies, blobs, setup.sampleLibrary);
    // Last, because a storage fault in the state would reject the writes above.
    if (setup.state) store.setState(setup.state);
  }

  const { camera, CameraPreview, ...cameraControls } = createCameraStandIn(blobs, store);
  const { microphone, backgroundListening, ...microphoneControls } = createMicrophoneStandIn(blobs, store, clock);
  const { edition, contactServerUrl = process.env.EXPO_PUBLIC_CONTACT_SERVER_URL } = store.getState();

  const adapters: Adapters = {
    ...device.adapters,
    ...createDownloadAdapters(blobs, store),
    buildConfig: {
      edition,
      appVersion,
      storeUrl: 'https://store.example/sound-trigger',
      contactAddress: 'developer@example.com',
    },
    clock,
    createId: () => crypto.randomUUID(),
    logError,
    camera,
    microphone,
    backgroundListening,
    beeper: createBeeper(),
    files,
    keyValueStore,
    thumbnailer: createThumbnailer(blobs),
    zipWriter: createZipWriter(files),
    regionalSettings: createStore(readRegionalSettings),
    directoryPicker: { pickDirectory: async () => pickedDirectory },
    contactClient: contactServerUrl ? createContactClient(contactServerUrl) : null,
    mailComposer: {
      async openDraft({ recipient, subject, body }) {
        await device.adapters.openUrl(`mailto:${recipient}?${new URLSearchParams({ subject, body })}`);
        return true;
      },
    },
    views: { CameraPreview, MediaPlayer, MapView, DateTimePicker },
  };

  const controls: PreviewControls = {
    ...cameraControls,
    ...microphoneControls,
    store,
    deviceOutputs: device.outputs,
    files,
    keyValueStore,
    pickedDirectory,
    setPermission(name, status) {
      store.setState({ isInBackground: true });
      store.setState(({ permissions }) => ({ permissions: { ...permissions, [name]: status }, isInBackground: false }));
    },
    corruptFile: (path) => blobs.writeBlobs([[path, new Blob(['corrupt'])]]),
    resetApp: (nextSetup) => location.replace(createSetupUrl(nextSetup)),
  };

  return { adapters, controls };
}
