import type { PageLayout } from '../../../../ports/media';

/** The regions whose paper size is US Letter in Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

type PaperSize = 'A4' | 'Letter';

export const PAGE_LAYOUTS: Record<PaperSize, PageLayout> = {
  A4: { widthPt: 595, heightPt: 842, marginPt: 40 },
  Letter: { widthPt: 612, heightPt: 792, marginPt: 40 },
};

/** Sizes that the style sheet and the pagination share. Those within a row are whole CSS pixels of 0.75 pt. */
export const SIZES_PT = {
  paragraphGap: 1.5,
  sectionGap: 10.5,
  rowPadding: 4.5,
  columnGap: 6,
  rule: 0.75,
  titleRule: 1.5,
  partHeading: 36,
  footer: 24,
  imageHeight: 60,
  signature: 54,
  /** The tallest content that fits a Letter page below a heading, a table header and a row's cells. */
  maxBlock: 420,
};

/** The key is the paragraph's class. */
export const TEXT_STYLES = {
  title: { fontPt: 24, linePt: 28.5, isBold: true, isSecondary: false },
  finding: { fontPt: 15, linePt: 19.5, isBold: true, isSecondary: false },
  dates: { fontPt: 11, linePt: 15, isBold: false, isSecondary: false },
  body: { fontPt: 9, linePt: 12, isBold: false, isSecondary: false },
  label: { fontPt: 8.5, linePt: 10.5, isBold: true, isSecondary: false },
  cell: { fontPt: 8.5, linePt: 10.5, isBold: false, isSecondary: false },
  note: { fontPt: 8.5, linePt: 11.25, isBold: false, isSecondary: false },
  caption: { fontPt: 8, linePt: 10.5, isBold: false, isSecondary: true },
  fileName: { fontPt: 7, linePt: 9, isBold: false, isSecondary: false },
  columnTitle: { fontPt: 7.5, linePt: 9, isBold: true, isSecondary: true },
};

export type TextStyleName = keyof typeof TEXT_STYLES;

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
