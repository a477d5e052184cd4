import type { Recording } from '../../src/core/library/recording';
import type { Tag } from '../../src/core/library/tag';
import type { Incident } from '../../src/core/sessions/incident';
import type { SessionWithHistory } from '../../src/core/sessions/sessionService';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/core/time/units';
import { createIncident, createRecording, createSession, createTag } from '../fakes/factories';

const FIRST_NIGHT_START_MS = Date.parse('2026-11-02T23:00:00Z');
const NIGHT_MS = 8 * HOUR_MS;

export const SPECIAL_CHARACTER_NOTES = [
  '<script>document.title = "injected"</script><img src=x onerror="document.title = 1"> &amp; </td></table>',
  'She said "turn it down", twice; he didn\'t.',
  'First line\nSecond line\n\nFourth line',
  'Barking again 🐕🔊 👨‍👩‍👧',
  'نباح الكلب طوال الليل، منذ الساعة 2:10!',
  '=HYPERLINK("https://example.com", "x")',
];

export interface SampleNights {
  /** Newest first. */
  sessions: SessionWithHistory[];
  /** Newest first. */
  recordings: Recording[];
  tags: Tag[];
}

function createHistory(startMs: number, incidents: Incident[]): number[] {
  const history = Array.from({ length: NIGHT_MS / SECOND_MS }, (_, index) => 18 + ((Math.floor(index / 170) * 7) % 11));
  for (const incident of incidents)
    history[Math.floor((incident.startMs - startMs) / SECOND_MS)] = incident.peak!.level;
  return history;
}

/** Consecutive eight-hour nights in which each incident has one recording. Every third recording has a note and a tag. */
export function createSampleNights(nightCount: number, incidentsPerNight: number): SampleNights {
  const tag = createTag({ id: 'dog', name: 'Dog next door' });
  const sessions: SessionWithHistory[] = [];
  const recordings: Recording[] = [];

  for (let nightIndex = 0; nightIndex < nightCount; nightIndex++) {
    const id = `night-${nightIndex}`;
    const startMs = FIRST_NIGHT_START_MS + nightIndex * DAY_MS;
    const incidents = Array.from({ length: incidentsPerNight }, (_, index) => {
      const incidentStartMs = startMs + Math.round(((index + 0.37) * NIGHT_MS) / incidentsPerNight);
      const endMs = incidentStartMs + 4 * SECOND_MS + (index % 3) * MINUTE_MS;
      return createIncident({ startMs: incidentStartMs, endMs, peakLevel: 91 - ((index * 7) % 30) });
    });
    const loudestMoment = { epochMs: incidents[0]!.startMs, level: 91, aboveBackgroundDb: 40 };
    const session = createSession({ id, startMs, incidents, loudestMoment });
    sessions.push({ session, history: createHistory(startMs, incidents) });
    for (const [index, incident] of incidents.entries()) {
      recordings.push(
        createRecording({
          id: `${id}-clip-${index}`,
          sessionId: id,
          sessionOffsetMs: incident.startMs - startMs,
          createdAt: new Date(incident.startMs).toISOString(),
          peakLevel: incident.peak!.level,
          ...(index % 3 === 0 && { note: 'Barking from the garden of no. 12. Woke both of us.', tagIds: [tag.id] }),
        }),
      );
    }
  }
  return { sessions: sessions.reverse(), recordings: recordings.reverse(), tags: [tag] };
}
