import type { Adapters } from '../../../ports/adapters';
import { SHARE_DIRECTORY, type FractionListener, type SharedFile } from '../../../ports/media';
import { createDateFormatter } from '../../format/dateFormatter';
import { createYielder } from '../../time/createYielder';
import { applyTimeout } from '../../time/timers';
import { MINUTE_MS } from '../../time/units';
import { getDeviceTime } from '../../time/zonedTime';
import { writeTextFile } from '../../storage/fileAccess';
import { listEntries, type Diary } from './diary';
import { createDiaryCsv, formatIsoDate } from './diaryCsv';
import { createDiaryHtml } from './pdf/diaryHtml';
import { loadImages } from './pdf/loadImages';
import { getPaperSize, PAGE_LAYOUTS } from './pdf/pageLayout';
import { createPeriodFormatter } from './pdf/periodFormatter';
import type { PersonalDetailsService } from './personalDetails';

/** About 150 pages. iOS builds the whole PDF in memory. */
export const MAX_PDF_ENTRY_COUNT = 2000;
/** expo-print never settles if the system ends its web view's process. */
const PDF_TIMEOUT_MS = 3 * MINUTE_MS;
/** Printing, the remainder, reports no progress. */
const IMAGES_PROGRESS_FRACTION = 0.6;

export type DocumentFormat = 'pdf' | 'csv';

export interface DiaryOptions {
  includesCoordinates: boolean;
  /** Applies to the PDF. */
  includesImages: boolean;
}

/** Images and coordinates are opt-in, because they identify the user's home. */
export const DEFAULT_DIARY_OPTIONS: DiaryOptions = { includesCoordinates: false, includesImages: false };

export interface DocumentWriter {
  writePdf(diary: Diary, options: DiaryOptions, onProgress: FractionListener): Promise<SharedFile>;
  writeCsv(diary: Diary, options: DiaryOptions): Promise<SharedFile>;
}

export type DocumentDependencies = Pick<
  Adapters,
  'clock' | 'files' | 'logError' | 'pdfRenderer' | 'regionalSettings'
> & {
  personalDetails: PersonalDetailsService;
};

export function countEntries({ reports, incidents, otherEntries }: Diary): number {
  return reports.length + incidents.length + otherEntries.length;
}

/** A file in `SHARE_DIRECTORY`, which the next share, arming or launch empties. */
export function getTemporaryFile(fileName: string): SharedFile {
  return { path: `${SHARE_DIRECTORY}/${fileName}`, fileName };
}

/** `Noise-diary_2027-01-01_to_2027-01-14.pdf`. */
export function getDiaryFile({ dayRange }: Diary, extension: DocumentFormat | 'zip'): SharedFile {
  const dates = new Set([dayRange.firstDayIndex, dayRange.lastDayIndex].map(formatIsoDate));
  return getTemporaryFile(`Noise-diary_${[...dates].join('_to_')}.${extension}`);
}

export function createDocumentWriter(dependencies: DocumentDependencies): DocumentWriter {
  const { clock, files, logError, pdfRenderer, personalDetails, regionalSettings } = dependencies;

  return {
    async writeCsv(diary, { includesCoordinates }) {
      const file = getDiaryFile(diary, 'csv');
      const { languageTag } = regionalSettings.getState();
      const csv = await createDiaryCsv(diary, { includesCoordinates, languageTag }, createYielder(clock));
      await writeTextFile(files, file.path, csv);
      return file;
    },
    async writePdf(diary, { includesCoordinates, includesImages }, onProgress) {
      const entryCount = countEntries(diary);
      if (entryCount > MAX_PDF_ENTRY_COUNT) {
        throw new RangeError(
          `diary must have at most ${MAX_PDF_ENTRY_COUNT} entries for a PDF, received ${entryCount}`,
        );
      }
      const images = await loadImages(
        { clock, files, logError },
        includesImages ? listEntries(diary) : [],
        (fraction) => onProgress(fraction * IMAGES_PROGRESS_FRACTION),
      );
      onProgress(IMAGES_PROGRESS_FRACTION);

      const layout = PAGE_LAYOUTS[getPaperSize(regionalSettings.getState().regionCode)];
      const formatter = createDateFormatter(regionalSettings.getState());
      const html = await createDiaryHtml(diary, {
        layout,
        formatter,
        periodFormatter: createPeriodFormatter(diary, formatter),
        createdAt: getDeviceTime(clock.getEpochMs()),
        personalDetails: personalDetails.store.getState(),
        includesCoordinates,
        images,
        yielder: createYielder(clock),
      });
      const file = getDiaryFile(diary, 'pdf');
      await applyTimeout(clock, 'renderPdf', PDF_TIMEOUT_MS, pdfRenderer.renderPdf(html, layout, file.path));
      return file;
    },
  };
}
