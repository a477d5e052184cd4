import { fireEvent, screen } from '@testing-library/react-native';
import type { Session } from '../../src/core/sessions/session';
import { MINUTE_MS } from '../../src/core/time/units';
import { DetailScreen } from '../../src/screens/detail/DetailScreen';
import { createIncident } from '../fakes/factories';
import { PORTRAIT_WINDOW, type RenderedApp } from '../harness/renderApp';
import { BARKING_TAG, GARDEN_TAG, openScreen, type Scenario } from './steps';

export function createPeriod(startTimeOfDay: string, endTimeOfDay: string) {
  return { startMs: Date.parse(`2027-01-08T${startTimeOfDay}Z`), endMs: Date.parse(`2027-01-08T${endTimeOfDay}Z`) };
}

function createClip(id: string, offsetMinutes: number, peakAboveBackgroundDb: number) {
  return { id, sessionId: 'night', sessionOffsetMs: offsetMinutes * MINUTE_MS, peakAboveBackgroundDb };
}

/** Six minutes of noise. The incidents have two recordings, one and none. */
export const NOISY_SESSION: Partial<Session> = {
  id: 'night',
  ...createPeriod('00:00', '08:00'),
  isStopAcknowledged: true,
  gaps: [{ ...createPeriod('01:00', '01:30'), reason: 'interruption' }],
  restrictions: [{ ...createPeriod('05:30', '08:00'), reason: 'storage' }],
  raisedBackgrounds: [{ ...createPeriod('03:00', '05:00'), riseDb: 11 }],
  incidents: [
    createIncident({
      ...createPeriod('02:00', '02:04'),
      peak: { epochMs: Date.parse('2027-01-08T02:03:05Z'), level: 91, aboveBackgroundDb: 40 },
    }),
    createIncident(createPeriod('04:00', '04:01')),
    createIncident(createPeriod('06:00', '06:01')),
  ],
};

export const NOISY_NIGHT: Scenario = {
  sessions: [NOISY_SESSION],
  tags: [BARKING_TAG, GARDEN_TAG],
  recordings: {
    '02:00': { ...createClip('first-bark', 120, 25), tagIds: [BARKING_TAG.id] },
    '02:03': createClip('loudest-bark', 123, 40),
    '04:00': createClip('door', 240, 30),
  },
};

export function openReport(scenario: Scenario, ...labels: (string | RegExp)[]) {
  return openScreen(scenario, 'Library', 'Sessions', /^Thursday night/, ...labels);
}

export async function pressChart(app: RenderedApp, widthFraction: number) {
  const touchArea = screen.getByLabelText(/^Chart of /).find((element) => element.props.onPressIn !== undefined);
  await app.performAction(() => {
    fireEvent(touchArea, 'pressIn', { nativeEvent: { locationX: widthFraction * PORTRAIT_WINDOW.width } });
    fireEvent.press(touchArea);
  });
}

export function getDetailParameters() {
  return screen.UNSAFE_getByType(DetailScreen).props.route.params;
}

/** The headline value of a report or an incident, with the line under it. */
export function getHeadline(): string {
  return screen.getByLabelText(/^[\w ]+ of noise\. /).props['aria-label'];
}
