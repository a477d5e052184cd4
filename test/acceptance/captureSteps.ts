import { BUFFER_DURATION_MS } from '../../src/ports/microphone';
import type { RenderedApp } from '../harness/renderApp';
import type { Scenario } from './steps';

export const AUTOMATIC: Scenario = { settings: { triggerMode: 'adaptive' } };
export const SOUND_MODE: Scenario = { settings: { mode: 'audio' } };

/** Makes a sound that reaches the default fixed level in one buffer only. */
export async function makeBriefSound(app: RenderedApp) {
  app.phone.acousticScene.startSound(64, BUFFER_DURATION_MS);
  await app.advanceBy(1000);
}
