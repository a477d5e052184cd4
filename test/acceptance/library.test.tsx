import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { KIND_ICONS } from '../../src/components/Thumbnail';
import { recordingTable } from '../../src/core/library/recording';
import { MINUTE_MS } from '../../src/core/time/units';
import { createRecording } from '../fakes/factories';
import { DEFAULT_START_MS } from '../fakes/fakeClock';
import { CLIP_LENGTH_MS } from '../harness/captureDriver';
import { createAppPhone, getHeaderTitle, renderApp } from '../harness/renderApp';
import {
  BARKING_TAG,
  EMPTY_LIBRARY_TEXT,
  GARDEN_TAG,
  getRow,
  listDotColors,
  listRowTimes,
  openLibrary,
  openScreen,
  ROW_LABEL_PATTERN,
  type Scenario,
} from './steps';

const SEARCH_LABEL = 'Search notes and tags';
const LIBRARY: Scenario = {
  tags: [GARDEN_TAG, BARKING_TAG],
  recordings: {
    '21:03': { durationSec: 32, peakLevel: 70, tagIds: ['garden'], note: 'A fox at the café', isWatched: true },
    '21:02': { durationSec: 90, peakLevel: 65 },
    '21:01': { durationSec: 10, peakLevel: 95, tagIds: ['barking'], createdAt: '2026-12-20T21:01:00.000Z' },
  },
};

describe('rows', () => {
  test('a video shows its time, length, tag dots and note', async () => {
    await openLibrary(LIBRARY);

    expect(within(getRow('21:03')).getByText('21:03 · 0:32 · Garden')).toBeOnTheScreen();
    expect(listDotColors('21:03')).toEqual([GARDEN_TAG.color]);
    expect(getRow('21:03')).toHaveAccessibleName(
      'Video, 32 s, Today, 21:03, Sound · level 72, Garden, has a note: A fox at the café',
    );
  });

  test('a video that is not dark shows its thumbnail', async () => {
    await openLibrary(LIBRARY);

    expect(within(getRow('21:03')).UNSAFE_getByType(Image).props.source.uri).toContain('thumbs/');
  });

  test.each([
    ['an audio recording', { kind: 'audio' }],
    ['a dark video', { kind: 'video', isDark: true }],
  ] as const)("%s shows a tile in its tag's colour and no image", async (_, overrides) => {
    await openLibrary({ tags: [GARDEN_TAG], recordings: { '21:01': { ...overrides, tagIds: ['garden'] } } });

    const row = within(getRow('21:01'));
    expect(row.UNSAFE_getByType(KIND_ICONS[overrides.kind]).props.color).toBe(GARDEN_TAG.color);
    expect(row.UNSAFE_queryByType(Image)).toBeNull();
  });

  test('a session that crosses midnight has one heading, which plays it', async () => {
    await openLibrary({
      sessions: [{ id: 'night', startMs: Date.parse('2027-01-07T22:40Z'), isStopAcknowledged: true }],
      recordings: {
        '05:09': { sessionId: 'night' },
        '23:28': { sessionId: 'night', createdAt: '2027-01-07T23:28:00.000Z' },
      },
    });

    expect(screen.getByLabelText(/^Play/)).toHaveAccessibleName('Play all 2: Thursday night');
  });

  test('a clip that is still saving replaces the empty state', async () => {
    const app = await openScreen({}, 'Record');
    await app.advanceBy(CLIP_LENGTH_MS / 2);
    app.phone.interceptStorage((methodName) => (methodName === 'openReader' ? new Promise(() => {}) : undefined));
    await app.advanceBy(CLIP_LENGTH_MS);

    await app.press('Library');

    expect(screen.getByText('Saving…')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_LIBRARY_TEXT)).toBeNull();
  });

  test.each([
    ['video', 'Open camera'],
    ['audio', 'Open recorder'],
  ] as const)('in %s mode, "%s" leads from the empty state to Capture', async (mode, label) => {
    const app = await openLibrary({ settings: { mode } });

    await app.press(label);

    expect(getHeaderTitle()).toBe('Capture');
  });
});

describe('sort', () => {
  test.each([
    ['Date', ['21:03', '21:02', '21:01'], 'Oldest first', ['21:01', '21:02', '21:03']],
    ['Length', ['21:02', '21:03', '21:01'], 'Shortest first', ['21:01', '21:03', '21:02']],
    ['Tag', ['21:01', '21:03', '21:02'], 'Z to A', ['21:03', '21:01', '21:02']],
    ['Loudness', ['21:01', '21:03', '21:02'], 'Quietest first', ['21:02', '21:03', '21:01']],
  ])('by %s works in both directions', async (sortLabel, expectedTimes, directionLabel, expectedReverseTimes) => {
    const app = await openLibrary(LIBRARY);
    await app.press('Sort');

    await app.press(sortLabel);
    expect(listRowTimes()).toEqual(expectedTimes);
    await app.press(directionLabel);
    expect(listRowTimes()).toEqual(expectedReverseTimes);
  });

  test('starts with the stored order', async () => {
    await openLibrary({ ...LIBRARY, settings: { sortBy: 'length', sortDir: 'asc' } });

    expect(listRowTimes()).toEqual(['21:01', '21:03', '21:02']);
  });
});

