import type { CameraRecording } from '../../src/core/library/recording';
import { TAG_COLORS } from '../../src/core/library/tag';
import type { SceneName } from '../standIns/images';
import type { SoundName } from '../synthesizeSound';

export const SAMPLE_TAGS = [
  { id: 'barking', name: 'Barking', color: TAG_COLORS.purple },
  { id: 'council', name: 'For the council', color: TAG_COLORS.red },
  { id: 'garden', name: 'Garden', color: TAG_COLORS.green },
  { id: 'music', name: 'Music', color: TAG_COLORS.blue },
  { id: 'snoring', name: 'Snoring', color: TAG_COLORS.pink },
  { id: 'upstairs', name: 'Upstairs', color: TAG_COLORS.teal },
] as const;

/** Every soundtrack's first onset. */
export const PRE_ROLL_SEC = 2;

/** One sound, repeated over background noise. */
export interface Soundtrack {
  soundName: SoundName;
  aboveBackgroundDb: number;
  onsetsSec: readonly number[];
  durationSec: number;
}

export interface CameraView extends Pick<CameraRecording, 'kind' | 'orientation'> {
  scene: SceneName;
  isDark: boolean;
}

/** The content of a media file. Many sample recordings share one, so that a library of any size loads quickly. */
export interface ClipTemplate {
  soundtrack: Soundtrack;
  /** `null` for an audio recording. */
  cameraView: CameraView | null;
}

/** One source of noise, recorded in one mode. */
export interface Subject {
  tagId: (typeof SAMPLE_TAGS)[number]['id'];
  templates: readonly ClipTemplate[];
  /** After each template's length, the probability that the noise stops for up to a minute. */
  pauseProbability: number;
}

function createSoundtrack(
  soundName: SoundName,
  aboveBackgroundDb: number,
  durationSec: number,
  laterOnsetsSec: readonly number[],
): Soundtrack {
  return { soundName, aboveBackgroundDb, durationSec, onsetsSec: [PRE_ROLL_SEC, ...laterOnsetsSec] };
}

const BARKS = [
  createSoundtrack('bark', 29, 22, [2.9, 3.8, 9, 10, 16.5, 17.4]),
  createSoundtrack('bark', 24, 17, [5, 6, 13]),
];
const DOORS = [createSoundtrack('door', 27, 17, [11]), createSoundtrack('door', 21, 12, [])];
const BASS = [createSoundtrack('bass', 15, 20, [4, 6, 8, 10, 12, 14, 16, 18])];
const SNORES = [createSoundtrack('snore', 11, 18, [6.2, 10.7, 15])];
const HOOTS = [createSoundtrack('hoot', 14, 17, [4, 11])];

function createSubject(
  tagId: Subject['tagId'],
  soundtracks: readonly Soundtrack[],
  pauseProbability: number,
  view?: Pick<CameraView, 'scene'> & Partial<CameraView>,
): Subject {
  const templates = soundtracks.map((soundtrack, index): ClipTemplate => {
    const orientation = index === 0 ? 'landscapeLeft' : 'portrait';
    return { soundtrack, cameraView: view ? { kind: 'video', orientation, isDark: false, ...view } : null };
  });
  return { tagId, templates, pauseProbability };
}

export const SUBJECTS = {
  barkingAudio: createSubject('barking', BARKS, 0.6),
  barkingVideo: createSubject('barking', BARKS, 0.6, { scene: 'dogs' }),
  barkingDarkVideo: createSubject('barking', BARKS, 0.6, { scene: 'livingRoom', isDark: true }),
  doorsAudio: createSubject('upstairs', DOORS, 1),
  doorsVideo: createSubject('upstairs', DOORS, 1, { scene: 'livingRoom' }),
  doorsDarkVideo: createSubject('upstairs', DOORS, 1, { scene: 'livingRoom', isDark: true }),
  musicAudio: createSubject('music', BASS, 0.035),
  snoringAudio: createSubject('snoring', SNORES, 0.15),
  owlVideo: createSubject('garden', HOOTS, 1, { scene: 'garden' }),
  streamVideo: createSubject('garden', [createSoundtrack('splash', 12, 21, [15])], 1, { scene: 'stream' }),
  gatePhoto: createSubject('garden', [createSoundtrack('knock', 22, 4, [])], 1, {
    kind: 'photo',
    scene: 'garden',
    orientation: 'portrait',
  }),
};
