import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DiaryOptions } from '../core/export/diary/diaryDocuments';
import type { DiaryScope, TypeIds } from '../core/export/diary/diaryScope';
import type { DayRange } from '../core/time/zonedTime';

export type RouteParameters = {
  Intro: undefined;
  Capture: undefined;
  Calibrate: undefined;
  Library: undefined;
  Detail: {
    recordingId: string;
    /** Previous and Next move through this list, which contains `recordingId`. */
    orderedIds: readonly string[];
    /** Plays `orderedIds` from `recordingId` on: every sound, or a few seconds around each recording's peak. */
    autoPlay?: 'all' | 'highlights';
    /** The initial playback position within `recordingId`. */
    startSec?: number;
  };
  Map: { recordingIds: readonly string[] };
  Similar: { recordingId: string };
  Suggestions: { tagId: string };
  SessionReport: { sessionId: string };
  Incident: { sessionId: string; incidentId: string };
  /** With `range`, or without parameters, the user can change the dates. */
  Diary: { sessionId: string } | { recordingIds: readonly string[] } | { range: DayRange } | undefined;
  DiaryDetails: undefined;
  DiaryArchive: { scope: DiaryScope; typeIds: TypeIds; options: DiaryOptions };
  Settings: undefined;
  Tags: undefined;
  StorageUsage: undefined;
  Cleanup: { minAgeDays: number };
  Backup: undefined;
  Privacy: undefined;
  Contact: undefined;
  Upgrade: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<RouteParameters, Name>;
export type AppNavigation = NativeStackNavigationProp<RouteParameters>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
