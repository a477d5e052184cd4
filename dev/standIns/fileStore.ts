import type { FileStore } from '../../src/ports/files';
import type { PreviewStore } from '../previewState';
import type { BlobStore } from './blobStore';
import { listChildNames } from './listChildNames';
import { assertWritable, waitForDisk } from './storageFaults';

/** Behind the URI of a missing file. Views fail to decode it, as they fail to open a missing file on a phone. */
const EMPTY_BLOB = new Blob();

export function createFileStore(blobs: BlobStore, store: PreviewStore): FileStore {
  const urisByBlob = new WeakMap<Blob, string>();

  return {
    async listFileNames(directory) {
      await waitForDisk(store);
      return listChildNames(blobs.listPaths(), directory).fileNames;
    },
    async listDirectoryNames(directory) {
      await waitForDisk(store);
      return listChildNames(blobs.listPaths(), directory).directoryNames;
    },
    async openReader(path) {
      await waitForDisk(store);
      const blob = blobs.getBlob(path);
      return {
        sizeBytes: blob.size,
        readBytes: async (startOffset, endOffset) =>
          new Uint8Array(await blob.slice(startOffset, endOffset).arrayBuffer()),
        close: async () => {},
      };
    },
    async openWriter(path) {
      await waitForDisk(store);
      assertWritable(store);
      const handle = await blobs.createBlob(path);
      return {
        async writeBytes(bytes, offset) {
          assertWritable(store);
          handle.updateBlob((blob) => {
            const padding = new Uint8Array(Math.max(0, offset - blob.size));
            return new Blob([blob.slice(0, offset), padding, bytes.slice(), blob.slice(offset + bytes.length)]);
          });
        },
        close: handle.close,
      };
    },
    async deleteFile(path) {
      await waitForDisk(store);
      await blobs.writeBlobs([[path, null]]);
    },
    getSizeBytes: async (path) => blobs.getBlob(path).size,
    getModifiedAtMs: async (path) => blobs.getModifiedAtMs(path),
    async computeSha256(path) {
      const digest = await crypto.subtle.digest('SHA-256', await blobs.getBlob(path).arrayBuffer());
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
    },
    async moveFile(sourcePath, destinationPath) {
      await waitForDisk(store);
      if (blobs.hasBlob(destinationPath)) throw new Error(`Destination exists: ${destinationPath}`);
      await blobs.writeBlobs([
        [destinationPath, blobs.getBlob(sourcePath)],
        [sourcePath, null],
      ]);
    },
    getUri(path) {
      const blob = blobs.hasBlob(path) ? blobs.getBlob(path) : EMPTY_BLOB;
      const uri = urisByBlob.get(blob) ?? URL.createObjectURL(blob);
      urisByBlob.set(blob, uri);
      return uri;
    },
    getFreeSpaceBytes: async () => store.getState().freeSpaceBytes,
  };
}
