import { createBlankRecording } from '../../src/core/library/blankRecording';
import { encodeEnvelope, type CameraRecording, type Recording } from '../../src/core/library/recording';
import { DEFAULT_SETTINGS } from '../../src/core/settings/settings';
import { getRecordingPath, getThumbnailPath } from '../../src/core/storage/paths';
import { SECOND_MS } from '../../src/core/time/units';
import type { Coordinates } from '../../src/ports/location';
import { BUFFER_DURATION_MS } from '../../src/ports/microphone';
import type { ClipTemplate, Subject } from './clipTemplates';

const { threshold, preRollSec } = DEFAULT_SETTINGS;
const COUNCIL_TAG_MIN_LEVEL = 84;

export interface ClipRequest {
  id: string;
  subject: Subject;
  nightIndex: number;
  /** Within the incident. */
  clipIndex: number;
  /** When the file starts. */
  startMs: number;
  /** Added to the template's levels. */
  levelOffset: number;
  /** `null` gives a manual recording. */
  sessionId: string | null;
  coordinates: Coordinates | null;
}

export interface SampleClip {
  recording: CameraRecording;
  template: ClipTemplate;
  levels: number[];
}

/** The user has tagged the start of each incident, written notes every third night, and not watched last night. */
function createReview(
  { subject, nightIndex, clipIndex }: ClipRequest,
  peakLevel: number,
): Pick<Recording, 'isWatched' | 'note' | 'tagIds'> {
  const hasNote = clipIndex === 0 && nightIndex % 3 === 0;
  return {
    isWatched: nightIndex > 0,
    note: hasNote ? subject.notes[(nightIndex / 3) % subject.notes.length]! : '',
    tagIds: clipIndex > 2 ? [] : [subject.tagId, ...(peakLevel >= COUNCIL_TAG_MIN_LEVEL ? ['council'] : [])],
  };
}

export function createSampleClip(request: ClipRequest): SampleClip {
  const { id, subject, clipIndex, startMs, levelOffset, sessionId, coordinates } = request;
  const template = subject.templates[clipIndex % subject.templates.length]!;
  const levels = template.levels.map((level) => level + levelOffset);
  const durationSec = (levels.length * BUFFER_DURATION_MS) / SECOND_MS;
  const preRollMs = sessionId === null ? 0 : preRollSec * SECOND_MS;
  const peakLevel = Math.max(...levels);

  const recording: CameraRecording = {
    ...createBlankRecording(id, template.kind, startMs + preRollMs),
    ...(template.kind === 'video'
      ? { filePath: getRecordingPath(id, 'mp4'), durationSec }
      : { filePath: getRecordingPath(id, 'jpg'), audioPath: getRecordingPath(id, 'm4a'), durationSec }),
    ...(sessionId === null
      ? { trigger: 'manual' }
      : { trigger: 'sound', triggerLevel: levels[preRollMs / BUFFER_DURATION_MS]!, preRollSec, sessionId }),
    ...(coordinates && { ...coordinates, accuracyM: 12 }),
    ...createReview(request, peakLevel),
    thumbnailPath: getThumbnailPath(id),
    orientation: template.orientation,
    thresholdAtCapture: threshold,
    peakLevel,
    envelope: encodeEnvelope(levels),
  };
  return { recording, template, levels };
}
