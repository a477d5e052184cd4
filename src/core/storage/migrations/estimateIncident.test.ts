import { encodeLevels } from '../../audio/levelEncoding';
import { estimateIncident } from './estimateIncident';

const INCIDENT = { startMs: 2400, endMs: 40_600, peakLevel: 90 };
const SESSION = {
  id: 'a',
  startMs: 0,
  utcOffsetMinutes: 0,
  trigger: { threshold: 50 },
  gaps: [],
  incidents: [INCIDENT],
  loudestMoment: null,
};

function createHistoryText(levelBySecond: Record<number, number>) {
  return encodeLevels(Array.from({ length: 60 }, (_, second) => levelBySecond[second] ?? 20));
}

test('joins seconds above the threshold that are at most 10 s apart', () => {
  const historyText = createHistoryText({ 2: 70, 13: 70, 25: 70, 40: 70 });

  expect(estimateIncident(SESSION, INCIDENT, historyText).noisePeriods).toEqual([
    { startMs: 2400, endMs: 14_000 },
    { startMs: 25_000, endMs: 26_000 },
    { startMs: 40_000, endMs: 40_600 },
  ]);
});

test('puts the peak at the highest second', () => {
  expect(estimateIncident(SESSION, INCIDENT, createHistoryText({ 2: 70, 25: 90, 40: 70 })).peakMs).toBe(25_000);
});

test('counts only the first second without a history', () => {
  expect(estimateIncident(SESSION, INCIDENT, '').noisePeriods).toEqual([{ startMs: 2400, endMs: 3000 }]);
});
