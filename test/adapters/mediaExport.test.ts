import { Asset } from 'expo-media-library';
import { printToFileAsync } from 'expo-print';
import { pdfRenderer } from '../../src/adapters/pdfRenderer';
import { photoLibrary } from '../../src/adapters/photoLibrary';
import { fakeFileSystem } from './libraryFakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

beforeEach(() => fakeFileSystem.reset());

describe('pdfRenderer', () => {
  const A4_LAYOUT = { widthPt: 595.28, heightPt: 841.89, marginPt: 36 };
  const OUTPUT_URI = 'file:///app/Caches/diary/diary.pdf';

  beforeEach(() => {
    // The fake PDF holds the options that it was printed with.
    jest.mocked(printToFileAsync).mockImplementation(async (options) => {
      const uri = 'file:///app/Caches/Print/1.pdf';
      fakeFileSystem.writeText(uri, JSON.stringify(options));
      return { uri, numberOfPages: 1 };
    });
  });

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

test('photoLibrary adds the file at a FileStore path', async () => {
  const assets: string[] = [];
  (Asset.create as jest.Mock).mockImplementation(async (uri) => assets.push(fakeFileSystem.readText(uri)));
  fakeFileSystem.writeText('file:///app/Documents/recordings/a.mp4', 'video');

  await photoLibrary.saveFile('recordings/a.mp4');

  expect(assets).toEqual(['video']);
});
