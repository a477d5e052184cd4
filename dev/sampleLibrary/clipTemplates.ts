import type { CameraRecording } from '../../src/core/library/recording';
import { TAG_COLORS } from '../../src/core/library/tag';
import { BUFFER_DURATION_MS } from '../../src/ports/microphone';
import type { SceneName } from '../standIns/pictures';

export const BACKGROUND_LEVEL = 26;
const DECAY_LEVELS_PER_SEC = 24;

export const SAMPLE_TAGS = [
  { id: 'barking', name: 'Barking', color: TAG_COLORS.purple },
  { id: 'council', name: 'For the council', color: TAG_COLORS.red },
  { id: 'garden', name: 'Garden', color: TAG_COLORS.green },
  { id: 'upstairs', name: 'Upstairs', color: TAG_COLORS.blue },
] as const;

/** The content of a media file. Many sample recordings share one, so that a library of any size loads quickly. */
export interface ClipTemplate extends Pick<CameraRecording, 'kind' | 'orientation'> {
  scene: SceneName;
  /** One level per microphone buffer. */
  levels: readonly number[];
}

/** One source of noise. */
export interface Subject {
  tagId: (typeof SAMPLE_TAGS)[number]['id'];
  notes: readonly string[];
  templates: readonly ClipTemplate[];
}

/** `peakLevelsBySec` gives the onset and level of each sound, which then decays. */
function createLevels(durationSec: number, peakLevelsBySec: Record<number, number>): number[] {
  return Array.from({ length: (durationSec * 1000) / BUFFER_DURATION_MS }, (_, index) => {
    const soundLevels = Object.entries(peakLevelsBySec).map(([onsetSec, peakLevel]) => {
      const ageSec = (index * BUFFER_DURATION_MS) / 1000 - Number(onsetSec);
      return ageSec < 0 ? 0 : peakLevel - ageSec * DECAY_LEVELS_PER_SEC;
    });
    return Math.max(BACKGROUND_LEVEL, ...soundLevels);
  });
}

function createVideoTemplate(
  scene: SceneName,
  durationSec: number,
  peakLevelsBySec: Record<number, number>,
): ClipTemplate {
  return { kind: 'video', scene, orientation: 'landscapeLeft', levels: createLevels(durationSec, peakLevelsBySec) };
}

export const SUBJECTS = {
  dogs: {
    tagId: 'barking',
    notes: ['Both dogs at the window again.', 'Woke the baby. Went on until someone came home.', 'Set off by a van.'],
    templates: [
      createVideoTemplate('dogs', 32, { 2: 87, 3: 80, 9: 84, 10: 76, 25: 82 }),
      createVideoTemplate('dogs', 32, { 2: 76, 13: 70, 14: 81, 20: 55 }),
      { ...createVideoTemplate('dogs', 17, { 2: 82, 5: 78, 7: 69 }), orientation: 'portrait' },
    ],
  },
  upstairs: {
    tagId: 'upstairs',
    notes: ['Door slammed, then furniture being dragged.', 'Music through the ceiling. Third night this week.'],
    templates: [
      createVideoTemplate('livingRoom', 32, { 2: 74, 6: 52, 16: 66, 17: 68, 28: 57 }),
      { ...createVideoTemplate('livingRoom', 17, { 2: 69, 11: 79 }), orientation: 'portrait' },
    ],
  },
  garden: {
    tagId: 'garden',
    notes: ['Barn owl again, heading for the shed.', 'Fox at the bins?'],
    templates: [createVideoTemplate('garden', 32, { 2: 78, 18: 66, 24: 48 })],
  },
  stream: {
    tagId: 'garden',
    notes: ['Something splashed. Heron, maybe.'],
    templates: [createVideoTemplate('stream', 32, { 2: 68, 21: 44 })],
  },
  gardenPhoto: {
    tagId: 'garden',
    notes: ['The gate banged, but nobody there.'],
    templates: [{ kind: 'photo', scene: 'garden', orientation: 'portrait', levels: createLevels(4, { 2: 73 }) }],
  },
} satisfies Record<string, Subject>;

export const MANUAL_SUBJECT: Subject = {
  tagId: 'garden',
  notes: ['Trying out a spot by the stream.'],
  templates: [createVideoTemplate('stream', 21, { 8: 52, 15: 58 })],
};
