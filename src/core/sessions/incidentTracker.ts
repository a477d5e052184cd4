import type { SoundUpdate } from '../audio/soundTracker';
import { createBlankIncident, INCIDENT_SEPARATION_MS, NOISE_SEPARATION_MS, type Incident, type Peak } from './incident';

/** Groups the sounds of one session into noise periods and incidents. */
interface IncidentTracker {
  /** Takes every update of a `SoundTracker`, in order. */
  addSoundUpdate(update: SoundUpdate): void;
  /** Returns copies, which later updates do not change. */
  getIncidents(): Incident[];
}

type MeasuredIncident = Incident & { soundCount: number; peak: Peak };

export function createIncidentTracker(sessionId: string, sessionStartMs: number): IncidentTracker {
  const incidents: MeasuredIncident[] = [];

  function findOrAddIncident(startMs: number, peak: Peak): MeasuredIncident {
    const lastIncident = incidents[incidents.length - 1];
    if (lastIncident && startMs - lastIncident.endMs < INCIDENT_SEPARATION_MS) return lastIncident;
    const id = `${sessionId}-${incidents.length}`;
    const incident = { ...createBlankIncident(id, 'trigger', { startMs, endMs: startMs }), soundCount: 0, peak };
    incidents.push(incident);
    return incident;
  }

  return {
    addSoundUpdate({ sound, isNew }) {
      const { endMs } = sound;
      const startMs = Math.max(sessionStartMs, sound.startMs);
      const aboveBackgroundDb = Math.round(sound.peak.aboveBackgroundDb);
      const peak = { epochMs: sound.peak.timeMs, level: Math.round(sound.peak.level), aboveBackgroundDb };
      const incident = findOrAddIncident(startMs, peak);

      incident.endMs = endMs;
      if (isNew) incident.soundCount++;
      if (aboveBackgroundDb > (incident.peak.aboveBackgroundDb ?? 0)) incident.peak = peak;
      const noisePeriod = incident.noisePeriods[incident.noisePeriods.length - 1];
      if (noisePeriod && startMs - noisePeriod.endMs <= NOISE_SEPARATION_MS) noisePeriod.endMs = endMs;
      else incident.noisePeriods.push({ startMs, endMs });
    },
    getIncidents: () =>
      incidents.map((incident) => ({
        ...incident,
        noisePeriods: incident.noisePeriods.map((period) => ({ ...period })),
      })),
  };
}
