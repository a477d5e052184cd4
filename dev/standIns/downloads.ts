import { getFileName } from '../../src/core/storage/paths';
import type { Adapters } from '../../src/ports/adapters';
import type { PreviewStore } from '../previewState';
import { waitForTimeout } from '../waitForTimeout';
import type { BlobStore } from './blobStore';
import { assertWritable, waitForDisk } from './storageFaults';

const HTML_TYPE = 'text/html';
/** Chromium drops the downloads that exceed 10 a second. */
const DOWNLOAD_INTERVAL_MS = 120;

/** Sharing and Save to Photos download their files. A page cannot write a PDF, so a "PDF" holds its HTML. */
export function createDownloadAdapters(
  blobs: BlobStore,
  store: PreviewStore,
): Pick<Adapters, 'shareSheet' | 'photoLibrary' | 'pdfRenderer'> {
  async function downloadFile(path: string, fileName: string): Promise<void> {
    await waitForDisk(store);
    assertWritable(store);
    const blob = blobs.getBlob(path);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = blob.type === HTML_TYPE ? `${fileName}.html` : fileName;
    link.click();
    await waitForTimeout(DOWNLOAD_INTERVAL_MS);
    URL.revokeObjectURL(link.href);
  }

  return {
    shareSheet: {
      needsSpaceForCopies: true,
      async shareFiles(files, onProgress) {
        for (const [index, { path, fileName }] of files.entries()) {
          await downloadFile(path, fileName);
          onProgress(index + 1);
        }
      },
    },
    photoLibrary: { saveFile: (path) => downloadFile(path, getFileName(path)) },
    pdfRenderer: {
      renderPdf: (html, _pageLayout, outputPath) =>
        blobs.writeBlobs([[outputPath, new Blob([html], { type: HTML_TYPE })]]),
    },
  };
}
