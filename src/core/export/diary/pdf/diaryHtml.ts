import escapeHtml from 'escape-html';
import type { Diary } from '../diary';
import { createDeclarationPart, createMethodPart } from './closingParts';
import type { DocumentContext } from './documentContext';
import { createClipPart, createIncidentPart, createOtherRecordingPart } from './entryTables';
import { createNightsBlocks } from './nightsChart';
import { getContentHeightPt, SIZES_PT } from './pageLayout';
import { joinBlocks, paginateParts, SECTION_GAP } from './pagination';
import { createSessionParts } from './sessionTables';
import { createStyleSheet } from './styleSheet';
import { createSummaryBlock } from './summary';

/** A self-contained document for `PdfRenderer`, with one `section` for each page. */
export async function createDiaryHtml(diary: Diary, context: DocumentContext): Promise<string> {
  const { layout, formatter, periodFormatter } = context;
  const dayIndexes = new Set([diary.dayRange.firstDayIndex, diary.dayRange.lastDayIndex]);
  const datesText = [...dayIndexes].map((dayIndex) => formatter.formatFullDate(dayIndex)).join(' – ');
  const title = `Noise diary, ${datesText}`;

  const nightsBlocks = createNightsBlocks(diary, context).map((block) => joinBlocks([SECTION_GAP, block]));
  await context.yielder.yieldToEventLoop();
  const firstBlock = joinBlocks([createSummaryBlock(diary, datesText, context), ...nightsBlocks.slice(0, 1)]);
  const parts = [
    await createIncidentPart(diary, context),
    await createOtherRecordingPart(diary, context),
    { title: 'Later dates at a glance', blocks: nightsBlocks.slice(1) },
    ...(await createSessionParts(diary, context)),
    createMethodPart(diary, context),
    createDeclarationPart(context),
    await createClipPart(diary, context),
  ];
  const pages = paginateParts(firstBlock, parts, getContentHeightPt(layout) - SIZES_PT.footer);

  function createFooterHtml(pageIndex: number): string {
    const firstPageText = `${periodFormatter.timeZoneText} Decibels are not calibrated. Any gaps and the method follow the table.`;
    const textHtml = escapeHtml(pageIndex === 0 && pages.length > 1 ? firstPageText : title);
    return `<footer class="caption"><span>${textHtml}</span><span>Page ${pageIndex + 1} of ${pages.length}</span></footer>`;
  }

  return [
    `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${escapeHtml(title)}</title>`,
    `<style>${createStyleSheet(layout)}</style></head><body>`,
    ...pages.map((html, index) => `<section class="page">${html}${createFooterHtml(index)}</section>`),
    '</body></html>',
  ].join('\n');
}
