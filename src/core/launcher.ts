import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../ports/adapters';
import type { Observable } from '../ports/observable';
import type { CaptureRecovery } from './capture/saving/captureRecovery';
import { getSeparateAudioId, type PendingCapture } from './capture/saving/pendingCapture';
import type { PersonalDetailsService } from './export/diary/personalDetails';
import type { LibraryIndex } from './library/libraryIndex';
import { reconcileLibrary } from './library/reconcileLibrary';
import type { RecordingService } from './library/recordingService';
import type { SharingService } from './library/sharing';
import type { Notices } from './notices';
import type { PermissionService } from './permissionService';
import type { SessionService } from './sessions/sessionService';
import type { SettingsService } from './settings/settingsService';
import { migrateDatabase, NewerFormatError } from './storage/migrations/migrateDatabase';
import { waitForState } from './waitForState';

/**
 * Screens show from `loadingLibrary` on, so the camera never waits for the library. `unreadable` and `newerFormat` are
 * failures that delete nothing.
 */
export type LaunchStatus = 'loadingSettings' | 'loadingLibrary' | 'ready' | 'unreadable' | 'newerFormat';

export interface Launcher {
  store: Observable<LaunchStatus>;
  /** Loads the stored state and queues unfinished captures. Never rejects. Call it again after a failure. */
  launchApp(): Promise<void>;
  /** Resolves when the status is `ready`. */
  waitForLaunch: () => Promise<void>;
}

type Dependencies = Pick<Adapters, 'files' | 'keyValueStore' | 'clock' | 'logError'> & {
  library: LibraryIndex;
  notices: Notices;
  captureRecovery: CaptureRecovery;
  settings: SettingsService;
  permissionService: PermissionService;
  personalDetails: PersonalDetailsService;
  sessions: SessionService;
  recordings: RecordingService;
  sharing: SharingService;
};

export function createLauncher(dependencies: Dependencies): Launcher {
  const { files, keyValueStore, clock, logError, notices, permissionService, captureRecovery } = dependencies;
  const { settings, personalDetails, sessions, library, recordings, sharing } = dependencies;
  const store = createStore<LaunchStatus>(() => 'loadingSettings');
  const mutex = new Mutex();

  function reportDamage({ damagedRowCount }: { damagedRowCount: number }): void {
    notices.addNotice('rowDamaged', damagedRowCount);
  }

  async function loadRows(): Promise<PendingCapture[]> {
    await Promise.all([migrateDatabase({ keyValueStore, clock }), permissionService.refreshStatuses()]);
    reportDamage(await settings.loadSettings());
    store.setState('loadingLibrary');
    reportDamage(await personalDetails.loadDetails());
    reportDamage(await sessions.loadSessions());
    reportDamage(await library.loadRows());
    return captureRecovery.loadCaptures();
  }

  async function repairFiles(storedCaptures: readonly PendingCapture[]): Promise<void> {
    const captures = await captureRecovery.collectInputs(storedCaptures);
    try {
      const pendingIds = new Set(captures.flatMap(({ id }) => [id, getSeparateAudioId(id)]));
      const { restoredCount, missingCount } = await reconcileLibrary(
        { clock, files, keyValueStore, logError, library },
        pendingIds,
      );
      notices.addNotice('recordingRecovered', restoredCount);
      notices.addNotice('fileMissing', missingCount);
      await sharing.deleteSharedCopies();
    } finally {
      // `reconcileLibrary` would remove a row that is committed after its directory listing.
      captureRecovery.saveCaptures(captures);
    }
  }

  async function launchApp(): Promise<void> {
    // A second repair would delete the temporary files of a running capture.
    if (store.getState() === 'ready') return;
    store.setState('loadingSettings');
    try {
      const storedCaptures = await loadRows();
      // A failed `repairFiles` leaves the library usable, and the next launch repeats it.
      await repairFiles(storedCaptures).catch((error: unknown) => logError('Repairing files', error));
    } catch (error) {
      logError('Loading the index', error);
      store.setState(error instanceof NewerFormatError ? 'newerFormat' : 'unreadable');
      return;
    }
    store.setState('ready');
    void recordings.repairThumbnails();
  }

  return { store, waitForLaunch: () => waitForState(store, 'ready'), launchApp: () => mutex.runExclusive(launchApp) };
}
