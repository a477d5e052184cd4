import { z } from 'zod';
import { failStorage } from '../../../test/harness/captureDriver';
import { createTestPhone } from '../../../test/harness/testPhone';
import { defineTable } from './table';

const table = defineTable('item', z.object({ id: z.string() }));

async function createPhoneWithRows(rowCount: number) {
  const phone = createTestPhone();
  await phone.keyValueStore.writeBatch(
    Array.from({ length: rowCount }, (_, index) => table.createPut({ id: `row-${index}` })),
  );
  return phone;
}

test.each([0, 249, 250, 251, 1000])('loads each of %i rows once', async (rowCount) => {
  const phone = await createPhoneWithRows(rowCount);

  const { rows } = await table.loadRows(phone.adapters);

  expect(rows.map(({ id }) => `item:${id}`)).toEqual([...phone.keyValueStore.values.keys()].sort());
});

test('ignores a table whose name starts with its own', async () => {
  const phone = createTestPhone();
  phone.keyValueStore.values.set('itemHistory:a', '00ff');

  expect(await table.loadRows(phone.adapters)).toEqual({ rows: [], damagedRowCount: 0 });
});

test.each(['{"id":', '{"id":7}', 'null'])('sets the invalid value %s aside and loads the others', async (value) => {
  const phone = await createPhoneWithRows(1);
  phone.keyValueStore.values.set('item:a', value);

  expect(await table.loadRows(phone.adapters)).toEqual({ rows: [{ id: 'row-0' }], damagedRowCount: 1 });
  expect(phone.keyValueStore.values.get('damaged:item:a')).toBe(value);
  expect(phone.keyValueStore.values.has('item:a')).toBe(false);
});

test('a large table, whose schema is compiled, sets an invalid value aside too', async () => {
  const phone = await createPhoneWithRows(1000);
  phone.keyValueStore.values.set('item:a', '{"id":7}');

  expect((await table.loadRows(phone.adapters)).damagedRowCount).toBe(1);
});

test('loads the valid rows even if an invalid one cannot be set aside', async () => {
  const phone = await createPhoneWithRows(1);
  phone.keyValueStore.values.set('item:a', '');
  failStorage(phone, 'writeBatch');

  expect((await table.loadRows(phone.adapters)).rows).toHaveLength(1);
});

test('rejects, and does not report an empty table, if the store is unreadable', async () => {
  const phone = await createPhoneWithRows(1);
  failStorage(phone, 'listEntries');

  await expect(table.loadRows(phone.adapters)).rejects.toThrow('Injected I/O error');
});
