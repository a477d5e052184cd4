import { DEFAULT_SETTINGS, type Settings } from './settings';

export type PurposeId = NonNullable<Settings['purposeId']>;

/** A preset of ordinary settings for one use of the app. */
export interface Purpose {
  id: PurposeId;
  name: string;
  /** States `settings` in the user's words. */
  description: string;
  /** Replaces `description` while `triggerMode` is `level`, which ignores `sensitivity`. */
  fixedLevelDescription?: string;
  settings: Partial<Settings>;
}

export const PURPOSES: readonly Purpose[] = [
  {
    id: 'neighbours',
    name: 'Noisy neighbours',
    description: 'Sound only, from 5 s before, until quiet',
    settings: { mode: 'audio', lengthMode: 'untilQuiet', preRollSec: 5 },
  },
  {
    id: 'sleep',
    name: 'Snoring and sleep talk',
    description: 'Sound until quiet, starts after 20 min',
    settings: { mode: 'audio', lengthMode: 'untilQuiet', startDelayMinutes: 20 },
  },
  {
    id: 'pet',
    name: 'A pet at home',
    description: 'Video until quiet, starts after 2 min',
    settings: { mode: 'video', lengthMode: 'untilQuiet', startDelayMinutes: 2 },
  },
  {
    id: 'wildlife',
    name: 'Wildlife or visitors',
    description: '30 s videos',
    settings: { mode: 'video', lengthMode: 'fixed', lengthSec: 30 },
  },
  {
    id: 'impact',
    name: 'A swing or an impact',
    description: '5 s videos from before the sound, low sensitivity, no dimming',
    fixedLevelDescription: '5 s videos from before the sound, at your fixed level, no dimming',
    settings: {
      mode: 'video',
      lengthMode: 'fixed',
      lengthSec: 5,
      preRollVideo: true,
      sensitivity: 'low',
      dimScreen: false,
    },
  },
];

/** The keys that at least one purpose sets. */
const PURPOSE_KEYS = PURPOSES.flatMap(({ settings }) => Object.keys(settings) as (keyof Settings)[]);

/** The settings of `purpose`, and the default of each key that only other purposes set. */
export function getPurposeChanges(purpose: Purpose): Partial<Settings> {
  const defaults = Object.fromEntries(PURPOSE_KEYS.map((key) => [key, DEFAULT_SETTINGS[key]]));
  return { ...defaults, ...purpose.settings, purposeId: purpose.id };
}

/** The purpose that was applied last, `unset` before the first, or `custom` once any of `PURPOSE_KEYS` has changed. */
export function getPurposeSelection(settings: Settings): Purpose | 'unset' | 'custom' {
  const purpose = PURPOSES.find(({ id }) => id === settings.purposeId);
  const expectedSettings = { ...DEFAULT_SETTINGS, ...purpose?.settings };
  return PURPOSE_KEYS.every((key) => settings[key] === expectedSettings[key]) ? (purpose ?? 'unset') : 'custom';
}
