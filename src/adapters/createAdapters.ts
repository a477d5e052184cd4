import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import type { Adapters } from '../ports/adapters';
import { observeAppVisibility } from './appVisibility';
import { createBackgroundListening } from './background/backgroundListening';
import { battery } from './battery';
import { createBeeper } from './beeper';
import { readBuildConfig } from './buildConfig';
import { createCamera } from './camera';
import { createClock } from './clock';
import { observeConnectivity } from './connectivity';
import { createContactClient } from './contactClient';
import { createDisplay } from './display';
import { excludeDocumentsFromBackups } from './files/backupExclusion';
import { directoryPicker } from './files/directoryPicker';
import { deleteLocalDocumentCopies } from './files/documentTree';
import { fileStore } from './files/fileStore';
import { haptics } from './haptics';
import { createKeyValueStore } from './keyValueStore';
import { location } from './location';
import { logError } from './logError';
import { mailComposer } from './mailComposer';
import { createMicrophone } from './microphone';
import { motionSensor } from './motionSensor';
import { pdfRenderer } from './pdfRenderer';
import { permissions } from './permissions';
import { photoLibrary } from './photoLibrary';
import { observeRegionalSettings } from './regionalSettings';
import { shareSheet } from './shareSheet';
import { thumbnailer } from './thumbnailer';
import { DateTimePicker } from './views/DateTimePicker';
import { MapView } from './views/MapView';
import { MediaPlayer } from './views/MediaPlayer';
import { deleteZipWorkDirectory, zipWriter } from './zipWriter';

/** Call it once: the adapters' native listeners last as long as the process. */
export function createAdapters(): Adapters {
  const { contactServerUrl, ...buildConfig } = readBuildConfig();
  const clock = createClock();
  const microphone = createMicrophone(clock);
  const { camera, CameraPreview } = createCamera(clock);
  const appVisibility = observeAppVisibility();

  excludeDocumentsFromBackups().catch((error: unknown) => logError('Excluding documents from backups failed', error));
  deleteLocalDocumentCopies().catch((error: unknown) => logError('Deleting copies of picked files failed', error));
  deleteZipWorkDirectory().catch((error: unknown) => logError('Deleting an unfinished ZIP failed', error));

  return {
    buildConfig,
    clock,
    createId: () => randomUUID(),
    logError,
    camera,
    microphone,
    backgroundListening: createBackgroundListening(microphone, clock),
    beeper: createBeeper(),
    files: fileStore,
    keyValueStore: createKeyValueStore(),
    thumbnailer,
    permissions,
    location,
    motionSensor,
    display: createDisplay(),
    battery,
    haptics,
    appVisibility,
    isOnline: observeConnectivity(),
    regionalSettings: observeRegionalSettings(appVisibility),
    shareSheet,
    photoLibrary,
    pdfRenderer,
    zipWriter,
    directoryPicker,
    contactClient: contactServerUrl === null ? null : createContactClient(contactServerUrl),
    mailComposer,
    openUrl: (url) => Linking.openURL(url),
    views: { CameraPreview, MediaPlayer, MapView, DateTimePicker },
  };
}
