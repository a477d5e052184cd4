import fc from 'fast-check';
import { MAX_NOTE_LENGTH, type Recording } from '../../src/core/library/recording';
import { DEFAULT_START_MS } from '../fakes/fakeClock';
import { createExport, getStoredState, importIntoEmptyApp, runTransfer } from './backupHarness';
import { launchTestApp } from './testApp';
import { createTwoPhones, getVideo, INCIDENT_KEY } from './twoPhones';

describe('an export', () => {
  test('keeps a note that another phone added to the backup', async () => {
    const { first, second, directory } = await createTwoPhones();
    await second.services.recordings.setNote('manual', 'Owl');

    await runTransfer(second, 'export', directory);
    await runTransfer(first, 'export', directory);

    const { target } = await importIntoEmptyApp(directory);
    expect(target.services.library.getRecording('manual')?.note).toBe('Owl');
  });

  test('does not replace a row with one that was recovered from its file', async () => {
    const { first, second, directory } = await createTwoPhones();
    second.phone.keyValueStore.values.set('recording:video', '{');
    second.phone.killProcess();

    await runTransfer({ phone: second.phone, services: await second.phone.launchApp() }, 'export', directory);

    expect(getVideo((await importIntoEmptyApp(directory)).target)).toEqual(getVideo(first));
  });
});

describe('an import', () => {
  test('takes a later note, and reports the update', async () => {
    const { first, second, directory } = await createTwoPhones();
    await first.services.recordings.setNote('video', 'Earlier');
    await second.services.recordings.setNote('video', 'Later');
    await runTransfer(second, 'export', directory);

    expect(await runTransfer(first, 'import', directory)).toMatchObject({ recordings: { updatedCount: 1 } });
    expect(getVideo(first).note).toBe('Later');
  });

  test('does not bring back a note that the user has since erased', async () => {
    const { first, directory } = await createTwoPhones();
    await first.services.recordings.setNote('video', '');

    await runTransfer(first, 'import', directory);

    expect(getVideo(first).note).toBe('');
  });

  test('combines a note from one side with tags from the other', async () => {
    const { first, second, directory } = await createTwoPhones();
    await first.services.recordings.setNote('video', 'Owl');
    await second.services.tags.setTagApplied(['video'], 'unused', true);
    await runTransfer(second, 'export', directory);

    await runTransfer(first, 'import', directory);

    expect(getVideo(first)).toMatchObject({ note: 'Owl', tagIds: ['dog', 'unused'] });
  });

  test('prefers content to none if neither side has an edit time', async () => {
    const { directory } = await createExport((phone) => phone.storeRecording({ id: 'video', note: 'Owl' }));
    const target = await launchTestApp((phone) => phone.storeRecording({ id: 'video', tagIds: ['own'] }));

    await runTransfer(target, 'import', directory);

    expect(getVideo(target)).toMatchObject({ note: 'Owl', tagIds: ['own'] });
  });

  test('restores a row that was recovered from its file, in its position in the list', async () => {
    const { first, second, directory } = await createTwoPhones();
    second.phone.keyValueStore.values.set('recording:video', '{');
    second.phone.killProcess();
    const services = await second.phone.launchApp();

    await runTransfer({ phone: second.phone, services }, 'import', directory);

    expect(services.library.store.getState().recordings).toEqual(first.services.library.store.getState().recordings);
  });

  test('restores a note that was damaged after a later edit', async () => {
    const { first, second, directory } = await createTwoPhones();
    const damagedRow = { ...getVideo(second), note: 7, updatedAtMs: { note: DEFAULT_START_MS } };
    second.phone.keyValueStore.values.set('recording:video', JSON.stringify(damagedRow));
    second.phone.killProcess();
    const relaunchedApp = { phone: second.phone, services: await second.phone.launchApp() };

    await runTransfer(relaunchedApp, 'import', directory);

    expect(getVideo(relaunchedApp).note).toBe(getVideo(first).note);
  });

  test('combines the edits of an incident field by field', async () => {
    const { first, second, directory } = await createTwoPhones();
    await first.services.incidents.editIncidents([INCIDENT_KEY], { room: 'Hall', effect: 'Woke me' });
    await second.services.incidents.editIncidents([INCIDENT_KEY], { room: 'Bedroom', isExcluded: true });
    await runTransfer(second, 'export', directory);

    await runTransfer(first, 'import', directory);

    expect(first.services.sessions.store.getState().sessions.flatMap(({ incidents }) => incidents)).toMatchObject([
      { room: 'Bedroom', effect: 'Woke me', isExcluded: true },
    ]);
  });
});

describe('of two rows without edit times, as format 1 left them', () => {
  async function exportOverRow(exportedRow: Partial<Recording>, libraryRow: Partial<Recording>) {
    const { directory } = await createExport((phone) => phone.storeRecording({ id: 'video', ...exportedRow }));
    const source = await launchTestApp((phone) => phone.storeRecording({ id: 'video', ...libraryRow }));
    await runTransfer(source, 'export', directory);
    await runTransfer(source, 'export', directory);
    return getVideo((await importIntoEmptyApp(directory)).target);
  }

  test('the tags of both are kept', async () => {
    const { tagIds } = await exportOverRow({ tagIds: ['dog', 'council'] }, { tagIds: ['dog', 'night'] });

    expect(tagIds).toEqual(['dog', 'night', 'council']);
  });

  test.each([
    ['Dog, until 3 am', 'Dog', 'Dog, until 3 am'],
    ['Dog', 'Dog, until 3 am', 'Dog, until 3 am'],
    ['Woke the baby', 'Dog', 'Dog\nWoke the baby'],
    ['Dog\nWoke the baby', 'Dog\nRang the council', 'Dog\nRang the council\nWoke the baby'],
  ])('the notes %j and %j give %j', async (exportedNote, libraryNote, expectedNote) => {
    expect((await exportOverRow({ note: exportedNote }, { note: libraryNote })).note).toBe(expectedNote);
  });

  test('the note of the library wins if both together are over the limit', async () => {
    const note = 'a'.repeat(MAX_NOTE_LENGTH);

    expect((await exportOverRow({ note: 'Owl' }, { note })).note).toBe(note);
  });

  test('the earlier date is kept if both were recovered from the file', async () => {
    const exportedRow = { trigger: 'unknown', createdAt: '2026-12-01T02:00:00.000Z' } as const;

    expect(await exportOverRow(exportedRow, { trigger: 'unknown' })).toMatchObject(exportedRow);
  });
});

test('after any edits, two phones that export and import are equal, and a repeat changes nothing', async () => {
  const editArbitrary = fc.record({
    isFirst: fc.boolean(),
    id: fc.constantFrom('video', 'audio'),
    note: fc.constantFrom('', 'a', 'b'),
    isTagged: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(editArbitrary, { maxLength: 6 }), async (edits) => {
      const { first, second, directory } = await createTwoPhones();
      for (const { isFirst, id, note, isTagged } of edits) {
        const { services } = isFirst ? first : second;
        await services.recordings.setNote(id, note);
        await services.tags.setTagApplied([id], 'dog', isTagged);
      }
      async function synchronizePhones() {
        for (const direction of ['export', 'import'] as const) {
          for (const app of [first, second]) await runTransfer(app, direction, directory);
        }
        return { first: getStoredState(first), second: getStoredState(second), paths: directory.listPaths() };
      }

      const result = await synchronizePhones();

      expect(result.first).toEqual(result.second);
      expect(await synchronizePhones()).toEqual(result);
    }),
    { seed: 1, numRuns: 20 },
  );
});
