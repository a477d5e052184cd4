import type { ContactRequest, ContactResult, MailDraft } from '../../src/ports/contact';
import type { FileTree } from '../../src/ports/files';
import { PIXEL_GRID_SIZE_PX, SHARE_DIRECTORY, type PageLayout, type SharedFile } from '../../src/ports/media';
import { BEEP_DURATION_MS } from '../../src/ports/microphone';
import { createSyntheticPhoto } from './fakeCamera';
import type { FakeAcousticScene } from './fakeAcousticScene';
import type { MemoryFileStore } from './memoryFileStore';

const BEEP_LEVEL = 90;
const BEEP_LATENCY_MS = 150;
const BEEP_ECHO_MS = 200;

/** Fakes that record their arguments. `result`, `isAvailable` or `directory` sets what each one resolves with. */
export function createFakeSystemServices(files: MemoryFileStore, acousticScene: FakeAcousticScene) {
  async function writeThumbnail(sourcePath: string, outputPath: string) {
    files.readFile(sourcePath);
    files.writeFile(outputPath, createSyntheticPhoto());
  }

  const shareSheet = {
    needsSpaceForCopies: true,
    /** The files of each time that the sheet opened. */
    shares: [] as (SharedFile & { bytes: Uint8Array })[][],
    async shareFiles(sharedFiles: readonly SharedFile[], onProgress: (copiedCount: number) => void) {
      const fileNames = sharedFiles.map(({ fileName }) => fileName);
      if (new Set(fileNames).size < fileNames.length) throw new Error(`fileName must be distinct: ${fileNames}`);
      const copies = sharedFiles.map((file) => ({ ...file, bytes: files.readFile(file.path) }));
      for (const [index, { fileName, bytes }] of copies.entries()) {
        files.writeFile(`${SHARE_DIRECTORY}/${fileName}`, bytes);
        onProgress(index + 1);
      }
      shareSheet.shares.push(copies);
    },
  };
  const photoLibrary = {
    savedPaths: [] as string[],
    async saveFile(path: string) {
      files.readFile(path);
      photoLibrary.savedPaths.push(path);
    },
  };
  const pdfRenderer = {
    documents: [] as { html: string; pageLayout: PageLayout }[],
    async renderPdf(html: string, pageLayout: PageLayout, outputPath: string) {
      pdfRenderer.documents.push({ html, pageLayout });
      files.writeFile(outputPath, new TextEncoder().encode('%PDF-1.4'));
    },
  };
  const directoryPicker = {
    /** `null` cancels the picker. */
    directory: null as FileTree | null,
    pickDirectory: async () => directoryPicker.directory,
  };
  const contactClient = {
    result: 'sent' as ContactResult,
    requests: [] as ContactRequest[],
    async sendMessage(request: ContactRequest) {
      contactClient.requests.push(request);
      return contactClient.result;
    },
  };
  const mailComposer = {
    isAvailable: true,
    drafts: [] as MailDraft[],
    async openDraft(draft: MailDraft) {
      if (mailComposer.isAvailable) mailComposer.drafts.push(draft);
      return mailComposer.isAvailable;
    },
  };
  const thumbnailer = {
    createVideoThumbnail: (path: string, _timeSec: number, outputPath: string) => writeThumbnail(path, outputPath),
    createPhotoThumbnail: writeThumbnail,
    writtenFrameTimesSec: [] as number[],
    writeVideoFrame(path: string, timeSec: number, outputPath: string) {
      thumbnailer.writtenFrameTimesSec.push(timeSec);
      return writeThumbnail(path, outputPath);
    },
    /** Of every pixel of every image, from 0 to 255. */
    luma: 128,
    async readPixels(imagePath: string) {
      files.readFile(imagePath);
      return new Uint8Array(PIXEL_GRID_SIZE_PX ** 2 * 4).fill(thumbnailer.luma);
    },
  };
  const beeper = {
    beepCount: 0,
    /** Adds the beep to `acousticScene`. */
    playBeep() {
      beeper.beepCount++;
      acousticScene.startSound(BEEP_LEVEL, BEEP_DURATION_MS + BEEP_ECHO_MS, BEEP_LATENCY_MS);
    },
  };

  return { shareSheet, photoLibrary, pdfRenderer, directoryPicker, contactClient, mailComposer, thumbnailer, beeper };
}
