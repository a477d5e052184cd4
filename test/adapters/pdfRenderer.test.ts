import { pdfRenderer } from '../../src/adapters/pdfRenderer';
import { fakeFileSystem } from './libraryFakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-print', () => jest.requireActual('./libraryFakes/expoPrint'));

beforeEach(() => fakeFileSystem.reset());

describe('pdfRenderer', () => {
  const A4_LAYOUT = { widthPt: 595.28, heightPt: 841.89, marginPt: 36 };
  const OUTPUT_URI = 'file:///app/Caches/diary/diary.pdf';

  test('prints the page in whole points, with its margins', async () => {
    await pdfRenderer.renderPdf('<p>Diary</p>', A4_LAYOUT, 'cache/diary/diary.pdf');

    expect(JSON.parse(fakeFileSystem.readText(OUTPUT_URI))).toMatchObject({
      html: '<p>Diary</p>',
      width: 595,
      height: 842,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
    });
  });

  test('replaces outputPath and leaves no other file', async () => {
    fakeFileSystem.writeText(OUTPUT_URI, 'stale');

    await pdfRenderer.renderPdf('<p>Diary</p>', A4_LAYOUT, 'cache/diary/diary.pdf');

    expect(fakeFileSystem.listFileUris().map(fakeFileSystem.readText)).toEqual([expect.stringContaining('Diary')]);
  });
});
