import { createSessionAxis, getAxisFraction } from '../src/core/sessions/chartAxis';
import { createLevelBars } from '../src/core/sessions/levelChart';
import { createSessionReport } from '../src/core/sessions/sessionReport';
import { CLIP_LENGTH_MS, COOLDOWN_MS, launchArmedApp } from './harness/captureDriver';

const CHART_LIMITS = { maxBarCount: 60, maxTickCount: 2 };

/** Under the adaptive trigger: a soft sound, then a louder one in the cooldown, which look-back records. */
async function captureIncident(mode: 'video' | 'photo' | 'audio') {
  const app = await launchArmedApp({ edition: 'full', settings: { triggerMode: 'adaptive', mode } });
  await app.phone.makeSound(55, 300);
  while (app.getPhase() !== 'cooldown') await app.phone.advanceBy(100);
  await app.phone.advanceBy(COOLDOWN_MS / 2);
  await app.phone.makeSound(80, 300);
  await app.phone.advanceBy(COOLDOWN_MS + 2 * CLIP_LENGTH_MS);
  await app.disarmTrigger();

  const [session] = app.getSessions();
  const report = createSessionReport(session!, { sessions: [session!], recordings: app.getRecordings(), tags: [] });
  return { session: session!, incident: report.incidents[0]!, history: await app.sessions.loadHistory(session!.id) };
}

test.each(['video', 'photo', 'audio'] as const)(
  'in %s mode an incident has the peak of its loudest recording',
  async (mode) => {
    const { incident } = await captureIncident(mode);

    const peaksDb = incident.recordings.map(({ peakAboveBackgroundDb }) => Math.round(peakAboveBackgroundDb!));
    expect(peaksDb).toEqual([expect.any(Number), incident.peak!.aboveBackgroundDb]);
  },
);

test('the level chart is highest at the time of the peak', async () => {
  const { session, incident, history } = await captureIncident('audio');
  const axis = createSessionAxis(session, incident, CHART_LIMITS);

  const bars = createLevelBars(session, history, axis);

  expect(bars[Math.floor(getAxisFraction(axis, incident.peak!.epochMs) * bars.length)]!.heightPercent).toBe(100);
});
