import { createSoundTracker } from './soundTracker';

const FIRING = { level: 65, aboveBackgroundDb: 27, isTriggered: true };
const ONSET = { level: 90, aboveBackgroundDb: 42, isTriggered: false };

test('a sound starts with the buffer before its first firing, which may hold its peak', () => {
  const tracker = createSoundTracker();
  tracker.addReading(ONSET, 1000);
  tracker.addReading(FIRING, 1100);

  expect(tracker.addReading(FIRING, 1200)).toEqual({
    sound: { startMs: 900, endMs: 1200, peak: { timeMs: 1000, level: 90, aboveBackgroundDb: 42 } },
    isNew: false,
  });
});

test('a sound does not reach back across a gap in the readings', () => {
  const tracker = createSoundTracker();
  tracker.addReading(FIRING, 1000);

  expect(tracker.addReading(FIRING, 9000)).toMatchObject({ sound: { startMs: 8900, endMs: 9000 }, isNew: true });
});
