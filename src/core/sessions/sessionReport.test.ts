import { createIncident, createRecording, createSession } from '../../../test/fakes/factories';
import type { Recording } from '../library/recording';
import { MINUTE_MS } from '../time/units';
import { createChartBars, createSessionReport, groupRecordingsBySession } from './sessionReport';

describe('createSessionReport', () => {
  const incidents = [10, 20].map((minute) => ({
    startMs: minute * MINUTE_MS,
    endMs: minute * MINUTE_MS + 300,
    peakLevel: 80,
  }));

  /** The recording counts of the two incidents, then the count outside them. */
  function countAssignments(epochMs: number, overrides: Partial<Recording> = {}) {
    const recording = createRecording({ createdAt: new Date(epochMs).toISOString(), ...overrides });
    const report = createSessionReport(createSession({ startMs: 0, incidents }), [recording]);
    return [...report.incidents.map(({ recordings }) => recordings.length), report.otherRecordings.length];
  }

  test('assigns a recording to the incident that triggered it', () => {
    expect(countAssignments(20 * MINUTE_MS + 200)).toEqual([0, 1, 0]);
  });

  test('assigns a long recording to each incident that it covers', () => {
    expect(countAssignments(10 * MINUTE_MS, { durationSec: 900 })).toEqual([1, 1, 0]);
  });

  test('tolerates clock drift for a sound-triggered recording', () => {
    expect(countAssignments(10 * MINUTE_MS + 2000)).toEqual([1, 0, 0]);
  });

  test('keeps a manual recording of no sound apart', () => {
    expect(countAssignments(10 * MINUTE_MS + 2000, { trigger: 'manual' })).toEqual([0, 0, 1]);
  });
});

describe('createChartBars', () => {
  const session = createSession({
    startMs: 0,
    endMs: 9000,
    incidents: [createIncident({ startMs: 1200, endMs: 1500, peakLevel: 80 })],
    gaps: [{ startMs: 6500, endMs: 9000 }],
  });
  const bars = createChartBars(session, [20, 80, 20, 20, 70, 20, 25], 3);

  test('keeps the peak of each bar', () => {
    expect(bars.map(({ meterLevel }) => meterLevel)).toEqual([80, 70, 25]);
  });

  test('does not mark a click as triggered', () => {
    expect(bars.map(({ isTriggered }) => isTriggered)).toEqual([true, false, false]);
  });

  test('marks the bars with a gap', () => {
    expect(bars.map(({ hasGap }) => hasGap)).toEqual([false, false, true]);
  });

  test('gives no bar for a session that ended before listening', () => {
    expect(createChartBars(createSession({ startMs: 0, endMs: 0 }), [], 3)).toEqual([]);
  });
});

test('groupRecordingsBySession orders each group oldest first', () => {
  const [newer, older] = [createRecording({ sessionId: 'night' }), createRecording({ sessionId: 'night' })];

  expect(groupRecordingsBySession([newer, createRecording(), older])).toEqual(new Map([['night', [older, newer]]]));
});