describe('search', () => {
  async function searchLibrary(text: string) {
    const app = await openLibrary(LIBRARY);
    await app.press('Search');
    await app.enterText(SEARCH_LABEL, text);
    return app;
  }

  test.each([
    ['notes', 'CAFE', ['21:03']],
    ['tag names', 'bark', ['21:01']],
  ])('looks in %s', async (_, text, expectedTimes) => {
    await searchLibrary(text);

    expect(listRowTimes()).toEqual(expectedTimes);
  });

  test('without results repeats the query until it is closed', async () => {
    const app = await searchLibrary('owl');
    expect(screen.getByText('No results for “owl”')).toBeOnTheScreen();

    await app.press('Close search');

    expect(listRowTimes()).toHaveLength(3);
  });
});

describe('filters', () => {
  test.each([
    [['Unwatched'], ['21:02', '21:01']],
    [['Garden'], ['21:03']],
    [['Garden', 'Sessions', 'Recordings'], ['21:03']],
    [
      ['Dates', 'Done'],
      ['21:03', '21:02'],
    ],
    [
      ['Dates', 'Today', 'Cancel'],
      ['21:03', '21:02', '21:01'],
    ],
  ])('%j lists %j', async (labels, expectedTimes) => {
    const app = await openLibrary(LIBRARY);

    for (const label of labels) await app.press(label);

    expect(listRowTimes()).toEqual(expectedTimes);
  });

  test('a picked last day before the first day moves the whole range', async () => {
    const app = await openLibrary(LIBRARY);
    await app.press('Dates');

    await app.performAction(() => fireEvent(screen.getByLabelText('To'), 'change', Date.UTC(2026, 11, 20)));
    await app.press('Done');

    expect(listRowTimes()).toEqual(['21:01']);
  });

  test('a recording leaves "Unwatched" once it has been opened', async () => {
    const app = await openLibrary(LIBRARY);
    await app.press('Unwatched');

    await app.pressElement(getRow('21:02'));
    await app.goBack();

    expect(listRowTimes()).toEqual(['21:01']);
  });

  test.each([
    [['Unwatched'], 'All caught up'],
    [['Garden'], 'Nothing has this tag yet'],
    [['Dates', 'Done'], 'Nothing on these dates'],
    [['Unwatched', 'Garden'], 'Nothing matches'],
  ])('%j without results says "%s" and offers all recordings', async (labels, expectedTitle) => {
    const recordings = { '21:01': { isWatched: true, createdAt: '2026-12-20T21:01:00.000Z' } };
    const app = await openLibrary({ tags: [GARDEN_TAG], recordings });

    for (const label of labels) await app.press(label);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    await app.press('Show all recordings');
    expect(listRowTimes()).toEqual(['21:01']);
  });
});

describe('a large library', () => {
  /** One recording a minute, each at its own location. */
  async function selectLargeLibrary(recordingCount: number) {
    const phone = createAppPhone();
    await phone.storeTag(GARDEN_TAG);
    const recordings = Array.from({ length: recordingCount }, (_, index) =>
      createRecording({
        createdAt: new Date(DEFAULT_START_MS - index * MINUTE_MS).toISOString(),
        lat: 50 + (index % 100) / 100,
        lon: index / recordingCount,
      }),
    );
    for (const path of recordings.flatMap(({ filePath, thumbnailPath }) => [filePath, thumbnailPath!])) {
      phone.files.writeFile(path, new Uint8Array());
    }
    await phone.keyValueStore.writeBatch(recordings.map(recordingTable.createPut));
    const app = await renderApp(phone);
    for (const label of ['Library', 'Select', 'Select all']) await app.press(label);
    return app;
  }

  test('mounted rows and pins stay bounded with 10,000 recordings', async () => {
    const app = await selectLargeLibrary(10_000);

    expect(getHeaderTitle()).toBe('10,000 selected');
    expect(screen.getAllByLabelText(ROW_LABEL_PATTERN).length).toBeLessThan(40);
    await app.press('Show on map');
    expect(screen.getAllByLabelText(/^Pin/).length).toBeLessThan(100);
    await app.pressElement(screen.getAllByLabelText(/^Pin, \d{3} recordings/)[0]!);
    expect(screen.getAllByLabelText(/Sound · level/).length).toBeLessThan(80);
  });
});
