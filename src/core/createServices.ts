import { createCaptureService, type CaptureService } from './capture/captureService';
import { createQuota } from './capture/limits/quota';
import { createSavingServices, type SavingServices } from './capture/saving/savingServices';
import { createScreenDimmer, type ScreenDimmer } from './capture/screenDimmer';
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

export interface Services extends SavingServices {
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
  quota: Observable<QuotaCounts>;
  screenDimmer: ScreenDimmer;
  capture: CaptureService;
  diary: DiaryService;
  personalDetails: PersonalDetailsService;
  backup: BackupService;
  contact: ContactService;
}

/** Builds the core on `adapters`. Each factory's parameter type names the dependencies that it uses. */
export function createServices(adapters: Adapters): Services {
  followDeviceTimeZone(adapters);
  const state = {
    editionLimits: EDITION_LIMITS[adapters.buildConfig.edition],
    notices: createNotices(adapters.clock),
    settings: createSettingsService(adapters),
    permissionService: createPermissionService(adapters),
    library: createLibraryIndex(adapters),
    sessions: createSessionService(adapters),
    personalDetails: createPersonalDetailsService(adapters),
  };
  const operations = {
    recordings: createRecordingService({ ...adapters, ...state }),
    incidents: createIncidentService({ ...adapters, ...state }),
    tags: createTagService({ ...adapters, ...state }),
    similarity: createSimilarityService({ ...adapters, ...state }),
    sharing: createSharingService({ ...adapters, ...state }),
  };
  const saving = createSavingServices({ ...adapters, ...state, ...operations });
  const quota = createQuota(state.library, saving.saveQueue);
  const screenDimmer = createScreenDimmer(adapters);
  const launcher = createLauncher({ ...adapters, ...state, ...operations, ...saving });
  const dependencies = {
    ...adapters,
    ...state,
    ...operations,
    ...saving,
    screenDimmer,
    quota,
    waitForLaunch: launcher.waitForLaunch,
  };
  const capture = createCaptureService(dependencies);
  const backup = createBackupService(dependencies);
  const diary = createDiaryService({ ...dependencies, captureStore: capture.store });
  connectKeepAwake(adapters, capture.store, backup.store, diary.isArchiving);

  return {
    adapters,
    ...state,
    ...operations,
    ...saving,
    screenDimmer,
    quota,
    launcher,
    capture,
    diary,
    backup,
    contact: createContactService(adapters),
  };
}
