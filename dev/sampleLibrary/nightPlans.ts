import type { Coordinates } from '../../src/ports/location';
import { SUBJECTS, type Subject } from './clipTemplates';

export interface NightPlan {
  /** In time order. */
  incidents: readonly (readonly [subject: Subject, recordingCount: number])[];
  coordinates: Coordinates | null;
  hasGap?: boolean;
  isEndedByCall?: boolean;
  /** Made in the afternoon before the night. */
  hasManualRecording?: boolean;
}

const HOME = { lat: 51.752, lon: -1.258 };
const ALLOTMENT = { lat: 51.7468, lon: -1.2512 };
export const MANUAL_RECORDING_COORDINATES = { lat: 51.7571, lon: -1.2531 };

const { dogs, upstairs, garden, stream, gardenPhoto } = SUBJECTS;

// prettier-ignore
/** The nights of each sample library, newest first. */
export const NIGHT_PLANS = {
  lite: [
    { coordinates: HOME, incidents: [[upstairs, 1], [dogs, 1], [garden, 1]], hasManualRecording: true },
    { coordinates: HOME, incidents: [] },
  ],
  fortnight: [
    { coordinates: HOME, incidents: [[upstairs, 1], [dogs, 4], [stream, 1], [garden, 1]], hasManualRecording: true },
    { coordinates: HOME, incidents: [[dogs, 2], [upstairs, 3], [garden, 1]], hasGap: true },
    { coordinates: HOME, incidents: [] },
    { coordinates: HOME, incidents: [[upstairs, 2], [dogs, 1]], isEndedByCall: true },
    { coordinates: ALLOTMENT, incidents: [[gardenPhoto, 1], [gardenPhoto, 2]] },
    { coordinates: HOME, incidents: [[upstairs, 6], [dogs, 3], [garden, 1]] },
    { coordinates: null, incidents: [[dogs, 2]] },
    { coordinates: ALLOTMENT, incidents: [[garden, 1], [stream, 2]], hasManualRecording: true },
    { coordinates: HOME, incidents: [[dogs, 5], [upstairs, 1]], hasGap: true },
    { coordinates: HOME, incidents: [[garden, 1]] },
    { coordinates: HOME, incidents: [[upstairs, 2], [dogs, 2], [dogs, 1]] },
    { coordinates: HOME, incidents: [[dogs, 3], [stream, 1]] },
    { coordinates: HOME, incidents: [[upstairs, 4], [garden, 1]] },
    { coordinates: HOME, incidents: [[dogs, 2], [upstairs, 1]], hasManualRecording: true },
  ],
  large: Array.from({ length: 125 }, (_, index) => ({
    coordinates: { lat: HOME.lat + 0.2 * Math.sin(index * 3), lon: HOME.lon + 0.2 * Math.cos(index * 7) },
    incidents: [[upstairs, 16], [dogs, 16], [stream, 16], [dogs, 16], [garden, 16]],
  })),
} satisfies Record<string, NightPlan[]>;

export type SampleLibrarySize = keyof typeof NIGHT_PLANS;
