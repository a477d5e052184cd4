import { openDB, type DBSchema } from 'idb';

const PERSIST_DELAY_MS = 200;

interface BlobRow {
  blobId: string;
  blob: Blob;
  modifiedAtMs: number;
}

interface BlobSchema extends DBSchema {
  links: { key: string; value: { path: string; blobId: string } };
  blobs: { key: string; value: BlobRow };
}

/** A `null` blob deletes the path. */
export type BlobWrite = readonly [path: string, blob: Blob | null];

/** Like a file descriptor, it follows its file through a move or a deletion. */
export interface BlobHandle {
  /** Readers see the result at once. It reaches IndexedDB within `PERSIST_DELAY_MS`, so it survives without `close`. */
  updateBlob(transformBlob: (blob: Blob) => Blob): void;
  close(): Promise<void>;
}

/** Blobs by path, in IndexedDB. A Blob is only a handle, so all are kept in memory and reads are synchronous. */
export interface BlobStore {
  listPaths(): string[];
  hasBlob(path: string): boolean;
  /** Throws if `path` does not exist. */
  getBlob(path: string): Blob;
  /** Throws if `path` does not exist. */
  getModifiedAtMs(path: string): number;
  /** Applies `writes` in one transaction. Paths that are given the same Blob share its bytes, as hard links do. */
  writeBlobs(writes: readonly BlobWrite[]): Promise<void>;
  /** Writes an empty blob at `path`. */
  createBlob(path: string): Promise<BlobHandle>;
}

export async function openBlobStore(databaseName: string): Promise<BlobStore> {
  const database = await openDB<BlobSchema>(databaseName, 1, {
    upgrade(emptyDatabase) {
      emptyDatabase.createObjectStore('links', { keyPath: 'path' });
      emptyDatabase.createObjectStore('blobs', { keyPath: 'blobId' });
    },
    blocking: () => database.close(),
  });
  const links = await database.getAll('links');
  const blobRows = await database.getAll('blobs');
  const rowsById = new Map(blobRows.map((row) => [row.blobId, row]));
  const rowsByPath = new Map(links.map(({ path, blobId }) => [path, rowsById.get(blobId)!]));
  const rowsByBlob = new WeakMap([...rowsByPath.values()].map((row) => [row.blob, row]));

  // A Blob whose last link was deleted is reclaimed here, so that no write has to count links.
  for (const { blobId, blob } of blobRows) {
    if (!rowsByBlob.has(blob)) await database.delete('blobs', blobId);
  }

  function getRow(path: string): BlobRow {
    const row = rowsByPath.get(path);
    if (!row) throw new Error(`File does not exist: ${path}`);
    return row;
  }

  function openHandle(row: BlobRow): BlobHandle {
    let persistTimer: number | undefined;

    async function persistRow(): Promise<void> {
      window.clearTimeout(persistTimer);
      persistTimer = undefined;
      await database.put('blobs', row);
    }

    return {
      updateBlob(transformBlob) {
        Object.assign(row, { blob: transformBlob(row.blob), modifiedAtMs: Date.now() });
        rowsByBlob.set(row.blob, row);
        persistTimer ??= window.setTimeout(() => void persistRow(), PERSIST_DELAY_MS);
      },
      close: persistRow,
    };
  }

  const blobStore: BlobStore = {
    listPaths: () => [...rowsByPath.keys()],
    hasBlob: (path) => rowsByPath.has(path),
    getBlob: (path) => getRow(path).blob,
    getModifiedAtMs: (path) => getRow(path).modifiedAtMs,
    async writeBlobs(writes) {
      const transaction = database.transaction(['links', 'blobs'], 'readwrite');
      for (const [path, blob] of writes) {
        if (blob === null) {
          rowsByPath.delete(path);
          void transaction.objectStore('links').delete(path);
          continue;
        }
        let row = rowsByBlob.get(blob);
        if (!row) {
          row = { blobId: crypto.randomUUID(), blob, modifiedAtMs: Date.now() };
          rowsByBlob.set(blob, row);
          void transaction.objectStore('blobs').put(row);
        }
        rowsByPath.set(path, row);
        void transaction.objectStore('links').put({ path, blobId: row.blobId });
      }
      await transaction.done;
    },
    async createBlob(path) {
      const blob = new Blob();
      await blobStore.writeBlobs([[path, blob]]);
      return openHandle(rowsByBlob.get(blob)!);
    },
  };
  return blobStore;
}
