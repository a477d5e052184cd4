import { createCapturePipeline } from './capture/capturePipeline';
import { createCaptureService, type CaptureService } from './capture/captureService';
import { createQuota } from './capture/limits/quota';
import { createCameraFiles, type CameraFiles } from './capture/saving/cameraFiles';
import { createCaptureRecovery } from './capture/saving/captureRecovery';
import { createSaveQueue, type SaveQueue } from './capture/saving/saveQueue';
import { createSaveSteps } from './capture/saving/saveSteps';
import { createScreenDimmer, type ScreenDimmer } from './capture/devices/screenDimmer';
import { createContactService, type ContactService } from './contact/contactService';
import { EDITION_LIMITS, type EditionLimits, type QuotaCounts } from './edition';
import { createBackupService, type BackupService } from './export/backup/backupService';
import { createDiaryService, type DiaryService } from './export/diary/diaryService';
import { createPersonalDetailsService, type PersonalDetailsService } from './export/diary/personalDetails';
import { connectKeepAwake } from './keepAwake';
import { createLauncher, type Launcher } from './launcher';
import { createLibraryIndex, type LibraryIndex } from './library/libraryIndex';
import { createRecordingService, type RecordingService } from './library/recordingService';
import { createSharingService, type SharingService } from './library/sharing';
import { createTagService, type TagService } from './library/tagService';
import { createNotices, type Notices } from './notices';
import { createPermissionService, type PermissionService } from './permissionService';
import { createIncidentService, type IncidentService } from './sessions/incidentService';
import { createSessionService, type SessionService } from './sessions/sessionService';
import { createSettingsService, type SettingsService } from './settings/settingsService';
import { followDeviceTimeZone } from './time/deviceTimeZone';
import { createSimilarityService, type SimilarityService } from './similarity/similarityService';
import type { Adapters } from '../ports/adapters';
import type { Observable } from '../ports/observable';

export interface Services {
  adapters: Adapters;
  editionLimits: EditionLimits;
  launcher: Launcher;
  notices: Notices;
  settings: SettingsService;
  permissionService: PermissionService;
  library: LibraryIndex;
  recordings: RecordingService;
  tags: TagService;
  similarity: SimilarityService;
  sharing: SharingService;
  sessions: SessionService;
  incidents: IncidentService;
  cameraFiles: CameraFiles;
  saveQueue: SaveQueue;
  quota: Observable<QuotaCounts>;
  screenDimmer: ScreenDimmer;
  capture: CaptureService;
  diary: DiaryService;
  personalDetails: PersonalDetailsService;
  backup: BackupService;
  contact: ContactService;
}

/** Builds the core on `adapters`. Each service receives only the services that it uses. */
export function createServices(adapters: Adapters): Services {
  followDeviceTimeZone(adapters);
  const editionLimits = EDITION_LIMITS[adapters.buildConfig.edition];
  const notices = createNotices(adapters.clock);
  const settings = createSettingsService(adapters);
  const permissionService = createPermissionService(adapters);
  const library = createLibraryIndex(adapters);
  const sessions = createSessionService(adapters);
  const personalDetails = createPersonalDetailsService(adapters);

  const recordings = createRecordingService({ ...adapters, library });
  const incidents = createIncidentService({ ...adapters, sessions, library });
  const tags = createTagService({ ...adapters, library });
  const similarity = createSimilarityService({ ...adapters, library });
  const sharing = createSharingService({ ...adapters, permissionService });

  const cameraFiles = createCameraFiles(adapters);
  const saveSteps = createSaveSteps({ ...adapters, library, cameraFiles });
  const saveQueue = createSaveQueue({ ...adapters, cameraFiles, saveSteps, recordings });
  const captureRecovery = createCaptureRecovery({ ...adapters, library, notices, saveSteps, saveQueue });
  const quota = createQuota(library, saveQueue);
  const launcher = createLauncher({
    ...adapters,
    settings,
    permissionService,
    personalDetails,
    sessions,
    library,
    recordings,
    sharing,
    captureRecovery,
    notices,
  });
  const { waitForLaunch } = launcher;

  const pipeline = createCapturePipeline(adapters, {
    editionLimits,
    quota,
    permissions: permissionService.store,
    cameraFiles,
    saveQueue,
    recordings,
    notices,
  });
  const screenDimmer = createScreenDimmer(adapters);
  const capture = createCaptureService(adapters, pipeline, {
    editionLimits,
    quota,
    settings: settings.store,
    permissionService,
    sessions,
    sharing,
    notices,
    screenDimmer,
    waitForLaunch,
  });

  const backup = createBackupService({
    ...adapters,
    library,
    recordings,
    sessions,
    editionLimits,
    quota,
    waitForLaunch,
  });
  const diary = createDiaryService({
    ...adapters,
    captureStore: capture.store,
    personalDetails,
    sharing,
    editionLimits,
    waitForLaunch,
  });
  connectKeepAwake(adapters, capture.store, backup.store, diary.isArchiving);

  return {
    adapters,
    editionLimits,
    launcher,
    notices,
    settings,
    permissionService,
    library,
    recordings,
    tags,
    similarity,
    sharing,
    sessions,
    incidents,
    cameraFiles,
    saveQueue,
    quota,
    screenDimmer,
    capture,
    diary,
    personalDetails,
    backup,
    contact: createContactService(adapters),
  };
}
