import type { Adapters } from '../../../ports/adapters';
import { SHARE_DIRECTORY, type SharedFile } from '../../../ports/media';
import { createDateFormatter } from '../../format/dateFormatter';
import type { SharingService } from '../../library/sharing';
import { applyTimeout } from '../../time/timers';
import { MINUTE_MS } from '../../time/units';
import { getDeviceTime } from '../../time/zonedTime';
import { writeTextFile } from '../fileAccess';
import type { Diary } from './diary';
import { createDiaryCsv, formatIsoDate } from './diaryCsv';
import { createDiaryHtml } from './pdf/diaryHtml';
import { loadChartBars, loadPictures, type AssetDependencies, type FractionListener } from './pdf/loadDocumentAssets';
import { getPaperSize, PAGE_LAYOUTS } from './pdf/pageLayout';

/** About 150 pages. iOS builds the whole PDF in memory. */
export const MAX_PDF_ENTRY_COUNT = 2000;
/** expo-print never settles if the system ends its web view's process. */
export const PDF_TIMEOUT_MS = 3 * MINUTE_MS;
/** Charts and pictures each take this share of the progress. Printing, the remainder, reports none. */
const LOAD_PROGRESS_FRACTION = 0.4;

export type DiaryFormat = 'pdf' | 'csv';

export interface DiaryOptions {
  format: DiaryFormat;
  includesCoordinates: boolean;
}

export interface DiaryService {
  /** Writes a temporary file for the share sheet. The next share, arming or launch deletes it. */
  createFile(diary: Diary, options: DiaryOptions, onProgress: FractionListener): Promise<SharedFile>;
}

type Dependencies = AssetDependencies &
  Pick<Adapters, 'createId' | 'pdfRenderer' | 'regionalSettings'> & {
    sharing: SharingService;
    /** Launch empties `SHARE_DIRECTORY`. */
    waitForLaunch: () => Promise<void>;
  };

export function countEntries({ sessions, incidents, otherEntries }: Diary): number {
  return sessions.length + incidents.length + otherEntries.length;
}

/** `Noise-diary_2027-01-01_to_2027-01-14.pdf`. */
function getDiaryFileName({ dayRange }: Diary, format: DiaryFormat): string {
  const dates = new Set([dayRange.firstDayIndex, dayRange.lastDayIndex].map(formatIsoDate));
  return `Noise-diary_${[...dates].join('_to_')}.${format}`;
}

export function createDiaryService(dependencies: Dependencies): DiaryService {
  const { clock, createId, files, pdfRenderer, regionalSettings, sharing, waitForLaunch } = dependencies;

  async function writeCsv(diary: Diary, includesCoordinates: boolean, path: string): Promise<void> {
    const csv = createDiaryCsv(diary, { includesCoordinates, languageTag: regionalSettings.getState().languageTag });
    await writeTextFile(files, path, csv);
  }

  async function writePdf(
    diary: Diary,
    includesCoordinates: boolean,
    path: string,
    onProgress: FractionListener,
  ): Promise<void> {
    const entryCount = countEntries(diary);
    if (entryCount > MAX_PDF_ENTRY_COUNT) {
      throw new RangeError(`diary must have at most ${MAX_PDF_ENTRY_COUNT} entries for a PDF, received ${entryCount}`);
    }
    const chartBarsBySessionId = await loadChartBars(dependencies, diary, (fraction) =>
      onProgress(fraction * LOAD_PROGRESS_FRACTION),
    );
    const pictures = await loadPictures(dependencies, diary, (fraction) =>
      onProgress((1 + fraction) * LOAD_PROGRESS_FRACTION),
    );
    onProgress(2 * LOAD_PROGRESS_FRACTION);

    const layout = PAGE_LAYOUTS[getPaperSize(regionalSettings.getState().regionCode)];
    const html = createDiaryHtml(diary, {
      layout,
      formatter: createDateFormatter(regionalSettings.getState()),
      createdAt: getDeviceTime(clock.getEpochMs()),
      includesCoordinates,
      pictures,
      chartBarsBySessionId,
    });
    await applyTimeout(clock, 'renderPdf', PDF_TIMEOUT_MS, pdfRenderer.renderPdf(html, layout, path));
  }

  return {
    async createFile(diary, { format, includesCoordinates }, onProgress) {
      await waitForLaunch();
      await sharing.deleteSharedCopies();
      const path = `${SHARE_DIRECTORY}/${createId()}.${format}`;
      if (format === 'csv') await writeCsv(diary, includesCoordinates, path);
      else await writePdf(diary, includesCoordinates, path, onProgress);
      return { path, fileName: getDiaryFileName(diary, format) };
    },
  };
}
