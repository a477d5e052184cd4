import { fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
import { TagDot } from '../../src/components/TagDot';
import type { Recording } from '../../src/core/library/recording';
import { TAG_COLORS, type Tag } from '../../src/core/library/tag';
import type { Session } from '../../src/core/sessions/session';
import { CLIP_LENGTH_MS, LEAD_IN_MS } from '../harness/captureDriver';
import { createAppPhone, renderApp, type RenderedApp } from '../harness/renderApp';
import { SETTLE_MS, type TestPhoneOptions } from '../harness/testPhone';

export const GARDEN_TAG = { id: 'garden', name: 'Garden', color: TAG_COLORS.green };
export const BARKING_TAG = { id: 'barking', name: 'Barking', color: TAG_COLORS.red };
export const THREE_VIDEOS = { '21:03': {}, '21:02': {}, '21:01': {} };
export const FOUR_VIDEOS = { '21:04': {}, ...THREE_VIDEOS };
export const FIVE_VIDEOS = { '21:05': {}, ...FOUR_VIDEOS };
export const EMPTY_LIBRARY_TEXT = 'No recordings yet — arm the trigger or tap Record.';
export const ROW_LABEL_PATTERN = /^(?:Video|Photo|Sound), .*(\d\d:\d\d)/;

export interface Scenario extends TestPhoneOptions {
  /** Keyed by the time of day, on the fake clock's date unless the value has a `createdAt`. */
  recordings?: Record<string, Partial<Recording>>;
  tags?: Partial<Tag>[];
  sessions?: Partial<Session>[];
}

/** Launches on Capture. Clips last `CLIP_LENGTH_MS` unless `settings` says otherwise. */
export async function openCapture({ recordings = {}, tags = [], sessions = [], ...options }: Scenario = {}) {
  const phone = createAppPhone({ ...options, settings: { lengthSec: CLIP_LENGTH_MS / 1000, ...options.settings } });
  for (const [timeOfDay, overrides] of Object.entries(recordings)) {
    await phone.storeRecording({ createdAt: `2027-01-08T${timeOfDay}:00.000Z`, ...overrides });
  }
  for (const tag of tags) await phone.storeTag(tag);
  for (const session of sessions) await phone.storeSession(session);
  return renderApp(phone);
}

/** Launches, then presses each of `labels` in turn. */
export async function openScreen(scenario: Scenario, ...labels: (string | RegExp)[]) {
  const app = await openCapture(scenario);
  for (const label of labels) await app.press(label);
  return app;
}

export function openLibrary(scenario: Scenario = {}) {
  return openScreen(scenario, 'Library');
}

export async function openArmedCapture(scenario: Scenario = {}) {
  const app = await openScreen(scenario, 'Arm');
  await app.advanceBy(LEAD_IN_MS);
  return app;
}

/** Makes a sound, and advances the clock until its clip is saved. */
export async function captureSound(app: RenderedApp, level = 80) {
  await app.makeSound(level);
  await app.advanceBy(CLIP_LENGTH_MS + SETTLE_MS);
}

export async function captureManually(app: RenderedApp) {
  await app.press('Record');
  await app.advanceBy(CLIP_LENGTH_MS + SETTLE_MS);
}

export async function backgroundAndResume(app: RenderedApp) {
  for (const visibility of ['background', 'foreground'] as const) {
    await app.performAction(() => app.phone.setVisibility(visibility));
    await app.advanceBy(SETTLE_MS);
  }
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function getRow(timeOfDay: string) {
  return screen.getByLabelText(new RegExp(`^(Video|Photo|Sound), .*${timeOfDay}`));
}

/** The time of day of each Library row, from the top. */
export function listRowTimes() {
  return sortByListOffset(screen.queryAllByLabelText(ROW_LABEL_PATTERN)).map(
    (row) => ROW_LABEL_PATTERN.exec(row.props.accessibilityLabel)![1],
  );
}

/** LegendList recycles its rows and positions them with `top`, so the tree's order is not the visible one. */
function sortByListOffset(elements: ReturnType<typeof getRow>[]) {
  function getOffset(element: ReturnType<typeof getRow> | null): number {
    return element ? (StyleSheet.flatten(element.props.style)?.top ?? getOffset(element.parent)) : 0;
  }
  return elements.filter((element) => getOffset(element) >= 0).sort((a, b) => getOffset(a) - getOffset(b));
}

export function listDotColors(timeOfDay: string) {
  return within(getRow(timeOfDay))
    .UNSAFE_queryAllByType(TagDot)
    .map((dot) => dot.props.tag.color);
}

/** The gesture of the innermost `GestureDetector` that contains `element`. */
export function getGesture(element: ReturnType<typeof getRow>): GestureType {
  return element.type === GestureDetector ? element.props.gesture : getGesture(element.parent!);
}

/** Long-presses the first row and presses the others. */
export async function selectRows(app: RenderedApp, firstTimeOfDay: string, ...otherTimesOfDay: string[]) {
  await app.performAction(() => fireEvent(getRow(firstTimeOfDay), 'longPress'));
  for (const timeOfDay of otherTimesOfDay) await app.pressElement(getRow(timeOfDay));
}

/** Presses Delete in the toolbar, then in its dialog. */
export async function deleteAndConfirm(app: RenderedApp) {
  await app.press('Delete');
  await app.press('Delete');
}
