import type { TransferDirection } from '../../src/core/export/backup/backupService';
import { createMemoryFileStore } from '../fakes/memoryFileStore';
import type { TestPhone, TestPhoneOptions } from '../harness/testPhone';
import { launchTestApp, type TestApp } from './testApp';

export const EXPORT_ROOT = 'Sound Trigger library';
export const MANIFEST_PATH = `${EXPORT_ROOT}/sound-trigger-1.json`;

/** Like a real picked directory, it accepts only sequential writes. `beforeWrite` can fail or stall each change. */
export function createPickedDirectory() {
  const files = createMemoryFileStore();
  const directory = {
    ...files,
    beforeWrite: null as ((path: string) => void | Promise<void>) | null,
    async openWriter(path: string) {
      await directory.beforeWrite?.(path);
      const writer = await files.openWriter(path);
      return {
        ...writer,
        async writeBytes(bytes: Uint8Array, offset: number) {
          await directory.beforeWrite?.(path);
          const sizeBytes = await files.getSizeBytes(path);
          if (offset !== sizeBytes) throw new RangeError(`offset must be ${sizeBytes}, received ${offset}`);
          await writer.writeBytes(bytes, offset);
        },
      };
    },
    async deleteFile(path: string) {
      await directory.beforeWrite?.(path);
      await files.deleteFile(path);
    },
  };
  return directory;
}

export type PickedDirectory = ReturnType<typeof createPickedDirectory>;

/** What the picker gives if the user opens `EXPORT_ROOT` inside `parent`. */
export function copyExportRoot(parent: PickedDirectory) {
  const directory = createPickedDirectory();
  for (const [path, bytes] of parent.contents) directory.writeFile(path.replace(`${EXPORT_ROOT}/`, ''), bytes);
  return directory;
}

/** Two tags, a session, two videos, a photo with sound and an audio recording. */
export async function storeSmallLibrary(phone: TestPhone) {
  await phone.storeTag({ id: 'dog', name: 'Dog' });
  await phone.storeTag({ id: 'unused', name: 'Café' });
  await phone.storeSession({ id: 'night' }, [20, 85, 30]);
  await phone.storeRecording({ id: 'video', sessionId: 'night', tagIds: ['dog'], note: 'Again 🐕\n"loud"', lat: 51.7 });
  await phone.storeRecording({ id: 'manual', filePath: 'recordings/manual.mov', trigger: 'manual', durationSec: 3 });
  await phone.storeRecording({ id: 'photo', kind: 'photo', audioPath: 'recordings/photo.m4a', durationSec: 1 });
  await phone.storeRecording({ id: 'audio', kind: 'audio', durationSec: 0.01 });
}

/** Picks `directory` and resolves with the outcome. */
export async function runTransfer(
  { phone, services }: TestApp,
  direction: TransferDirection,
  directory: PickedDirectory,
) {
  phone.directoryPicker.directory = directory;
  await services.backup.runTransfer(direction);
  const state = services.backup.store.getState();
  return state.status === 'finished' ? state.outcome : null;
}

export async function createExport(storeContent: (phone: TestPhone) => Promise<unknown> = storeSmallLibrary) {
  const source = await launchTestApp(storeContent);
  const directory = createPickedDirectory();
  const outcome = await runTransfer(source, 'export', directory);
  return { source, directory, outcome };
}

export async function importIntoEmptyApp(directory: PickedDirectory, options?: TestPhoneOptions) {
  const target = await launchTestApp(undefined, options);
  return { target, outcome: await runTransfer(target, 'import', directory) };
}

/** Every stored row and the bytes of every file. */
export function getStoredState({ phone }: TestApp) {
  const rows = [...phone.keyValueStore.values].map(([key, value]) => [
    key,
    value.startsWith('{') ? JSON.parse(value) : value,
  ]);
  const files = [...phone.files.contents].map(([path, bytes]) => [path, Buffer.from(bytes).toString('base64')]);
  return { rows: Object.fromEntries(rows), files: Object.fromEntries(files) };
}

export function listRecordingIds({ services }: TestApp) {
  const { recordings } = services.library.store.getState();
  return recordings.map(({ id }) => id).sort();
}

export function editManifestText(directory: PickedDirectory, editText: (text: string) => string) {
  const text = new TextDecoder().decode(directory.contents.get(MANIFEST_PATH));
  directory.writeFile(MANIFEST_PATH, new TextEncoder().encode(editText(text)));
}

type WritableFiles = Pick<PickedDirectory, 'readFile' | 'writeFile'>;

export function truncateFile(files: WritableFiles, path: string) {
  files.writeFile(path, files.readFile(path).slice(0, -3));
}

export function zeroFile(files: WritableFiles, path: string) {
  files.writeFile(path, new Uint8Array(files.readFile(path).length));
}
