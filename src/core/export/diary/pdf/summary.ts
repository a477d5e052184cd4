import type { Diary } from '../diary';
import {
  describeDateRule,
  describeDiarySummary,
  describeListening,
  describeNoiseBreakdown,
  describeOmissions,
} from '../diaryText';
import type { PersonalDetails } from '../personalDetails';
import type { DocumentContext } from './documentContext';
import { getContentWidthPt, SIZES_PT } from './pageLayout';
import { joinBlocks, SECTION_GAP, type Block } from './pagination';
import { createCellBlock, createColumnsBlock } from './table';

const TITLE_RULE: Block = { html: '<hr>', heightPt: SIZES_PT.sectionGap };

/** Joins the non-empty lines of `text` with commas. */
function joinLines(text: string): string {
  return text
    .split(/[\r\n]/)
    .map((line) => line.trim().replace(/,$/, ''))
    .filter(Boolean)
    .join(', ');
}

/** Omits the details that were not given. */
function createPersonalDetailBlocks(details: PersonalDetails, widthPt: number): Block[] {
  const cells = [
    { label: 'Kept by', body: joinLines(details.authorName), cell: joinLines(details.authorAddress) },
    { label: 'Noise from', body: joinLines(details.sourceName), cell: joinLines(details.sourceAddress) },
    { label: 'Reference', body: joinLines(details.reference), cell: '' },
  ].filter(({ body, cell }) => body !== '' || cell !== '');
  if (cells.length === 0) return [];
  return [
    SECTION_GAP,
    createColumnsBlock(
      cells,
      cells.map(() => widthPt / cells.length),
    ),
  ];
}

/** The title, the personal details and the noise totals. */
export function createSummaryBlock(diary: Diary, datesText: string, context: DocumentContext): Block {
  const { formatter, layout, personalDetails } = context;
  const widthPt = getContentWidthPt(layout);
  const sentences = [
    ...describeNoiseBreakdown(diary, formatter),
    describeListening(diary),
    ...describeOmissions(diary),
  ];
  const scopeTexts = { dayRange: describeDateRule(formatter), session: 'One session of listening.', selection: '' };
  return joinBlocks([
    createCellBlock({ title: 'Noise diary', dates: datesText, caption: scopeTexts[diary.scopeType] }, widthPt),
    TITLE_RULE,
    ...createPersonalDetailBlocks(personalDetails, widthPt),
    SECTION_GAP,
    createCellBlock({ finding: describeDiarySummary(diary), body: sentences.join(' ') }, widthPt),
  ]);
}
