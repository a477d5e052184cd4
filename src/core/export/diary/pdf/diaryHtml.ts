import escapeHtml from 'escape-html';
import type { Diary } from '../diary';
import type { DocumentContext } from './documentContext';
import { createIncidentPart, createOtherRecordingPart } from './entryTable';
import { getContentHeightPt, SIZES_PT } from './pageLayout';
import { paginateParts } from './pagination';
import { createSessionPart } from './sessionPart';
import { createStyleSheet } from './styleSheet';
import { createSummaryBlock } from './summary';

/** A self-contained document for `PdfRenderer`, with one `section` for each page. */
export function createDiaryHtml(diary: Diary, context: DocumentContext): string {
  const { layout, formatter } = context;
  const dayIndexes = new Set([diary.dayRange.firstDayIndex, diary.dayRange.lastDayIndex]);
  const periodText = [...dayIndexes].map((dayIndex) => formatter.formatFullDate(dayIndex)).join(' to ');
  const titleHtml = escapeHtml(`Noise diary, ${periodText}`);

  const parts = [
    createSessionPart(diary.sessions, context),
    createIncidentPart(diary.incidents, context),
    createOtherRecordingPart(diary.otherEntries, context),
  ];
  const summary = createSummaryBlock(diary, periodText, context);
  const pages = paginateParts(summary, parts, getContentHeightPt(layout) - SIZES_PT.footer);

  return [
    `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${titleHtml}</title>`,
    `<style>${createStyleSheet(layout)}</style></head><body>`,
    ...pages.map((html, index) => {
      const footerHtml = `<footer><span>${titleHtml}</span><span>Page ${index + 1} of ${pages.length}</span></footer>`;
      return `<section class="page">${html}${footerHtml}</section>`;
    }),
    '</body></html>',
  ].join('\n');
}
