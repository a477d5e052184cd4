import type { PageLayout } from '../../../../ports/media';

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export type PaperSize = 'A4' | 'Letter';

export const PAGE_LAYOUTS: Record<PaperSize, PageLayout> = {
  A4: { widthPt: 595, heightPt: 842, marginPt: 40 },
  Letter: { widthPt: 612, heightPt: 792, marginPt: 40 },
};

/** Sizes that the style sheet and the pagination share. Those within a row are whole CSS pixels of 0.75 pt. */
export const SIZES_PT = {
  font: 9,
  line: 12,
  fileLine: 10.5,
  paragraphGap: 1.5,
  rowPadding: 5.25,
  rule: 0.75,
  documentHeader: 58,
  totals: 58,
  partHeading: 38,
  tableHeader: 18,
  footer: 26,
  pictureWidth: 56,
  pictureHeight: 37.5,
  chart: 72,
  /** The tallest content that fits a Letter page below a heading and a table header. */
  maxBlock: 580,
};

/** Keeps a rounding error in the print engine from adding a blank page. */
const PAGE_HEIGHT_TOLERANCE_PT = 8;

export function getPaperSize(regionCode: string | null): PaperSize {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'Letter' : 'A4';
}

export function getContentWidthPt({ widthPt, marginPt }: PageLayout): number {
  return widthPt - 2 * marginPt;
}

/** Includes the footer. */
export function getContentHeightPt({ heightPt, marginPt }: PageLayout): number {
  return heightPt - 2 * marginPt - PAGE_HEIGHT_TOLERANCE_PT;
}
