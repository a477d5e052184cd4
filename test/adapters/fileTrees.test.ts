import { directoryPicker } from '../../src/adapters/files/directoryPicker';
import { deleteLocalDocumentCopies } from '../../src/adapters/files/documentTree';
import { fileStore } from '../../src/adapters/files/fileStore';
import type { FileTree } from '../../src/ports/files';
import {
  DOWNLOADS_TREE_URI,
  EXTERNAL_STORAGE_TREE_URI,
  fakeFileSystem,
  USB_ROOT_TREE_URI,
} from './libraryFakes/expoFileSystem';
import { describeOnPlatform, isIos } from './platform';

jest.mock('expo-file-system', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('../../src/adapters/files/documentListing', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const IOS_DIRECTORY_URI = 'file:///File%20Provider%20Storage/My%20Backup';
const PICKED_URIS = isIos ? [IOS_DIRECTORY_URI] : [EXTERNAL_STORAGE_TREE_URI, USB_ROOT_TREE_URI, DOWNLOADS_TREE_URI];

beforeEach(() => {
  fakeFileSystem.reset();
  fakeFileSystem.addEntry(IOS_DIRECTORY_URI, null);
});

async function pickTree(uri: string) {
  fakeFileSystem.pickerResult = uri;
  return (await directoryPicker.pickDirectory())!;
}

async function writeFile(tree: FileTree, path: string, values: number[] = [1]) {
  const writer = await tree.openWriter(path);
  for (const [offset, value] of values.entries()) await writer.writeBytes(Uint8Array.of(value), offset);
  await writer.close();
}

async function readFile(tree: FileTree, path: string) {
  const reader = await tree.openReader(path);
  const bytes = await reader.readBytes(0, reader.sizeBytes);
  await reader.close();
  return [...bytes];
}

describe.each([
  { name: 'fileStore', openTree: async (): Promise<FileTree> => fileStore },
  ...PICKED_URIS.map((uri) => ({ name: uri, openTree: () => pickTree(uri) })),
])('$name', ({ openTree }) => {
  let tree: FileTree;

  beforeEach(async () => {
    tree = await openTree();
  });

  test('reads a file that an earlier tree wrote in new directories', async () => {
    await writeFile(tree, 'export/media/a b.mp4', [1, 2, 3]);

    expect(await readFile(await openTree(), 'export/media/a b.mp4')).toEqual([1, 2, 3]);
  });

  test('reads ranges in any order, up to the end of the file', async () => {
    await writeFile(tree, 'a.mp4', [1, 2, 3, 4]);
    const reader = await tree.openReader('a.mp4');

    expect([...(await reader.readBytes(2, 10)), ...(await reader.readBytes(0, 1))]).toEqual([3, 4, 1]);
  });

  test('truncates an existing file', async () => {
    await writeFile(tree, 'media/a.mp4', [1, 2, 3]);

    await writeFile(await openTree(), 'media/a.mp4', [9]);

    expect(await readFile(await openTree(), 'media/a.mp4')).toEqual([9]);
    expect(fakeFileSystem.listFileUris()).toHaveLength(1);
  });

  test('lists files but not directories', async () => {
    for (const path of ['manifest.json', 'README', 'media/a.mp4']) await writeFile(tree, path);

    expect(await (await openTree()).listFileNames('')).toEqual(['manifest.json', 'README']);
  });

  test('lists only the direct subdirectories, with one listing', async () => {
    for (const path of ['README', 'backup.old/media/a.mp4', 'media/a.mp4']) await writeFile(tree, path);
    fakeFileSystem.listingCount = 0;

    expect(await (await openTree()).listDirectoryNames('')).toEqual(['backup.old', 'media']);
    expect(fakeFileSystem.listingCount).toBe(1);
  });

  test('computes a SHA-256 and leaves no copy', async () => {
    await writeFile(tree, 'media/a b.mp4', [...Buffer.from('abc')]);

    expect(await tree.computeSha256('media/a b.mp4')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
    expect(fakeFileSystem.listFileUris()).toHaveLength(1);
  });

  test('lists a missing directory as empty', async () => {
    expect(await tree.listFileNames('export/media')).toEqual([]);
  });

  test('rejects a reader for a missing file', async () => {
    await expect(tree.openReader('media/a.mp4')).rejects.toThrow('a.mp4');
  });

  test('deletes a file', async () => {
    await writeFile(tree, 'media/a.mp4');

    await tree.deleteFile('media/a.mp4');

    expect([await tree.listFileNames('media'), fakeFileSystem.listFileUris()]).toEqual([[], []]);
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(tree.deleteFile('media/a.mp4')).resolves.toBeUndefined();
  });

  test('needs no listing per file', async () => {
    await writeFile(tree, 'media/first.mp4');
    fakeFileSystem.listingCount = 0;

    for (let index = 0; index < 20; index++) {
      await writeFile(tree, `media/${index}.mp4`);
      await readFile(tree, `media/${index}.mp4`);
    }

    expect(fakeFileSystem.listingCount).toBe(0);
  });
});

test('pickDirectory resolves with null when the user cancels', async () => {
  expect(await directoryPicker.pickDirectory()).toBeNull();
});

test('pickDirectory rejects when the picker fails', async () => {
  fakeFileSystem.pickerResult = new Error('Picking is in progress');

  await expect(directoryPicker.pickDirectory()).rejects.toThrow('Picking is in progress');
});

describeOnPlatform('android', () => {
  let tree: FileTree;

  beforeEach(async () => {
    tree = await pickTree(EXTERNAL_STORAGE_TREE_URI);
    await writeFile(tree, 'a.mp4');
  });

  test('rejects a write that is not at the end of the file', async () => {
    const writer = await tree.openWriter('b.mp4');

    await expect(writer.writeBytes(Uint8Array.of(1), 5)).rejects.toThrow('offset must be the file size 0, received 5');
  });

  test('rejects and removes a file that the provider renamed', async () => {
    await expect(tree.openWriter('A.mp4')).rejects.toThrow('renamed it to A (1).mp4');
    expect(fakeFileSystem.listFileUris()).toHaveLength(1);
  });

  test('a closed reader leaves no local copy', async () => {
    await readFile(tree, 'a.mp4');

    expect(fakeFileSystem.listFileUris()).toHaveLength(1);
  });

  test('a reader reports the size without a local copy', async () => {
    expect((await tree.openReader('a.mp4')).sizeBytes).toBe(1);
    expect(fakeFileSystem.listFileUris()).toHaveLength(1);
  });

  test('deleteLocalDocumentCopies deletes the copy of a reader that was never closed', async () => {
    await (await tree.openReader('a.mp4')).readBytes(0, 1);

    await deleteLocalDocumentCopies();

    expect(fakeFileSystem.listFileUris()).toHaveLength(1);
  });
});
