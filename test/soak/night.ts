import { SEGMENT_DURATION_MS } from '../../src/core/capture/camera/cameraController';
import type { Session } from '../../src/core/sessions/session';
import { PRE_ROLL_SEC_OPTIONS, type Settings } from '../../src/core/settings/settings';
import { MINUTE_MS } from '../../src/core/time/units';
import type { Platform } from '../fakes/fakeHardware';
import { CLIP_LENGTH_MS, launchIdleApp, relaunchApp } from '../harness/captureDriver';
import { SETTLE_MS } from '../harness/testPhone';
import { prepareFaultReset, type SoakFault } from './faults';
import { checkRecordings, isTolerated, listUnusedPaths, type Episode, type Failure } from './oracle';
import type { Random } from './random';

const FAULT_PROBABILITY = 0.6;
const FAULT_LEAD_MS = 1500;
const SOUND_DURATION_MS = 300;
/** An app that is neither listening nor idle this long after the last fault counts as hung. */
const HANG_TIMEOUT_MS = MINUTE_MS;

function drawSettings(random: Random): Partial<Settings> {
  return {
    mode: random.drawChance(0.2) ? 'photo' : 'video',
    triggerMode: random.drawChance(0.3) ? 'adaptive' : 'level',
    preRollVideo: random.drawChance(0.5),
    preRollSec: random.pickItem(PRE_ROLL_SEC_OPTIONS),
    lengthMode: random.pickItem(['fixed', 'untilQuiet']),
    quietSec: 4,
    rearmCooldownSec: random.getInteger(1, 3),
    countdownSec: random.pickItem([0, 3]),
    flashSignal: random.drawChance(0.5),
  };
}

/** One phone, and a user who arms it again after each stop. */
export async function startNight(platform: Platform, random: Random) {
  let app = await launchIdleApp({ platform });
  const { phone } = app;
  const { clock, camera, microphone } = phone;
  const episodes: Episode[] = [];
  const failures: Failure[] = [];
  const knownPaths = new Set<string>();
  let description = `${platform} launch`;
  let armEpochMs = 0;

  function addFailure(kind: Failure['kind'], detail: string) {
    failures.push({ kind, description: `${description}: ${detail}` });
  }

  function checkFiles(isCleanupDeferred: boolean) {
    for (const path of listUnusedPaths(phone)) {
      if (!knownPaths.has(path) && !isCleanupDeferred) addFailure('orphanFile', path);
      knownPaths.add(path);
    }
  }

  async function restartApp() {
    app = await relaunchApp(phone);
    knownPaths.clear();
    checkFiles(false);
  }

  /** The screen says Armed, and both devices really are ready. */
  function isListening() {
    return app.getPhase() === 'armed' && microphone.isListening() && camera.getConfiguration() !== null;
  }

  function isIdle() {
    return app.getPhase() === 'idle' && !camera.isRecording() && microphone.getOutputPath() === null;
  }

  /** After a hang, restarts the app and resolves with `false`. */
  async function waitUntil(isDone: () => boolean) {
    for (let elapsedMs = 0; elapsedMs < HANG_TIMEOUT_MS; elapsedMs += SETTLE_MS) {
      await phone.advanceBy(SETTLE_MS);
      if (isDone()) return true;
    }
    addFailure('hang', `stuck in the phase ${app.getPhase()}`);
    await restartApp();
    return false;
  }

  async function armTrigger() {
    await app.settings.updateSettings(drawSettings(random));
    armEpochMs = clock.getEpochMs();
    void app.requestStart('arm');
    return waitUntil(isListening);
  }

  /** A stored session with no reason reads as a process kill, so both the row and the screen's value are checked. */
  function checkStop(fault: SoakFault | null) {
    const session = app.getSessions().find(({ startMs }) => startMs >= armEpochMs);
    const row = JSON.parse(phone.keyValueStore.values.get(`session:${session?.id}`) ?? 'null') as Session | null;
    const reasons = [session?.stopReason ?? 'none', row ? (row.stopReason ?? 'processKilled') : 'none'];
    if (reasons.some((reason) => reason !== fault?.stopReason)) {
      addFailure('unloggedStop', `the stop is shown as ${reasons[0]} and stored as ${reasons[1]}`);
    }
  }

  /** Now and then the sound falls on the change of a segment, or after a rotation of the audio file. */
  function drawQuietMs() {
    if (random.drawChance(0.001)) return 31 * MINUTE_MS;
    if (!camera.isRecording() || random.drawChance(0.95)) return random.getInteger(4000, 8000);
    return camera.captures.at(-1)!.callMs + SEGMENT_DURATION_MS - clock.getMonotonicMs() + random.getInteger(-400, 200);
  }

  async function runEpisode(fault: SoakFault | null) {
    const { mode, triggerMode } = app.settings.store.getState();
    const hasPreRollVideo = camera.isRecording();
    const quietMs = drawQuietMs();
    const faultOffsetMs = random.getInteger(-FAULT_LEAD_MS, CLIP_LENGTH_MS + SETTLE_MS);
    const sound = phone.room.startSound(80 + episodes.length / 1000, SOUND_DURATION_MS, quietMs);
    const resetFaults = prepareFaultReset(phone, random);
    const faultLabel = fault ? `${fault.name} at ${faultOffsetMs} ms` : 'no fault';
    description = `${platform} episode ${episodes.length} (${hasPreRollVideo ? 'segment' : mode}, ${triggerMode}, ${faultLabel})`;

    await phone.advanceBy(quietMs + faultOffsetMs);
    fault?.injectFault(app, random);
    await phone.advanceBy(fault?.durationMs ?? CLIP_LENGTH_MS + SETTLE_MS - faultOffsetMs);
    resetFaults();
    const wasKilled = phone.adapters !== app.adapters;
    if (wasKilled) await restartApp();
    const hasSettled = await waitUntil(() => isListening() || isIdle());
    await phone.advanceBy(SETTLE_MS);

    const hasStopped = app.getPhase() === 'idle';
    if (hasSettled && hasStopped) checkStop(fault);
    checkFiles(isTolerated(fault, 'deferredCleanup'));
    episodes.push({
      description,
      endMs: clock.getMonotonicMs(),
      sound,
      fault,
      faultMs: sound.startMs + faultOffsetMs,
      hasPreRollVideo,
      wasFailureShown: hasStopped || app.getNoticeKinds().includes('captureLost'),
    });
    app.notices.dismissNotice('captureLost');
  }

  return {
    phone,
    /** No two episodes in a row have a fault, so that each stop has one possible cause. */
    async runEpisodes(durationMs: number, faults: readonly SoakFault[]) {
      const endMs = clock.getMonotonicMs() + durationMs;
      while (clock.getMonotonicMs() < endMs) {
        if (app.getPhase() === 'idle' && !(await armTrigger())) continue;
        const hasFault = !episodes.at(-1)?.fault && random.drawChance(FAULT_PROBABILITY);
        await runEpisode(hasFault ? random.pickItem(faults) : null);
      }
    },
    async collectFailures() {
      description = `${platform} final launch`;
      await app.disarmTrigger();
      await restartApp();
      return [...failures, ...(await checkRecordings(phone, episodes))];
    },
  };
}
