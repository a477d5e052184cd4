import { createIncident, createRecording, createSession, createTag } from '../../../test/fakes/factories';
import type { Recording } from '../library/recording';
import { MINUTE_MS } from '../time/units';
import { createBlankIncident, type Incident } from './incident';
import { findRecordingAt } from './incidentRecordings';
import { createSessionReport, findIncidentAt, findLoudestIncident } from './sessionReport';

const [BARKING, MUSIC] = [createTag({ id: 'barking' }), createTag({ id: 'music' })];

function createPeriod(startMinute: number, endMinute: number) {
  return { startMs: startMinute * MINUTE_MS, endMs: endMinute * MINUTE_MS };
}

/** `createdAt` is far from the session, as after a change of the wall clock. */
function createClip(offsetMinutes: number, overrides: Partial<Recording> = {}) {
  return createRecording({ sessionId: 'night', sessionOffsetMs: offsetMinutes * MINUTE_MS, ...overrides });
}

/** `recordings` are oldest first. */
function createReport(incidents: Incident[], recordings: Recording[] = []) {
  const session = createSession({ id: 'night', startMs: 0, incidents });
  const source = { sessions: [session], recordings: [...recordings].reverse(), tags: [BARKING, MUSIC] };
  return createSessionReport(session, source);
}

describe('recordings', () => {
  const incidents = [createIncident(createPeriod(10, 11)), createIncident(createPeriod(20, 21))];

  /** The recording counts of the two incidents, then the count outside them. */
  function countAssignments(recording: Recording) {
    const report = createReport(incidents, [recording]);
    return [...report.incidents.map(({ recordings }) => recordings.length), report.otherRecordings.length];
  }

  test('a recording joins an incident by its session offset', () => {
    expect(countAssignments(createClip(20))).toEqual([0, 1, 0]);
  });

  test('a long recording joins each incident that it covers', () => {
    expect(countAssignments(createClip(10, { durationSec: 900 }))).toEqual([1, 1, 0]);
  });

  test('a recording joins an incident that lies in its pre-roll', () => {
    expect(countAssignments(createClip(11.1, { preRollSec: 7, trigger: 'manual' }))).toEqual([1, 0, 0]);
  });

  test('a sound-triggered recording that starts after its sound joins that incident', () => {
    expect(countAssignments(createClip(11.1, { preRollSec: 0 }))).toEqual([1, 0, 0]);
  });

  test('a manual recording of no sound joins no incident', () => {
    expect(countAssignments(createClip(11.1, { trigger: 'manual' }))).toEqual([0, 0, 1]);
  });

  test('an added incident does not take the recordings of a measured one', () => {
    const addedIncident = createBlankIncident('added', 'manual', createPeriod(0, 60));

    const report = createReport([addedIncident, ...incidents], [createClip(10)]);

    expect(report.incidents.map(({ recordings }) => recordings.length)).toEqual([0, 1, 0]);
  });

  test('findRecordingAt returns the recording that covers the time', () => {
    const { session, incidents: reports } = createReport(incidents, [
      createClip(10),
      createClip(10.5, { id: 'second' }),
    ]);

    expect(findRecordingAt(session, reports[0]!.recordings, 10.6 * MINUTE_MS)?.id).toBe('second');
  });
});

describe('the type', () => {
  function findType(overrides: Partial<Incident>, ...tagIdLists: string[][]) {
    const recordings = tagIdLists.map((tagIds) => createClip(10, { tagIds }));
    return createReport([createIncident({ ...createPeriod(10, 11), ...overrides })], recordings).incidents[0]!.type;
  }

  test('is the most frequent tag of the recordings', () => {
    expect(findType({}, ['music'], ['barking'], ['barking'], [])).toBe(BARKING);
  });

  test('skips a more frequent tag whose row is lost', () => {
    expect(findType({}, ['lost'], ['lost', 'barking'])).toBe(BARKING);
  });

  test('is the chosen tag, whatever the recordings have', () => {
    expect(findType({ chosenTagId: 'music' }, ['barking'])).toBe(MUSIC);
  });

  test('is null if the chosen tag was deleted', () => {
    expect(findType({ chosenTagId: 'deleted', inheritedTagId: 'deleted' })).toBeNull();
  });
});

describe('an added incident', () => {
  const addedIncident = createBlankIncident('added', 'manual', createPeriod(0, 30));

  function listNoiseMinutes(incidents: Incident[]) {
    return createReport(incidents).incidents.map(({ noiseMs }) => noiseMs / MINUTE_MS);
  }

  test('does not count the noise time of a measured incident again', () => {
    expect(listNoiseMinutes([addedIncident, createIncident(createPeriod(20, 40))])).toEqual([20, 20]);
  });

  test('does not count the time of an earlier added incident again', () => {
    const laterIncident = createBlankIncident('later', 'manual', createPeriod(25, 35));

    expect(listNoiseMinutes([addedIncident, laterIncident])).toEqual([30, 5]);
  });

  test('counts the time that it shares with an excluded incident', () => {
    const excludedIncident = createIncident({ ...createPeriod(20, 40), isExcluded: true });

    expect(listNoiseMinutes([addedIncident, excludedIncident])).toEqual([30]);
  });

  test('does not count the noise time of another session again', () => {
    const session = createSession({ ...createPeriod(0, 20), incidents: [addedIncident] });
    const nextSession = createSession({ ...createPeriod(20, 60), incidents: [createIncident(createPeriod(25, 40))] });

    const report = createSessionReport(session, { sessions: [nextSession, session], recordings: [], tags: [] });

    expect(report.incidents[0]!.noiseMs).toBe(25 * MINUTE_MS);
  });
});

test('an excluded incident is never the loudest', () => {
  const peak = { epochMs: 0, level: 99, aboveBackgroundDb: 50 };
  const report = createReport([
    createIncident({ ...createPeriod(0, 1), peak, isExcluded: true }),
    createIncident({ ...createPeriod(10, 11), id: 'counted' }),
  ]);

  expect(findLoudestIncident(report.incidents)?.id).toBe('counted');
});

test.each([
  [14, 'first'],
  [17, 'second'],
  [40, undefined],
])('findIncidentAt minute %i, within 5 minutes, returns %s', (minute, expectedId) => {
  const { incidents } = createReport([
    createIncident({ ...createPeriod(10, 11), id: 'first' }),
    createIncident({ ...createPeriod(20, 21), id: 'second' }),
  ]);

  expect(findIncidentAt(incidents, minute * MINUTE_MS, 5 * MINUTE_MS)?.id).toBe(expectedId);
});
