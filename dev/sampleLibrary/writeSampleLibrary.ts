import { encodeLevels } from '../../src/core/audio/levelEncoding';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { createLibraryIndex } from '../../src/core/library/libraryIndex';
import { findThumbnailPath, type Recording } from '../../src/core/library/recording';
import { createSessionService } from '../../src/core/sessions/sessionService';
import type { TableDependencies } from '../../src/core/storage/table';
import type { BlobStore, BlobWrite } from '../standIns/blobStore';
import { SAMPLE_TAGS } from './clipTemplates';
import { encodeTemplate } from './encodeTemplate';
import { NIGHT_PLANS, type SampleLibrarySize } from './nightPlans';
import { simulateSession } from './simulateSession';

const MORNING_HOUR = 7;

function getLatestMorning(): Date {
  const morningDate = new Date();
  morningDate.setHours(MORNING_HOUR, 0, 0, 0);
  return morningDate.getTime() <= Date.now() ? morningDate : subDays(morningDate, 1);
}

/** Writes the same nights on every run, the newest of them ending on the latest morning. */
export async function writeSampleLibrary(
  dependencies: TableDependencies,
  blobs: BlobStore,
  size: SampleLibrarySize,
): Promise<void> {
  const morningDate = getLatestMorning();
  const sessions = NIGHT_PLANS[size].map((plan, index) =>
    simulateSession(plan, index, startOfDay(subDays(morningDate, plan.daysAgo + 1)).getTime()),
  );
  const clips = sessions.flatMap((session) => session.clips);
  const templates = new Set(clips.map((clip) => clip.template));
  const mediaByTemplate = new Map([...templates].map((template) => [template, encodeTemplate(template)]));

  const addedRecordings: Recording[] = [];
  const writes: BlobWrite[] = [];
  for (const { recording, template } of clips) {
    const { file, audio, thumbnail } = await mediaByTemplate.get(template)!;
    addedRecordings.push({ ...recording, sizeBytes: file.size + (audio?.size ?? 0) });
    const thumbnailPath = findThumbnailPath(recording);
    writes.push([recording.filePath, file]);
    if (thumbnailPath !== null) writes.push([thumbnailPath, thumbnail]);
    if (recording.kind === 'photo' && recording.audioPath !== null) writes.push([recording.audioPath, audio]);
  }

  const createdAt = subDays(morningDate, sessions.length).toISOString();
  const savedTags = SAMPLE_TAGS.map((tag) => ({ ...tag, aliasIds: [], createdAt, updatedAtMs: {} }));
  await blobs.writeBlobs(writes);
  await createLibraryIndex(dependencies).commitChange(() => ({ addedRecordings, savedTags }));
  await createSessionService(dependencies).addSessions(
    sessions.map(({ session, history }) => ({ session, historyText: encodeLevels(history) })),
  );
}
