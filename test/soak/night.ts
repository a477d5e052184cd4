import { MAX_FILE_DURATION_MS } from '../../src/core/capture/devices/fileRotation';
import type { Recording } from '../../src/core/library/recording';
import { PRE_ROLL_SEC_OPTIONS, type Settings } from '../../src/core/settings/settings';
import { MINUTE_MS } from '../../src/core/time/units';
import type { Platform } from '../fakes/fakeHardware';
import type { CapturedBuffer } from '../fakes/fakeMicrophone';
import { CLIP_LENGTH_MS, launchIdleApp, relaunchApp, SEGMENT_DURATION_MS } from '../harness/captureDriver';
import { listOrphanPaths } from '../harness/savedMedia';
import { SETTLE_MS, type TestPhone } from '../harness/testPhone';
import { findClipErrors } from './clipChecks';
import { prepareFaultReset, type SoakFault } from './faults';
import type { Random } from './random';
import { findReportErrors } from './reportChecks';
import { isTolerated, type Episode, type SessionRecord } from './sessionRecord';

const FAULT_PROBABILITY = 0.6;
const FAULT_LEAD_MS = 1500;
const SOUND_LEVEL = 80;
const SOUND_DURATION_MS = 300;
/** Short sessions try more combinations of settings. */
const MAX_SESSION_DURATION_MS = 3 * MINUTE_MS;
/** An app that is neither listening nor idle this long after the last fault counts as hung. */
const HANG_TIMEOUT_MS = 3 * MINUTE_MS;

export const FAILURE_KINDS = ['wrongClip', 'wrongReport', 'orphanFile', 'hang'] as const;

interface Failure {
  kind: (typeof FAILURE_KINDS)[number];
  description: string;
}

function createRandomSettings(random: Random): Partial<Settings> {
  return {
    mode: random.pickItem(['video', 'video', 'video', 'audio', 'audio', 'photo']),
    triggerMode: random.pickItem(['adaptive', 'level']),
    preRollVideo: random.getBoolean(0.5),
    preRollSec: random.pickItem(PRE_ROLL_SEC_OPTIONS),
    lengthMode: random.pickItem(['fixed', 'untilQuiet']),
    quietSec: 4,
    rearmCooldownSec: random.getInteger(1, 3),
    countdownSec: random.pickItem([0, 3]),
    flashSignal: random.getBoolean(0.5),
  };
}

/** Adds a different fraction to the level of each buffer, so that its content tells when it was captured. */
function makeLevelsUnique({ acousticScene }: TestPhone) {
  const { getLevel } = acousticScene;
  acousticScene.getLevel = (timeMs) => getLevel(timeMs) + ((timeMs * Math.SQRT2) % 1);
}

function readStoredRecordings({ keyValueStore }: TestPhone) {
  const entries = [...keyValueStore.values].filter(([key]) => key.startsWith('recording:'));
  return entries.map(([, value]) => JSON.parse(value) as Recording);
}

