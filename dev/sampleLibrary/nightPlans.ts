import { SUBJECTS } from './clipTemplates';
import type { ClockTime, IncidentPlan, SessionPlan } from './sessionPlan';

const HOME = { lat: 51.752, lon: -1.258 };
const ALLOTMENT = { lat: 51.7468, lon: -1.2512 };
export const MANUAL_RECORDING_COORDINATES = { lat: 51.7571, lon: -1.2531 };

const BEDROOM_INCIDENT_EDITS = { room: 'Bedroom', effect: 'Could not sleep' };

function planIncident(
  subjectName: keyof typeof SUBJECTS,
  startTime: ClockTime,
  minuteCount: number,
  recordingCount: number,
  details: Pick<IncidentPlan, 'note' | 'edits'> = {},
): IncidentPlan {
  return { subject: SUBJECTS[subjectName], startTime, minuteCount, recordingCount, ...details };
}

function planSession(
  daysAgo: number,
  [startTime, endTime]: [ClockTime, ClockTime],
  details: Partial<SessionPlan>,
  incidents: IncidentPlan[],
): SessionPlan {
  return { daysAgo, startTime, endTime, coordinates: HOME, incidents, ...details };
}

const TWO_WEEK_PLANS = [
  planSession(
    0,
    ['22:40', '06:42'],
    { gap: { startTime: '06:00', minuteCount: 2, reason: 'interruption' }, hasManualRecording: true },
    [
      planIncident('musicAudio', '23:28', 77, 5, { edits: BEDROOM_INCIDENT_EDITS }),
      planIncident('barkingVideo', '01:34', 33, 4, { note: 'Both dogs at the window again.' }),
      planIncident('owlVideo', '02:51', 0.1, 1, { edits: { isExcluded: true } }),
      planIncident('doorsDarkVideo', '03:23', 2, 2),
      planIncident('barkingDarkVideo', '05:04', 24, 3),
    ],
  ),
  planSession(
    1,
    ['23:05', '06:30'],
    {
      gap: { startTime: '01:40', minuteCount: 14, reason: 'noSignal' },
      restriction: { startTime: '05:20', minuteCount: 70, reason: 'storage' },
      steadySound: { startTime: '02:45', minuteCount: 110, riseDb: 11 },
      overrides: { note: 'Window open' },
    },
    [
      planIncident('barkingAudio', '00:48', 21, 3, { edits: { room: 'Bedroom', effect: 'Woke us both' } }),
      planIncident('doorsAudio', '05:41', 3, 0),
    ],
  ),
  planSession(2, ['22:55', '06:45'], { overrides: { trigger: { mode: 'level', threshold: 60 } } }, []),
  planSession(3, ['22:50', '04:12'], { overrides: { stopReason: 'call' } }, [
    planIncident('barkingDarkVideo', '00:03', 41, 3),
    planIncident('doorsVideo', '03:00', 19, 2, {
      note: 'Door slammed, then furniture being dragged.',
      edits: { room: 'Nursery', effect: 'Woke the baby' },
    }),
  ]),
  planSession(4, ['22:15', '06:20'], { coordinates: ALLOTMENT }, [
    planIncident('gatePhoto', '00:20', 0.1, 1, { note: 'The gate banged, but nobody there.' }),
    planIncident('gatePhoto', '02:35', 9, 2),
  ]),
  planSession(5, ['22:30', '06:35'], {}, [
    planIncident('musicAudio', '23:01', 185, 7, {
      note: 'Music through the ceiling. Second night running.',
      edits: { room: 'Bedroom', effect: 'Moved to the sofa' },
    }),
    planIncident('barkingAudio', '04:02', 14, 3),
  ]),
  planSession(6, ['22:45', '06:50'], { coordinates: null }, [
    planIncident('musicAudio', '23:24', 121, 4, { edits: BEDROOM_INCIDENT_EDITS }),
  ]),
  planSession(7, ['21:50', '06:10'], { coordinates: ALLOTMENT, hasManualRecording: true }, [
    planIncident('owlVideo', '23:12', 6, 1, { note: 'Tawny owl again, heading for the shed.' }),
    planIncident('streamVideo', '04:47', 3, 2, { note: 'Something splashed. Heron, maybe.' }),
  ]),
  planSession(8, ['23:10', '06:40'], {}, [planIncident('snoringAudio', '00:25', 180, 5)]),
  planSession(8, ['08:20', '17:35'], { overrides: { note: 'At the office' } }, [
    planIncident('barkingVideo', '08:34', 48, 3, { note: 'Started as soon as I left.' }),
    planIncident('barkingVideo', '12:51', 7, 2, { note: 'Set off by a van.' }),
  ]),
  planSession(9, ['23:20', '06:30'], {}, [
    planIncident('snoringAudio', '01:10', 4, 1),
    planIncident('snoringAudio', '03:45', 8, 2),
  ]),
  planSession(11, ['22:35', '06:45'], {}, [
    planIncident('doorsVideo', '23:50', 4, 2),
    planIncident('barkingAudio', '05:15', 26, 3),
  ]),
  planSession(12, ['22:40', '06:55'], {}, [
    planIncident('musicAudio', '23:45', 95, 4, { edits: BEDROOM_INCIDENT_EDITS }),
  ]),
  planSession(13, ['22:25', '06:40'], { hasManualRecording: true, overrides: { isEstimated: true } }, [
    planIncident('barkingVideo', '00:14', 17, 2),
    planIncident('doorsVideo', '03:38', 1, 1),
  ]),
];

/** The sessions of each sample library, newest first. */
export const NIGHT_PLANS = {
  lite: [
    planSession(0, ['22:40', '06:42'], { hasManualRecording: true }, [
      planIncident('doorsDarkVideo', '23:28', 2, 1),
      planIncident('barkingVideo', '01:34', 12, 1, { note: 'Both dogs at the window again.' }),
      planIncident('owlVideo', '04:51', 1, 1),
    ]),
    planSession(1, ['23:05', '06:30'], {}, []),
  ],
  fortnight: TWO_WEEK_PLANS,
  large: Array.from({ length: 125 }, (_, daysAgo) => {
    const coordinates = { lat: HOME.lat + 0.2 * Math.sin(daysAgo * 3), lon: HOME.lon + 0.2 * Math.cos(daysAgo * 7) };
    return planSession(daysAgo, ['22:40', '06:42'], { coordinates }, [
      planIncident('doorsDarkVideo', '23:10', 20, 16),
      planIncident('barkingVideo', '00:40', 22, 16),
      planIncident('musicAudio', '02:15', 12, 16),
      planIncident('barkingAudio', '03:50', 22, 16),
      planIncident('owlVideo', '05:30', 22, 16),
    ]);
  }),
} satisfies Record<string, SessionPlan[]>;

export type SampleLibrarySize = keyof typeof NIGHT_PLANS;
