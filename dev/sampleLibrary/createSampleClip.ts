import { clampLevel } from '../../src/core/audio/level';
import { convertDbToMeterLevel } from '../../src/core/audio/meterScale';
import type { TriggerReading } from '../../src/core/audio/trigger';
import { createBlankRecording } from '../../src/core/library/blankRecording';
import { encodeEnvelope, type Recording } from '../../src/core/library/recording';
import { getRecordingPath, getThumbnailPath } from '../../src/core/storage/paths';
import type { ClipTemplate } from './clipTemplates';
import { renderSoundtrack, SAMPLE_TRIGGER } from './renderSoundtrack';

export const DB_PER_LEVEL = 0.6;

export interface SampleClip {
  recording: Recording;
  template: ClipTemplate;
}

/** The template's readings, with the dB of each firing multiplied by `loudnessFactor`. */
export function createClipReadings({ soundtrack }: ClipTemplate, loudnessFactor: number): TriggerReading[] {
  return renderSoundtrack(soundtrack).readings.map((reading) => {
    if (!reading.isTriggered) return reading;
    const aboveBackgroundDb = reading.aboveBackgroundDb * loudnessFactor;
    const level = clampLevel(reading.level + (aboveBackgroundDb - reading.aboveBackgroundDb) / DB_PER_LEVEL);
    const meterLevel = convertDbToMeterLevel(aboveBackgroundDb, SAMPLE_TRIGGER.sensitivity);
    return { ...reading, aboveBackgroundDb, level, meterLevel };
  });
}

function createRowWithPaths(id: string, { cameraView }: ClipTemplate, epochMs: number): Recording {
  const audioPath = getRecordingPath(id, 'wav');
  if (!cameraView) return { ...createBlankRecording(id, 'audio', epochMs), filePath: audioPath };
  const { kind, orientation, isDark } = cameraView;
  const cameraFields = { orientation, isDark, thumbnailPath: getThumbnailPath(id) };
  return kind === 'video'
    ? { ...createBlankRecording(id, kind, epochMs), ...cameraFields, filePath: getRecordingPath(id, 'mp4') }
    : { ...createBlankRecording(id, kind, epochMs), ...cameraFields, filePath: getRecordingPath(id, 'jpg'), audioPath };
}

/** A manual recording of `template`, measured by `readings`. */
export function createSampleRecording(
  id: string,
  template: ClipTemplate,
  readings: readonly TriggerReading[],
  epochMs: number,
): Recording {
  return {
    ...createRowWithPaths(id, template, epochMs),
    trigger: 'manual',
    durationSec: template.soundtrack.durationSec,
    sensitivityAtCapture: SAMPLE_TRIGGER.sensitivity,
    peakLevel: Math.round(Math.max(...readings.map(({ level }) => level))),
    peakAboveBackgroundDb: Math.round(Math.max(...readings.map(({ aboveBackgroundDb }) => aboveBackgroundDb))),
    envelope: encodeEnvelope(readings.map(({ meterLevel }) => meterLevel)),
    fingerprint: renderSoundtrack(template.soundtrack).fingerprint,
  };
}
