import type { Recording } from '../../src/core/library/recording';
import type { RenderedApp } from '../harness/renderApp';
import { getRow, openLibrary, type Scenario } from './steps';

/** Opens the recording of 21:02, whose id is `shown`. */
export async function openDetail(overrides: Partial<Recording> = {}, scenario: Scenario = {}) {
  const app = await openLibrary({
    ...scenario,
    recordings: { ...scenario.recordings, '21:02': { id: 'shown', ...overrides } },
  });
  await app.pressElement(getRow('21:02'));
  return app;
}

export function reportTime(app: RenderedApp, timeSec: number) {
  return app.performAction(() => app.phone.views.getPlayer().onTimeChange(timeSec));
}
