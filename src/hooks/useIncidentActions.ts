import { clamp } from '../core/clamp';
import { getPlaybackPath, type Recording } from '../core/library/recording';
import { findLoudestRecording, findRecordingAt, getRecordingPeriod } from '../core/sessions/incidentRecordings';
import type { IncidentChanges } from '../core/sessions/incidentService';
import type { Session } from '../core/sessions/session';
import type { IncidentReport } from '../core/sessions/sessionReport';
import { SECOND_MS } from '../core/time/units';
import { useAppNavigation } from '../navigation/routes';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';

/** Playback starts this long before the requested `epochMs`. */
const PLAYBACK_LEAD_IN_SEC = 2;

export interface IncidentActions {
  openIncident(incident: IncidentReport): void;
  /** Previous and Next in Detail then move through `recordings` only. */
  openRecording(recording: Recording, recordings: readonly Recording[]): void;
  /** Opens the incident's recording at or nearest to `epochMs`. Without recordings it opens the incident. */
  openRecordingAt(incident: IncidentReport, epochMs: number): void;
  /** Opens the recording that contains the incident's peak. Without one it opens the incident. */
  openPeak(incident: IncidentReport): void;
  playAll(recordings: readonly Recording[]): void;
  /** Plays a few seconds of the loudest recording of each of `incidents`. */
  playHighlights(incidents: readonly IncidentReport[]): void;
  editIncident(incident: IncidentReport, changes: IncidentChanges): void;
}

export function hasPlaybackFile(recording: Recording): boolean {
  return getPlaybackPath(recording) !== null;
}

export function useIncidentActions(session: Session): IncidentActions {
  const navigation = useAppNavigation();
  const { incidents: incidentService } = useServices();
  const feedback = useFeedback();

  function openIncident({ id }: IncidentReport): void {
    navigation.navigate('Incident', { sessionId: session.id, incidentId: id });
  }

  function openDetail(
    recording: Recording | undefined,
    recordings: readonly Recording[],
    options: { autoPlay?: 'all' | 'highlights'; startSec?: number } = {},
  ): void {
    if (!recording) return;
    navigation.push('Detail', { recordingId: recording.id, orderedIds: recordings.map(({ id }) => id), ...options });
  }

  /** `undefined` if `recording` does not cover `epochMs`. */
  function findStartSec(recording: Recording, epochMs: number): number | undefined {
    const { startMs, endMs } = getRecordingPeriod(recording, session);
    return startMs <= epochMs && epochMs <= endMs
      ? Math.max(0, (epochMs - startMs) / SECOND_MS - PLAYBACK_LEAD_IN_SEC)
      : undefined;
  }

  function openRecordingAt(incident: IncidentReport, epochMs: number): void {
    const clampedMs = clamp(epochMs, incident.startMs, incident.endMs);
    const recording = findRecordingAt(session, incident.recordings, clampedMs);
    if (recording) openDetail(recording, incident.recordings, { startSec: findStartSec(recording, clampedMs) });
    else openIncident(incident);
  }

  return {
    openIncident,
    openRecordingAt,
    openRecording: (recording, recordings) => openDetail(recording, recordings),
    openPeak(incident) {
      const peakMs = incident.peak?.epochMs ?? incident.startMs;
      const isRecorded = incident.recordings.some((recording) => findStartSec(recording, peakMs) !== undefined);
      if (isRecorded) openRecordingAt(incident, peakMs);
      else openIncident(incident);
    },
    playAll: (recordings) => openDetail(recordings.find(hasPlaybackFile), recordings, { autoPlay: 'all' }),
    playHighlights(incidents) {
      const loudestRecordings = incidents.flatMap(
        ({ recordings }) => findLoudestRecording(recordings.filter(hasPlaybackFile)) ?? [],
      );
      openDetail(loudestRecordings[0], [...new Set(loudestRecordings)], { autoPlay: 'highlights' });
    },
    editIncident({ id }, changes) {
      feedback.reportFailure(
        incidentService.editIncidents([{ sessionId: session.id, incidentId: id }], changes),
        'That change could not be saved. Try again.',
      );
    },
  };
}
