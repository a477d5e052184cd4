import type { Locator } from '@playwright/test';
import { convertDbToLevel } from '../../src/core/audio/level';

export const LEVEL_WINDOW_MS = 10;

/** Decodes the sound of the file in `player`, a `<video>`, and returns the level of each `LEVEL_WINDOW_MS`. */
async function measureWindowLevels(player: Locator): Promise<number[]> {
  const levelsDb = await player.evaluate(async (video: HTMLVideoElement, windowMs) => {
    const bytes = await (await fetch(video.src)).arrayBuffer();
    const audio = await new OfflineAudioContext({ length: 1, sampleRate: 48_000 }).decodeAudioData(bytes);
    const windowSampleCount = (audio.sampleRate * windowMs) / 1000;
    return Array.from({ length: Math.floor(audio.length / windowSampleCount) }, (_, index) => {
      const samples = audio.getChannelData(0).subarray(index * windowSampleCount, (index + 1) * windowSampleCount);
      return 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
    });
  }, LEVEL_WINDOW_MS);
  return levelsDb.map(convertDbToLevel);
}

/** Returns when the file in `player` first reaches `minLevel`, and for how long in total. */
export async function measureSound(
  player: Locator,
  minLevel: number,
): Promise<{ startSec: number; durationMs: number }> {
  const levels = await measureWindowLevels(player);
  const startIndex = levels.findIndex((level) => level >= minLevel);
  if (startIndex < 0) throw new Error(`Expected a level of ${minLevel}, but the peak is ${Math.max(...levels)}`);
  return {
    startSec: (startIndex * LEVEL_WINDOW_MS) / 1000,
    durationMs: levels.filter((level) => level >= minLevel).length * LEVEL_WINDOW_MS,
  };
}

/** Returns the time of the first white frame of the file in `player`. Rejects if it has none. */
export function findWhiteFrameSec(player: Locator): Promise<number> {
  return player.evaluate(async ({ src }: HTMLVideoElement) => {
    const video = Object.assign(document.createElement('video'), { src });
    await new Promise((resolve) => (video.onloadeddata = resolve));
    const context = new OffscreenCanvas(8, 8).getContext('2d', { willReadFrequently: true })!;
    for (let timeSec = 0; timeSec < video.duration; timeSec += 0.05) {
      video.currentTime = timeSec;
      await new Promise((resolve) => (video.onseeked = resolve));
      context.drawImage(video, 0, 0, 8, 8);
      if (context.getImageData(0, 0, 8, 8).data.every((value) => value > 230)) return timeSec;
    }
    throw new Error('The video has no white frame');
  });
}

/** Returns how far `player` has played from its start with the sound on. */
export function getAudiblyPlayedSec(player: Locator): Promise<number> {
  return player.evaluate(({ played, muted }: HTMLVideoElement) =>
    !muted && played.length > 0 && played.start(0) === 0 ? played.end(0) : 0,
  );
}
