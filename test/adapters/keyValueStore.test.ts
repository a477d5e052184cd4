import { createKeyValueStore } from '../../src/adapters/keyValueStore';
import type { KeyValueStore } from '../../src/ports/keyValueStore';
import { fakeSqlite } from './libraryFakes/expoSqlite';

jest.mock('expo-sqlite', () => jest.requireActual('./libraryFakes/expoSqlite'));

/** Violates the table's NOT NULL constraint. */
const FAILING_WRITE = { key: null as unknown as string, value: '' };

let store: KeyValueStore;

beforeEach(() => {
  fakeSqlite.openError = null;
  store = createKeyValueStore();
});

function writeKeys(...keys: string[]) {
  return store.writeBatch(keys.map((key) => ({ key, value: '{}' })));
}

async function listKeys(prefix: string, afterKey = '', limit = 100) {
  return (await store.listEntries(prefix, afterKey, limit)).map(({ key }) => key);
}

test('getValue returns the latest value unchanged', async () => {
  await writeKeys('a');
  await store.writeBatch([{ key: 'a', value: `'; DROP TABLE entries; 🦉 שלום` }]);

  expect(await store.getValue('a')).toBe(`'; DROP TABLE entries; 🦉 שלום`);
});

test('a null value deletes the key', async () => {
  await writeKeys('a');

  await store.writeBatch([{ key: 'a', value: null }]);

  expect(await store.getValue('a')).toBeNull();
});

test('listEntries returns the keys with the exact prefix, in order', async () => {
  await writeKeys('t_g/🦉', 't_g/2', 'tag/1', 'T_G/1', 't_g/1', 't_g0', 't_g');

  expect(await listKeys('t_g/')).toEqual(['t_g/1', 't_g/2', 't_g/🦉']);
});

test('listEntries includes a key that equals the prefix', async () => {
  await writeKeys('settings');

  expect(await listKeys('settings')).toEqual(['settings']);
});

test('listEntries returns the page after afterKey', async () => {
  await writeKeys('tag/1', 'tag/2', 'tag/3', 'tag/4');

  expect(await listKeys('tag/', 'tag/1', 2)).toEqual(['tag/2', 'tag/3']);
});

test('overlapping batches commit in call order', async () => {
  await Promise.all([writeKeys('a', 'b', 'c'), store.writeBatch([{ key: 'c', value: null }])]);

  expect(await listKeys('')).toEqual(['a', 'b']);
});

test('a failed batch writes nothing and does not affect the next one', async () => {
  const results = await Promise.allSettled([
    store.writeBatch([{ key: 'a', value: '{}' }, FAILING_WRITE]),
    writeKeys('b'),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await listKeys('')).toEqual(['b']);
});

test('a call after a failed open tries again', async () => {
  fakeSqlite.openError = new Error('unable to open database file');
  await expect(store.getValue('a')).rejects.toThrow('unable to open');
  fakeSqlite.openError = null;

  await expect(store.getValue('a')).resolves.toBeNull();
});
