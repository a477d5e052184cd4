import type { Adapters } from '../../../ports/adapters';
import type { LibraryIndex } from '../../library/libraryIndex';
import type { RecordingService } from '../../library/recordingService';
import type { Notices } from '../../notices';
import { createCameraFiles, type CameraFiles } from './cameraFiles';
import { createCaptureRecovery, type CaptureRecovery } from './captureRecovery';
import { createSaveQueue, type SaveQueue } from './saveQueue';
import { createSaveSteps } from './saveSteps';

export interface SavingServices {
  cameraFiles: CameraFiles;
  saveQueue: SaveQueue;
  captureRecovery: CaptureRecovery;
}

type Dependencies = Pick<Adapters, 'files' | 'keyValueStore' | 'clock' | 'appVisibility' | 'createId' | 'logError'> & {
  library: LibraryIndex;
  recordings: RecordingService;
  notices: Notices;
};

export function createSavingServices(dependencies: Dependencies): SavingServices {
  const cameraFiles = createCameraFiles(dependencies);
  const saveSteps = createSaveSteps({ ...dependencies, cameraFiles });
  const saveQueue = createSaveQueue({ ...dependencies, cameraFiles, saveSteps });
  return { cameraFiles, saveQueue, captureRecovery: createCaptureRecovery({ ...dependencies, saveSteps, saveQueue }) };
}
