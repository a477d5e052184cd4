import { printToFileAsync } from 'expo-print';
import type { PdfRenderer } from '../ports/media';
import { storeTemporaryFile } from './files/fileStore';

export const pdfRenderer: PdfRenderer = {
  async renderPdf(html, { widthPt, heightPt, marginPt }, outputPath) {
    const { uri } = await printToFileAsync({
      html,
      // On Android expo-print takes whole points.
      width: Math.round(widthPt),
      height: Math.round(heightPt),
      // iOS takes the margins from this option, and Android from the `@page` rule.
      margins: { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt },
      // Android would otherwise scale the text by the system's font size.
      textZoom: 100,
    });
    await storeTemporaryFile(uri, outputPath);
  },
};
