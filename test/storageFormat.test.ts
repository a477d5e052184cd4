import { FORMAT_VERSION } from '../src/core/storage/migrations/migrateRows';
import STORED_VALUES from './fixtures/storageFormat1.json';
import { failStorage } from './harness/captureDriver';
import { createTestPhone, type TestPhone } from './harness/testPhone';

// The fixture is what version 1 stores on users' phones. Never regenerate it; add a migration instead.

function findStoredEntry(tableName: string) {
  return Object.entries(STORED_VALUES).find(([key]) => key.startsWith(`${tableName}:`))!;
}

function getStoredRow(tableName: string) {
  return JSON.parse(findStoredEntry(tableName)[1]);
}

/** `changesByTableName` replaces fields of the fixture's rows. */
function createFormat1Phone(changesByTableName: Record<string, object> = {}) {
  const phone = createTestPhone();
  for (const [key, value] of Object.entries(STORED_VALUES)) phone.keyValueStore.values.set(key, value);
  for (const [tableName, changes] of Object.entries(changesByTableName)) {
    const [key] = findStoredEntry(tableName);
    phone.keyValueStore.values.set(key, JSON.stringify({ ...getStoredRow(tableName), ...changes }));
  }
  const { fileUri, thumbUri, audioUri } = { ...getStoredRow('recording'), ...changesByTableName.recording };
  for (const path of [fileUri, thumbUri, audioUri].filter(Boolean)) phone.files.writeFile(path, Uint8Array.of(1));
  return phone;
}

function changeSettings(changes: object) {
  return { settings: { values: { ...getStoredRow('settings').values, ...changes } } };
}

describe('storage format 1', () => {
  test('has no row that counts as damaged', async () => {
    const phone = createFormat1Phone();

    await phone.launchApp();

    expect([...phone.keyValueStore.values.keys()].filter((key) => key.startsWith('damaged:'))).toEqual([]);
  });

  test('keeps its settings', async () => {
    const { settings } = await createFormat1Phone().launchApp();

    expect(settings.store.getState()).toMatchObject({
      ...getStoredRow('settings').values,
      hasStopTime: false,
      stopMinuteOfDay: 7 * 60,
    });
  });

  test('keeps a stop time of midnight', async () => {
    const { settings } = await createFormat1Phone(changeSettings({ stopMinuteOfDay: 0 })).launchApp();

    expect(settings.store.getState()).toMatchObject({ hasStopTime: true, stopMinuteOfDay: 0 });
  });

  test('keeps every field of a recording and a tag', async () => {
    const { library } = await createFormat1Phone().launchApp();
    const { fileUri, thumbUri, audioUri, audioDurationSec, ...unchangedFields } = getStoredRow('recording');

    expect([audioUri, audioDurationSec]).toEqual([null, null]);
    expect(library.store.getState()).toMatchObject({
      recordings: [{ ...unchangedFields, filePath: fileUri, thumbnailPath: thumbUri, sessionOffsetMs: 4000 }],
      tags: [getStoredRow('tag')],
    });
  });

  test('keeps the sound of a photo', async () => {
    const recording = {
      kind: 'photo',
      fileUri: `recordings/${getStoredRow('recording').id}.jpg`,
      audioUri: `recordings/${getStoredRow('recording').id}.m4a`,
      durationSec: null,
      audioDurationSec: 4,
    };

    const { library } = await createFormat1Phone({ recording }).launchApp();

    expect(library.store.getState().recordings).toMatchObject([{ audioPath: recording.audioUri, durationSec: 4 }]);
  });

  test('assigns a recording from the late morning to the night of its session', async () => {
    const { library } = await createFormat1Phone({ recording: { createdAt: '2027-01-09T09:00:00.000Z' } }).launchApp();

    expect(library.store.getState().recordings).toMatchObject([{ nightIndex: Date.UTC(2027, 0, 8) / 86_400_000 }]);
  });

  test('keeps its sessions with their histories', async () => {
    const { sessions } = await createFormat1Phone().launchApp();
    const { id, startMs, endMs, stopReason, trigger, loudestMoment, peakMeterLevel } = getStoredRow('session');

    expect(sessions.store.getState().sessions).toMatchObject([
      { id, startMs, endMs, stopReason, trigger, loudestMoment },
    ]);
    expect(Math.max(...(await sessions.loadHistory(id)))).toBe(peakMeterLevel);
  });

  test('gives an incident an id and an estimated noise time, but no sound count or dB', async () => {
    const { sessions } = await createFormat1Phone().launchApp();
    const { id, incidents } = getStoredRow('session');
    const period = { startMs: incidents[0].startMs, endMs: incidents[0].endMs };
    const peak = { level: 80, aboveBackgroundDb: null };

    expect(sessions.store.getState().sessions).toMatchObject([
      { isEstimated: true, incidents: [{ id: `${id}-0`, ...period, noisePeriods: [period], soundCount: null, peak }] },
    ]);
  });

  test('sets a row that is not JSON aside unchanged', async () => {
    const phone = createFormat1Phone();
    phone.keyValueStore.values.set('recording:truncated', '{"id":');

    await phone.launchApp();

    expect(phone.keyValueStore.values.get('damaged:recording:truncated')).toBe('{"id":');
  });

  test('stays unchanged if the migration cannot be written', async () => {
    const phone = createFormat1Phone();
    failStorage(phone, 'writeBatch');

    const { launcher } = await phone.launchApp();

    expect(launcher.store.getState()).toBe('unreadable');
    expect(Object.fromEntries(phone.keyValueStore.values)).toEqual(STORED_VALUES);
  });

  test('is migrated only once', async () => {
    const phone = createFormat1Phone();
    await phone.launchApp();
    const migratedValues = new Map(phone.keyValueStore.values);
    phone.killProcess();

    await phone.launchApp();

    expect(phone.keyValueStore.values).toEqual(migratedValues);
  });
});

test('a new database gets the current format version', async () => {
  const phone = createTestPhone();

  await phone.launchApp();

  expect(phone.keyValueStore.values.get('formatVersion')).toBe(String(FORMAT_VERSION));
});

describe.each([null, '', 'x', '0', '1.5'])('with the format version %j', (value) => {
  async function launchWithVersion(phone: TestPhone) {
    await phone.keyValueStore.writeBatch([{ key: 'formatVersion', value }]);
    await phone.launchApp();
    return phone.keyValueStore.values;
  }

  async function createMigratedPhone() {
    const phone = createFormat1Phone({ session: { incidents: [] } });
    const { tags, library, incidents, settings } = await phone.launchApp();
    const tag = library.store.getState().tags[0]!;
    await tags.updateTag(tag, 'Renamed', tag.color);
    await incidents.setSessionNote(getStoredRow('session').id, 'Quiet');
    await settings.updateSettings({ hasStopTime: false });
    phone.killProcess();
    return phone;
  }

  test('rows of format 1 are migrated', async () => {
    const intactPhone = createFormat1Phone();
    await intactPhone.launchApp();

    expect(await launchWithVersion(createFormat1Phone())).toEqual(intactPhone.keyValueStore.values);
  });

  test('rows of format 2 stay unchanged', async () => {
    const phone = await createMigratedPhone();
    const expectedValues = new Map(phone.keyValueStore.values);

    expect(await launchWithVersion(phone)).toEqual(expectedValues);
  });
});
