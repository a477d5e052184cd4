import type { BackgroundListening } from './backgroundListening';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { ContactClient, MailComposer } from './contact';
import type { AppVisibility, Battery, Display, Haptics, MotionSensor, RegionalSettings } from './device';
import type { DirectoryPicker, FileStore } from './files';
import type { KeyValueStore } from './keyValueStore';
import type { LocationProvider } from './location';
import type { PdfRenderer, PhotoLibrary, ShareSheet, Thumbnailer, ZipWriter } from './media';
import type { Beeper, Microphone } from './microphone';
import type { Observable } from './observable';
import type { Permissions } from './permissions';
import type { NativeViews } from './views';

export type Edition = 'lite' | 'full';

/** Constants of one build. */
export interface BuildConfig {
  edition: Edition;
  appVersion: string;
  /** The full edition's page in this platform's store. */
  storeUrl: string | null;
  /** Recipient of mail from the mail composer. */
  contactAddress: string | null;
}

/** One implementation of each port: the app's only access to the platform. */
export interface Adapters {
  buildConfig: BuildConfig;
  clock: Clock;
  /** Returns a lowercase version 4 UUID. */
  createId: () => string;
  /** Writes a handled error to the device log. */
  logError: (context: string, error: unknown) => void;
  camera: Camera;
  microphone: Microphone;
  backgroundListening: BackgroundListening;
  beeper: Beeper;
  files: FileStore;
  keyValueStore: KeyValueStore;
  thumbnailer: Thumbnailer;
  permissions: Permissions;
  location: LocationProvider;
  motionSensor: MotionSensor;
  display: Display;
  battery: Battery;
  haptics: Haptics;
  appVisibility: Observable<AppVisibility>;
  isOnline: Observable<boolean>;
  regionalSettings: Observable<RegionalSettings>;
  shareSheet: ShareSheet;
  photoLibrary: PhotoLibrary;
  pdfRenderer: PdfRenderer;
  zipWriter: ZipWriter;
  directoryPicker: DirectoryPicker;
  /** `null` in a build without a server URL. */
  contactClient: ContactClient | null;
  mailComposer: MailComposer;
  /** Rejects if no app can open `url`. */
  openUrl: (url: string) => Promise<void>;
  views: NativeViews;
}
