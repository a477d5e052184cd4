import { TAG_COLORS } from '../../src/core/library/tag';
import { createExport, importIntoEmptyApp, runTransfer } from './backupHarness';
import { launchTestApp, type TestApp } from './testApp';
import { createTwoPhones, getVideo, INCIDENT_KEY } from './twoPhones';

function listTagNames({ services }: TestApp) {
  return services.library.store.getState().tags.map(({ name }) => name);
}

function renameTag({ services }: TestApp, tagId: string, name: string) {
  const tag = services.library.store.getState().tags.find(({ id }) => id === tagId)!;
  return services.tags.updateTag(tag, name, tag.color);
}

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
    const localTag = await first.services.tags.addTag('Hound', TAG_COLORS.red);
    await first.services.tags.setTagApplied(['manual'], localTag.id, true);
    await renameTag(second, 'dog', 'Hound');
    await runTransfer(second, 'export', directory);

    await runTransfer(first, 'import', directory);

    expect(listTagNames(first)).toEqual(['Café', 'Hound']);
    expect(first.services.library.getRecording('manual')?.tagIds).toEqual(['dog']);
  });
});

describe('a tag that two phones each created and exported', () => {
  async function exportFromBothPhones() {
    const { source: first, directory } = await createExport();
    const second = await launchTestApp(async (phone) => {
      await phone.storeTag({ id: 'own', name: 'Dog' });
      await phone.storeRecording({ id: 'other', tagIds: ['own'] });
    });
    return { first, second, directory, outcome: await runTransfer(second, 'export', directory) };
  }

  test('does not count as added, nor its recordings as updated', async () => {
    const { outcome } = await exportFromBothPhones();

    expect(outcome).toMatchObject({ tags: { addedCount: 0 }, recordings: { addedCount: 1, updatedCount: 0 } });
  });

  test('causes no new manifest when the phones export again', async () => {
    const { first, second, directory } = await exportFromBothPhones();
    const expectedPaths = directory.listPaths();

    for (const app of [first, second]) await runTransfer(app, 'export', directory);

    expect(directory.listPaths()).toEqual(expectedPaths);
  });

  test.each([
    ['first', 'dog'],
    ['second', 'own'],
  ] as const)('stays one tag after the %s phone renames it', async (phoneName, tagId) => {
    const { directory, [phoneName]: app } = await exportFromBothPhones();
    await renameTag(app, tagId, 'Barking');

    await runTransfer(app, 'export', directory);

    expect(listTagNames((await importIntoEmptyApp(directory)).target)).toEqual(['Barking', 'Café']);
  });
});

describe('a tag that the user deleted after the export', () => {
  async function deleteExportedTag(tagId: string) {
    const { first: app, second, directory } = await createTwoPhones();
    await app.services.incidents.editIncidents([INCIDENT_KEY], { chosenTagId: 'dog' });
    await runTransfer(app, 'export', directory);
    await app.services.tags.deleteTag(tagId);
    return { app, second, directory };
  }

  test.each([
    ['dog', ['Café']],
    ['unused', ['Dog']],
  ])('stays deleted after an import (%s)', async (tagId, expectedNames) => {
    const { app, directory } = await deleteExportedTag(tagId);

    expect(await runTransfer(app, 'import', directory)).toMatchObject({ tags: { addedCount: 0 } });
    expect(listTagNames(app)).toEqual(expectedNames);
  });

  test.each([
    ['dog', ['Café']],
    ['unused', ['Dog']],
  ])('does not reach a new phone through the next export (%s)', async (tagId, expectedNames) => {
    const { app, directory } = await deleteExportedTag(tagId);

    await runTransfer(app, 'export', directory);

    expect(listTagNames((await importIntoEmptyApp(directory)).target)).toEqual(expectedNames);
  });

  test('stays deleted if the export has it under another id', async () => {
    const { directory } = await createExport();
    const app = await launchTestApp((phone) => phone.storeTag({ id: 'own', name: 'Dog' }));
    await runTransfer(app, 'import', directory);
    await app.services.tags.deleteTag('own');

    await runTransfer(app, 'import', directory);

    expect(listTagNames(app)).toEqual(['Café']);
  });

  test('returns with a deleted recording that had it', async () => {
    const { app, directory } = await deleteExportedTag('dog');
    await app.services.recordings.deleteRecordings([getVideo(app)], () => {});

    await runTransfer(app, 'import', directory);

    expect(listTagNames(app)).toEqual(['Café', 'Dog']);
    expect(getVideo(app).tagIds).toEqual(['dog']);
  });

  test('returns with a deleted session in which it was a type', async () => {
    const { app, directory } = await deleteExportedTag('dog');
    await app.services.sessions.deleteSession(INCIDENT_KEY.sessionId);

    await runTransfer(app, 'import', directory);

    expect(listTagNames(app)).toEqual(['Café', 'Dog']);
  });

  test('returns if another phone has applied it since', async () => {
    const { app, second, directory } = await deleteExportedTag('dog');
    await second.services.tags.setTagApplied(['manual'], 'dog', true);
    await runTransfer(second, 'export', directory);

    await runTransfer(app, 'import', directory);

    expect(listTagNames(app)).toEqual(['Café', 'Dog']);
  });
});
