// Judges from the room's sounds, the fake camera's log and the raw stores. It asks the core for nothing.
import type { Recording } from '../../src/core/library/recording';
import type { CameraCapture } from '../fakes/fakeCamera';
import type { Sound } from '../fakes/fakeRoom';
import { findSoundTimesSec, listOrphanPaths } from '../harness/savedMedia';
import type { TestPhone } from '../harness/testPhone';
import type { Damage, SoakFault } from './faults';

export interface Failure {
  kind: 'lostRecording' | 'orphanFile' | 'hang' | 'unloggedStop';
  description: string;
}

/** A quiet period while armed, then one sound with at most one fault around it. Times are monotonic. */
export interface Episode {
  description: string;
  endMs: number;
  /** No other sound of the night has its level. */
  sound: Sound;
  fault: SoakFault | null;
  faultMs: number;
  hasPreRollVideo: boolean;
  /** The screen showed a lost capture or the end of the session. */
  wasFailureShown: boolean;
}

export function readStoredRecordings({ keyValueStore }: TestPhone) {
  const entries = [...keyValueStore.values].filter(([key]) => key.startsWith('recording:'));
  return entries.map(([, value]) => JSON.parse(value) as Recording);
}

export function isTolerated(fault: SoakFault | null, damage: Damage) {
  return fault?.toleratedDamage?.includes(damage) ?? false;
}

/** The files that no row refers to and no device is writing. */
export function listUnusedPaths(phone: TestPhone) {
  const { camera, microphone } = phone;
  const openPaths = [microphone.getOutputPath(), camera.isRecording() && camera.captures.at(-1)!.path];
  return listOrphanPaths(phone, readStoredRecordings(phone)).filter((path) => !openPaths.includes(path));
}

/** Describes what `episode` lost, if anything. */
async function findLoss(phone: TestPhone, episode: Episode, recording: Recording | undefined) {
  const { sound, fault } = episode;
  const wasAudible = !isTolerated(fault, 'missedSound') || episode.faultMs > sound.endMs;
  if (recording) {
    const paths = [recording.filePath, recording.audioPath].filter((path) => path !== null);
    if (!paths.every((path) => phone.files.contents.has(path))) return 'the row has no file';
    if (!wasAudible || isTolerated(fault, 'lostSound')) return null;
    return (await findSoundTimesSec(phone, recording, sound.level)).length > 0 ? null : 'the file lacks the sound';
  }

  const followsSound = ({ callMs, playableEndMs }: CameraCapture) =>
    playableEndMs !== null &&
    playableEndMs > sound.endMs &&
    callMs < (episode.hasPreRollVideo ? sound.endMs : episode.endMs);
  // A segment runs whether or not the sound was heard.
  const isCaptureDue = wasAudible || !episode.hasPreRollVideo;
  if (isCaptureDue && phone.camera.captures.some(followsSound)) return 'a playable capture has no row';
  if (!wasAudible) return null;
  if (!isTolerated(fault, 'lostVideo')) return 'an audible sound has no recording';
  return episode.wasFailureShown ? null : 'a failed capture was not reported';
}

/** Call it after a launch, which saves the captures that were left pending. */
export async function checkRecordings(phone: TestPhone, episodes: readonly Episode[]) {
  const epochOffsetMs = phone.clock.getEpochMs() - phone.clock.getMonotonicMs();
  const unmatchedRecordings = new Set(readStoredRecordings(phone));
  const failures: Failure[] = [];

  for (const episode of episodes) {
    const recording = [...unmatchedRecordings].find(({ createdAt }) => {
      const createdMs = Date.parse(createdAt) - epochOffsetMs;
      return createdMs >= episode.sound.startMs && createdMs <= episode.endMs;
    });
    if (recording) unmatchedRecordings.delete(recording);
    const loss = await findLoss(phone, episode, recording);
    if (loss) failures.push({ kind: 'lostRecording', description: `${episode.description}: ${loss}` });
  }
  for (const { filePath, createdAt } of unmatchedRecordings) {
    failures.push({
      kind: 'orphanFile',
      description: `${filePath} of ${createdAt} is a duplicate or follows no sound`,
    });
  }
  return failures;
}
