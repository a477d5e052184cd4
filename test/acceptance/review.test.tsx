import { screen } from '@testing-library/react-native';
import type { Recording } from '../../src/core/library/recording';
import { sessionTable } from '../../src/core/sessions/session';
import { createIncident } from '../fakes/factories';
import { createFingerprint } from '../fakes/fingerprints';
import { getControl, type RenderedApp } from '../harness/renderApp';
import { BARKING_TAG, deleteAndConfirm, getRow, openLibrary, openScreen, selectRows, type Scenario } from './steps';

const DOG_SOURCE_INDEX = 1;
const DOOR_SOURCE_INDEX = 2;

function createBark(id: string, occurrenceIndex: number, tagIds: string[] = []): Partial<Recording> {
  return { id, kind: 'audio', fingerprint: createFingerprint(DOG_SOURCE_INDEX, occurrenceIndex), tagIds };
}

/** Three tagged barks, two untagged ones and a door. */
const BARKS: Scenario = {
  tags: [BARKING_TAG],
  recordings: {
    '21:06': createBark('a', 0),
    '21:05': createBark('b', 1),
    '21:04': { id: 'c', kind: 'audio', fingerprint: createFingerprint(DOOR_SOURCE_INDEX) },
    '21:03': createBark('d', 2, ['barking']),
    '21:02': createBark('e', 3, ['barking']),
    '21:01': createBark('f', 4, ['barking']),
  },
};

describe('suggestions', () => {
  const BANNER_LABEL = '2 sound like Barking, review';

  test('show in the rows that sound alike', async () => {
    await openLibrary(BARKS);

    expect(getRow('21:06')).toHaveTextContent(/Sounds like Barking/);
    expect(getRow('21:04')).not.toHaveTextContent(/Sounds like/);
  });

  test('can each be played in the review', async () => {
    const app = await openScreen(BARKS, 'Library', BANNER_LABEL, 'Play Today, 21:05');

    expect(app.phone.views.getPlayer()).toMatchObject({ uri: expect.stringMatching(/b\.wav$/), isPlaying: true });
  });

  test('the review tags the ticked ones and refuses the others', async () => {
    const app = await openScreen(BARKS, 'Library', BANNER_LABEL, 'Today, 21:05', 'Tag 1 as Barking');

    expect((await app.loadStoredRecordings()).slice(0, 2)).toMatchObject([
      { tagIds: ['barking'], refusedTagIds: [] },
      { tagIds: [], refusedTagIds: ['barking'] },
    ]);
    expect(screen.queryByText(/like Barking/)).toBeNull();
  });

  test('leaving the review changes nothing', async () => {
    const app = await openScreen(BARKS, 'Library', BANNER_LABEL, 'Clear');

    await app.goBack();

    expect(getControl(BANNER_LABEL)).toBeOnTheScreen();
  });
});

describe('Similar', () => {
  test('selects the recordings of the same source with one press', async () => {
    const app = await openScreen(BARKS, 'Library', /^Sound, .*21:06/, 'Similar', 'Select: Very alike');

    await deleteAndConfirm(app);

    expect(await app.loadStoredRecordings()).toMatchObject([{ id: 'a' }, { id: 'c' }]);
  });

  test.each([
    [null, 'This one can’t be compared'],
    [createFingerprint(DOG_SOURCE_INDEX), 'Nothing to compare it with yet'],
  ])('explains an empty list (%#)', async (fingerprint, expectedTitle) => {
    await openScreen({ recordings: { '21:01': { kind: 'audio', fingerprint } } }, 'Library', /^Sound, /, 'Similar');

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });
});

describe('deleting the last recording of an incident', () => {
  const createdAt = '2026-12-20T21:01:00.000Z';
  const startMs = Date.parse(createdAt);
  const OLD_NIGHT: Scenario = {
    tags: [BARKING_TAG],
    sessions: [{ id: 'night', startMs, incidents: [createIncident({ startMs, endMs: startMs + 1000 })] }],
    recordings: {
      '21:04': { id: 'a' },
      '21:03': { id: 'b', createdAt: '2026-12-01T21:03:00.000Z', note: 'Fox' },
      '21:02': { id: 'c', createdAt: '2026-12-01T21:02:00.000Z' },
      '21:01': { id: 'd', createdAt, sessionId: 'night', sessionOffsetMs: 0 },
    },
  };

  async function loadIncidents(app: RenderedApp) {
    return (await sessionTable.loadRows(app.phone.adapters)).rows[0]!.incidents;
  }

  test.each([
    ['Leave out', true],
    ['Keep counting', false],
  ])('in the Library offers "%s"', async (label, isExcluded) => {
    const app = await openLibrary(OLD_NIGHT);
    await selectRows(app, '21:01');

    await deleteAndConfirm(app);
    await app.press(label);

    expect(await loadIncidents(app)).toMatchObject([{ isExcluded }]);
  });

  test('from Space used keeps the report, and every recent, noted or unticked recording', async () => {
    const app = await openScreen(OLD_NIGHT, 'Settings', /^Space used/, 'Review 2 recordings', /^Tue 1 Dec, 21:02/);

    await app.press(/^Delete 1 /);
    await app.press('Delete');

    expect(await app.loadStoredRecordings()).toMatchObject([{ id: 'a' }, { id: 'b' }, { id: 'c' }]);
    expect(screen.queryByText('Leave out')).toBeNull();
  });
});
