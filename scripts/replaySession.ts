import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../src/core/createServices';
import { createEmitter } from '../src/core/createEmitter';
import { getNoiseTotals } from '../src/core/sessions/noiseTotals';
import { createSessionReports } from '../src/core/sessions/sessionReport';
import { SECOND_MS } from '../src/core/time/units';
import { BUFFER_DURATION_MS, type Microphone } from '../src/ports/microphone';
import { createTestPhone, SETTLE_MS, type TestPhone } from '../test/harness/testPhone';
import { readWavFile } from './readWavFile';
import { resampleBuffers } from './resampleBuffers';

export interface SessionResult {
  /** The saved recordings on the file's timeline, oldest first. */
  clips: { startSec: number; endSec: number }[];
  /** The report's noise time. */
  noiseSec: number;
}

function createMicrophone(subscribeToBuffers: Microphone['subscribeToBuffers']): Microphone {
  const resolveImmediately = async (): Promise<void> => {};
  return {
    start: resolveImmediately,
    resume: resolveImmediately,
    stop: resolveImmediately,
    releaseSession: resolveImmediately,
    subscribeToBuffers,
    subscribeToInterruptions: () => () => {},
  };
}

/** Arms at the start of the WAV file at `path`, and disarms at its end. */
async function runSession(phone: TestPhone, path: string): Promise<{ services: Services; startEpochMs: number }> {
  const buffers = createEmitter<Float32Array>();
  phone.adapters.microphone = createMicrophone(buffers.subscribe);
  const services = await phone.launchApp();
  await services.capture.requestStart('arm', async () => true);
  phone.setVisibility('background');
  const startEpochMs = phone.clock.getEpochMs();

  await readWavFile(path, async (audio) => {
    for await (const buffer of resampleBuffers(audio.readBuffers(), audio.sampleRateHz)) {
      await phone.advanceBy(BUFFER_DURATION_MS);
      buffers.emit(buffer);
    }
  });
  services.capture.disarmTrigger();
  await phone.advanceBy(SETTLE_MS);

  const [failure] = phone.loggedErrors;
  if (failure) throw new Error(`${failure.context}: ${String(failure.error)}`);
  return { services, startEpochMs };
}

/**
 * Runs the app's core in Sound mode, with default settings, on the WAV file at `path` as its microphone. Writes the
 * recordings to `outputDirectory` as `0.wav`, `1.wav` and so on.
 */
export async function replaySession(path: string, outputDirectory?: string): Promise<SessionResult> {
  if (outputDirectory !== undefined) await mkdir(outputDirectory, { recursive: true });
  const phone = createTestPhone({ settings: { mode: 'audio' } });
  const { services, startEpochMs } = await runSession(phone, path);
  const library = services.library.store.getState();
  const { sessions } = services.sessions.store.getState();
  const recordings = [...library.recordings].reverse();

  if (outputDirectory !== undefined) {
    for (const [index, { filePath }] of recordings.entries()) {
      await writeFile(join(outputDirectory, `${index}.wav`), phone.files.readFile(filePath));
    }
  }
  return {
    clips: recordings.map(({ createdAt, preRollSec, durationSec }) => {
      const startMs = Date.parse(createdAt) - startEpochMs - Math.round(preRollSec * SECOND_MS);
      return {
        startSec: startMs / SECOND_MS,
        endSec: Math.round(startMs + (durationSec ?? 0) * SECOND_MS) / SECOND_MS,
      };
    }),
    noiseSec: getNoiseTotals(createSessionReports(sessions, { ...library, sessions })).noiseMs / SECOND_MS,
  };
}
