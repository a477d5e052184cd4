import STORED_VALUES from './fixtures/storageFormat1.json';
import { createTestPhone } from './harness/testPhone';

// The fixture is what version 1 stores on users' phones. Never regenerate it; add a migration instead.

function getStoredRow(tableName: string) {
  const [, value] = Object.entries(STORED_VALUES).find(([key]) => key.startsWith(`${tableName}:`))!;
  return JSON.parse(value);
}

async function launchWithStoredValues() {
  const phone = createTestPhone();
  for (const [key, value] of Object.entries(STORED_VALUES)) phone.keyValueStore.values.set(key, value);
  const { fileUri, thumbUri } = getStoredRow('recording');
  for (const path of [fileUri, thumbUri]) phone.files.writeFile(path, Uint8Array.of(1));
  return { phone, services: await phone.launchApp() };
}

describe('storage format 1', () => {
  test('has no row that counts as damaged', async () => {
    const { phone } = await launchWithStoredValues();

    expect([...phone.keyValueStore.values.keys()].filter((key) => key.startsWith('damaged:'))).toEqual([]);
  });

  test('keeps its settings', async () => {
    const { services } = await launchWithStoredValues();

    expect(services.settings.store.getState()).toMatchObject(getStoredRow('settings').values);
  });

  test('keeps its recordings and tags', async () => {
    const { services } = await launchWithStoredValues();

    expect(services.library.store.getState()).toMatchObject({
      recordings: [getStoredRow('recording')],
      tags: [getStoredRow('tag')],
    });
  });

  test('keeps its sessions with their histories', async () => {
    const { services } = await launchWithStoredValues();
    const session = getStoredRow('session');

    expect(services.sessions.store.getState().sessions).toMatchObject([session]);
    expect(Math.max(...(await services.sessions.loadHistory(session.id)))).toBe(session.peakMeterLevel);
  });
});