/** One phone, and a user who arms it again after each stop. */
export async function startNight(platform: Platform, random: Random) {
  let app = await launchIdleApp({ platform });
  const { phone } = app;
  const { clock, camera, microphone } = phone;
  const failures: Failure[] = [];
  const deferredPaths = new Set<string>();
  let recordingCount = 0;
  makeLevelsUnique(phone);

  function addFailures(kind: Failure['kind'], descriptions: string[]) {
    failures.push(...descriptions.map((description) => ({ kind, description })));
  }

  /** The files that no row refers to and no device is writing. */
  function listUnusedPaths() {
    const openPaths = [microphone.getOutputPath(), camera.isRecording() && camera.captures.at(-1)!.path];
    return listOrphanPaths(phone, app.getRecordings()).filter((path) => !openPaths.includes(path));
  }

  function reportUnusedPaths(episode: Pick<Episode, 'description' | 'toleratedDamage'>) {
    const paths = listUnusedPaths().filter((path) => !deferredPaths.has(path));
    paths.forEach((path) => deferredPaths.add(path));
    if (isTolerated(episode, 'deferredCleanup')) return;
    addFailures(
      'orphanFile',
      paths.map((path) => `${episode.description}: ${path}`),
    );
  }

  async function restartApp() {
    app = await relaunchApp(phone);
    deferredPaths.clear();
  }

  /** The screen says Armed or Idle, the devices agree, and nothing is being saved. */
  function hasSettled() {
    if (app.saveQueue.store.getState().length > 0) return false;
    if (app.getPhase() === 'idle') return !camera.isRecording() && microphone.getOutputPath() === null;
    const isCameraReady = app.settings.store.getState().mode === 'audio' || camera.getConfiguration() !== null;
    return (
      app.getPhase() === 'armed' && app.getState().restriction === null && microphone.isListening() && isCameraReady
    );
  }

  /** After a hang, restarts the app. */
  async function waitUntilSettled(description: string) {
    for (let elapsedMs = 0; elapsedMs < HANG_TIMEOUT_MS; elapsedMs += SETTLE_MS) {
      await phone.advanceBy(SETTLE_MS);
      if (hasSettled()) return;
    }
    addFailures('hang', [`${description}: stuck in the phase ${app.getPhase()}`]);
    await restartApp();
  }

  /** Some sounds fall on the change of a segment, some start a new incident, and a few follow a file rotation. */
  function getRandomQuietMs() {
    if (random.getBoolean(0.003)) return phone.microphone.getOutputPath() ? MAX_FILE_DURATION_MS : 6 * MINUTE_MS;
    if (!camera.isRecording() || random.getBoolean(0.95)) return random.getInteger(2000, 6000);
    const segmentEndMs = camera.captures.at(-1)!.callMs + SEGMENT_DURATION_MS;
    return Math.max(2000, segmentEndMs - clock.getMonotonicMs() + random.getInteger(-400, 200));
  }

  async function runEpisode(record: SessionRecord, fault: SoakFault | null) {
    const startMs = clock.getMonotonicMs();
    const quietMs = getRandomQuietMs();
    const faultOffsetMs = random.getInteger(-FAULT_LEAD_MS, CLIP_LENGTH_MS + SETTLE_MS);
    const sound = phone.acousticScene.startSound(SOUND_LEVEL, SOUND_DURATION_MS, quietMs);
    const resetFaults = prepareFaultReset(phone);
    const faultLabel = fault
      ? `${fault.name} at ${faultOffsetMs} ms`
      : `after ${record.episodes.at(-1)?.fault?.name ?? 'no fault'}`;
    const description = `${record.description}, sound at ${sound.startMs} ms (${faultLabel})`;

    await phone.advanceBy(quietMs + faultOffsetMs);
    const bufferCount = record.buffers.length;
    const endFault = fault?.injectFault(app, random);
    await phone.advanceBy(fault?.durationMs ?? CLIP_LENGTH_MS + SETTLE_MS - faultOffsetMs);
    if (fault?.isInputPrivate) record.buffers.length = bufferCount;
    if (typeof endFault === 'function') endFault();
    resetFaults();
    if (phone.adapters !== app.adapters) await restartApp();
    await waitUntilSettled(description);

    const previousFault = record.episodes.at(-1)?.fault;
    const isFileAffected = record.settings.mode === 'video' && previousFault?.affectsNextRecorderFile;
    const toleratedDamage = (isFileAffected ? previousFault : fault)?.toleratedDamage ?? [];
    const episode = { description, startMs, endMs: clock.getMonotonicMs(), sound, fault, toleratedDamage };
    record.episodes.push(episode);
    reportUnusedPaths(episode);
  }

  /** Arms, and logs the input until the returned function is called. */
  async function startSession() {
    await app.settings.updateSettings(createRandomSettings(random));
    const settings = app.settings.store.getState();
    const kind = settings.mode === 'video' && settings.preRollVideo ? 'pre-roll video' : settings.mode;
    const description = `${platform} ${kind} session, ${settings.triggerMode}`;
    const buffers: CapturedBuffer[] = [];
    const record: SessionRecord = {
      id: '',
      description,
      settings,
      startMs: 0,
      endMs: 0,
      episodes: [],
      buffers,
      cameraCaptures: camera.captures,
    };
    const { capture, adapters } = app;
    const stopLog = microphone.subscribeToCapturedBuffers((buffer) => {
      if (phone.adapters !== adapters || capture.store.getState().phase === 'idle') return;
      buffers.push(buffer);
      record.endMs = buffer.endMs;
    });
    const unsubscribe = capture.store.subscribe(({ phase }, previousState) => {
      if (phase === 'idle' && previousState.phase !== 'idle') record.endMs = clock.getMonotonicMs();
    });
    void app.requestStart('arm');
    await waitUntilSettled(description);
    const { sessionId, listeningStartMs } = capture.store.getState();
    Object.assign(record, { id: sessionId, startMs: listeningStartMs });
    return { record, stopLogging: () => [stopLog, unsubscribe].forEach((stop) => stop()) };
  }

  /** No two episodes in a row have a fault, so that each failure has one possible cause. */
  async function runSession(maxDurationMs: number, faults: readonly SoakFault[]) {
    const endMs = clock.getMonotonicMs() + maxDurationMs;
    const { record, stopLogging } = await startSession();
    while (app.getPhase() !== 'idle' && clock.getMonotonicMs() < endMs) {
      const hasFault = !record.episodes.at(-1)?.fault && random.getBoolean(FAULT_PROBABILITY);
      const applicableFaults = faults.filter(({ modes }) => modes?.includes(record.settings.mode) ?? true);
      await runEpisode(record, hasFault ? random.pickItem(applicableFaults) : null);
    }
    if (app.getPhase() !== 'idle') {
      await runEpisode(record, null);
      await app.disarmTrigger();
    }
    stopLogging();
    const rows = readStoredRecordings(phone);
    addFailures('wrongClip', await findClipErrors(phone, record, rows));
    addFailures('wrongReport', findReportErrors(phone, record));
    // V8 can keep `record` reachable after this call, and its samples would count as heap growth.
    record.buffers.length = 0;
    recordingCount += rows.length;
    await app.recordings.deleteRecordings(rows, () => {});
  }

  return {
    phone,
    runSession,
    async runSessions(durationMs: number, faults: readonly SoakFault[]) {
      const endMs = clock.getMonotonicMs() + durationMs;
      while (clock.getMonotonicMs() < endMs) await runSession(MAX_SESSION_DURATION_MS, faults);
    },
    async finishNight() {
      await restartApp();
      reportUnusedPaths({ description: `${platform} final launch`, toleratedDamage: [] });
      return { recordingCount, failures };
    },
  };
}
