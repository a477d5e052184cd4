import { createDiary } from '../../src/core/export/diary/diary';
import type { DiaryScope } from '../../src/core/export/diary/diaryScope';
import type { DiaryFormat } from '../../src/core/export/diary/diaryService';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time/units';
import type { TestPhone } from '../harness/testPhone';
import type { TestApp } from './testApp';
import { createIncident } from '../fakes/factories';

const ALL_DAYS: DiaryScope = { type: 'dayRange', range: { firstDayIndex: 0, lastDayIndex: Infinity } };

/** Creates the diary file of the app's whole library. */
export function createDiaryFile({ services }: TestApp, format: DiaryFormat, includesCoordinates = false) {
  const { recordings, tags } = services.library.store.getState();
  const diary = createDiary(ALL_DAYS, { recordings, sessions: services.sessions.store.getState().sessions }, tags)!;
  return services.diary.createFile(diary, { format, includesCoordinates }, () => {});
}

/** A night whose one incident runs from ten minutes before the clocks go back until five minutes after. */
export function storeClockChangeNight(phone: TestPhone) {
  const changeMs = Date.parse('2026-10-25T01:00:00Z');
  return phone.storeSession({
    startMs: changeMs - 3 * HOUR_MS,
    utcOffsetMinutes: 60,
    utcOffsetChanges: [{ epochMs: changeMs, utcOffsetMinutes: 0 }],
    incidents: [createIncident({ startMs: changeMs - 10 * MINUTE_MS, endMs: changeMs + 5 * MINUTE_MS, peakLevel: 80 })],
  });
}
