import fc from 'fast-check';
import { TAG_COLORS } from '../../src/core/library/tag';
import { createIncident } from '../fakes/factories';
import { DEFAULT_START_MS } from '../fakes/fakeClock';
import type { TestPhone } from '../harness/testPhone';
import { createExport, getStoredState, importIntoEmptyApp, runTransfer, storeSmallLibrary } from './backupHarness';
import { launchTestApp, type TestApp } from './testApp';

const INCIDENT_KEY = { sessionId: 'noisy', incidentId: 'barking' };

async function storeLibraryWithIncident(phone: TestPhone) {
  await storeSmallLibrary(phone);
  const startMs = DEFAULT_START_MS - 80_000_000;
  await phone.storeSession({
    id: 'noisy',
    incidents: [createIncident({ id: 'barking', startMs, endMs: startMs + 1 })],
  });
}

/** Two phones with the same library. The second one's clock is a minute ahead, so its edits are the later ones. */
async function createTwoPhones() {
  const { source, directory } = await createExport(storeLibraryWithIncident);
  const { target } = await importIntoEmptyApp(directory, { startEpochMs: DEFAULT_START_MS + 60_000 });
  return { first: source, second: target, directory };
}

function getVideo({ services }: TestApp) {
  return services.library.getRecording('video')!;
}

function listTagNames({ services }: TestApp) {
  return services.library.store.getState().tags.map(({ name }) => name);
}

function renameTag({ services }: TestApp, tagId: string, name: string) {
  const tag = services.library.store.getState().tags.find(({ id }) => id === tagId)!;
  return services.tags.updateTag(tag, name, tag.color);
}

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

describe('a tag', () => {
  test('that the user renamed after the export does not come back under its old name', async () => {
    const { first, directory } = await createTwoPhones();
    await renameTag(first, 'dog', 'Barking');

    await runTransfer(first, 'import', directory);

    expect(listTagNames(first)).toEqual(['Barking', 'Café']);
  });

  test('merges with one whose name differs only in case', async () => {
    const { directory } = await createExport();
    const target = await launchTestApp((phone) => phone.storeTag({ id: 'own', name: 'DOG' }));

    expect(await runTransfer(target, 'import', directory)).toMatchObject({ tags: { addedCount: 1 } });
    expect(getVideo(target).tagIds).toEqual(['own']);
  });

  test('that another phone renamed to the name of a second tag takes over its recordings', async () => {
    const { first, second, directory } = await createTwoPhones();
    const ownTag = await first.services.tags.addTag('Hound', TAG_COLORS.red);
    await first.services.tags.setTagApplied(['manual'], ownTag.id, true);
    await renameTag(second, 'dog', 'Hound');
    await runTransfer(second, 'export', directory);

    await runTransfer(first, 'import', directory);

    expect(listTagNames(first)).toEqual(['Café', 'Hound']);
    expect(first.services.library.getRecording('manual')?.tagIds).toEqual(['dog']);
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
